import { z } from 'zod';
import { FAILURE_CHARGES, FAILURE_REASONS } from '../failure-codes';
import { MAX_PAYMENT_AMOUNT } from '../money';
import { maskCard, METHODS, REPORTED_STATUSES } from '../payments';
import { defineCalls } from './contract';
import { done, exactText, foreignTime, id, money } from './fields';

export const MAX_REPORTS_PER_CALL = 1000;

const card = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const masked = maskCard(text);
  // The issue carries no input, so that a card number can reach no message or log.
  if (!masked) context.issues.push({ code: 'custom', input: undefined, message: 'is not a card number' });
  return masked;
});

/** What a gateway says of one payment. Parsing masks the card. */
export const paymentReport = z.object({
  gatewayRef: exactText(1, 100),
  mid: exactText(1, 100),
  orderId: exactText(1, 100),
  method: z.enum(METHODS),
  amount: money.min(1).max(MAX_PAYMENT_AMOUNT),
  status: z.enum(REPORTED_STATUSES),
  createdAt: foreignTime,
  failureCode: exactText(0, 100).nullish(),
  card: card.nullish(),
});
export type PaymentReport = z.infer<typeof paymentReport>;

export const OUTCOMES = ['created', 'updated', 'duplicate', 'conflict', 'rejected'] as const;

export const reportResult = z.object({
  gatewayRef: z.string().nullable(),
  outcome: z.enum(OUTCOMES),
  id: id.optional(),
  error: z.looseObject({ code: z.string(), message: z.string() }).optional(),
});
export type ReportResult = z.infer<typeof reportResult>;

export const failureMeaning = z.object({ reason: z.enum(FAILURE_REASONS), charge: z.enum(FAILURE_CHARGES) });

const codeParams = z.object({ code: z.string().trim().pipe(exactText(1, 100)) });
const failureCode = z.object({ code: z.string(), ...failureMeaning.shape });
export type FailureCode = z.infer<typeof failureCode>;

export const intakeCalls = defineCalls({
  'POST /provider/payments': {
    summary: 'Report payments, in order. The reply comes once they are stored durably',
    access: 'gateway',
    body: z.object({
      // Each report is checked by itself, so that a bad one is rejected without its batch.
      payments: z
        .array(
          z
            .unknown()
            .meta(
              z.toJSONSchema(paymentReport, { io: 'input', target: 'openapi-3.0' }) as Record<
                string,
                unknown
              >,
            ),
        )
        .min(1)
        .max(MAX_REPORTS_PER_CALL),
    }),
    reply: z.object({ results: z.array(reportResult) }),
  },
  'POST /provider/payments/:gatewayRef/reversal': {
    summary: 'Ask the bank to reverse a failed or cancelled payment',
    access: 'provider',
    params: paymentReport.pick({ gatewayRef: true }),
    reply: done,
  },
  'GET /provider/failure-codes': {
    summary: 'What each failure code means. After any other, the customer may have been charged',
    access: 'provider',
    reply: z.object({ items: z.array(failureCode) }),
  },
  'PUT /provider/failure-codes/:code': {
    summary:
      'Say what a failure code means. A line failure cancels the payments that are reported from now on',
    access: 'provider',
    params: codeParams,
    body: failureMeaning,
    reply: failureCode,
  },
  'DELETE /provider/failure-codes/:code': {
    summary: 'Make a failure code unknown',
    access: 'provider',
    params: codeParams,
    reply: done,
  },
});
