import { randomUUID } from 'node:crypto';
import type { Day } from '@merchant-payments/core';
import type { FeeRule, Page } from '@merchant-payments/core/api';
import { type Expression, sql } from 'kysely';
import { lockLedger } from '@/domain/ledger/lock';
import { unitOfBranch } from '@/domain/units/branches';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { refuse } from '@/lib/errors';

/** Superseded rules stay as a record, and price nothing. */
function standingRules(db: Db) {
  const validTo = sql<Day | null>`(
    select min(later.valid_from) - 1 from fee_rules as later
    where (later.branch_id, later.method) = (fee_rules.branch_id, fee_rules.method)
      and later.valid_from > fee_rules.valid_from and not later.superseded)`;
  return db.selectFrom('feeRules').selectAll().select(validTo.as('validTo')).where('superseded', '=', false);
}

export function listFeeRules(db: Db, condition: Expression<boolean>, paging: Paging): Promise<Page<FeeRule>> {
  return newestFirst(standingRules(db).where(condition), paging, 'feeRules');
}

export async function addFeeRule(
  { db, clock, events }: Context,
  fields: Omit<FeeRule, 'id' | 'validTo'>,
): Promise<FeeRule> {
  const unitId = await unitOfBranch(db, fields.branchId);
  const rule = await db.transaction().execute(async (trx) => {
    await lockLedger(trx, unitId);
    await trx
      .updateTable('feeRules')
      .set({ superseded: true })
      .where((where) =>
        where.and({ branchId: fields.branchId, method: fields.method, validFrom: fields.validFrom }),
      )
      .execute();
    const id = randomUUID();
    await trx
      .insertInto('feeRules')
      .values({ id, unitId, ...fields, createdAt: clock.now() })
      .execute();
    const added = await standingRules(trx).where('id', '=', id).executeTakeFirstOrThrow();
    if (await wouldHavePricedCapture(trx, added)) refuse('fee_rule_backdated');
    await trx
      .updateTable('ledgers')
      .set({ version: sql`version + 1` })
      .where('unitId', '=', unitId)
      .execute();
    return added;
  });
  events.emit('changed', { topic: 'unit', unitId, branchId: rule.branchId });
  return rule;
}

async function wouldHavePricedCapture(trx: Db, rule: FeeRule & { unitId: string }): Promise<boolean> {
  const captured = await trx
    .selectFrom('dailyTotals')
    .select('day')
    .where((where) => where.and({ unitId: rule.unitId, branchId: rule.branchId, method: rule.method }))
    .where((where) => where.between('day', rule.validFrom, rule.validTo ?? 'infinity'))
    .where('successCount', '>', 0)
    .limit(1)
    .executeTakeFirst();
  return captured !== undefined;
}
