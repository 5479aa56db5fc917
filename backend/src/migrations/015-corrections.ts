export default /* sql */ `
-- What the payment's payout holds of it, kept from the first time that it is restated. Null until then.
-- Both are 0 for a payment that a correction captured: the correction's entry is what pays it.
alter table payments add column booked_amount bigint, add column booked_fee bigint;

-- A voided payment stays in the payout that it joined. Not validated, since every stored row met a stricter rule.
alter table payments drop constraint money_follows_status, add constraint money_follows_status check (
  case
    when status in ('pending', 'failed', 'cancelled')
      then fee = 0 and refunded_amount = 0 and (payout_day is null or booked_amount is not null)
    when rate_permille is null or fixed_fee is null then false
    when status = 'success' then refunded_amount = 0
    when status = 'partially_refunded' then refunded_amount between 1 and amount - 1
    else status = 'refunded' and refunded_amount = amount
  end
) not valid;

create table corrections (
  id uuid primary key,
  -- The order in which they were made, whatever the servers' clocks say.
  number bigint generated always as identity,
  unit_id uuid not null,
  branch_id uuid not null,
  payment_id uuid not null references payments,
  reason text not null,
  status_before text not null,
  amount_before bigint not null,
  fee_before bigint not null,
  failure_code_before text,
  status_after text not null,
  amount_after bigint not null,
  fee_after bigint not null,
  -- What its entry booked. A correction of history has no entry.
  difference bigint not null,
  payout_day date check (payout_day is not null or difference = 0),
  idempotency_key text not null constraint correction_key unique,
  -- As they were sent, to tell a repeat from another use of its key.
  requested_amount bigint,
  requested_status text,
  created_at timestamptz not null,
  foreign key (unit_id, branch_id) references branches (unit_id, id)
);
create index corrections_of_payment on corrections (payment_id, number);
create trigger never_changed before update or delete or truncate on corrections
  execute function refuse_change('a correction is put right by another correction');

-- It goes through the branch's payments in time order, a short transaction at a time, and books its sum at the end.
create table repricings (
  id uuid primary key,
  unit_id uuid not null,
  branch_id uuid not null,
  method text not null,
  fee_rule_id uuid not null references fee_rules,
  reason text not null,
  -- The last payment that it has passed, and the first instant that is not its rule's.
  reached_at timestamptz not null,
  reached_id uuid not null default '00000000-0000-0000-0000-000000000000',
  ends_at timestamptz,
  repriced integer not null default 0,
  difference bigint not null default 0,
  history_difference bigint not null default 0,
  -- The rise in the VAT within the fees that "difference" counts.
  vat_change bigint not null default 0,
  payout_day date,
  created_at timestamptz not null,
  finished_at timestamptz,
  foreign key (unit_id, branch_id) references branches (unit_id, id)
);
create index repricings_of_unit on repricings (unit_id, created_at, id);
create unique index one_repricing_in_progress on repricings (branch_id, method) where finished_at is null;

-- No foreign keys, because a million rows are written at a time.
create table fee_changes (
  repricing_id uuid not null,
  payment_id uuid not null,
  paid_at timestamptz not null,
  amount bigint not null,
  fee_before bigint not null,
  fee_after bigint not null,
  fixed_fee_before bigint not null,
  rate_permille_before numeric(6, 2) not null,
  vat_percent_before numeric(5, 2),
  is_history boolean not null,
  primary key (repricing_id, paid_at, payment_id)
);
create index fee_changes_of_payment on fee_changes (payment_id);
create trigger never_changed before update or delete or truncate on fee_changes
  execute function refuse_change('a repricing is put right by another repricing');

-- A refund that the customer's bank sent back has failed, and keeps the day and payout of its success.
alter table refunds add column returned_at timestamptz, add column return_payout_day date,
  add constraint returned_has_failed check (
    (returned_at is null) = (return_payout_day is null) and (returned_at is null or status = 'failed')
  ),
  drop constraint refunds_check,
  add constraint paid_out_once_succeeded check ((payout_day is not null) = (status = 'succeeded' or returned_at is not null));

drop trigger final_is_final on refunds;
create trigger final_is_final before update on refunds for each row
  when (old.status in ('succeeded', 'failed') and (
    (new.day, new.payout_day, new.settled_at, new.bank_ref) is distinct from (old.day, old.payout_day, old.settled_at, old.bank_ref)
    or (new.status, new.returned_at) is distinct from (old.status, old.returned_at)
      and not (old.status = 'succeeded' and new.returned_at is not null)))
  execute function refuse_change('the outcome of a refund never changes, unless the bank returns it');
`;
