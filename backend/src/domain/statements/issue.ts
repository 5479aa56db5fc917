import { ACTIVITY_TERMS, type Day, lastMonthEnd, MAX_LISTED_DISCREPANCIES } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import { byBranch, PAID_OUT_BY_BRANCH, vietnamDayOf } from '@/domain/ledger/paid-out';
import { termList, termSums } from '@/domain/ledger/terms';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { arrayOf, rowSource } from '@/lib/database/rows';
import { CLOSING_BALANCE, STORED_FIGURES } from './figures';
import { providerOf } from './provider';

interface Due {
  unitId: string;
  /** The first day of its next month. */
  month: Day;
}

const dueRows = rowSource<Due>({ unitId: 'uuid', month: 'date' });
const lastDayOf = (month: RawBuilder<unknown>): RawBuilder<Day> =>
  sql`(${month} + interval '1 month - 1 day')::date`;

/** Goes through every month that has ended by that day, in order, for each unit whose days of it are all closed. */
export async function issueStatements(
  context: Context,
  closedThrough: Day,
  signal: AbortSignal,
): Promise<void> {
  await nameProvider(context);
  while (!signal.aborted) {
    const due = await nextMonths(context.db, lastMonthEnd(closedThrough));
    if (due.length === 0) return;
    const { rows } = await issuing(context, due).execute(context.db);
    for (const { unitId } of rows)
      context.events.emit('changed', { topic: 'payouts', unitId, branchId: null });
  }
}

async function nameProvider({ db, config }: Context): Promise<void> {
  const provider = providerOf(config);
  if (!provider) return;
  await db
    .updateTable('statements')
    .set({ providerName: provider.name, providerTaxCode: provider.taxCode })
    .where('providerName', 'is', null)
    .execute();
}

/** A unit starts with the month of its first payout. */
async function nextMonths(db: Db, lastDay: Day): Promise<Due[]> {
  const { rows } = await sql<Due>`
    select unit_id, month from ledgers left join stated_months using (unit_id), coalesce(
      through + 1, (select date_trunc('month', min(day)::timestamp)::date from payouts where unit_id = ledgers.unit_id)
    ) as month
    where month <= ${lastDay}
      and not exists (select from open_lines where unit_id = ledgers.unit_id and day <= ${lastDayOf(sql`month`)})`.execute(
    db,
  );
  return rows;
}

/** Each unit's month, and where its statement before left off. */
function months(due: Due[]): RawBuilder<unknown> {
  return sql`
    select gen_random_uuid() as statement_id, given.*, last_day, previous.id as previous_id, previous.series,
      coalesce(previous.number, 0) + 1 as number, payouts_after,
      greatest(payouts_after, (select max(day) from payouts where unit_id = given.unit_id and day <= last_day)) as payouts_through
    from ${dueRows.table(due)}
    left join lateral (
      select id, series, number, payouts_through from statements where unit_id = given.unit_id order by number desc limit 1
    ) as previous on true,
    lateral (select ${lastDayOf(sql`given.month`)} as last_day, coalesce(previous.payouts_through, given.month - 1) as payouts_after) as bounds`;
}

/** Whatever is dated in the month or before it and is on no statement yet, and what was on its way when the month ended. */
function transferRows(ofUnits: RawBuilder<unknown>): RawBuilder<unknown> {
  const inTransit = sql`(
    select id, unit_id, branch_id, 'in_transit' as movement, ordered_on as day, amount
    from transfers join months using (unit_id), lateral (select ${vietnamDayOf(sql`created_at`)} as ordered_on) as ordered
    where ordered_on <= last_day and coalesce(paid_on, ${vietnamDayOf(sql`returned_at`)}, 'infinity') > last_day
      and not exists (
        select from statement_transfers as stated
        where (stated.unit_id, stated.transfer_id, stated.movement) = (transfers.unit_id, transfers.id, 'paid')))`;
  return sql`
    select statement_id, moved.* from ${PAID_OUT_BY_BRANCH} as moved join months using (unit_id)
    where moved.unit_id = any(${ofUnits}) and day <= last_day and not exists (
      select from statement_transfers as stated
      where (stated.unit_id, stated.transfer_id, stated.movement, stated.branch_id)
        = (moved.unit_id, moved.id, moved.movement, moved.branch_id) and stated.movement <> 'in_transit')
    union all
    select statement_id, sent.* from ${byBranch(inTransit)} as sent join months using (unit_id)`;
}

const OPEN_DISCREPANCIES = sql`
  select statement_id, id, unit_id, branch_id, day, amount_at_stake, gateway_ref, kind, cause,
    row_number() over (partition by branch_id order by amount_at_stake desc, id) as place
  from discrepancies join months using (unit_id) where resolved_at is null and day <= last_day`;

