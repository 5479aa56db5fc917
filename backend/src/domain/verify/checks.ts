import { ACTIVITY_TERMS, entryKindsWhere, NET_PAYABLE_TERMS, PAYOUT_TERMS } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import { modeOnDay } from '@/domain/ledger/payout-of';
import { TOTAL_COLUMNS } from '@/domain/ledger/postings';
import { isOfKind, LINE_AMOUNT_DUE, signedSum, termList } from '@/domain/ledger/terms';
import { BOOKED_AMOUNT, BOOKED_FEE, IS_CAPTURED } from '@/domain/payments/captured';
import { columnName } from '@/lib/database/rows';
import { AWAITS_REPRICING, CORRECTION_CHECKS, UNFINISHED_REPRICINGS } from './corrections';
import { STATEMENT_CHECKS } from './statements';
import { TRANSFER_CHECKS } from './transfers';
import { VAT_CHECKS } from './vat';

// Each query gives one sentence per difference. They recompute the figures from the raw rows in SQL. With the
// TypeScript that wrote those figures they share only core's lists of terms and kinds.

const ALL_LINES = sql`(
  select unit_id, branch_id, day, ${termList(ACTIVITY_TERMS)} from payout_lines
  union all select unit_id, branch_id, day, ${termList(ACTIVITY_TERMS)} from open_lines)`;

const fees = sql`
  select format('Payment %s has fee %s at %s‰ + %s%s, but its rule gives %s at %s‰ + %s%s',
    gateway_ref, fee, payments.rate_permille, payments.fixed_fee, ' with ' || payments.vat_percent || '% VAT',
    right_fee, rule.rate_permille, rule.fixed_fee, ' with ' || rule.vat_percent || '% VAT')
  from payments
  left join (
    select *, lead(valid_from, 1, 'infinity') over (partition by branch_id, method order by valid_from) as replaced_on
    from fee_rules where not superseded
  ) as rule on (rule.branch_id, rule.method) = (payments.branch_id, payments.method) and day >= valid_from and day < replaced_on,
  lateral (select round(amount * rule.rate_permille * 0.001) + rule.fixed_fee as right_fee) as computed
  where ${IS_CAPTURED}
    and (fee, payments.rate_permille, payments.fixed_fee, payments.vat_percent)
      is distinct from (right_fee, rule.rate_permille, rule.fixed_fee, rule.vat_percent)
    and not ${AWAITS_REPRICING}`;

const days = sql`
  select format('Payment %s of %s is filed under %s, with payout day %s', gateway_ref, created_at, day, payout_day)
  from payments join ledgers using (unit_id)
  where day <> (created_at at time zone interval '+07:00')::date
    or (payout_day is not null) <> ((${IS_CAPTURED} or booked_amount is not null) and day >= payouts_from)`;

const refundedAmounts = sql`
  select format('Payment %s shows %s refunded, but its succeeded refunds add up to %s', gateway_ref, refunded_amount, coalesce(total, 0))
  from payments
  left join (select payment_id, sum(amount) as total from refunds where status = 'succeeded' group by 1) as refunded
    on payment_id = payments.id
  where refunded_amount <> coalesce(total, 0)`;

const dailyTotals = sql`
  select format('The totals of %s for %s on %s are off by: gross %s, fees %s, refunds %s, captured %s, failed %s, cancelled %s, pending %s',
    mid, method, day, sum(gross), sum(fees), sum(refunds), sum(success_count), sum(failed_count), sum(cancelled_count), sum(pending_count))
  from (
    select branch_id, day, method, gross, fees, refunds, success_count, failed_count, cancelled_count, pending_count
    from daily_totals
    union all
    select branch_id, day, method, -coalesce(sum(amount) filter (where ${IS_CAPTURED}), 0), -sum(fee), 0,
      -count(*) filter (where ${IS_CAPTURED}), -count(*) filter (where status = 'failed'),
      -count(*) filter (where status = 'cancelled'), -count(*) filter (where status = 'pending')
    from payments group by 1, 2, 3
    union all
    select refunds.branch_id, refunds.day, method, 0, 0, -refunds.amount, 0, 0, 0, 0
    from refunds join payments on payments.id = payment_id where refunds.status = 'succeeded'
  ) as stored_less_raw join branches on branches.id = branch_id
  group by mid, method, day
  having (sum(gross), sum(fees), sum(refunds), sum(success_count), sum(failed_count), sum(cancelled_count), sum(pending_count))
    <> (0, 0, 0, 0, 0, 0, 0)`;

function rolledUpTotals(table: string, by: string): RawBuilder<unknown> {
  const sums = TOTAL_COLUMNS.map((column) => `sum(${column})`).join();
  return sql.raw(`
    select format('The totals of %s for %s on %s differ from the daily totals that they sum', name, ${by}, day)
    from (select unit_id, day, ${by}, row(${sums}) as stored from ${table} group by 1, 2, 3) as stored
    full join (select unit_id, day, ${by}, row(${sums}) as summed from daily_totals group by 1, 2, 3) as summed
      using (unit_id, day, ${by})
    join units on units.id = unit_id
    where stored.stored is distinct from summed.summed`);
}

