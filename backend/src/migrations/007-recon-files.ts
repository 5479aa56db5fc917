export default /* sql */ `
create table recon_files (
  id uuid primary key,
  unit_id uuid not null references units,
  branch_id uuid,
  from_day date not null,
  to_day date not null check (to_day >= from_day),
  format text not null check (format in ('csv', 'xlsx')),
  status text not null check (status in ('queued', 'ready', 'failed')),
  failure text check ((failure is not null) = (status = 'failed')),
  -- Counted before each try, so that a file that kills the server is given up on.
  attempts integer not null default 0,
  -- Signs this file's links, on every server and across restarts.
  link_key text not null,
  size_bytes bigint,
  requested_by uuid not null references users,
  created_at timestamptz not null,
  expires_at timestamptz check ((expires_at is not null) = (status = 'ready')),
  foreign key (unit_id, branch_id) references branches (unit_id, id)
);
create index recon_files_of_unit on recon_files (unit_id, created_at, id);
create index recon_files_queued on recon_files (created_at, id) where status = 'queued';
create index recon_files_by_expiry on recon_files (expires_at) where expires_at is not null;
`;
