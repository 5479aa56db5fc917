export default /* sql */ `
create table units (
  id uuid primary key,
  name text not null,
  tax_code text not null,
  created_at timestamptz not null
);

-- Every change to a unit's money locks this row first, so those changes happen one after another.
create table ledgers (
  unit_id uuid primary key references units,
  payouts_from date not null,
  -- The day of the latest final payout.
  closed_through date,
  -- Goes up when a day closes or a fee rule is added, so that a write priced before that can be refused.
  version integer not null default 0
);

create table payout_modes (
  unit_id uuid not null references units,
  from_day date not null,
  mode text not null check (mode in ('per_branch', 'hq_aggregate')),
  primary key (unit_id, from_day)
);

create table branches (
  id uuid primary key,
  unit_id uuid not null constraint branch_unit references units,
  mid text not null constraint branch_mid unique check (length(mid) between 8 and 15),
  name text not null,
  is_head_office boolean not null,
  active boolean not null default true,
  bank_account text not null,
  created_at timestamptz not null,
  unique (unit_id, id)
);
create unique index one_head_office on branches (unit_id) where is_head_office;

create table fee_rules (
  id uuid primary key,
  unit_id uuid not null,
  branch_id uuid not null,
  method text not null check (method in ('card_intl', 'atm_domestic', 'qr', 'ewallet')),
  rate_permille numeric(6, 2) not null check (rate_permille between 0 and 1000),
  fixed_fee bigint not null check (fixed_fee >= 0),
  valid_from date not null,
  superseded boolean not null default false,
  created_at timestamptz not null,
  foreign key (unit_id, branch_id) references branches (unit_id, id)
);
create unique index one_fee_rule_a_day on fee_rules (branch_id, method, valid_from) where not superseded;
create index fee_rules_of_unit on fee_rules (unit_id);

create table job_runs (
  name text primary key,
  last_run_at timestamptz not null,
  wait_until timestamptz
);

-- Lets one statement check what it was made from, and undo itself whole if that no longer holds.
create function require_current(holds boolean) returns boolean language plpgsql as $$
begin
  if not holds then
    raise exception 'overtaken by another writer' using errcode = 'serialization_failure';
  end if;
  return true;
end $$;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% refused on %: %', tg_op, tg_table_name, tg_argv[0] using errcode = 'restrict_violation';
end $$;
`;
