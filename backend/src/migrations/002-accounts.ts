export default /* sql */ `
create table users (
  id uuid primary key,
  unit_id uuid not null references units,
  branch_id uuid,
  role text not null check (role in ('hq_admin', 'branch_user', 'accountant')),
  email text not null constraint user_email unique,
  name text not null,
  can_refund boolean not null,
  active boolean not null default true,
  created_at timestamptz not null,
  foreign key (unit_id, branch_id) references branches (unit_id, id)
);
`;
