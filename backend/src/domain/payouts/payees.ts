import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import type { Tables } from '@/lib/database/tables';

/**
 * The branch whose account is paid, for a row with a payout's `unit_id` and `branch_id`: that branch, or for an
 * aggregate the head office. Null while the unit has none.
 */
export function payeeIdOf(table: string): RawBuilder<string | null> {
  return sql`coalesce(${sql.id(table, 'branch_id')}, (
    select id from branches as head where head.unit_id = ${sql.id(table, 'unit_id')} and head.is_head_office))`;
}

export async function payeeOf(
  db: Db,
  { unitId, branchId }: { unitId: string; branchId: string | null },
): Promise<Selectable<Tables['branches']> | undefined> {
  const { rows } = await sql<Selectable<Tables['branches']>>`
    select branches.* from (values (${unitId}::uuid, ${branchId}::uuid)) as owner (unit_id, branch_id)
    join branches on branches.id = ${payeeIdOf('owner')}`.execute(db);
  return rows[0];
}
