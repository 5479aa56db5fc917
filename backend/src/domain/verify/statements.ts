import { ACTIVITY_TERMS } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import { LINE_AMOUNT_DUE, signedSum, termList } from '@/domain/ledger/terms';

const STATED = sql`(
  select statement_parts.*, number, opening_balance + ${signedSum(ACTIVITY_TERMS)} - paid as closing_balance
  from statement_parts join statements on id = statement_id)`;

const NAME = sql`format('Statement %s of %s for %s', statements.number, unit_name, to_char(month, 'YYYY-MM'))`;

const unbroken = sql`
  select format('%s does not go on from the one before it', ${NAME})
  from (
    select *, lag(number, 1, 0) over by_month as number_before, lag(payouts_through) over by_month as left_off
    from statements window by_month as (partition by unit_id order by month)
  ) as statements
  where number <> number_before + 1
    or coalesce(payouts_after <> left_off, exists (select from payouts where unit_id = statements.unit_id and day <= payouts_after))`;

const openings = sql`
  select format('%s opens %s at %s, but the one before closed it at %s', ${NAME}, mid, sum(opening), sum(closing))
  from (
    select unit_id, number, branch_id, opening_balance as opening, 0 as closing from ${STATED} as stated
    union all select unit_id, number + 1, branch_id, 0, closing_balance from ${STATED} as stated
  ) as sides join statements using (unit_id, number) join branches on branches.id = branch_id
  group by statements.id, mid having sum(opening) <> sum(closing)`;

const named = (column: string): string => `('${column}', ${column})`;
const LINE_FIGURES = sql`${termList(ACTIVITY_TERMS, named)}, ('fee_vat', fee_vat)`;

const figures = sql`
  select format('%s differs from the records of %s by %s in %s', ${NAME}, mid, sum(amount), figure)
  from (
    select statement_id, branch_id, figure, amount from statement_parts, lateral (
      values ${LINE_FIGURES}, ${sql.raw(['restated_fees', 'restated_vat', 'paid', 'in_transit'].map(named).join())}
    ) as figures (figure, amount)
    union all
    select id, branch_id, figure, -amount from statements join payout_lines using (unit_id),
      lateral (values ${LINE_FIGURES}) as figures (figure, amount)
    where day > payouts_after and day <= payouts_through
    union all
    select statements.id, branch_id, figure, -restated from statements join entries using (unit_id),
      lateral (values ('restated_fees', fee), ('restated_vat', fee_vat)) as figures (figure, restated)
    where payout_day > payouts_after and payout_day <= payouts_through and restated <> 0
    union all
    select statement_id, branch_id, case movement when 'in_transit' then movement else 'paid' end, -amount from statement_transfers
  ) as stated_less_raw join statements on statements.id = statement_id join branches on branches.id = branch_id
  group by statements.id, mid, figure having sum(amount) <> 0`;

const RETURNED_ON = sql`(returned_at at time zone interval '+07:00')::date`;

const listedTransfers = sql`
  select format('%s lists transfer %s as %s with %s on %s, which its record does not bear out', ${NAME}, listed.transfer_id, movement, listed.amount, listed.day)
  from statement_transfers as listed
  join statements on statements.id = statement_id left join transfers on transfers.id = listed.transfer_id
  left join (
    select transfer_id, branch_id, sum(${LINE_AMOUNT_DUE}) as share
    from (
      select transfer_id, payout_id from transfer_payouts
      union all select id, id from payouts where amount_due = 0 and transfer_id is null
    ) as paying join payout_lines using (payout_id) group by 1, 2
  ) as shares on (shares.transfer_id, shares.branch_id) = (listed.transfer_id, listed.branch_id)
  where listed.day >= month + interval '1 month'
    or listed.day is distinct from case movement when 'paid' then paid_on when 'returned' then ${RETURNED_ON} else listed.day end
      and not (movement = 'paid' and listed.day in (select old_day from paid_on_corrections where transfer_id = transfers.id))
    or case movement when 'returned' then -listed.amount else listed.amount end is distinct from share`;

/** The margin allows for a transfer that was being recorded at the moment of issue, or by a server with a slow clock. */
const unlistedTransfers = sql`
  select format('Transfer %s was %s on %s, but is on no statement of %s', moved.id, movement, day, unit_name)
  from (
    select id, unit_id, 'paid' as movement, paid_on as day,
      greatest(paid_recorded_at, (select max(created_at) from paid_on_corrections where transfer_id = transfers.id)) as known_at
    from transfers where amount <> 0
    union all select id, unit_id, 'returned', ${RETURNED_ON}, returned_at from transfers where amount <> 0 and paid_on is not null
  ) as moved
  join (select distinct on (unit_id) * from statements order by unit_id, number desc) as latest using (unit_id)
  where day < month + interval '1 month' and known_at < issued_at - interval '10 minutes' and not exists (
    select from statement_transfers as listed
    where (listed.unit_id, listed.transfer_id, listed.movement) = (moved.unit_id, moved.id, moved.movement))`;

export const STATEMENT_CHECKS: RawBuilder<unknown>[] = [
  unbroken,
  openings,
  figures,
  listedTransfers,
  unlistedTransfers,
];
