import { z } from 'zod';
import {
  CHARGEBACK_OUTCOMES,
  CHARGEBACK_RESPONSES,
  CHARGEBACK_ROLES,
  CHARGEBACK_STATUSES,
  MAX_DEFENCE_CHARACTERS,
  MAX_EVIDENCE_FILES,
} from '../chargebacks';
import { MAX_PAYMENT_AMOUNT } from '../money';
import { METHODS } from '../payments';
import { defineCalls } from './contract';
import {
  count,
  day,
  done,
  id,
  idempotencyHeader,
  idParams,
  money,
  optionalPeriod,
  pageOf,
  paging,
  period,
  providerReason,
  scope,
  time,
  typedText,
  validPeriod,
} from './fields';
import { paymentReport } from './intake';

export const chargeback = z.object({
  id,
  transactionId: id,
  branchId: id,
  orderId: z.string(),
  gatewayRef: z.string(),
  method: z.enum(METHODS),
  cardMasked: z.string().nullable(),
  paymentAmount: money,
  /** What the merchant has refunded of the payment, which is the best evidence. */
  refundedAmount: money,
  amount: money,
  fee: money,
  reason: z.string(),
  status: z.enum(CHARGEBACK_STATUSES),
  /** The last day on which it can be accepted or contested. */
  respondBy: day,
  response: z.enum(CHARGEBACK_RESPONSES).nullable(),
  respondedAt: time.nullable(),
  respondedByName: z.string().nullable(),
  outcome: z.enum(CHARGEBACK_OUTCOMES).nullable(),
  decidedAt: time.nullable(),
  createdAt: time,
  /** The payout that the amount and the fee were taken from. */
  settlementId: id,
  payoutDate: day,
  /** The payout that gave the amount back, once it is won. */
  wonSettlementId: id.nullable(),
  wonPayoutDate: day.nullable(),
});
export type Chargeback = z.infer<typeof chargeback>;

const evidenceFile = z.object({ id, name: z.string(), contentType: z.string(), sizeBytes: count });
export type EvidenceFile = z.infer<typeof evidenceFile>;

const chargebackDetail = chargeback.extend({
  /** The text that it was contested with. */
  defence: z.string().nullable(),
  /** The files that it was contested with. While it is open, the merchant sees those gathered so far. */
  attachments: z.array(evidenceFile),
});
export type ChargebackDetail = z.infer<typeof chargebackDetail>;

const ofProvider = { unitId: id, mid: z.string() };
const providerChargeback = chargebackDetail.extend(ofProvider);
export type ProviderChargeback = z.infer<typeof providerChargeback>;

const chargebackSummary = z.object({
  /** Those recorded in the period, and `won`, how much of their amount has come back. */
  count,
  amount: money,
  fees: money,
  won: money,
  /** Of any period: those that wait for an answer, with the one whose deadline comes first. */
  open: z.object({ count, amount: money, firstId: id, respondBy: day }).nullable(),
});
export type ChargebackSummary = z.infer<typeof chargebackSummary>;

const listFilters = { ...optionalPeriod, status: z.enum(CHARGEBACK_STATUSES).optional(), ...paging };
const fileParams = z.object({ id, fileId: id });

export const chargebacksCalls = defineCalls({
  'GET /chargebacks': {
    summary:
      'Chargebacks: first those that wait for an answer, by their deadlines, then the rest, newest first',
    access: 'user',
    query: z.object({ scope, ...listFilters }).check(validPeriod),
    reply: pageOf(chargeback),
  },
  'GET /chargebacks/totals': {
    summary: 'The count and the amount of the chargebacks that the same filters list',
    access: 'user',
    query: z
      .object({ scope, ...listFilters })
      .omit({ cursor: true, limit: true })
      .check(validPeriod),
    reply: z.object({ count, amount: money }),
  },
  'GET /chargebacks/summary': {
    summary: 'What chargebacks took in a period, and those that wait for an answer',
    access: 'user',
    query: z.object({ scope, ...period }).check(validPeriod),
    reply: chargebackSummary,
  },
  'GET /chargebacks/:id': {
    summary: 'A chargeback with its evidence',
    access: 'user',
    params: idParams,
    reply: chargebackDetail,
  },
  'POST /chargebacks/:id/accept': {
    summary: 'Accept an open chargeback',
    access: CHARGEBACK_ROLES,
    params: idParams,
    reply: chargebackDetail,
  },
  'POST /chargebacks/:id/contest': {
    summary: 'Contest an open chargeback. `attachmentIds` names every file that it has',
    access: CHARGEBACK_ROLES,
    params: idParams,
    body: z.object({
      defence: typedText(1, MAX_DEFENCE_CHARACTERS),
      attachmentIds: z.array(id).max(MAX_EVIDENCE_FILES).default([]),
    }),
    reply: chargebackDetail,
  },
  'POST /chargebacks/:id/attachments': {
    summary: 'Add an image or PDF of at most 5 MB to an open chargeback, as the multipart field `file`',
    access: CHARGEBACK_ROLES,
    params: idParams,
    upload: 'multipart',
    reply: evidenceFile,
  },
  'GET /chargebacks/:id/attachments/:fileId': {
    summary: 'A file of evidence',
    access: 'user',
    params: fileParams,
  },
  'DELETE /chargebacks/:id/attachments/:fileId': {
    summary: 'Remove a file from an open chargeback',
    access: CHARGEBACK_ROLES,
    params: fileParams,
    reply: done,
  },
  'POST /provider/chargebacks': {
    summary: 'Record a chargeback, and take its amount and fee from the current payout',
    access: 'provider',
    headers: idempotencyHeader,
    body: paymentReport.pick({ gatewayRef: true, amount: true }).extend({
      fee: money.min(0).max(MAX_PAYMENT_AMOUNT),
      reason: providerReason,
      respondBy: day,
    }),
    reply: providerChargeback,
  },
  'GET /provider/chargebacks': {
    summary: 'Chargebacks of any unit, in the order of GET /chargebacks',
    access: 'provider',
    query: z.object({ unitId: id.optional(), ...listFilters }).check(validPeriod),
    reply: pageOf(chargeback.extend(ofProvider)),
  },
  'GET /provider/chargebacks/:id': {
    summary: 'A chargeback with the evidence that the merchant has sent',
    access: 'provider',
    params: idParams,
    reply: providerChargeback,
  },
  'GET /provider/chargebacks/:id/attachments/:fileId': {
    summary: 'A file that a chargeback was contested with',
    access: 'provider',
    params: fileParams,
  },
  'POST /provider/chargebacks/:id/outcome': {
    summary: 'Record the bank’s decision. Won gives the amount back, and not the fee',
    access: 'provider',
    params: idParams,
    body: z.object({ outcome: z.enum(CHARGEBACK_OUTCOMES) }),
    reply: providerChargeback,
  },
});
