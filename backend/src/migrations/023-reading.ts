export default /* sql */ `
-- A search of payments finds a whole bank reference in it, and reads it for a part instead of the refunds' wide rows.
create index refunds_by_bank_ref on refunds (unit_id, plain_bank_ref) include (branch_id, day, payment_id)
  where plain_bank_ref is not null;

create index held_payouts on payouts (unit_id, day) where amount_due < 0;
`;
