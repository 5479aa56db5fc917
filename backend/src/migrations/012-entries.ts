export default /* sql */ `
-- All money that moves, apart from captured payments. ENTRY_RULES in core says what each kind is.
create table entries (
  id uuid primary key,
  unit_id uuid not null,
  branch_id uuid not null,
  kind text not null,
  -- Above zero when the merchant gains.
  amount bigint not null,
  day date not null,
  payout_day date not null,
  reason text not null,
  payment_id uuid references payments,
  cause_id uuid,
  idempotency_key text,
  created_at timestamptz not null,
  foreign key (unit_id, branch_id) references branches (unit_id, id),
  constraint entry_has_cause check (cause_id is not null or idempotency_key is not null)
);

-- Each keeps the id that it had as an item of its payout.
insert into entries
select id, unit_id, branch_id, 'refund', -amount, day, payout_day, reason, payment_id, id, null, settled_at
from refunds where status = 'succeeded'
union all
select id, unit_id, branch_id, 'manual', amount, payout_day, payout_day, reason, null, null, idempotency_key, created_at
from adjustments;
drop table adjustments;
drop index refunds_of_payout;

create unique index entry_once on entries (cause_id, kind) where cause_id is not null;
create unique index entry_key on entries (idempotency_key, kind) where idempotency_key is not null;
create index entries_of_payout on entries (unit_id, payout_day, created_at, id);
create index entries_of_payment on entries (payment_id) where payment_id is not null;

create trigger never_changed before update or delete or truncate on entries
  execute function refuse_change('an entry is put right by another entry');

create function refuse_entry_of_closed_day() returns trigger language plpgsql as $$
begin
  if exists (select from added join ledgers using (unit_id) where added.payout_day <= ledgers.closed_through) then
    raise exception 'a final payout never changes: its day is closed' using errcode = 'restrict_violation';
  end if;
  return null;
end $$;
create trigger day_is_open after insert on entries referencing new table as added
  execute function refuse_entry_of_closed_day();
`;
