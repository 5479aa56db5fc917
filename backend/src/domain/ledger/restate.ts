import type { Day, Method, PaymentFigures } from '@merchant-payments/core';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { found } from '@/lib/errors';
import { announce } from './announce';
import { type Ledger, lockLedger } from './lock';
import type { Postings } from './postings';

// What every change to a stored payment has in common: a correction, a returned refund or a chargeback.

export interface LockedPayment extends PaymentFigures {
  id: string;
  unitId: string;
  branchId: string;
  gatewayRef: string;
  orderId: string;
  day: Day;
  method: Method;
  refundedAmount: number;
  failureCode: string | null;
  payoutDay: Day | null;
  ratePermille: number | null;
  fixedFee: number | null;
  vatPercent: number | null;
}

/** Locks a payment's ledger and then its row, which a new refund or reversal locks too. */
export async function lockPayment(
  trx: Db,
  key: { id: string } | { gatewayRef: string },
): Promise<{ ledger: Ledger; payment: LockedPayment }> {
  const query = trx.selectFrom('payments').where((where) => where.and(key));
  const ledger = await lockLedger(trx, found(await query.select('unitId').executeTakeFirst()).unitId);
  return { ledger, payment: await query.selectAll().forNoKeyUpdate().executeTakeFirstOrThrow() };
}

/** After the commit: tells open screens, and has the payment compared with the bank's files again. */
export function announceRestatement(context: Context, postings: Postings): void {
  announce(context, postings);
  context.jobs.wake('auto-check');
}
