export default /* sql */ `
-- A past day's payments in runs, which a search rules out without reading them. See transactions/search/chunks.ts.
create table search_chunks (
  unit_id uuid not null,
  day date not null,
  -- Its newest payment, and how many it holds from there back.
  last_at timestamptz not null,
  last_id uuid not null,
  size integer not null,
  signature bytea not null,
  keys text collate "C" not null,
  primary key (unit_id, day, last_at, last_id)
);
-- The signature stays in the row and the text goes out of it, so that most chunks are passed over cheaply.
alter table search_chunks alter signature set storage plain, alter keys set storage external;

-- Payments are never removed and their keys never change, so a day's chunks hold while it has this many.
create table packed_days (
  unit_id uuid not null,
  day date not null,
  size integer not null,
  primary key (unit_id, day)
);

-- Only tells the job where to look. Stored days start out so, without being rewritten.
alter table daily_totals add column needs_packing boolean not null default true;
create index totals_to_pack on daily_totals (day, unit_id) where needs_packing;

drop index payments_by_reference;

-- The list and filters of an export. A reconciliation file has none.
alter table recon_files add column listing jsonb;
`;
