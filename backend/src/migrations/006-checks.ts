export default /* sql */ `
create table bank_files (
  id uuid primary key,
  -- The order of loading: of two files whose days overlap, the higher number is the later one.
  number integer generated always as identity unique,
  name text,
  from_day date not null,
  to_day date not null check (to_day >= from_day),
  -- Null covers every MID, or every method.
  mid text,
  methods text[],
  lists_refunds boolean not null,
  row_count integer not null default 0,
  columns jsonb not null default '{}',
  created_at timestamptz not null,
  -- Null until every row is stored. Nothing reads the rows before that.
  loaded_at timestamptz,
  withdrawn_at timestamptz,
  -- Whether the stored results count this file. The check has work to do where that differs from "in_force".
  counted boolean not null default false,
  in_force boolean not null generated always as (loaded_at is not null and withdrawn_at is null) stored
);
create index bank_files_by_days on bank_files using gist (daterange(from_day, to_day, '[]')) where in_force;

-- The number of the latest file that should list a payment, or a refund, of that day, MID and method.
create function covering_file(on_day date, of_mid text, by_method text, is_refund boolean) returns integer
language sql stable as $$
  select max(number) from bank_files
  where in_force and daterange(from_day, to_day, '[]') @> on_day and (lists_refunds or not is_refund)
    and (mid is null or mid = of_mid) and (methods is null or by_method = any (methods))
$$;

-- No foreign key and one tree, because a million rows are loaded at a time.
create table bank_rows (
  amount bigint not null check (amount >= 0),
  file_number integer not null,
  row_number integer not null,
  day date,
  is_refund boolean not null,
  succeeded boolean not null,
  gateway_ref text collate "C" not null,
  mid text
);
create index bank_rows_by_reference on bank_rows (gateway_ref);
create index bank_rows_of_file on bank_rows using brin (file_number) with (autosummarize = on);

-- What the check last saw of each row of daily_totals. A payment at or below "revision" that is not pending
-- is matched if "covered", and otherwise unchecked, unless check_exceptions says else.
create table checked_totals (
  unit_id uuid not null,
  day date not null,
  branch_id uuid not null,
  method text not null,
  revision bigint not null,
  covered boolean not null,
  matched_count integer not null default 0,
  matched_amount bigint not null default 0,
  mismatched_count integer not null default 0,
  mismatched_amount bigint not null default 0,
  primary key (unit_id, day, branch_id, method)
);

-- Payments that are mismatched, or matched by a row although no file covers their day.
create table check_exceptions (
  payment_id uuid primary key,
  unit_id uuid not null,
  day date not null,
  branch_id uuid not null,
  method text not null,
  captured_amount bigint not null,
  status text not null check (status in ('matched', 'mismatched'))
);
create index exceptions_of_totals on check_exceptions (unit_id, day, branch_id, method);

alter table refunds add column checked boolean not null default false;
create index refunds_to_check on refunds (payment_id) where status = 'succeeded' and not checked;

create table discrepancies (
  id uuid primary key default gen_random_uuid(),
  -- Null where the bank's row names no MID of ours.
  unit_id uuid,
  branch_id uuid,
  mid text,
  payment_id uuid references payments,
  gateway_ref text collate "C" not null,
  kind text not null check (kind in ('amount_mismatch', 'status_mismatch', 'missing_in_bank', 'missing_in_unit')),
  cause text not null,
  -- What a person accepts by resolving it, separated by spaces. Any other fact opens a new discrepancy.
  facts text not null,
  day date not null,
  unit_amount bigint,
  bank_amount bigint,
  amount_at_stake bigint not null check (amount_at_stake >= 0),
  bank_status text,
  file_number integer references bank_files (number),
  row_number integer,
  detected_at timestamptz not null,
  -- Opened by a gateway's report, and not yet held against the bank's files.
  needs_check boolean not null default false,
  resolution text check (resolution in ('note', 'bank_agrees', 'file_withdrawn', 'facts_changed')),
  resolved_at timestamptz check ((resolved_at is null) = (resolution is null)),
  resolved_by uuid references users,
  note text,
  constraint note_has_author check (
    (resolution is not distinct from 'note') = (note is not null and resolved_by is not null)
  )
);
create unique index one_open_discrepancy on discrepancies (gateway_ref, kind) where resolved_at is null;
create index accepted_discrepancies on discrepancies (gateway_ref) where resolution = 'note';
create index discrepancies_of_payment on discrepancies (payment_id);
create index discrepancies_of_day on discrepancies (unit_id, day);
create index open_discrepancies on discrepancies (unit_id, detected_at, id) where resolved_at is null;
create index discrepancies_to_check on discrepancies (id) where needs_check;
`;
