export default /* sql */ `
-- Drawn while the unit's ledger is locked, so within a unit a higher revision was committed later.
create sequence revisions;

create table payments (
  id uuid primary key,
  unit_id uuid not null,
  branch_id uuid not null,
  -- When it happened, and when its first report arrived.
  created_at timestamptz not null,
  recorded_at timestamptz not null,
  amount bigint not null check (amount between 1 and 99999999999),
  fee bigint not null check (fee >= 0),
  refunded_amount bigint not null default 0,
  -- Of its last report or cancellation. The automatic check reads it to find what is new.
  revision bigint not null,
  -- created_at as a day in Vietnam.
  day date not null,
  -- The day of its payout: later than "day" if it is late, null for history and unless captured.
  payout_day date check (payout_day >= day),
  fixed_fee bigint,
  -- When success or failure was reported, if the first report was pending.
  decided_at timestamptz,
  -- Set while auto-cancel has to come back to it.
  cancel_after timestamptz,
  cancelled_at timestamptz,
  rate_permille numeric(6, 2),
  method text not null check (method in ('card_intl', 'atm_domestic', 'qr', 'ewallet')),
  status text not null,
  first_status text not null,
  gateway_ref text collate "C" not null constraint payment_reference unique,
  order_id text not null,
  -- The two above in lower case, made by the server so that search does not depend on the database's locale.
  ref_key text collate "C" not null,
  order_key text collate "C" not null,
  failure_code text,
  card_masked text check (length(card_masked) = 16 and substr(card_masked, 7, 6) = '******'),
  foreign key (unit_id, branch_id) references branches (unit_id, id),
  constraint money_follows_status check (
    case
      when status in ('pending', 'failed', 'cancelled') then fee = 0 and refunded_amount = 0 and payout_day is null
      when rate_permille is null or fixed_fee is null then false
      when status = 'success' then refunded_amount = 0
      when status = 'partially_refunded' then refunded_amount between 1 and amount - 1
      else status = 'refunded' and refunded_amount = amount
    end
  )
);
create index payments_of_unit on payments (unit_id, created_at, id);
create index payments_of_branch on payments (branch_id, created_at, id);
-- The list's filters. With the day first, a search goes back day by day and stops when its page is full,
-- and intake writes to a few pages of each index however large the table is.
create index payments_by_method on payments (day, unit_id, method, branch_id);
create index payments_by_status on payments (day, unit_id, status, branch_id, method) where status <> 'success';
create index payments_by_amount on payments (day, unit_id, amount);
create index payments_by_order on payments (day, unit_id, order_key);
create index payments_by_reference on payments (day, unit_id, ref_key);
create index payments_by_card on payments (day, unit_id, right(card_masked, 4)) where card_masked is not null;
create index late_payments on payments (unit_id, payout_day, created_at, id) where payout_day > day;
create index payments_to_cancel on payments (cancel_after) where cancel_after is not null;

-- The first report that disagreed with the payment's final status on whether money moved.
create table payment_conflicts (
  payment_id uuid primary key references payments,
  reported_status text not null,
  failure_code text,
  reported_at timestamptz not null
);

create table reversals (
  payment_id uuid primary key references payments,
  ordered_at timestamptz not null,
  attempts integer not null default 0,
  next_attempt_at timestamptz not null,
  accepted_at timestamptz
);
create index reversals_due on reversals (next_attempt_at) where accepted_at is null;

-- Written in the same transaction as the payments and refunds that it sums.
create table daily_totals (
  unit_id uuid not null,
  day date not null,
  branch_id uuid not null,
  method text not null,
  gross bigint not null,
  fees bigint not null,
  refunds bigint not null,
  success_count integer not null,
  failed_count integer not null,
  cancelled_count integer not null,
  pending_count integer not null,
  -- At least that of each payment in it. The automatic check clears needs_check for the revision that it saw.
  revision bigint not null,
  needs_check boolean not null,
  primary key (unit_id, day, branch_id, method)
) with (fillfactor = 80);
create index totals_to_check on daily_totals (unit_id, day) where needs_check;

-- daily_totals summed over a unit's branches, and over a branch's methods: a year's report reads far fewer rows.
create table method_totals (like daily_totals, primary key (unit_id, day, method)) with (fillfactor = 80);
alter table method_totals drop branch_id, drop revision, drop needs_check;
create table branch_totals (like daily_totals, primary key (unit_id, day, branch_id)) with (fillfactor = 80);
alter table branch_totals drop method, drop revision, drop needs_check;
`;
