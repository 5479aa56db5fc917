import type { Entry } from '@merchant-payments/core';
import type { CallReply, ParsedInput } from '@merchant-payments/core/api';
import { recordActivity } from '@/domain/accounts/activity';
import { announce } from '@/domain/ledger/announce';
import { book } from '@/domain/ledger/book';
import { lockLedger } from '@/domain/ledger/lock';
import { unitOfBranch } from '@/domain/units/branches';
import type { Context } from '@/lib/context';
import { brokenConstraint } from '@/lib/database/failures';
import { refuse } from '@/lib/errors';

export async function addAdjustment(
  context: Context,
  idempotencyKey: string,
  fields: ParsedInput<'POST /provider/adjustments'>['body'],
): Promise<CallReply<'POST /provider/adjustments'>> {
  const { db, clock } = context;
  const unitId = await unitOfBranch(db, fields.branchId);
  const entry = { ...fields, kind: 'manual', idempotencyKey } as const;
  try {
    const { postings } = await db.transaction().execute(async (trx) => {
      const ledger = await lockLedger(trx, unitId);
      await recordActivity(
        trx,
        context,
        { id: null, unitId },
        { action: 'payout_adjusted', details: fields },
      );
      return book(trx, ledger, clock.now(), [entry]);
    });
    announce(context, postings);
  } catch (error) {
    if (brokenConstraint(error) !== 'entry_key') throw error;
  }
  const stored: Entry | undefined = await db
    .selectFrom('entries')
    .selectAll()
    .where((where) => where.and(entry))
    .executeTakeFirst();
  return stored ? { ...stored, periodDate: stored.payoutDay } : refuse('idempotency_key_reused');
}
