export default /* sql */ `
create table refunds (
  id uuid primary key,
  unit_id uuid not null,
  branch_id uuid not null,
  payment_id uuid not null references payments,
  amount bigint not null check (amount >= 1000),
  reason text not null,
  requested_by uuid not null references users,
  idempotency_key text not null,
  status text not null check (status in ('requested', 'processing', 'succeeded', 'failed')),
  bank_ref text,
  failure_reason text,
  -- The day in Vietnam on which it succeeded, else on which it was requested.
  day date not null,
  payout_day date check ((payout_day is not null) = (status = 'succeeded')),
  created_at timestamptz not null,
  updated_at timestamptz not null,
  -- When it succeeded or failed.
  settled_at timestamptz,
  constraint refund_key unique (requested_by, idempotency_key)
);
create unique index one_refund_in_progress on refunds (payment_id) where status in ('requested', 'processing');
create index refunds_of_payment on refunds (payment_id);
create index refunds_of_payout on refunds (unit_id, payout_day, settled_at, id) where payout_day is not null;
`;