const inPayouts = (day: string): RawBuilder<unknown> =>
  sql`${sql.ref(day)} > payouts_after and ${sql.ref(day)} <= payouts_through`;

/** Every branch of the units, with nulls where it has nothing. */
const BRANCH_FIGURES = sql`
  select statement_id, unit_id, branch_id, mid, name, opening_balance, ${termList(ACTIVITY_TERMS)}, fee_vat,
    restated_fees, restated_vat, paid, in_transit, discrepancy_count, discrepancy_amount,
    num_nonnulls(nullif(opening_balance, 0), fee_vat, paid, in_transit) > 0 as has_money,
    active and ${vietnamDayOf(sql`created_at`)} <= last_day as was_trading
  from months join (select id as branch_id, * from branches) as branches using (unit_id)
  left join (
    select branch_id, ${CLOSING_BALANCE} as opening_balance
    from statement_parts where statement_id in (select previous_id from months)
  ) as previous using (branch_id)
  left join (
    select branch_id, ${termSums(ACTIVITY_TERMS)}, sum(fee_vat) as fee_vat
    from payout_lines join months using (unit_id) where ${inPayouts('day')} group by 1
  ) as lines using (branch_id)
  left join (
    select branch_id, sum(fee) as restated_fees, sum(fee_vat) as restated_vat
    from entries join months using (unit_id) where ${inPayouts('payout_day')} group by 1
  ) as restated using (branch_id)
  left join (
    select branch_id, sum(amount) filter (where movement <> 'in_transit') as paid,
      sum(amount) filter (where movement = 'in_transit') as in_transit
    from moved group by 1
  ) as transferred using (branch_id)
  left join (
    select branch_id, count(*) as discrepancy_count, sum(amount_at_stake) as discrepancy_amount from differing group by 1
  ) as open using (branch_id)`;

/** Units may share a tax code, so each takes the next series under it with its first statement. */
const NEW_SERIES = sql`coalesce(last_series, 0) + row_number() over (partition by tax_code, series order by units.created_at, unit_id)`;

/** One SQL statement, so that all of it is read at one moment and no lock is needed. It gives the units that got one. */
function issuing({ config, clock }: Context, due: Due[]): RawBuilder<{ unitId: string }> {
  const provider = providerOf(config);
  const unitIds = arrayOf(
    'uuid',
    due.map(({ unitId }) => unitId),
  );
  const orZero = (column: string): string => `coalesce(${column}, 0)`;
  return sql`
    with months as materialized (${months(due)}),
    moved as materialized (${transferRows(unitIds)}),
    differing as materialized (${OPEN_DISCREPANCIES}),
    figures as materialized (${BRANCH_FIGURES}),
    issued as (
      insert into statements (id, unit_id, series, number, month, payouts_after, payouts_through,
        unit_name, tax_code, provider_name, provider_tax_code, issued_at)
      select statement_id, unit_id, coalesce(series, ${NEW_SERIES}), number, month, payouts_after, payouts_through,
        name, tax_code, ${provider?.name ?? null}, ${provider?.taxCode ?? null}, ${clock.now()}::timestamptz
      from months join units on units.id = unit_id
      left join (select tax_code, max(series) as last_series from statements where number = 1 group by 1) as taken using (tax_code)
      where statement_id in (select statement_id from figures where has_money)
      returning id, unit_id
    ),
    parts as (
      insert into statement_parts (statement_id, unit_id, branch_id, mid, name, ${termList(ACTIVITY_TERMS)}, ${sql.raw(STORED_FIGURES.join())})
      select statement_id, unit_id, branch_id, mid, name, ${termList(ACTIVITY_TERMS, orZero)}, ${sql.raw(STORED_FIGURES.map(orZero).join())}
      from figures where statement_id in (select id from issued) and (has_money or was_trading or discrepancy_count > 0)
    ),
    listed_transfers as (
      insert into statement_transfers (statement_id, transfer_id, unit_id, branch_id, day, amount, sent_amount,
        is_aggregate, movement, bank_ref, memo, bank_account, return_reason)
      select statement_id, id, moved.unit_id, moved.branch_id, moved.day, moved.amount, sent_amount,
        transfers.branch_id is null, movement, case when movement <> 'in_transit' then bank_ref end, memo, bank_account,
        case when movement = 'returned' then return_reason end
      from moved left join transfers using (id)
    ),
    listed_discrepancies as (
      insert into statement_discrepancies (statement_id, discrepancy_id, unit_id, branch_id, day, amount_at_stake, gateway_ref, kind, cause)
      select statement_id, id, unit_id, branch_id, day, amount_at_stake, gateway_ref, kind, cause
      from differing where statement_id in (select id from issued) and place <= ${MAX_LISTED_DISCREPANCIES}
    ),
    gone_through as (
      insert into stated_months select unit_id, last_day from months
      on conflict (unit_id) do update set through = excluded.through
    )
    select unit_id from issued`;
}
