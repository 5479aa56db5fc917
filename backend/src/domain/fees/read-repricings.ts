import type { FeeChange, Page, Repricing } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { payoutPlaceOf, withSettlementId } from '@/domain/ledger/payout-of';
import type { Db } from '@/lib/database/connect';
import { newestFirst, type Paging, readCursor, timeAndId, toPage } from '@/lib/database/paging';
import { found } from '@/lib/errors';
import { type Visibility, within } from '@/lib/visibility';

function selectRepricings(db: Db, visible: Visibility) {
  return db
    .selectFrom('repricings')
    .innerJoin('feeRules', 'feeRules.id', 'feeRuleId')
    .selectAll('repricings')
    .select(['ratePermille', 'fixedFee', 'vatPercent', 'validFrom'])
    .select(payoutPlaceOf('repricings'))
    .where(within(visible, 'repricings'));
}

export async function listRepricings(db: Db, visible: Visibility, paging: Paging): Promise<Page<Repricing>> {
  const page = await newestFirst(
    selectRepricings(db, visible).where('repriced', '>', 0),
    paging,
    'repricings',
  );
  return { ...page, items: page.items.map(withSettlementId) };
}

export async function readRepricing(db: Db, visible: Visibility, id: string): Promise<Repricing> {
  return withSettlementId(
    found(await selectRepricings(db, visible).where('repricings.id', '=', id).executeTakeFirst()),
  );
}

function selectFeeChanges(db: Db) {
  return db
    .selectFrom('feeChanges')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .selectAll('feeChanges')
    .select(['orderId', 'gatewayRef']);
}

type FeeChangeRow = Awaited<ReturnType<ReturnType<typeof selectFeeChanges>['executeTakeFirstOrThrow']>>;

function present(row: FeeChangeRow, repricing: Repricing): FeeChange {
  const { reason, createdAt, ratePermille, fixedFee, vatPercent, settlementId, payoutDate } = repricing;
  const difference = row.isHistory ? 0 : row.feeBefore - row.feeAfter;
  return {
    ...row,
    ...{ transactionId: row.paymentId, reason, createdAt, difference },
    ...(row.isHistory ? { settlementId: null, payoutDate: null } : { settlementId, payoutDate }),
    before: {
      ratePermille: row.ratePermilleBefore,
      fixedFee: row.fixedFeeBefore,
      vatPercent: row.vatPercentBefore,
      fee: row.feeBefore,
    },
    after: { ratePermille, fixedFee, vatPercent, fee: row.feeAfter },
  };
}

export async function listFeeChanges(
  db: Db,
  visible: Visibility,
  repricingId: string,
  { cursor, limit }: Paging,
): Promise<Page<FeeChange>> {
  const after = readCursor(cursor, timeAndId);
  const repricing = await readRepricing(db, visible, repricingId);
  let query = selectFeeChanges(db).where('repricingId', '=', repricingId);
  if (after)
    query = query.where(
      sql<boolean>`(paid_at, payment_id) < (${new Date(after[0])}::timestamptz, ${after[1]}::uuid)`,
    );
  const rows = await query
    .orderBy('paidAt', 'desc')
    .orderBy('paymentId', 'desc')
    .limit(limit + 1)
    .execute();
  const changes = rows.map((row) => present(row, repricing));
  return toPage(changes, limit, (change) => [change.paidAt, change.transactionId]);
}

/** Oldest first. */
export async function feeChangesOfPayment(
  db: Db,
  visible: Visibility,
  paymentId: string,
): Promise<FeeChange[]> {
  const rows = await selectFeeChanges(db).where('paymentId', '=', paymentId).orderBy('repricingId').execute();
  const changes: FeeChange[] = [];
  for (const row of rows) changes.push(present(row, await readRepricing(db, visible, row.repricingId)));
  return changes;
}
