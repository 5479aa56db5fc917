export default /* sql */ `
-- Units that share a tax code each count their statements in a series of their own.
alter table statements add column series integer not null default 1 check (series > 0);
alter table statements alter series drop default, disable trigger never_changed;
update statements set series = ranked.series
from (
  select unit_id, row_number() over (partition by tax_code order by issued_at, unit_id) as series
  from statements where number = 1
) as ranked
where ranked.unit_id = statements.unit_id and ranked.series > 1;
alter table statements enable trigger never_changed;
create unique index statement_reference on statements (tax_code, series, number);

create table paid_on_corrections (
  id uuid primary key,
  transfer_id uuid not null references transfers,
  old_day date not null,
  new_day date not null,
  reason text not null,
  created_at timestamptz not null
);
create index paid_on_corrections_of_transfer on paid_on_corrections (transfer_id);
create trigger never_changed before update or delete or truncate on paid_on_corrections
  execute function refuse_change('a correction is put right by another');

create function is_corrected_day(transfer uuid, before date, after date) returns boolean language sql as $$
  select exists (select from paid_on_corrections where (transfer_id, old_day, new_day) = (transfer, before, after))
$$;

-- As before, but the day paid may follow a correction that is on record.
create or replace trigger frozen before update on transfers for each row
  when (
    (new.id, new.run_id, new.unit_id, new.branch_id, new.amount, new.sent_amount, new.bank_name, new.bank_account,
      new.account_holder, new.memo, new.created_at)
    is distinct from (old.id, old.run_id, old.unit_id, old.branch_id, old.amount, old.sent_amount, old.bank_name,
      old.bank_account, old.account_holder, old.memo, old.created_at)
    or (coalesce(old.paid_recorded_at, old.returned_at) is not null
      and (new.paid_recorded_at is distinct from old.paid_recorded_at
        or new.paid_on is distinct from old.paid_on and not is_corrected_day(old.id, old.paid_on, new.paid_on)))
    or (old.returned_at is not null
      and (new.returned_at, new.return_reason) is distinct from (old.returned_at, old.return_reason)))
  execute function refuse_change('a transfer is paid once and returned once, and the rest of it is frozen');
`;
