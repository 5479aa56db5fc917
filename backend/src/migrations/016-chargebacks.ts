export default /* sql */ `
create table chargebacks (
  id uuid primary key,
  unit_id uuid not null,
  branch_id uuid not null,
  payment_id uuid not null references payments,
  amount bigint not null check (amount > 0),
  fee bigint not null check (fee >= 0),
  reason text not null,
  respond_by date not null,
  -- The day in Vietnam on which it was recorded, and those of the payouts that took it and gave it back.
  day date not null,
  payout_day date not null,
  won_payout_day date,
  idempotency_key text not null constraint chargeback_key unique,
  created_at timestamptz not null,
  reminded boolean not null,
  response text check (response in ('accepted', 'contested')),
  defence text,
  responded_by uuid references users,
  responded_at timestamptz,
  outcome text check (outcome in ('won', 'lost')),
  decided_at timestamptz,
  foreign key (unit_id, branch_id) references branches (unit_id, id),
  constraint response_is_whole check (
    num_nulls(response, responded_by, responded_at) in (0, 3)
    and (defence is not null) = (response is not distinct from 'contested')
  ),
  constraint outcome_is_whole check (
    (decided_at is null) = (outcome is null) and (won_payout_day is not null) = (outcome is not distinct from 'won')
  )
);
create index chargebacks_of_payment on chargebacks (payment_id);
create index chargebacks_of_unit on chargebacks (unit_id, day);
create index chargebacks_to_answer on chargebacks (unit_id, respond_by) where response is null and outcome is null;

create trigger final_is_final before update on chargebacks for each row
  when ((new.payment_id, new.amount, new.fee, new.payout_day) is distinct from (old.payment_id, old.amount, old.fee, old.payout_day)
    or old.response is not null and (new.response, new.defence) is distinct from (old.response, old.defence)
    or old.outcome is not null and new.outcome is distinct from old.outcome)
  execute function refuse_change('a chargeback, its answer and its outcome never change');
create trigger never_removed before delete or truncate on chargebacks
  execute function refuse_change('a chargeback is kept for ever');

-- The content is the file DATA_DIR/evidence/<id>. It is a draft until its chargeback is contested.
create table evidence_files (
  id uuid primary key,
  chargeback_id uuid not null references chargebacks,
  name text not null,
  content_type text not null,
  size_bytes integer not null,
  created_at timestamptz not null
);
create index evidence_of_chargeback on evidence_files (chargeback_id);

-- Triggers run in the order of their names, so this one reads after within_limits has locked the payment.
create function require_undisputed() returns trigger language plpgsql as $$
declare
  charged_back bigint;
  is_disputed boolean;
begin
  select sum(amount), bool_or(outcome is null and response is distinct from 'accepted') into charged_back, is_disputed
  from chargebacks where payment_id = new.payment_id and outcome is distinct from 'won';
  if charged_back is null then
    return new;
  end if;
  if is_disputed or (select amount from payments where id = new.payment_id) < new.amount + charged_back
    + (select coalesce(sum(amount), 0) from refunds where payment_id = new.payment_id and status <> 'failed')
  then
    raise exception 'this refund is outside what the chargebacks of its payment allow'
      using errcode = 'check_violation', constraint = 'refund_within_limits';
  end if;
  return new;
end $$;
create trigger within_limits_of_chargebacks before insert on refunds for each row execute function require_undisputed();
`;
