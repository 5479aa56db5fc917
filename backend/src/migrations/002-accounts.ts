export default /* sql */ `
create table users (
  id uuid primary key,
  unit_id uuid not null constraint user_unit references units,
  branch_id uuid,
  role text not null check (role in ('hq_admin', 'branch_user', 'accountant')),
  email text not null constraint user_email unique,
  name text not null,
  can_refund boolean not null,
  active boolean not null default true,
  -- Null until the invitation is accepted.
  password_hash text,
  created_at timestamptz not null,
  constraint user_branch foreign key (unit_id, branch_id) references branches (unit_id, id),
  check (role <> 'branch_user' or branch_id is not null),
  check (role <> 'hq_admin' or branch_id is null)
);
create index users_of_unit on users (unit_id, created_at, id);

-- By the hash of the name as typed, which need not be a user's, and may be a password in the wrong field.
create table failed_attempts (
  name_hash text not null,
  created_at timestamptz not null,
  -- This failure was the one that locked the name.
  locks boolean not null
);
create index failed_attempts_of_name on failed_attempts (name_hash, created_at);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  -- Derives each refresh token from the one before it.
  rotation_key text not null,
  device text,
  address text not null,
  created_at timestamptz not null,
  last_active_at timestamptz not null
);
create index sessions_of_user on sessions (user_id);

create table access_tokens (
  hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  expires_at timestamptz not null
);
create index access_tokens_of_session on access_tokens (session_id);

create table refresh_tokens (
  hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  spent_at timestamptz
);
create index refresh_tokens_of_session on refresh_tokens (session_id);

create table password_links (
  hash text primary key,
  user_id uuid not null references users,
  purpose text not null check (purpose in ('invitation', 'reset')),
  replaced boolean not null default false,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index password_links_of_user on password_links (user_id);

create table authenticators (
  user_id uuid primary key references users,
  sealed_secret text not null,
  enabled boolean not null,
  -- The 30-second step of the last code accepted. Only a later one is accepted next.
  last_step bigint not null,
  recovery_hashes text[] not null
);

create table activity (
  id uuid primary key,
  unit_id uuid not null,
  -- Null for the provider.
  user_id uuid references users,
  action text not null,
  details jsonb not null,
  created_at timestamptz not null
);
create index activity_of_unit on activity (unit_id, created_at, id);
create index activity_of_action on activity (unit_id, action, created_at, id);
create index activity_of_user on activity (user_id, created_at, id);
create trigger append_only before update or delete or truncate on activity
  for each statement execute function refuse_change('the activity log is append-only');

-- The queue of mail to send. A sandbox keeps what was sent, as its outbox.
create table mail (
  id uuid primary key,
  recipient text not null,
  subject text not null,
  -- Sealed, because it may hold a link that sets a password.
  sealed_text text not null,
  attempts integer not null default 0,
  -- Null once sent.
  due_at timestamptz,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index mail_due on mail (due_at) where due_at is not null;
`;
