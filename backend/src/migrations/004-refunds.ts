export default /* sql */ `
create table refunds (
  id uuid primary key,
  unit_id uuid not null,
  branch_id uuid not null,
  payment_id uuid not null references payments,
  amount bigint not null check (amount >= 1000),
  reason text not null check (length(reason) between 5 and 200),
  requested_by uuid not null references users,
  idempotency_key text not null,
  status text not null check (status in ('requested', 'processing', 'succeeded', 'failed')),
  bank_ref text,
  failure_reason text,
  -- The day in Vietnam on which it succeeded, else on which it was requested.
  day date not null,
  payout_day date check ((payout_day is not null) = (status = 'succeeded')),
  created_at timestamptz not null,
  updated_at timestamptz not null,
  -- When the bank was first asked, and when it succeeded or failed.
  sent_at timestamptz,
  settled_at timestamptz,
  attempts integer not null default 0,
  -- When to ask the bank next. Every refund without an outcome has one, so none can drop out of the queue.
  next_attempt_at timestamptz,
  last_problem text,
  -- Set where the provider recorded the outcome by hand.
  outcome_note text,
  constraint refund_key unique (requested_by, idempotency_key),
  constraint queued_until_final check ((next_attempt_at is null) = (status in ('succeeded', 'failed')))
);
create unique index one_refund_in_progress on refunds (payment_id) where status in ('requested', 'processing');
create index refunds_of_payment on refunds (payment_id);
create index refunds_of_payout on refunds (unit_id, payout_day, settled_at, id) where payout_day is not null;
create index refunds_of_unit on refunds (unit_id, created_at, id);
create index refunds_of_branch on refunds (branch_id, created_at, id);
create index refunds_by_day on refunds (unit_id, day);
create index refunds_due on refunds (next_attempt_at) where next_attempt_at is not null;

-- The payment's lock makes requests take turns, and the sum is read after it is held.
create function require_refundable() returns trigger language plpgsql as $$
declare
  payment payments;
begin
  select * into payment from payments where id = new.payment_id for no key update;
  if (payment.unit_id, payment.branch_id) is distinct from (new.unit_id, new.branch_id)
    or payment.status not in ('success', 'partially_refunded', 'refunded')
    or new.created_at >= payment.created_at + 180 * interval '24 hours'
    or payment.amount < new.amount
      + (select coalesce(sum(amount), 0) from refunds where payment_id = new.payment_id and status <> 'failed')
  then
    raise exception 'this refund is outside the limits of its payment'
      using errcode = 'check_violation', constraint = 'refund_within_limits';
  end if;
  return new;
end $$;
create trigger within_limits before insert on refunds for each row execute function require_refundable();

create trigger final_is_final before update on refunds for each row
  when (old.status in ('succeeded', 'failed') and (new.status, new.day, new.payout_day, new.settled_at, new.bank_ref)
    is distinct from (old.status, old.day, old.payout_day, old.settled_at, old.bank_ref))
  execute function refuse_change('the outcome of a refund never changes');
create trigger request_is_fixed before update on refunds for each row
  when ((new.id, new.unit_id, new.branch_id, new.payment_id, new.amount, new.requested_by, new.idempotency_key)
    is distinct from (old.id, old.unit_id, old.branch_id, old.payment_id, old.amount, old.requested_by, old.idempotency_key))
  execute function refuse_change('what was requested never changes');
create trigger never_removed before delete or truncate on refunds
  execute function refuse_change('a refund is kept for ever');
`;
