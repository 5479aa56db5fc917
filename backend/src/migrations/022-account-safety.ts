export default /* sql */ `
alter table units add column two_step_required boolean not null default false;

alter table sessions
  add column password_entered_at timestamptz,
  -- The password that this session changed, by which a repeat of that change is known.
  add column replaced_password_hash text;
update sessions set password_entered_at = created_at;
alter table sessions alter column password_entered_at set not null;

create table known_devices (
  user_id uuid not null references users,
  hash text not null,
  primary key (user_id, hash)
);

-- The mail server refused the recipient for good.
alter table mail add column bounced boolean not null default false;
create index mail_bounced on mail (recipient) where bounced;

-- What a user was called until a change. Null is a field that the change left alone.
create table former_names (
  user_id uuid not null references users,
  held_until timestamptz not null,
  number bigint generated always as identity,
  name text,
  email text,
  primary key (user_id, held_until, number)
);
insert into former_names (user_id, held_until, name, email)
select (details->>'userId')::uuid, created_at, details->'before'->>'name', details->'before'->>'email'
from activity
where action = 'user_changed' and coalesce(details->'before'->>'name', details->'before'->>'email') is not null
order by created_at, id;
create trigger append_only before update or delete or truncate on former_names
  for each statement execute function refuse_change('a former name never changes');

create index activity_about_user on activity ((coalesce(details->>'userId', details->>'requestedBy')), created_at, id)
  where coalesce(details->>'userId', details->>'requestedBy') is not null;
`;