const refundEntries = sql`
  select format('Refund %s is booked as %s in the payout of %s, but its record gives %s in that of %s',
    coalesce(refunds.id, cause_id), entries.amount, entries.payout_day, -refunds.amount, refunds.payout_day)
  from (select * from refunds where payout_day is not null) as refunds
  full join (select * from entries where kind = 'refund') as entries on cause_id = refunds.id
  where (entries.amount, entries.branch_id, entries.day, entries.payout_day)
    is distinct from (-refunds.amount, refunds.branch_id, refunds.day, refunds.payout_day)`;

/** What the raw rows add to each term of a line. */
const ITEMS_BY_TERM = [
  sql`
    select branch_id, day, term, amount
    from (
      select branch_id, payout_day as day, sum(${BOOKED_AMOUNT}) as gross, sum(${BOOKED_FEE}) as fees
      from payments where payout_day is not null group by 1, 2
    ) as captured, lateral (values ('gross_success', gross), ('fee_total', fees)) as terms (term, amount)`,
  ...ACTIVITY_TERMS.map(
    (term) => sql`
    select branch_id, payout_day, ${sql.lit(columnName(term))}, ${sql.lit(PAYOUT_TERMS[term].sign)} * amount
    from entries where ${isOfKind(entryKindsWhere((rule) => rule.term === term))}`,
  ),
];

const linesAgainstItems = sql`
  select format('The payout line of %s on %s differs from its items by %s in %s', mid, day, sum(amount), term)
  from (
    select branch_id, day, term, amount from ${ALL_LINES} as lines,
      lateral (values ${termList(ACTIVITY_TERMS, (column) => `('${column}', ${column})`)}) as terms (term, amount)
    union all select branch_id, day, term, -amount from (${sql.join(ITEMS_BY_TERM, sql` union all `)}) as items
  ) as stored_less_raw join branches on branches.id = branch_id
  group by mid, day, term having sum(amount) <> 0`;

const amountsDue = sql`
  select format('Payout %s of %s has %s due, but its lines add up to %s', id, day, amount_due, total)
  from payouts left join (select payout_id, sum(${LINE_AMOUNT_DUE}) as total from payout_lines group by 1) as lines on payout_id = id
  where amount_due is distinct from total`;

const carriedBalances = sql`
  select format('The payout line of %s on %s carries in %s, but %s was held before it', mid, day, carried_in, held_before)
  from (
    select payout_lines.branch_id, payout_lines.day, carried_in,
      lag(case when amount_due < 0 then ${LINE_AMOUNT_DUE} else 0 end, 1, 0::bigint)
        over (partition by payout_lines.branch_id order by payout_lines.day) as held_before
    from payout_lines join payouts on payouts.id = payout_id
  ) as lines join branches on branches.id = branch_id
  where carried_in <> held_before`;

const modes = sql`
  select format('Payout %s of %s does not follow the payout mode of its day', id, day) from payouts
  where (branch_id is null) <> (${modeOnDay(sql.ref('payouts.unit_id'), sql.ref('payouts.day'))} = 'hq_aggregate')`;

const closedDays = sql`
  select format('%s has running figures for %s, which is closed', mid, day)
  from open_lines join branches on branches.id = branch_id
  where day <= (select max(day) from payouts where payouts.unit_id = open_lines.unit_id)`;

const RESTATING_KINDS = entryKindsWhere((rule) => rule.inDailyNet && !PAYOUT_TERMS[rule.term].inNetPayable);

const netPayableIsDailyNet = sql`
  select format('The payouts of %s differ from its daily net by %s', name, sum(net))
  from (
    select unit_id, ${signedSum(NET_PAYABLE_TERMS)} as net from ${ALL_LINES} as lines
    union all select unit_id, amount from entries where ${isOfKind(RESTATING_KINDS)}
    union all select unit_id, difference from ${UNFINISHED_REPRICINGS}
    union all
    select unit_id, refunds - case when day >= payouts_from then gross - fees else 0 end from daily_totals join ledgers using (unit_id)
  ) as payable_less_daily join units on units.id = unit_id
  group by units.id having sum(net) <> 0`;

const everyDongIsDueOrHeld = sql`
  select format('What is due to %s or held for it differs from what it earned by %s', name, sum(amount))
  from (
    select unit_id, amount_due as amount from payouts where amount_due >= 0
    union all
    select * from (
      select distinct on (payout_lines.branch_id) payouts.unit_id, case when amount_due < 0 then ${LINE_AMOUNT_DUE} else 0 end
      from payout_lines join payouts on payouts.id = payout_id order by payout_lines.branch_id, payout_lines.day desc
    ) as still_held
    union all select unit_id, carried_in - ${LINE_AMOUNT_DUE} from payout_lines
  ) as due_less_earned join units on units.id = unit_id
  group by units.id having sum(amount) <> 0`;

export const CHECKS: RawBuilder<unknown>[] = [
  fees,
  days,
  refundedAmounts,
  dailyTotals,
  rolledUpTotals('method_totals', 'method'),
  rolledUpTotals('branch_totals', 'branch_id'),
  refundEntries,
  linesAgainstItems,
  amountsDue,
  carriedBalances,
  modes,
  closedDays,
  netPayableIsDailyNet,
  everyDongIsDueOrHeld,
  ...VAT_CHECKS,
  ...CORRECTION_CHECKS,
  ...TRANSFER_CHECKS,
  ...STATEMENT_CHECKS,
];
