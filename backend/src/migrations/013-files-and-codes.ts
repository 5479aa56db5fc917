export default /* sql */ `
-- The body of the call to the bank, fixed at the first attempt so that every repeat is the same.
alter table refunds add column bank_order jsonb;
alter table reversals add column bank_order jsonb;
update refunds
set bank_order = jsonb_build_object('gatewayRef', gateway_ref, 'mid', mid, 'method', method, 'amount', refunds.amount)
from payments, branches
where refunds.status = 'processing' and payments.id = payment_id and branches.id = refunds.branch_id;
update reversals set bank_order = jsonb_build_object('mid', mid, 'method', method, 'amount', amount)
from payments join branches on branches.id = branch_id
where accepted_at is null and attempts > 0 and payments.id = payment_id;

-- The bank's refusal, where it is one of core's BANK_REFUSAL_CODES.
alter table refunds add column failure_code text;
update refunds set failure_code = translate(lower(failure_reason), ' -', '__')
where status = 'failed' and translate(lower(failure_reason), ' -', '__') in (
  'card_closed', 'card_expired', 'card_blocked', 'account_closed', 'account_not_found', 'payment_not_found',
  'payment_not_settled', 'payment_too_old', 'already_refunded', 'amount_too_large', 'under_dispute',
  'insufficient_funds', 'not_supported', 'suspected_fraud'
);

-- What the gateway's failure codes mean. Codes are in upper case. The defaults are ISO 8583's.
create table failure_codes (
  code text primary key,
  reason text not null,
  charge text not null check (charge in ('not_charged', 'maybe_charged', 'line_failure'))
);
insert into failure_codes
select unnest(codes), reason, case reason when 'line_failure' then reason else 'not_charged' end
from (values
  ('line_failure', array['LINE_ERROR', 'TIMEOUT', '68', '90', '91', '96']),
  ('declined', array['01', '05', '12', '59']),
  ('insufficient_funds', array['51']),
  ('over_limit', array['61', '65']),
  ('card_expired', array['33', '54']),
  ('wrong_card_details', array['14', '15']),
  ('wrong_pin', array['55']),
  ('card_blocked', array['04', '38', '41', '43', '62', '75']),
  ('not_allowed', array['57']),
  ('abandoned', array['17'])
) as defaults (reason, codes);

create table file_mappings (
  name text primary key,
  mapping jsonb not null,
  saved_at timestamptz not null
);
`;
