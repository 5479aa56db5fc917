export default /* sql */ `
alter table bank_rows add column kind text not null default 'payment';
update bank_rows set kind = 'refund' where is_refund;
alter table bank_rows drop column is_refund, alter column kind drop default;

-- What has happened to a reference since it was last checked, apart from reports and files.
-- Writers only add to it and the check only deletes from it, so neither waits for the other.
create table check_queue (
  gateway_ref text collate "C" not null,
  unit_id uuid,
  payment_id uuid,
  -- The kind of an entry, or correction, conflict or upgrade.
  event text not null,
  cause_id uuid,
  -- Of a corrected payment, as it was.
  revision_before bigint,
  captured_before bigint
);
create index queued_of_unit on check_queue (unit_id);
create index queued_of_reference on check_queue (gateway_ref);

create function queue_entries_for_check() returns trigger language plpgsql as $$
begin
  insert into check_queue (gateway_ref, unit_id, payment_id, event, cause_id)
  select (select gateway_ref from payments where id = payment_id), unit_id, payment_id, kind, cause_id
  from added where kind in ('refund', 'refund_returned', 'chargeback', 'chargeback_won');
  return null;
end $$;
create trigger to_be_checked after insert on entries referencing new table as added
  execute function queue_entries_for_check();

create function queue_correction_for_check() returns trigger language plpgsql as $$
begin
  insert into check_queue (gateway_ref, unit_id, payment_id, event, revision_before, captured_before)
  values (old.gateway_ref, old.unit_id, old.id, 'correction', old.revision,
    case when old.status in ('failed', 'cancelled') then 0 else old.amount end);
  return null;
end $$;
create trigger to_be_checked after update of amount, status on payments for each row
  when (old.status <> 'pending' and (old.amount <> new.amount
    or (old.status in ('failed', 'cancelled')) <> (new.status in ('failed', 'cancelled'))))
  execute function queue_correction_for_check();

-- An exception is now any payment whose status is not the presumed one. "matched" holds for one revision.
alter table check_exceptions add column revision bigint,
  drop constraint check_exceptions_status_check,
  add check (status in ('matched', 'mismatched', 'unchecked'));
update check_exceptions set revision = payments.revision from payments where payments.id = payment_id;
alter table check_exceptions alter column revision set not null;

-- Each refund that the check has seen. One that it has not is unchecked.
create table checked_refunds (
  refund_id uuid primary key,
  unit_id uuid not null,
  day date not null,
  branch_id uuid not null,
  amount bigint not null,
  is_returned boolean not null,
  status text not null check (status in ('matched', 'mismatched', 'unchecked'))
);
create index checked_refunds_of_day on checked_refunds (unit_id, day);

-- A day's payments and succeeded refunds by their status, for each branch and, with no branch, for the unit.
-- The payments that are in no row are unchecked.
create table checked_days (
  unit_id uuid not null,
  day date not null,
  branch_id uuid,
  subject text not null check (subject in ('payments', 'refunds')),
  status text not null,
  count integer not null,
  amount bigint not null
);
create index checked_days_of_unit on checked_days (unit_id, day) where branch_id is null;
create index checked_days_of_branch on checked_days (unit_id, day, branch_id) where branch_id is not null;

alter table discrepancies
  -- The check keeps one standing discrepancy for each reference and subject.
  add column subject text,
  add column refund_id uuid,
  -- When the provider closed its side. The merchant's side is "resolution".
  add column closed_at timestamptz,
  -- When the difference ceased to hold. Until then it stands, whoever has closed their side.
  add column ended_at timestamptz,
  add column ending text check (ending in ('bank_agrees', 'corrected', 'file_withdrawn', 'facts_changed')),
  add column remedy_kind text,
  add column remedy_id uuid,
  drop constraint discrepancies_resolution_check,
  drop constraint note_has_author,
  drop column needs_check;
drop index one_open_discrepancy, accepted_discrepancies;

-- The release put all of a payment's missing refunds, or unpaired rows, in one discrepancy on the payment's day.
create temporary table parts on commit drop as
select case place when 1 then d.id else gen_random_uuid() end as id, d.id as whole_id, fact,
  r.id as refund_id, coalesce(r.day, d.day) as day, coalesce(r.amount, split_part(fact, ':', 2)::bigint) as amount
from discrepancies d
cross join lateral (
  select fact, row_number() over () as place from unnest(string_to_array(d.facts, ' ')) as fact
  where split_part(fact, ':', 1) = d.cause
) facts
left join refunds r on r.payment_id = d.payment_id and fact = 'refund_not_listed:' || r.id
where d.cause in ('refund_not_listed', 'refund_unpaired') and (d.resolved_at is null or d.resolution = 'note');

insert into discrepancies (id, unit_id, branch_id, mid, payment_id, gateway_ref, kind, cause, facts, day,
  amount_at_stake, bank_status, file_number, row_number, detected_at, resolution, resolved_at, resolved_by, note)
select parts.id, unit_id, branch_id, mid, payment_id, gateway_ref, kind, cause, facts, parts.day,
  amount_at_stake, bank_status, file_number, row_number, detected_at, resolution, resolved_at, resolved_by, note
from parts join discrepancies d on d.id = whole_id where parts.id <> whole_id;

update discrepancies d
set subject = fact, facts = fact, refund_id = parts.refund_id, day = parts.day, amount_at_stake = amount,
  unit_amount = case when parts.refund_id is not null then amount end,
  bank_amount = case when parts.refund_id is null then amount end
from parts where parts.id = d.id;

-- A note now accepts our amount too, since a correction can change it.
update discrepancies
set subject = case when payment_id is null then cause else kind end,
  facts = case when cause in ('amount_differs', 'settled_repeatedly', 'failed_at_bank', 'payment_not_listed')
    then facts || ' ours:' || unit_amount else facts end,
  ending = nullif(resolution, 'note'),
  ended_at = case when resolution <> 'note' then resolved_at end
where subject is null;

alter table discrepancies
  alter column subject set not null,
  add constraint ending_is_whole check (
    (ending is null) = (ended_at is null) and (ending is not distinct from 'corrected') = (remedy_id is not null)
    and (remedy_kind is null) = (remedy_id is null)
  ),
  add constraint resolution_has_source check (
    case resolution
      when 'note' then note is not null and resolved_by is not null
      when 'provider_note' then note is not null and resolved_by is null and closed_at is not null
      else resolution is not distinct from ending and note is null and resolved_by is null and closed_at is null
    end
  );
create index discrepancies_of_reference on discrepancies (gateway_ref);
create index accepted_of_day on discrepancies (unit_id, day) where resolved_at is not null and ended_at is null;
create index open_for_provider on discrepancies (detected_at, id) where ended_at is null and closed_at is null;

create table discrepancy_comments (
  id uuid primary key default gen_random_uuid(),
  -- The order in which they were written, whatever the servers' clocks say.
  number bigint generated always as identity,
  discrepancy_id uuid not null references discrepancies,
  -- Null for the provider.
  author_id uuid references users,
  kind text not null check (kind in ('comment', 'closing')),
  body text not null,
  -- Whose turn it is after this one.
  turn text not null check (turn in ('merchant', 'provider')),
  idempotency_key text,
  created_at timestamptz not null
);
create index comments_of_discrepancy on discrepancy_comments (discrepancy_id, number);
create trigger never_changed before update or delete or truncate on discrepancy_comments
  execute function refuse_change('what was said about a discrepancy stays on record');

insert into discrepancy_comments (discrepancy_id, author_id, kind, body, turn, created_at)
select id, resolved_by, 'closing', note, 'provider', resolved_at from discrepancies where resolution = 'note';

-- The release knew of a refund only where a checked file owed its row: it had raised a discrepancy, or paired it.
insert into checked_refunds
select distinct r.id, r.unit_id, r.day, r.branch_id, r.amount, false, 'mismatched'
from discrepancies d join refunds r on r.id = d.refund_id where d.resolved_at is null
union all
select r.id, r.unit_id, r.day, r.branch_id, r.amount, false, 'matched'
from refunds r join payments p on p.id = r.payment_id join branches b on b.id = r.branch_id
where r.status = 'succeeded' and r.checked
  and covering_file(r.day, b.mid, p.method, true) in (select number from bank_files where counted)
  and not exists (select from discrepancies d where d.payment_id = p.id and d.ended_at is null)
  and exists (
    select from bank_rows join bank_files f on f.number = file_number
    where gateway_ref = p.gateway_ref and kind = 'refund' and amount = r.amount and f.counted and f.to_day >= r.day
  );

-- Payments of which the release's result says nothing: those mismatched for a refund alone,
-- and uncaptured ones that it matched without looking at their refund rows.
create temporary table doubted on commit drop as
select e.payment_id, e.unit_id, e.day, e.branch_id, e.method, e.captured_amount, e.revision, e.status
from check_exceptions e
where e.status = 'mismatched' and not exists (
  select from discrepancies d
  where d.payment_id = e.payment_id and d.ended_at is null and d.refund_id is null and d.cause <> 'gateway_conflict'
)
union all
select p.id, p.unit_id, p.day, p.branch_id, p.method, 0, p.revision, 'matched'
from payments p
join checked_totals seen using (unit_id, day, branch_id, method)
left join check_exceptions e on e.payment_id = p.id
where p.gateway_ref in (select gateway_ref from bank_rows where kind = 'refund' and succeeded)
  and p.status in ('failed', 'cancelled')
  and coalesce(e.status = 'matched', seen.covered and p.revision <= seen.revision);

insert into check_exceptions (payment_id, unit_id, day, branch_id, method, captured_amount, revision, status)
select payment_id, unit_id, day, branch_id, method, captured_amount, revision, 'unchecked' from doubted
on conflict (payment_id) do update set status = excluded.status;

insert into checked_days
select unit_id, day, branch_id, subject, status, sum(count), sum(amount)
from (
  select unit_id, day, branch_id, 'payments' as subject, 'matched' as status,
    matched_count as count, matched_amount as amount
  from checked_totals
  union all
  select unit_id, day, branch_id, 'payments', 'mismatched', mismatched_count, mismatched_amount from checked_totals
  union all
  select unit_id, day, branch_id, 'payments', status, -1, -captured_amount from doubted
  union all
  select unit_id, day, branch_id, 'refunds', status, 1, amount from checked_refunds
) counted
group by unit_id, day, subject, status, rollup (branch_id)
having sum(count) > 0;

alter table checked_totals drop matched_count, drop matched_amount, drop mismatched_count, drop mismatched_amount;
alter table refunds drop column checked;

-- The first check after the upgrade looks again at every refund, standing discrepancy and doubted payment.
insert into check_queue (gateway_ref, unit_id, payment_id, event, cause_id)
select gateway_ref, p.unit_id, p.id, 'refund', e.cause_id from entries e join payments p on p.id = e.payment_id
where e.kind = 'refund';
insert into check_queue (gateway_ref, event)
select gateway_ref, 'upgrade' from discrepancies where ended_at is null
union
select gateway_ref, 'upgrade' from payments where id in (select payment_id from doubted)
union
(select gateway_ref, 'upgrade' from check_queue limit 1);
`;
