import { ACTIVITY_TERMS, entryKindsOfItem, monthOf } from '@merchant-payments/core';
import type { StatementContents } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { isOfKind, termSums } from '@/domain/ledger/terms';
import { maskAccount } from '@/domain/units/branches';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { type ProviderVisibility, within } from '@/lib/visibility';
import { isPart, readStatement } from './read';

type ListOf<Name extends keyof StatementContents> = (
  db: Db,
  visible: ProviderVisibility,
  id: string,
) => Promise<StatementContents[Name]>;

/** Entries never change, and no more join a final payout, so they need no copy. */
const adjustmentsOf: ListOf<'adjustmentItems'> = async (db, visible, id) => {
  const { rows } = await sql<StatementContents['adjustmentItems'][number]>`
    select entries.id, entries.branch_id, entries.payout_day as day, kind, gateway_ref, reason, entries.amount
    from statements join entries using (unit_id) left join payments on payments.id = payment_id
    where statements.id = ${id} and entries.payout_day > payouts_after and entries.payout_day <= payouts_through
      and ${within(visible, 'entries')} and ${isOfKind(entryKindsOfItem('adjustment'))}
    order by entries.payout_day, entries.created_at, kind, entries.id`.execute(db);
  return rows;
};

/** The head office's account and the whole of its transfer are no part of a branch's view. */
const transfersOf: ListOf<'transfers'> = async (db, visible, id) => {
  const isShare = sql`(is_aggregate and ${sql.lit(isPart(visible))})`;
  const { rows } = await sql<StatementContents['transfers'][number] & { bankAccount: string | null }>`
    select transfer_id as id, movement, case when not is_aggregate then branch_id end as branch_id, day,
      sum(amount) as amount, bank_ref, memo, return_reason,
      min(sent_amount) filter (where not ${isShare}) as sent_amount,
      min(bank_account) filter (where not ${isShare}) as bank_account
    from statement_transfers where statement_id = ${id} and ${within(visible, 'statement_transfers')}
    group by 1, 2, 3, 4, bank_ref, memo, return_reason having sum(amount) <> 0
    order by day, bank_ref, memo, movement, transfer_id`.execute(db);
  return rows.map(({ bankAccount, ...row }) => ({
    ...row,
    bankAccountMasked: bankAccount && maskAccount(bankAccount),
  }));
};

const discrepanciesOf: ListOf<'discrepancies'> = async (db, visible, id) => {
  const { rows } = await sql<StatementContents['discrepancies'][number]>`
    select discrepancy_id as id, branch_id, day, gateway_ref, kind, cause, amount_at_stake from statement_discrepancies
    where statement_id = ${id} and ${within(visible, 'statement_discrepancies')} order by day, gateway_ref, id`.execute(
    db,
  );
  return rows;
};

const daysOf: ListOf<'days'> = async (db, visible, id) => {
  const { rows } = await sql<StatementContents['days'][number]>`
    select day, ${termSums(ACTIVITY_TERMS)}, sum(fee_vat) as fee_vat from statements join payout_lines using (unit_id)
    where id = ${id} and day > payouts_after and day <= payouts_through and ${within(visible, 'payout_lines')}
    group by day order by day`.execute(db);
  return rows;
};

export async function readContents(
  context: Context,
  visible: ProviderVisibility,
  id: string,
): Promise<StatementContents> {
  const { db } = context;
  const statement = await readStatement(context, visible, id);
  const days = await daysOf(db, visible, id);
  return {
    ...statement,
    earlierPayoutsFrom: days.find(({ day }) => monthOf(day) < statement.month)?.day ?? null,
    days,
    adjustmentItems: await adjustmentsOf(db, visible, id),
    transfers: await transfersOf(db, visible, id),
    discrepancies: await discrepanciesOf(db, visible, id),
  };
}
