import { formatNumber } from '@merchant-payments/core';
import { sql } from 'kysely';
import { book } from '@/domain/ledger/book';
import { lockLedger } from '@/domain/ledger/lock';
import { arrayOf } from '@/lib/database/rows';
import type { Change } from './change';

// After a restore, a transfer's payouts can add up to more or less than the bank sent, because a lost refund or
// adjustment now falls on a later day. The payouts count as paid, and the difference goes into today's payout.

export interface Difference {
  transferId: string;
  unitId: string;
  branchId: string;
  code: string;
  sent: number;
  ofPayouts: number;
}

export async function bookDifference({ trx, now }: Change, difference: Difference): Promise<void> {
  const { transferId, unitId, branchId, code, sent, ofPayouts } = difference;
  const reason =
    `Lệnh ${code} đã chuyển ${formatNumber(sent, 'vi')} ₫ cho các kỳ quyết toán ${formatNumber(ofPayouts, 'vi')} ₫ / ` +
    `Transfer ${code} sent ${formatNumber(sent, 'en')} ₫ for payouts of ${formatNumber(ofPayouts, 'en')} ₫`;
  await book(trx, await lockLedger(trx, unitId), now, [
    { kind: 'manual', branchId, amount: ofPayouts - sent, reason, causeId: transferId },
  ]);
}

/** A returned transfer's payouts are due again in full, so its difference is no longer owed. */
export async function undoDifferences({ trx, now }: Change, returnedIds: string[]): Promise<void> {
  const booked = await trx
    .selectFrom('entries')
    .select(['id', 'unitId', 'branchId', 'amount', 'reason'])
    .where(sql<boolean>`cause_id = any(${arrayOf('uuid', returnedIds)})`)
    .where('kind', '=', 'manual')
    .orderBy('unitId')
    .execute();
  for (const { id, unitId, branchId, amount, reason } of booked) {
    await book(trx, await lockLedger(trx, unitId), now, [
      { kind: 'manual', branchId, amount: -amount, reason: `Bị trả lại / Returned: ${reason}`, causeId: id },
    ]);
  }
}
