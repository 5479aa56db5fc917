import { type RawBuilder, sql } from 'kysely';

/** Each payout beside each transfer that was made for it. */
const LINKS = sql`transfer_payouts as link
  join transfers on transfers.id = link.transfer_id join payouts on payouts.id = link.payout_id`;

const transferAmounts = sql`
  select format('Transfer %s is for %s, but its payouts add up to %s', id, amount, coalesce(total, 0))
  from transfers left join (select link.transfer_id, sum(amount_due) as total from ${LINKS} group by 1) as sums
    on transfer_id = id
  where amount <> coalesce(total, 0)`;

const transferPayees = sql`
  select format('Transfer %s holds payout %s, which is not due to its payee', transfers.id, payouts.id) from ${LINKS}
  where (payouts.unit_id, payouts.branch_id) is distinct from (transfers.unit_id, transfers.branch_id) or amount_due < 0`;

const oneLiveTransfer = sql`
  select format('Payout %s is in %s live transfers', payout_id, count(*))
  from transfer_payouts join transfers on id = transfer_id
  where returned_at is null group by payout_id having count(*) > 1`;

const payoutsFollowTransfers = sql`
  select format('Payout %s shows transfer %s, paid on %s by %s, but its live transfer is %s, paid on %s by %s',
    payouts.id, payouts.transfer_id, payouts.paid_on, payouts.bank_ref, live.id, live.paid_on, live.bank_ref)
  from payouts left join (
    select payout_id, transfers.* from transfer_payouts join transfers on id = transfer_id where returned_at is null
  ) as live on payout_id = payouts.id
  where (payouts.transfer_id, payouts.paid_at, payouts.paid_on, payouts.bank_ref)
    is distinct from (live.id, live.paid_recorded_at, live.paid_on, live.bank_ref)`;

const lastCorrected = (
  name: string,
  column: string,
  table: string,
  corrected: string,
): RawBuilder<unknown> => sql`
  select format(${sql.lit(`Transfer %s has the ${name} %s, but it was last corrected to %s`)}, transfers.id, ${sql.ref(column)}, corrected)
  from transfers join (
    select distinct on (transfer_id) transfer_id, ${sql.ref(corrected)} as corrected from ${sql.table(table)}
    order by transfer_id, created_at desc, id desc
  ) as latest on transfer_id = transfers.id
  where ${sql.ref(column)} is distinct from corrected`;

const restoredDifferences = sql`
  select format('Transfer %s sent %s for payouts of %s, but the difference is booked as %s',
    transfers.id, sent_amount, transfers.amount, coalesce(booked.amount, 0) + coalesce(undone.amount, 0))
  from transfers
  left join entries as booked on (booked.cause_id, booked.kind) = (transfers.id, 'manual')
  left join entries as undone on (undone.cause_id, undone.kind) = (booked.id, 'manual')
  where sent_amount is not null and coalesce(booked.amount, 0) + coalesce(undone.amount, 0)
    <> case when returned_at is null then transfers.amount - sent_amount else 0 end`;

export const TRANSFER_CHECKS: RawBuilder<unknown>[] = [
  transferAmounts,
  transferPayees,
  oneLiveTransfer,
  payoutsFollowTransfers,
  lastCorrected('reference', 'bank_ref', 'reference_corrections', 'new_ref'),
  lastCorrected('day paid', 'paid_on', 'paid_on_corrections', 'new_day'),
  restoredDifferences,
];
