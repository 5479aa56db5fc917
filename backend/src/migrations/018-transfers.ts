export default /* sql */ `
alter table units add column payout_delay_days integer not null default 1
  check (payout_delay_days between 1 and 30);
alter table branches add column bank_name text, add column account_holder text;

-- The provider's word on a day, over the weekday and the public holidays.
create table calendar_days (day date primary key, working boolean not null);

-- The days off around Tết, as announced for that year.
create table tet_breaks (
  year integer primary key,
  from_day date not null,
  to_day date not null check (to_day >= from_day)
);

create table payout_runs (
  id uuid primary key,
  -- Null for a run over every unit.
  unit_id uuid constraint run_unit references units,
  idempotency_key text not null unique,
  created_at timestamptz not null,
  -- When its file for the bank was first handed out.
  file_taken_at timestamptz
);
create index runs_by_time on payout_runs (created_at, id);

-- A transfer is live until it is returned. One with no branch pays a unit's aggregates.
create table transfers (
  id uuid primary key,
  -- Null for one that was recorded after the bank had made it.
  run_id uuid references payout_runs,
  unit_id uuid not null references units,
  branch_id uuid,
  -- The sum of its payouts.
  amount bigint not null,
  -- What the bank sent, where a restore left its payouts with another sum. An adjustment has the difference.
  sent_amount bigint check (sent_amount > 0 and sent_amount <> amount),
  bank_name text,
  bank_account text,
  account_holder text,
  memo text,
  created_at timestamptz not null,
  bank_ref text,
  -- The day that the bank made it, and the moment that we learned so.
  paid_on date,
  paid_recorded_at timestamptz,
  returned_at timestamptz,
  return_reason text,
  -- The day that it arrived or, until then, was ordered.
  day date not null generated always as
    (coalesce(paid_on, (created_at at time zone 'UTC' + interval '7 hours')::date)) stored,
  foreign key (unit_id, branch_id) references branches (unit_id, id),
  constraint paid_with_reference check (num_nulls(bank_ref, paid_on, paid_recorded_at) in (0, 3)),
  constraint returned_with_reason check ((returned_at is null) = (return_reason is null)),
  constraint ordered_whole check (run_id is null or (amount > 0 and bank_account is not null and memo is not null))
);
-- A memo starts with a code, by which the bank's results name the transfer.
create unique index transfer_code on transfers (split_part(memo, ' ', 1));
create index transfers_of_unit on transfers (unit_id, day, id);
create index transfers_by_day on transfers (day, id);
create index transfers_of_run on transfers (run_id);
create index transfers_in_transit on transfers (unit_id) where paid_on is null and returned_at is null;

-- What each transfer was made for, kept when it is returned.
create table transfer_payouts (
  transfer_id uuid not null references transfers,
  payout_id uuid not null references payouts,
  primary key (transfer_id, payout_id)
);
create index transfers_of_payout on transfer_payouts (payout_id);

create table reference_corrections (
  id uuid primary key,
  transfer_id uuid not null references transfers,
  old_ref text not null,
  new_ref text not null,
  reason text not null,
  created_at timestamptz not null
);
create index corrections_of_transfer on reference_corrections (transfer_id);

alter table payouts
  -- The unit's delay when the day closed.
  add column delay_days integer not null default 1,
  -- Its live transfer. Being one column, it cannot name two. paid_at, paid_on and bank_ref are copies from there.
  add column transfer_id uuid references transfers,
  add column paid_on date;

-- Each payout that was marked paid becomes a transfer of its own, under the same id.
insert into transfers
  (id, unit_id, branch_id, amount, bank_account, created_at, bank_ref, paid_on, paid_recorded_at)
select id, unit_id, branch_id, amount_due, paid_to_account, paid_at, bank_ref,
  (paid_at at time zone 'UTC' + interval '7 hours')::date, paid_at
from payouts where paid_at is not null;
insert into transfer_payouts select id, id from transfers;
drop trigger only_paid_once on payouts;
update payouts set transfer_id = transfers.id, paid_on = transfers.paid_on from transfers where transfers.id = payouts.id;
alter table payouts drop column paid_to_account;

create function require_own_transfer() returns trigger language plpgsql as $$
declare
  live transfers;
begin
  select * into live from transfers where id = new.transfer_id and returned_at is null;
  if (new.id, new.unit_id, new.branch_id, new.day, new.amount_due, new.closed_at, new.delay_days)
      is distinct from (old.id, old.unit_id, old.branch_id, old.day, old.amount_due, old.closed_at, old.delay_days)
    or (new.transfer_id is distinct from old.transfer_id
      and exists (select from transfers where id = old.transfer_id and returned_at is null))
    or (new.transfer_id, new.paid_at, new.paid_on, new.bank_ref)
      is distinct from (live.id, live.paid_recorded_at, live.paid_on, live.bank_ref)
  then
    raise exception 'a final payout never changes, apart from following its live transfer' using errcode = 'restrict_violation';
  end if;
  return new;
end $$;
create trigger follows_its_transfer before update on payouts for each row execute function require_own_transfer();

create trigger frozen before update on transfers for each row
  when (
    (new.id, new.run_id, new.unit_id, new.branch_id, new.amount, new.sent_amount, new.bank_name, new.bank_account,
      new.account_holder, new.memo, new.created_at)
    is distinct from (old.id, old.run_id, old.unit_id, old.branch_id, old.amount, old.sent_amount, old.bank_name,
      old.bank_account, old.account_holder, old.memo, old.created_at)
    or (coalesce(old.paid_recorded_at, old.returned_at) is not null
      and (new.paid_on, new.paid_recorded_at) is distinct from (old.paid_on, old.paid_recorded_at))
    or (old.returned_at is not null
      and (new.returned_at, new.return_reason) is distinct from (old.returned_at, old.return_reason)))
  execute function refuse_change('a transfer is paid once and returned once, and the rest of it is frozen');
create trigger never_removed before delete or truncate on transfers
  execute function refuse_change('a transfer is returned, never removed');
create trigger never_changed before update or delete or truncate on transfer_payouts
  execute function refuse_change('what a transfer was made for never changes');
create trigger never_changed before update or delete or truncate on reference_corrections
  execute function refuse_change('a correction is put right by another');
`;
