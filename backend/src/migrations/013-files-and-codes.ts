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
`;
