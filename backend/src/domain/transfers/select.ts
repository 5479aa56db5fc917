import { type Day, parseAmount, transferStatus, type TransferStatus } from '@merchant-payments/core';
import { day, id, type Page, type ProviderTransfer } from '@merchant-payments/core/api';
import {
  type AliasedRawBuilder,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import { z } from 'zod';
import type { Db } from '@/lib/database/connect';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';
import { type Paging, readCursor, toPage } from '@/lib/database/paging';
import type { Tables } from '@/lib/database/tables';
import { found } from '@/lib/errors';
import { EVERY_UNIT, type ProviderVisibility, within } from '@/lib/visibility';
import { CODE_OF_TRANSFER, codeIn } from './memo';

/** What the bank's statement shows. */
export const BANK_AMOUNT = sql<number>`coalesce(transfers.sent_amount, transfers.amount)`;

export const HAS_TRANSFER_STATUS: Record<TransferStatus, RawBuilder<boolean>> = {
  in_transit: sql`(transfers.paid_on is null and transfers.returned_at is null)`,
  paid: sql`(transfers.paid_on is not null and transfers.returned_at is null)`,
  returned: sql`transfers.returned_at is not null`,
};

function correctionsAs<Field extends keyof ProviderTransfer>(
  field: Field,
  table: string,
  values: RawBuilder<unknown>,
): AliasedRawBuilder<ProviderTransfer[Field], Field> {
  return sql<ProviderTransfer[Field]>`coalesce((
    select json_agg(json_build_object(${values}, 'reason', reason, 'createdAt', created_at) order by created_at, id)
    from ${sql.table(table)} where transfer_id = transfers.id), '[]')`.as(field);
}

export const CORRECTIONS = [
  correctionsAs('correctedReferences', 'reference_corrections', sql`'oldRef', old_ref, 'newRef', new_ref`),
  correctionsAs('correctedPaidOn', 'paid_on_corrections', sql`'oldDay', old_day, 'newDay', new_day`),
];

/** The columns that both sides see. */
export function selectTransfers(db: Db, visible: ProviderVisibility) {
  return db
    .selectFrom('transfers')
    .select(['id', 'branchId', 'day', 'bankName', 'bankAccount', 'accountHolder', 'memo', 'bankRef'])
    .select(['createdAt', 'paidOn', 'returnedAt', 'returnReason'])
    .where(within(visible, 'transfers'));
}

export function selectForProvider(db: Db, visible: ProviderVisibility) {
  return selectTransfers(db, visible).select([
    'runId',
    'unitId',
    BANK_AMOUNT.as('amount'),
    ...CORRECTIONS,
    sql<string>`(select name from units where id = transfers.unit_id)`.as('unitName'),
    sql<string | null>`(select mid from branches where id = transfers.branch_id)`.as('mid'),
    sql<string[]>`(
      select coalesce(json_agg(payout_id order by payout_id), '[]') from transfer_payouts
      where transfer_id = transfers.id)`.as('settlementIds'),
  ]);
}

export function withStatus<Row extends Parameters<typeof transferStatus>[0]>(
  row: Row,
): Row & { status: TransferStatus } {
  return { ...row, status: transferStatus(row) };
}

export async function readForProvider(db: Db, transferId: string): Promise<ProviderTransfer> {
  return withStatus(
    found(await selectForProvider(db, EVERY_UNIT).where('id', '=', transferId).executeTakeFirst()),
  );
}

export interface TransferChoice extends OpenPeriod {
  status?: TransferStatus | undefined;
  q?: string | undefined;
}

export type TransferFilter = TransferChoice & Paging;

/** `amount` is the one that its reader sees. */
export function isChosen(
  { status, q = '', ...period }: TransferChoice,
  amount: Expression<number>,
): RawBuilder<boolean> {
  const conditions = [inPeriod('day', period)];
  if (status) conditions.push(HAS_TRANSFER_STATUS[status]);
  if (q.trim()) conditions.push(isFoundBy(q.trim(), amount));
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** A page of transfers, the latest day first. */
export async function pageOfTransfers<Row extends { id: string; day: Day }>(
  query: SelectQueryBuilder<Tables, 'transfers', Row>,
  amount: Expression<number>,
  { cursor, limit, ...choice }: TransferFilter,
): Promise<Page<Row>> {
  const after = readCursor(cursor, z.tuple([day, id]));
  const conditions: Expression<SqlBool>[] = [isChosen(choice, amount)];
  if (after) conditions.push(sql`(day, id) < (${after[0]}::date, ${after[1]}::uuid)`);
  const rows = await query
    .where((where) => where.and(conditions))
    .orderBy('day', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows as Row[], limit, (row) => [row.day, row.id]);
}

/** A shorter reference could be in a pasted line by chance. */
const MIN_REFERENCE_IN_LINE = 8;

/** A whole line pasted from the bank's statement finds its transfer too, by the memo's code or the reference. */
function isFoundBy(text: string, amount: Expression<number>): RawBuilder<boolean> {
  const holdsText = (column: string): RawBuilder<boolean> =>
    sql`strpos(lower(${sql.ref(column)}), lower(${text})) > 0`;
  return sql`(${holdsText('bank_ref')} or ${holdsText('memo')}
    or ${CODE_OF_TRANSFER} = ${codeIn(text) ?? null} or ${amount} = ${parseAmount(text) ?? null}
    or (length(bank_ref) >= ${MIN_REFERENCE_IN_LINE} and strpos(lower(${text}), lower(bank_ref)) > 0)
    or exists (select from reference_corrections where transfer_id = transfers.id and ${holdsText('old_ref')}))`;
}
