import type { User } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from './database/connect';
import { found } from './errors';

/** A signed-in user, as of this request. */
export interface Viewer extends User {
  sessionId: string;
  /** When the password was last entered in this session. */
  passwordEnteredAt: string;
}

declare const decidedHere: unique symbol;

/**
 * The rows that a request may touch: a unit's, or with `branchId` one branch's.
 * Only this file can make one, and every operation on merchant data takes one.
 */
export interface Visibility {
  readonly unitId: string;
  readonly branchId: string | null;
  readonly [decidedHere]: true;
}

function visibility(unitId: string, branchId: string | null): Visibility {
  return { unitId, branchId } as Visibility;
}

/** All that the user may see, narrowed to `scope` when that is a branch. Any other branch is a 404. */
export async function visibleTo(
  db: Db,
  user: Pick<User, 'unitId' | 'branchId'>,
  scope = 'all',
): Promise<Visibility> {
  const whole = visibility(user.unitId, user.branchId);
  if (scope === 'all' || scope === user.branchId) return whole;
  const branch = await db
    .selectFrom('branches')
    .select('id')
    .where(within(whole, 'branches', 'id'))
    .where('id', '=', scope)
    .executeTakeFirst();
  return visibility(user.unitId, found(branch).id);
}

/** The provider and the server's own jobs see any unit whole. */
export function wholeUnit(unitId: string): Visibility {
  return visibility(unitId, null);
}

/** The provider's view of all units at once. It has to be named: a missing unit never stands for it. */
export const EVERY_UNIT = Symbol('every unit');

/** What the provider or a job may see: every unit, or one. */
export type ProviderVisibility = Visibility | typeof EVERY_UNIT;

export function sees(visible: Visibility, branchId: string): boolean {
  return visible.branchId === null || visible.branchId === branchId;
}

/** The condition that keeps a table's rows to what is visible. */
export function within(
  visible: ProviderVisibility,
  table: string,
  branchColumn = 'branch_id',
): RawBuilder<boolean> {
  if (visible === EVERY_UNIT) return sql<boolean>`true`;
  const inUnit = sql<boolean>`${sql.id(table, 'unit_id')} = ${visible.unitId}`;
  if (visible.branchId === null) return inUnit;
  return sql<boolean>`(${inUnit} and ${sql.id(table, branchColumn)} = ${visible.branchId})`;
}
