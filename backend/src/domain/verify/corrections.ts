import { type RawBuilder, sql } from 'kysely';
import { PAYMENT_NET } from '@/domain/payments/captured';

/** Each record that moves money, with what its entry must say. */
const OWED_ENTRIES = sql`
  select id, 'correction' as kind, difference as amount, branch_id, payout_day, payment_id
  from corrections where payout_day is not null
  union all select id, 'repricing', difference, branch_id, payout_day, null from repricings where payout_day is not null
  union all select id, 'chargeback', -amount, branch_id, payout_day, payment_id from chargebacks
  union all select id, 'chargeback_fee', -fee, branch_id, payout_day, payment_id from chargebacks where fee > 0
  union all select id, 'chargeback_won', amount, branch_id, won_payout_day, payment_id from chargebacks where outcome = 'won'
  union all select id, 'refund_returned', amount, branch_id, return_payout_day, payment_id
  from refunds where returned_at is not null`;

const entriesOfRecords = sql`
  select format('The %s of %s is booked as %s in the payout of %s, but its record gives %s in that of %s',
    coalesce(owed.kind, entries.kind), coalesce(owed.id, cause_id), entries.amount, entries.payout_day,
    owed.amount, owed.payout_day)
  from (${OWED_ENTRIES}) as owed
  full join (
    select * from entries
    where kind in ('correction', 'repricing', 'chargeback', 'chargeback_fee', 'chargeback_won', 'refund_returned')
  ) as entries on (cause_id, entries.kind) = (owed.id, owed.kind)
  where (entries.amount, entries.branch_id, entries.payment_id, entries.payout_day)
    is distinct from (owed.amount, owed.branch_id, owed.payment_id, owed.payout_day)`;

const restatedPayments = sql`
  select format('Payment %s nets %s, but it was booked at %s and restated by %s',
    gateway_ref, ${PAYMENT_NET}, booked_amount - booked_fee, coalesce(restated, 0))
  from payments
  left join (
    select payment_id, sum(difference) as restated from (
      select payment_id, difference from corrections
      union all select payment_id, fee_before - fee_after from fee_changes where not is_history
    ) as changes group by 1
  ) as changed on payment_id = payments.id
  where payout_day is not null and (booked_amount is not null or restated is not null)
    and ${PAYMENT_NET} is distinct from booked_amount - booked_fee + restated`;

const repricingSums = sql`
  select format('Repricing %s counts %s payments and %s, but its payments are %s and add up to %s',
    id, repriced, difference, coalesce(payments, 0), coalesce(gain, 0))
  from repricings
  left join (
    select repricing_id, count(*) as payments, sum(fee_before - fee_after) filter (where not is_history) as gain
    from fee_changes group by 1
  ) as changed on repricing_id = id
  where (repriced, difference) <> (coalesce(payments, 0), coalesce(gain, 0))`;

const chargebackLimits = sql`
  select format('Payment %s of %s has %s charged back', gateway_ref, payments.amount, sum(chargebacks.amount))
  from chargebacks join payments on payments.id = payment_id
  where outcome is distinct from 'won'
  group by payments.id having sum(chargebacks.amount) > payments.amount`;

/** For a row of `payments`: a repricing that is under way has yet to come to it. */
export const AWAITS_REPRICING = sql`exists (
  select from repricings
  where finished_at is null and (branch_id, method) = (payments.branch_id, payments.method)
    and (payments.created_at, payments.id) > (reached_at, reached_id) and payments.created_at < coalesce(ends_at, 'infinity'))`;

/** Reports have this much already, which payouts get when the repricing ends. */
export const UNFINISHED_REPRICINGS = sql`(select * from repricings where finished_at is null) as unfinished`;

export const CORRECTION_CHECKS: RawBuilder<unknown>[] = [
  entriesOfRecords,
  restatedPayments,
  repricingSums,
  chargebackLimits,
];
