import { addDays, type Day } from './days';
import { type ErrorBody, errorBody } from './errors';
import { sumMoney } from './money';
import { isCaptured, type PaymentStatus } from './payments';
import type { Role } from './roles';

export const CHARGEBACK_RESPONSES = ['accepted', 'contested'] as const;
export type ChargebackResponse = (typeof CHARGEBACK_RESPONSES)[number];

export const CHARGEBACK_OUTCOMES = ['won', 'lost'] as const;
export type ChargebackOutcome = (typeof CHARGEBACK_OUTCOMES)[number];

export const CHARGEBACK_STATUSES = [
  'open',
  'unanswered',
  ...CHARGEBACK_RESPONSES,
  ...CHARGEBACK_OUTCOMES,
] as const;
export type ChargebackStatus = (typeof CHARGEBACK_STATUSES)[number];

export const CHARGEBACK_ROLES = ['hq_admin', 'accountant'] as const;
export const MAX_DEFENCE_CHARACTERS = 4000;
export const MAX_EVIDENCE_FILES = 10;
/** With this many days left or fewer, an open chargeback is urgent, and those who can answer it are reminded. */
export const CHARGEBACK_URGENT_DAYS = 2;

/** What the merchant said, and what the bank decided. */
export interface Dispute {
  amount: number;
  response: ChargebackResponse | null;
  outcome: ChargebackOutcome | null;
}

/** It can be answered until the end of its `respondBy` day. */
export function chargebackStatus(chargeback: Dispute & { respondBy: Day }, today: Day): ChargebackStatus {
  return chargeback.outcome ?? chargeback.response ?? (today > chargeback.respondBy ? 'unanswered' : 'open');
}

export function isChargebackUrgent(respondBy: Day, today: Day): boolean {
  return respondBy <= addDays(today, CHARGEBACK_URGENT_DAYS);
}

/** Why it can be neither accepted nor contested, if so. */
export function answerRefusal(status: ChargebackStatus): ErrorBody | undefined {
  if (status === 'open') return undefined;
  if (status === 'unanswered') return errorBody('chargeback_overdue');
  return errorBody(status === 'won' || status === 'lost' ? 'chargeback_decided' : 'chargeback_answered');
}

/** One that the merchant has accepted is in dispute no longer, although the bank may still give it back. */
export function isUndecided({ response, outcome }: Dispute): boolean {
  return outcome === null && response !== 'accepted';
}

/** What the bank has taken and not given back. */
export function chargedBackAmount(chargebacks: readonly Dispute[]): number {
  return sumMoney(chargebacks.filter(({ outcome }) => outcome !== 'won').map(({ amount }) => amount));
}

export function mayAnswerChargebacks({ role }: { role: Role }): boolean {
  return CHARGEBACK_ROLES.some((allowed) => allowed === role);
}

/** Refunds do not count: the bank has taken the money whatever the merchant gave back before. */
export function chargebackRefusal(
  payment: { status: PaymentStatus; amount: number; chargebacks: readonly Dispute[] },
  amount: number,
): ErrorBody | undefined {
  if (!isCaptured(payment.status)) return errorBody('not_captured');
  const left = sumMoney([payment.amount, -chargedBackAmount(payment.chargebacks)]);
  return amount > left ? errorBody('exceeds_payment', { left }) : undefined;
}
