export default /* sql */ `
-- A branch's running figures for a day that is not closed. Closing moves them to payout_lines.
create table open_lines (
  unit_id uuid not null,
  day date not null,
  branch_id uuid not null,
  gross_success bigint not null,
  fee_total bigint not null,
  refund_total bigint not null,
  adjustments bigint not null,
  primary key (unit_id, day, branch_id)
) with (fillfactor = 50);

-- Final payouts only. One with no branch is an aggregate, and one below zero is held.
create table payouts (
  id uuid primary key,
  unit_id uuid not null references units,
  branch_id uuid references branches,
  day date not null,
  amount_due bigint not null,
  closed_at timestamptz not null,
  paid_at timestamptz,
  bank_ref text,
  paid_to_account text,
  constraint paid_with_reference check ((paid_at is null) = (bank_ref is null)),
  constraint held_is_not_paid check (paid_at is null or amount_due >= 0)
);
create index payouts_of_unit on payouts (unit_id, day, id);
create index payouts_by_day on payouts (day, id);
create index payouts_to_pay on payouts (unit_id, day) where paid_at is null and amount_due >= 0;

create table payout_lines (
  payout_id uuid not null references payouts,
  unit_id uuid not null,
  day date not null,
  branch_id uuid not null,
  gross_success bigint not null check (gross_success >= 0),
  fee_total bigint not null check (fee_total >= 0),
  refund_total bigint not null check (refund_total >= 0),
  adjustments bigint not null,
  carried_in bigint not null,
  -- The day of the branch's held line that this one took up.
  carried_from_day date check (carried_from_day < day),
  primary key (branch_id, day),
  foreign key (unit_id, branch_id) references branches (unit_id, id),
  constraint carried_with_source check ((carried_from_day is null) = (carried_in = 0))
);
create index lines_of_payout on payout_lines (payout_id);
create index lines_of_unit on payout_lines (unit_id, day);
create unique index carried_once on payout_lines (branch_id, carried_from_day) where carried_from_day is not null;

create table adjustments (
  id uuid primary key,
  unit_id uuid not null,
  branch_id uuid not null,
  amount bigint not null check (amount <> 0),
  reason text not null,
  payout_day date not null,
  idempotency_key text not null constraint adjustment_key unique,
  created_at timestamptz not null,
  foreign key (unit_id, branch_id) references branches (unit_id, id)
);
create index adjustments_of_payout on adjustments (unit_id, payout_day);

create trigger only_paid_once before update on payouts for each row
  when (old.paid_at is not null or (new.id, new.unit_id, new.branch_id, new.day, new.amount_due, new.closed_at)
    is distinct from (old.id, old.unit_id, old.branch_id, old.day, old.amount_due, old.closed_at))
  execute function refuse_change('a final payout never changes, apart from being paid');
create trigger never_removed before delete or truncate on payouts
  execute function refuse_change('a final payout never changes, apart from being paid');
create trigger never_changed before update or delete or truncate on payout_lines
  execute function refuse_change('a final payout never changes, apart from being paid');
create trigger never_changed before update or delete or truncate on adjustments
  execute function refuse_change('an adjustment is corrected by another adjustment');

create function refuse_line_of_closed_day() returns trigger language plpgsql as $$
begin
  if exists (select from added join ledgers using (unit_id) where added.day <= ledgers.closed_through) then
    raise exception 'a final payout never changes: its day is closed' using errcode = 'restrict_violation';
  end if;
  return null;
end $$;
create trigger day_is_open after insert on payout_lines referencing new table as added
  execute function refuse_line_of_closed_day();
`;
