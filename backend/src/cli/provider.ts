import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { ErrorCode } from '@merchant-payments/core';
import { OperatorError, readConfig } from '@/lib/config';
import { Refusal } from '@/lib/errors';
import { Caller, type Transport } from '@/lib/http/calls';
import { readDemoState } from '@/sandbox/demo/state';

export type Provider = Caller<Readable>;

/** The server at PUBLIC_URL under PROVIDER_KEY or, with no key set, the demo in DATA_DIR. */
export function connect(): Provider {
  const { PUBLIC_URL, PROVIDER_KEY, DATA_DIR } = readConfig(process.env);
  if (PROVIDER_KEY) return new Caller(overHttp(PUBLIC_URL), PROVIDER_KEY);
  const demo = readDemoState(DATA_DIR);
  if (demo) return new Caller(overHttp(process.env.PUBLIC_URL ? PUBLIC_URL : demo.url), demo.providerKey);
  throw new OperatorError(`Set PROVIDER_KEY and PUBLIC_URL, or start a demo: there is none in ${DATA_DIR}.`);
}

// Not fetch, which gives up on a reply after five minutes. A large file or a job may take longer.
function overHttp(baseUrl: string): Transport<Readable> {
  return async ({ method, path, headers, body }) => {
    const request = (baseUrl.startsWith('https:') ? https : http).request(baseUrl + path, {
      method,
      headers,
    });
    // A server that refuses a file may hang up before it has all been sent. Its reply says why.
    request.on('error', () => undefined);
    if (body instanceof Readable) body.on('error', (error) => request.destroy(error)).pipe(request);
    else request.end(body);
    let reply: IncomingMessage, content: Buffer;
    try {
      [reply] = (await once(request, 'response')) as [IncomingMessage];
      content = await buffer(reply);
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      throw new OperatorError(`No reply from ${baseUrl} (${message || code}). Is the server running?`);
    } finally {
      request.destroy();
    }
    const status = reply.statusCode!;
    const isJson = reply.headers['content-type']?.startsWith('application/json') ?? false;
    if (status === 401) throw new OperatorError(`${baseUrl} does not accept this key. Check PROVIDER_KEY.`);
    if (status >= 300 && !isJson)
      throw new OperatorError(`${baseUrl} answered ${status} ${reply.statusMessage}. Check PUBLIC_URL.`);
    return { status, content, isJson };
  };
}

export async function branchOf(provider: Provider, mid: string): Promise<{ id: string; unitId: string }> {
  const [branch] = await provider.list('GET /provider/branches', { query: { mid } });
  if (!branch) throw new OperatorError(`No branch has the merchant ID ${mid}.`);
  return branch;
}

/** The merchant IDs of a unit's branches, or of all, by the branch's id. */
export async function midsOf(
  provider: Provider,
  query: { unitId?: string | undefined; mid?: string | undefined },
): Promise<Map<string, string>> {
  const branches = await provider.list('GET /provider/branches', { query });
  return new Map(branches.map(({ id, mid }) => [id, mid]));
}

/** For `.catch`: gives one refusal other words, where the command can say more than the server. */
export function reworded(code: ErrorCode, words: (refusal: Refusal) => string): (error: unknown) => never {
  return (error) => {
    if (!(error instanceof Refusal) || error.body.code !== code) throw error;
    throw new Refusal({ ...error.body, message: words(error) });
  };
}

/** For `.catch`: says what was not found, which the server's reply does not. */
export function notFoundMeans(message: string): (error: unknown) => never {
  return reworded('not_found', () => message);
}

const unknownUnit = (id: string): string => `No unit has the id ${id}. "units list" shows them.`;

export function noSuchUnit(id: string): (error: unknown) => never {
  return notFoundMeans(unknownUnit(id));
}

export async function requireUnit(provider: Provider, id: string): Promise<void> {
  const units = await provider.list('GET /provider/units', { query: {} });
  if (!units.some((unit) => unit.id === id.toLowerCase())) throw new OperatorError(unknownUnit(id));
}

export function noSuchPayment(gatewayRef: string): (error: unknown) => never {
  return notFoundMeans(`No payment has the reference ${gatewayRef}.`);
}
