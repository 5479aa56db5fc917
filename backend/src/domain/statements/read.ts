import {
  ACTIVITY_TERMS,
  balancesOf,
  type Day,
  type Month,
  monthOf,
  type Movements,
  periodOfMonth,
  STATUS_AFTER_REMARK,
  type StatementStatus,
  sumMoney,
} from '@merchant-payments/core';
import {
  day,
  id,
  type Page,
  type Statement,
  type StatementDetail,
  type StatementFigures,
} from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import { heldBalanceOf } from '@/domain/ledger/held';
import { termSums } from '@/domain/ledger/terms';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { type Paging, readCursor, toPage } from '@/lib/database/paging';
import { inSnapshot } from '@/lib/database/snapshot';
import { found } from '@/lib/errors';
import { EVERY_UNIT, type ProviderVisibility, within } from '@/lib/visibility';
import { STORED_FIGURES } from './figures';
import { providerOf } from './provider';

type StoredFigures = Movements & Omit<StatementFigures, 'netPayable' | 'closingBalance'>;
type Row = StoredFigures &
  Omit<Statement, keyof StatementFigures | 'reference'> & {
    payoutsThrough: Day;
    series: number;
    providerName: string | null;
    providerTaxCode: string | null;
  };

type PartRow = StoredFigures & { branchId: string; mid: string; name: string; held: number };

interface Filter extends Paging {
  month?: Month | undefined;
  status?: StatementStatus | undefined;
}

export const STATEMENT_STATUS = sql<StatementStatus>`coalesce((
  select ${sql.lit(JSON.stringify(STATUS_AFTER_REMARK))}::jsonb ->> kind from statement_remarks
  where statement_id = statements.id order by number desc limit 1), 'issued')`;

export const isPart = (visible: ProviderVisibility): boolean =>
  visible !== EVERY_UNIT && visible.branchId !== null;

/** A statement is visible when one of its parts is, and its figures are those of the visible parts. */
async function selectStatements(
  db: Db,
  visible: ProviderVisibility,
  condition: RawBuilder<unknown>,
  limit: number,
): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select statements.*, ${STATEMENT_STATUS} as status, figures.* from statements, lateral (
      select ${termSums(ACTIVITY_TERMS)}, ${sql.raw(STORED_FIGURES.map((column) => `sum(${column}) as ${column}`).join())},
        ${isPart(visible) ? sql`min(mid)` : sql`null`} as part_of
      from statement_parts where statement_id = statements.id and ${within(visible, 'statement_parts')} having count(*) > 0
    ) as figures
    where ${visible === EVERY_UNIT ? sql`true` : sql`unit_id = ${visible.unitId}`} and ${condition}
    order by month desc, id desc limit ${limit}`.execute(db);
  return rows;
}

function present(row: Row): Statement {
  const series = row.series > 1 ? `/${row.series}` : '';
  const reference = `${row.taxCode}${series}-${String(row.number).padStart(4, '0')}`;
  return { ...row, ...balancesOf([row]), month: monthOf(row.month), reference };
}

export async function listStatements(
  db: Db,
  visible: ProviderVisibility,
  { month, status, cursor, limit }: Filter,
): Promise<Page<Statement>> {
  const after = readCursor(cursor, z.tuple([day, id]));
  const conditions = [
    sql`true`,
    month && sql`month = ${periodOfMonth(month).from}`,
    status && sql`${STATEMENT_STATUS} = ${status}`,
    after && sql`(month, id) < (${after[0]}::date, ${after[1]}::uuid)`,
  ].filter(Boolean);
  const rows = await selectStatements(db, visible, sql.join(conditions, sql` and `), limit + 1);
  const page = toPage(rows, limit, (row): [Day, string] => [row.month, row.id]);
  return { ...page, items: page.items.map(present) };
}

export function readStatement(
  { db, config }: Context,
  visible: ProviderVisibility,
  statementId: string,
): Promise<StatementDetail> {
  return inSnapshot(db, async (snapshot) => {
    const row = found((await selectStatements(snapshot, visible, sql`id = ${statementId}`, 1))[0]);
    const { rows: parts } = await sql<PartRow>`
      select statement_parts.*, coalesce(held.amount, 0) as held
      from statement_parts join branches on branches.id = branch_id
      left join lateral ${heldBalanceOf(sql`branches.id`, sql`${row.payoutsThrough}`)} as held on true
      where statement_id = ${statementId} and ${within(visible, 'statement_parts')}
      order by branches.created_at, statement_parts.mid`.execute(snapshot);
    const remarks = snapshot
      .selectFrom('statementRemarks')
      .selectAll()
      .where('statementId', '=', statementId);
    const { providerName: name, providerTaxCode: taxCode } = row;
    return {
      ...present(row),
      provider: name && taxCode ? { name, taxCode } : providerOf(config),
      held: sumMoney(parts.map(({ held }) => held)),
      parts: parts.map((part) => ({ ...part, ...balancesOf([part]) })),
      remarks: isPart(visible) ? [] : await remarks.orderBy('number').execute(),
    };
  });
}
