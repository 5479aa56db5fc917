export default /* sql */ `
-- The most that the user may request in a day without approval. Null is no limit.
alter table users add column refund_limit bigint check (refund_limit >= 0);

-- A key is spent once: on a refund, on a request for approval, or by being withdrawn.
create table refund_keys (
  user_id uuid not null references users,
  key text not null,
  constraint key_spent_once primary key (user_id, key)
);
insert into refund_keys select requested_by, idempotency_key from refunds;
create trigger append_only before update or delete or truncate on refund_keys
  for each statement execute function refuse_change('a spent key stays spent');

create function spend_key() returns trigger language plpgsql as $$
begin
  insert into refund_keys values (new.requested_by, new.idempotency_key);
  return new;
end $$;

create table refund_approvals (
  id uuid primary key,
  unit_id uuid not null,
  branch_id uuid not null,
  payment_id uuid not null references payments,
  amount bigint not null check (amount >= 1000),
  reason text not null check (length(reason) between 5 and 200),
  refunded_amount_seen bigint not null,
  requested_by uuid not null references users,
  idempotency_key text not null,
  -- One that is still waiting at lapses_at has lapsed. No job has to run for that.
  status text not null check (status in ('waiting', 'approved', 'declined', 'withdrawn', 'lapsed')),
  created_at timestamptz not null,
  lapses_at timestamptz not null,
  decided_by uuid references users check ((decided_by is null) = (status in ('waiting', 'lapsed'))),
  decided_at timestamptz check ((decided_at is null) = (decided_by is null)),
  decline_reason text check ((decline_reason is not null) = (status = 'declined')),
  unique (requested_by, idempotency_key),
  constraint second_person check ((decided_by = requested_by) = (status = 'withdrawn'))
);
create index approvals_of_unit on refund_approvals (unit_id, created_at, id);
create index approvals_of_payment on refund_approvals (payment_id);
create index approvals_waiting on refund_approvals (unit_id, lapses_at) where status = 'waiting';
create trigger key_is_free before insert on refund_approvals for each row execute function spend_key();
create trigger decided_once before update on refund_approvals for each row when (old.status <> 'waiting')
  execute function refuse_change('a decision never changes');
create trigger never_removed before delete or truncate on refund_approvals
  execute function refuse_change('a request for approval is kept for ever');

-- Lower case without accents, as a search compares text.
create function plain_letters(words text) returns text language sql immutable strict parallel safe
  return translate(regexp_replace(normalize(lower(words), nfd), '[\\u0300-\\u036f]', '', 'g'),
    'ĐđÐðABCDEFGHIJKLMNOPQRSTUVWXYZ', 'ddddabcdefghijklmnopqrstuvwxyz');

alter table refunds
  -- What the requester saw as already refunded, if they said.
  add column refunded_amount_seen bigint,
  add column approval_id uuid unique references refund_approvals,
  add column approved_by uuid references users,
  add constraint approved_by_another check ((approved_by is null) = (approval_id is null) and approved_by <> requested_by),
  -- The payment's own, copied so that a search reads one table.
  add column plain_order_id text,
  add column plain_gateway_ref text,
  add column card_ending text,
  add column plain_bank_ref text generated always as (plain_letters(bank_ref)) stored;
update refunds
set plain_order_id = plain_letters(order_key), plain_gateway_ref = plain_letters(ref_key),
  card_ending = right(card_masked, 4)
from payments where payments.id = refunds.payment_id;
create index refunds_of_requester on refunds (requested_by, created_at, id);
drop index refunds_due;
create index refunds_due on refunds (status, next_attempt_at) where status in ('requested', 'processing');

-- What counts toward a user's limit on the day, in Vietnam, of that instant.
create function requested_alone(requester uuid, instant timestamptz) returns bigint language sql stable
  return (
    select coalesce(sum(amount), 0) from refunds, date_bin('24 hours', instant, '2000-01-01 00:00+07') as midnight
    where requested_by = requester and created_at >= midnight and created_at < midnight + interval '24 hours'
      and status <> 'failed' and approved_by is null
  );

-- A user with a limit makes one refund at a time, and the day's sum is read after their lock is held.
create function require_within_daily_limit() returns trigger language plpgsql as $$
declare
  most bigint;
begin
  select refund_limit into most from users where id = new.requested_by and refund_limit is not null for no key update;
  if found and most < new.amount + requested_alone(new.requested_by, new.created_at) then
    raise exception 'this refund is past its requester''s daily limit'
      using errcode = 'check_violation', constraint = 'refund_within_limits';
  end if;
  return new;
end $$;

create function take_payment_as_seen() returns trigger language plpgsql as $$
declare
  payment payments;
begin
  select * into payment from payments where id = new.payment_id for no key update;
  if payment.refunded_amount <> new.refunded_amount_seen then
    raise exception 'the payment is not as its requester saw it'
      using errcode = 'check_violation', constraint = 'refund_within_limits';
  end if;
  new.plain_order_id = plain_letters(payment.order_key);
  new.plain_gateway_ref = plain_letters(payment.ref_key);
  new.card_ending = right(payment.card_masked, 4);
  return new;
end $$;

-- Triggers fire in the order of their names, so the locks are always taken as key, user, payment.
create trigger key_is_free before insert on refunds for each row when (new.approval_id is null)
  execute function spend_key();
create trigger limit_allows before insert on refunds for each row when (new.approval_id is null)
  execute function require_within_daily_limit();
create trigger payment_as_seen before insert on refunds for each row execute function take_payment_as_seen();
create trigger approver_is_fixed before update on refunds for each row
  when ((new.approval_id, new.approved_by) is distinct from (old.approval_id, old.approved_by))
  execute function refuse_change('who approved a refund never changes');
`;
