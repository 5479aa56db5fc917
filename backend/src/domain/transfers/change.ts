import { sql } from 'kysely';
import { confirmedNow } from '@/lib/confirmed-clock';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { arrayOf } from '@/lib/database/rows';
import { lockTransfers } from './lock';

/** One transaction that changes transfers. */
export interface Change {
  trx: Db;
  /** Read once the lock is held, so that changes are stamped in the order in which they commit. */
  now: Date;
  /** The units whose open screens are told, once it has committed. */
  unitIds: Set<string>;
}

export async function changeTransfers<Result>(
  context: Context,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const { db, clock, events } = context;
  // What a wrong clock makes due, or stamps, stays so.
  await confirmedNow(context);
  const unitIds = new Set<string>();
  const result = await db.transaction().execute(async (trx) => {
    await lockTransfers(trx);
    return work({ trx, now: clock.now(), unitIds });
  });
  for (const unitId of unitIds) events.emit('changed', { topic: 'payouts', unitId, branchId: null });
  return result;
}

/**
 * Brings the payouts of transfers that were just made or changed in line with them. A payout keeps a copy of its live
 * transfer's facts, so that lists and files of payments need no further join.
 */
export async function followTransfers({ trx, unitIds }: Change, transferIds: string[]): Promise<void> {
  if (transferIds.length === 0) return;
  const { rows } = await sql<{ unitId: string }>`
    with changed as (select * from transfers where id = any(${arrayOf('uuid', transferIds)})),
    followed as (
      update payouts set transfer_id = live.id, paid_at = live.paid_recorded_at, paid_on = live.paid_on, bank_ref = live.bank_ref
      from changed
      join transfer_payouts as link on link.transfer_id = changed.id
      left join transfers as live on live.id = changed.id and live.returned_at is null
      where payouts.id = link.payout_id and (live.id is not null or payouts.transfer_id = changed.id))
    select distinct unit_id from changed`.execute(trx);
  for (const { unitId } of rows) unitIds.add(unitId);
}
