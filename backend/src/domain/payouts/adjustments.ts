import { randomUUID } from 'node:crypto';
import { currentPayoutDay } from '@merchant-payments/core';
import type { CallReply, ParsedInput } from '@merchant-payments/core/api';
import { announce } from '@/domain/ledger/announce';
import { lockLedger } from '@/domain/ledger/lock';
import { post, Postings } from '@/domain/ledger/postings';
import { unitOfBranch } from '@/domain/units/branches';
import type { Context } from '@/lib/context';
import { refuse } from '@/lib/errors';

export async function addAdjustment(
  context: Context,
  idempotencyKey: string,
  fields: ParsedInput<'POST /provider/adjustments'>['body'],
): Promise<CallReply<'POST /provider/adjustments'>> {
  const { db, clock } = context;
  const unitId = await unitOfBranch(db, fields.branchId);
  const postings = new Postings();
  await db.transaction().execute(async (trx) => {
    const payoutDay = currentPayoutDay(await lockLedger(trx, unitId), clock.today());
    const added = await trx
      .insertInto('adjustments')
      .values({ id: randomUUID(), unitId, ...fields, payoutDay, idempotencyKey, createdAt: clock.now() })
      .onConflict((conflict) => conflict.constraint('adjustment_key').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (added) await post(trx, postings.addAdjustment(added));
  });
  announce(context, postings);
  const stored = await db
    .selectFrom('adjustments')
    .selectAll()
    .where((where) => where.and({ idempotencyKey, ...fields }))
    .executeTakeFirst();
  return stored ? { ...stored, periodDate: stored.payoutDay } : refuse('idempotency_key_reused');
}
