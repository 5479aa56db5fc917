export default /* sql */ `
alter table bank_rows add column kind text not null default 'payment';
update bank_rows set kind = 'refund' where is_refund;
alter table bank_rows drop column is_refund, alter column kind drop default;
`;
