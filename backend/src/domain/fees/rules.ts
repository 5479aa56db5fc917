import { randomUUID } from 'node:crypto';
import type { Day, Method, Price } from '@merchant-payments/core';
import type { CallReply, FeeRule, Page, ParsedInput } from '@merchant-payments/core/api';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { lockLedger } from '@/domain/ledger/lock';
import { unitOfBranch } from '@/domain/units/branches';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { matching } from '@/lib/database/filters';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { refuse } from '@/lib/errors';
import { type ProviderVisibility, within } from '@/lib/visibility';
import { beginRepricing, carryOut, estimateRepricing, NOTHING_REPRICED } from './reprice';

/** The day before the next rule of that branch and method begins. */
function lastDayOf(
  branchId: Expression<unknown>,
  method: Expression<unknown>,
  validFrom: Expression<unknown>,
): RawBuilder<Day | null> {
  return sql`(
    select min(later.valid_from) - 1 from fee_rules as later
    where (later.branch_id, later.method) = (${branchId}, ${method}) and later.valid_from > ${validFrom} and not later.superseded)`;
}

/** Superseded rules stay as a record, and price nothing. */
function standingRules(db: Db, visible: ProviderVisibility) {
  const validTo = lastDayOf(sql`fee_rules.branch_id`, sql`fee_rules.method`, sql`fee_rules.valid_from`);
  return db
    .selectFrom('feeRules')
    .selectAll()
    .select(validTo.as('validTo'))
    .where(within(visible, 'feeRules'))
    .where('superseded', '=', false);
}

export function listFeeRules(
  db: Db,
  visible: ProviderVisibility,
  { branchId, ...paging }: Paging & { branchId?: string | undefined },
): Promise<Page<FeeRule>> {
  return newestFirst(standingRules(db, visible).where(matching({ branchId })), paging, 'feeRules');
}

/** The price in force for a payment that is stored, and so found a rule when it was first reported. */
export function priceOn(
  db: Db,
  { branchId, method, day }: { branchId: string; method: Method; day: Day },
): Promise<Price> {
  return db
    .selectFrom('feeRules')
    .select(['ratePermille', 'fixedFee', 'vatPercent'])
    .where((where) => where.and({ branchId, method, superseded: false }))
    .where('validFrom', '<=', day)
    .orderBy('validFrom', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
}

type NewRule = Omit<FeeRule, 'id' | 'validTo'> & { unitId: string };

export async function addFeeRule(
  context: Context,
  { reprice, dryRun, ...fields }: ParsedInput<'POST /provider/fee-rules'>['body'],
): Promise<CallReply<'POST /provider/fee-rules'>> {
  const { db, clock, events } = context;
  const unitId = await unitOfBranch(db, fields.branchId);
  const given = { ...fields, unitId };
  if (dryRun) {
    const { rule, reprices } = await examineRule(db, given, !!reprice);
    return { ...rule, id: null, ...(reprices ? await estimateRepricing(db, rule) : NOTHING_REPRICED) };
  }
  const id = randomUUID();
  const { rule, repricing } = await db.transaction().execute(async (trx) => {
    await lockLedger(trx, unitId);
    const { rule, reprices } = await examineRule(trx, given, !!reprice);
    await storeRule(trx, { ...given, id }, clock.now());
    const repricing =
      reprice && reprices && (await beginRepricing(trx, { ...rule, id }, reprice.reason, clock.now()));
    return { rule, repricing };
  });
  events.emit('changed', { topic: 'unit', unitId, branchId: rule.branchId });
  return { ...(repricing ? await carryOut(context, repricing) : NOTHING_REPRICED), ...rule, id };
}

/** Refuses a rule that cannot be added now, and says whether it reaches back to captured payments. */
export async function examineRule(
  db: Db,
  given: NewRule,
  mayReprice: boolean,
): Promise<{ rule: NewRule & Pick<FeeRule, 'validTo'>; reprices: boolean }> {
  const { unitId, branchId, method, validFrom } = given;
  const underWay = await db
    .selectFrom('repricings')
    .select('id')
    .where((where) => where.and({ branchId, method }))
    .where('finishedAt', 'is', null)
    .executeTakeFirst();
  if (underWay) refuse('repricing_in_progress');
  const { validTo } = await db
    .selectNoFrom(
      lastDayOf(sql`${branchId}::uuid`, sql`${method}::text`, sql`${validFrom}::date`).as('validTo'),
    )
    .executeTakeFirstOrThrow();
  const captured = await db
    .selectFrom('dailyTotals')
    .select('day')
    .where((where) => where.and({ unitId, branchId, method }))
    .where((where) => where.between('day', validFrom, validTo ?? 'infinity'))
    .where('successCount', '>', 0)
    .limit(1)
    .executeTakeFirst();
  if (captured && !mayReprice) refuse('fee_rule_backdated');
  return { rule: { ...given, validTo }, reprices: captured !== undefined };
}

export async function storeRule(trx: Db, rule: NewRule & { id: string }, now: Date): Promise<void> {
  const { unitId, branchId, method, validFrom } = rule;
  await trx
    .updateTable('feeRules')
    .set({ superseded: true })
    .where((where) => where.and({ branchId, method, validFrom }))
    .execute();
  await trx
    .insertInto('feeRules')
    .values({ ...rule, createdAt: now })
    .execute();
  await trx
    .updateTable('ledgers')
    .set({ version: sql`version + 1` })
    .where('unitId', '=', unitId)
    .execute();
}
