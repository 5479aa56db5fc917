export default /* sql */ `
-- The VAT that a fee includes follows from the fee and this, so a payment does not store it.
alter table fee_rules add column vat_percent numeric(5, 2) check (vat_percent between 0 and 100);
alter table payments add column vat_percent numeric(5, 2);

-- Sums of each payment's own VAT. No fee had any before, so 0 is right for every stored row.
alter table daily_totals add column fee_vat bigint not null default 0;
alter table method_totals add column fee_vat bigint not null default 0;
alter table branch_totals add column fee_vat bigint not null default 0;
alter table open_lines add column fee_vat bigint not null default 0;
alter table payout_lines add column fee_vat bigint not null default 0;

-- By how much an entry that restates payments changed their fees, and the VAT within those.
alter table entries add column fee bigint not null default 0, add column fee_vat bigint not null default 0;

alter table recon_files add column language text not null default 'en';
`;
