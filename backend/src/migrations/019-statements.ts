export default /* sql */ `
-- The VAT that a fee includes follows from the fee and this, so a payment does not store it.
alter table fee_rules add column vat_percent numeric(5, 2) check (vat_percent between 0 and 100);
alter table payments add column vat_percent numeric(5, 2);

-- Sums of each payment's own VAT. No fee had any before, so 0 is right for every stored row.
alter table daily_totals add column fee_vat bigint not null default 0;
alter table method_totals add column fee_vat bigint not null default 0;
alter table branch_totals add column fee_vat bigint not null default 0;
alter table open_lines add column fee_vat bigint not null default 0;
alter table payout_lines add column fee_vat bigint not null default 0;

-- By how much an entry that restates payments changed their fees, and the VAT within those.
alter table entries add column fee bigint not null default 0, add column fee_vat bigint not null default 0;

alter table recon_files add column language text not null default 'en';

-- How far each unit's months have been gone through, with or without a statement.
create table stated_months (unit_id uuid primary key references units, through date not null);

-- Whatever can change elsewhere, such as a name, is copied into these tables.
create table statements (
  id uuid primary key,
  unit_id uuid not null references units,
  number integer not null check (number > 0),
  -- Its first day.
  month date not null check (extract(day from month) = 1),
  -- It holds the payouts of the days between these, which are final. The next statement goes on from there.
  payouts_after date not null,
  payouts_through date not null check (payouts_through >= payouts_after),
  unit_name text not null,
  tax_code text not null,
  provider_name text,
  provider_tax_code text check ((provider_tax_code is null) = (provider_name is null)),
  issued_at timestamptz not null,
  unique (unit_id, number),
  unique (unit_id, month)
);
create index statements_by_month on statements (month, id);
create index statements_without_provider on statements (id) where provider_name is null;

-- This and the next two are written together with their statement, for all units at once, so they have no foreign keys.
create table statement_parts (
  statement_id uuid not null,
  unit_id uuid not null,
  branch_id uuid not null,
  mid text not null,
  name text not null,
  opening_balance bigint not null,
  gross_success bigint not null,
  fee_total bigint not null,
  refund_total bigint not null,
  adjustments bigint not null,
  fee_vat bigint not null,
  restated_fees bigint not null,
  restated_vat bigint not null,
  paid bigint not null,
  in_transit bigint not null,
  discrepancy_count integer not null,
  discrepancy_amount bigint not null,
  primary key (statement_id, branch_id)
);

-- A branch's share of a transfer. The id of an offset is its payout's.
create table statement_transfers (
  statement_id uuid not null,
  transfer_id uuid not null,
  unit_id uuid not null,
  branch_id uuid not null,
  day date not null,
  amount bigint not null,
  sent_amount bigint,
  is_aggregate boolean not null,
  movement text not null check (movement in ('paid', 'returned', 'offset', 'in_transit')),
  bank_ref text,
  memo text,
  bank_account text,
  return_reason text
);
create index transfers_of_statement on statement_transfers (statement_id);
create unique index stated_once on statement_transfers (unit_id, transfer_id, movement, branch_id)
  where movement <> 'in_transit';

create table statement_discrepancies (
  statement_id uuid not null,
  discrepancy_id uuid not null,
  unit_id uuid not null,
  branch_id uuid not null,
  day date not null,
  amount_at_stake bigint not null,
  gateway_ref text not null,
  kind text not null,
  cause text not null,
  primary key (statement_id, discrepancy_id)
);

create table statement_remarks (
  id uuid primary key,
  statement_id uuid not null references statements,
  number integer not null,
  kind text not null check (kind in ('confirmation', 'dispute', 'reply')),
  author_id uuid references users check ((author_id is null) = (kind = 'reply')),
  author_name text,
  author_email text,
  note text check (note is not null or kind = 'confirmation'),
  created_at timestamptz not null,
  unique (statement_id, number)
);
create unique index confirmed_once on statement_remarks (statement_id) where kind = 'confirmation';

-- One that was issued before the provider's name was set gets it, once.
create trigger never_changed before update on statements for each row
  when (old.provider_name is not null or to_jsonb(new) - 'provider_name' - 'provider_tax_code'
    <> to_jsonb(old) - 'provider_name' - 'provider_tax_code')
  execute function refuse_change('a statement never changes');
create trigger never_removed before delete or truncate on statements
  execute function refuse_change('a statement never changes');
create trigger never_changed before update or delete or truncate on statement_parts
  execute function refuse_change('a statement never changes');
create trigger never_changed before update or delete or truncate on statement_transfers
  execute function refuse_change('a statement never changes');
create trigger never_changed before update or delete or truncate on statement_discrepancies
  execute function refuse_change('a statement never changes');
create trigger never_changed before update or delete or truncate on statement_remarks
  execute function refuse_change('what was said about a statement stays on record');
`;
