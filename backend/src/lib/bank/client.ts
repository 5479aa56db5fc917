import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { expected, type BankRefusalCode, bankRefusalCodeOf, type Method } from '@merchant-payments/core';
import { z } from 'zod';
import type { Config } from '../config';

const MAX_REPLY_BYTES = 64 * 1024;
const MAX_TEXT_LENGTH = 500;

/** The body of a reversal's call. */
export interface BankOrder {
  mid: string;
  method: Method;
  amount: number;
  orderId: string;
  paymentAmount: number;
  paymentCreatedAt: string;
  requestedAt: string;
}

export interface RefundOrder extends BankOrder {
  gatewayRef: string;
  requestedBy: string;
}

// Only the status decides. A reference or reason in an odd form must not keep an outcome from being recorded.
const bankText = z
  .union([z.string(), z.int()])
  .transform(
    (text) =>
      String(text)
        .slice(0, MAX_TEXT_LENGTH)
        .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
        .trim() || null,
  )
  .catch(null);

const refundReply = z.object({
  status: z.enum(['processing', 'succeeded', 'failed']),
  bankRef: bankText,
  failureCode: bankText,
  failureReason: bankText,
});

export interface RefundAnswer extends z.infer<typeof refundReply> {
  failureCode: BankRefusalCode | null;
}

/** A call that gave no answer. It says nothing about whether the bank acted. */
export interface NoAnswer {
  status: 'unanswered';
  problem: string;
}

/** Orders a refund, or asks about it again: the bank tells the two apart by the id. */
export async function askForRefund(
  config: Config,
  refundId: string,
  order: RefundOrder,
  signal: AbortSignal,
): Promise<RefundAnswer | NoAnswer> {
  return put(config, `/refunds/${refundId}`, order, signal, readRefundAnswer);
}

export function askForReversal(
  config: Config,
  gatewayRef: string,
  order: BankOrder,
  signal: AbortSignal,
): Promise<{ status: 'accepted' } | NoAnswer> {
  return put(config, `/reversals/${encodeURIComponent(gatewayRef)}`, order, signal, (reply) => {
    reply.resume();
    return Promise.resolve({ status: 'accepted' as const });
  });
}

async function readRefundAnswer(reply: IncomingMessage): Promise<RefundAnswer> {
  let text = '';
  for await (const chunk of reply.setEncoding('utf8')) {
    text += chunk;
    if (text.length > MAX_REPLY_BYTES) throw new Error('the reply is too large');
  }
  try {
    const { failureCode, failureReason, ...answer } = refundReply.parse(JSON.parse(text));
    const knownCode = bankRefusalCodeOf(failureCode) ?? bankRefusalCodeOf(failureReason) ?? null;
    // A code of the bank's own is still better than no reason.
    return { ...answer, failureCode: knownCode, failureReason: failureReason ?? failureCode };
  } catch {
    throw new Error('the reply cannot be read');
  }
}

async function put<Answer>(
  config: Config,
  path: string,
  body: object,
  signal: AbortSignal,
  read: (reply: IncomingMessage) => Promise<Answer>,
): Promise<Answer | NoAnswer> {
  const bank = new URL(expected(config.BANK_URL, 'the address of a bank or of its simulator'));
  // Not fetch, which would follow redirects with the key and treat a reference such as ".." as a folder.
  const request = (bank.protocol === 'https:' ? https : http).request(bank, {
    method: 'PUT',
    path: bank.pathname.replace(/\/$/, '') + path,
    headers: { authorization: `Bearer ${config.BANK_KEY ?? ''}`, 'content-type': 'application/json' },
    signal,
  });
  let problem: string | undefined;
  const timer = setTimeout(() => {
    problem = `no reply within ${config.BANK_TIMEOUT_MS} ms`;
    request.destroy(new Error(problem));
  }, config.BANK_TIMEOUT_MS);
  // An error after the reply has begun reaches its reader as well.
  request.on('error', () => undefined).on('close', () => clearTimeout(timer));
  try {
    const [reply] = (await once(request.end(JSON.stringify(body)), 'response')) as [IncomingMessage];
    if (reply.statusCode !== 200) throw new Error(`HTTP ${reply.statusCode}`);
    return await read(reply);
  } catch (error) {
    request.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    return { status: 'unanswered', problem: problem ?? (message || String(code)) };
  }
}
