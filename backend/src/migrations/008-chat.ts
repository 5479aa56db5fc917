export default /* sql */ `
create table chat_threads (
  -- The branch's id, or for the unit's own thread the unit's.
  id uuid primary key check (id = coalesce(branch_id, unit_id)),
  unit_id uuid not null references units,
  branch_id uuid,
  -- A sender locks this row to draw the next position, so positions follow the order of commits.
  last_position integer not null,
  last_message_at timestamptz not null,
  foreign key (unit_id, branch_id) references branches (unit_id, id)
);
create index chat_threads_by_time on chat_threads (last_message_at, id);

-- The content is the file DATA_DIR/chat/<id>. A thread's first attachment comes before the thread's row.
create table chat_attachments (
  id uuid primary key,
  thread_id uuid not null,
  name text not null,
  content_type text not null,
  size_bytes integer not null,
  created_at timestamptz not null
);
create index chat_attachments_of_thread on chat_attachments (thread_id, created_at);

create table chat_messages (
  id uuid primary key,
  thread_id uuid not null references chat_threads,
  position integer not null,
  sender_kind text not null check (sender_kind in ('unit', 'provider')),
  sender_user_id uuid references users check ((sender_user_id is null) = (sender_kind = 'provider')),
  automatic boolean not null,
  client_id text not null,
  body text not null,
  attachment_id uuid references chat_attachments,
  payment_id uuid references payments,
  sent_at timestamptz not null,
  read_at timestamptz,
  unique (thread_id, position),
  constraint sent_once unique nulls not distinct (thread_id, client_id, sender_user_id)
);
create index chat_messages_of_attachment on chat_messages (attachment_id) where attachment_id is not null;
create index unread_chat_messages on chat_messages (thread_id, sender_kind) where read_at is null;

-- Socket.IO's adapter passes an event between servers through this table when it is too large for NOTIFY.
create table socket_io_attachments (
  id bigint generated always as identity primary key,
  created_at timestamptz not null default now(),
  payload bytea not null
);
`;
