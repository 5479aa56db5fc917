import { randomUUID } from 'node:crypto';
import { dayOf, TRANSFER_STATUSES } from '@merchant-payments/core';
import type { Page, PayoutRun, PayoutRunSummary } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { Arrivals } from '@/domain/payouts/arrival';
import { payeeIdOf } from '@/domain/payouts/payees';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuseOn } from '@/lib/database/failures';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { found, refuse } from '@/lib/errors';
import { CSV_BOM, csvLine } from '@/lib/spreadsheets/csv';
import { EVERY_UNIT, wholeUnit, within } from '@/lib/visibility';
import { type Change, changeTransfers, followTransfers } from './change';
import { NEW_MEMO } from './memo';
import { HAS_TRANSFER_STATUS, selectForProvider, withStatus } from './select';

/** The same key again gives the same run, with its transfers as they now stand. */
export function startRun(
  context: Context,
  idempotencyKey: string,
  unitId: string | null,
): Promise<PayoutRun> {
  return changeTransfers(context, async (change) => {
    const { trx, now } = change;
    const arrivals = await Arrivals.read(trx, dayOf(now));
    const isDue = sql<boolean>`${arrivals.isDue} and ${within(unitId ? wholeUnit(unitId) : EVERY_UNIT, 'payouts')}`;
    const earlier = await trx
      .selectFrom('payoutRuns')
      .selectAll()
      .where('idempotencyKey', '=', idempotencyKey)
      .executeTakeFirst();
    if (earlier && earlier.unitId !== unitId) refuse('idempotency_key_reused');
    const run = earlier ?? {
      ...{ id: randomUUID(), unitId, idempotencyKey },
      ...{ createdAt: now.toISOString(), fileTakenAt: null },
    };
    if (!earlier) {
      await trx
        .insertInto('payoutRuns')
        .values(run)
        .execute()
        .catch(refuseOn({ run_unit: 'not_found' }));
      await followTransfers(change, await makeTransfers(change, run.id, isDue));
    }
    const transfers = await selectForProvider(trx, EVERY_UNIT)
      .where('runId', '=', run.id)
      .orderBy('unitId')
      .orderBy('id')
      .execute();
    return { ...run, transfers: transfers.map(withStatus), withoutAccount: await withoutAccount(trx, isDue) };
  });
}

async function makeTransfers(
  { trx, now }: Change,
  runId: string,
  isDue: RawBuilder<boolean>,
): Promise<string[]> {
  // No two steps are joined: PostgreSQL expects next to no payouts to be due, and would compare every pair.
  const { rows } = await sql<{ id: string }>`
    with payees as materialized (
      select gen_random_uuid() as id, unit_id, branch_id, sum(amount_due) as amount,
        min(day) as first_day, max(day) as last_day, array_agg(id) as payout_ids
      from payouts where ${isDue} and ${payeeIdOf('payouts')} is not null group by unit_id, branch_id),
    made as (
      insert into transfers
        (id, run_id, unit_id, branch_id, amount, bank_name, bank_account, account_holder, memo, created_at)
      select payees.id, ${runId}, payees.unit_id, branch_id, amount, bank_name, bank_account, account_holder,
        ${NEW_MEMO}, ${now}
      from payees join branches on branches.id = ${payeeIdOf('payees')}),
    linked as (insert into transfer_payouts select id, unnest(payout_ids) from payees)
    select id from payees`.execute(trx);
  return rows.map(({ id }) => id);
}

async function withoutAccount(db: Db, isDue: RawBuilder<boolean>): Promise<PayoutRun['withoutAccount']> {
  const { rows } = await sql<PayoutRun['withoutAccount'][number]>`
    select payouts.id as settlement_id, unit_id, name as unit_name, day as period_date, amount_due
    from payouts join units on units.id = unit_id
    where ${isDue} and ${payeeIdOf('payouts')} is null order by unit_id, day`.execute(db);
  return rows;
}

export function listRuns(db: Db, paging: Paging): Promise<Page<PayoutRunSummary>> {
  const ofRun = sql`from transfers where run_id = payout_runs.id`;
  const counts = TRANSFER_STATUSES.map(
    (status) => sql`${sql.lit(status)}, count(*) filter (where ${HAS_TRANSFER_STATUS[status]})`,
  );
  const runs = db
    .selectFrom('payoutRuns')
    .select(['id', 'unitId', 'createdAt', 'fileTakenAt'])
    .select(sql<number>`(select coalesce(sum(amount), 0) ${ofRun})`.as('amount'))
    .select(
      sql<PayoutRunSummary['counts']>`(select json_build_object(${sql.join(counts)}) ${ofRun})`.as('counts'),
    );
  return newestFirst(runs, paging, 'payoutRuns');
}

/** Two copies of a file can be paid twice, so a second one has to be asked for as such. */
export function takeBankFile(context: Context, runId: string, again: boolean): Promise<string> {
  return changeTransfers(context, async ({ trx, now }) => {
    const { fileTakenAt: takenAt } = found(
      await trx.selectFrom('payoutRuns').select('fileTakenAt').where('id', '=', runId).executeTakeFirst(),
    );
    if (!takenAt)
      await trx.updateTable('payoutRuns').set({ fileTakenAt: now }).where('id', '=', runId).execute();
    else if (!again) refuse('file_already_taken', { takenAt });
    const transfers = await trx
      .selectFrom('transfers')
      .select(['bankName', 'bankAccount', 'accountHolder', 'amount', 'memo'])
      .where('runId', '=', runId)
      .where(HAS_TRANSFER_STATUS.in_transit)
      .orderBy('unitId')
      .orderBy('id')
      .execute();
    const rows = transfers.map((row) => [
      row.bankName,
      row.bankAccount,
      row.accountHolder,
      row.amount,
      row.memo,
    ]);
    return (
      CSV_BOM +
      [['bank', 'account', 'holder', 'amount', 'memo'], ...rows].map((cells) => csvLine(cells)).join('')
    );
  });
}
