import type { Db } from '@/lib/database/connect';
import { takeTurn } from '@/lib/database/locks';
import { refuse } from '@/lib/errors';
import { wholeUnit, within } from '@/lib/visibility';

/** Case, spacing and the way that accents are encoded do not tell two names apart. The accents themselves do. */
export const nameAsRead = (name: string): string => name.normalize().toLowerCase().replace(/\s+/g, ' ');

export async function lockBranchNames(trx: Db, unitId: string): Promise<void> {
  await takeTurn(trx, 'branch names', unitId);
}

/**
 * For a branch that this transaction has just added or renamed. It is no constraint, because a unit may have two
 * branches of one name from before the rule.
 */
export async function requireOwnName(
  trx: Db,
  { id, unitId, name }: { id: string; unitId: string; name: string },
): Promise<void> {
  await lockBranchNames(trx, unitId);
  const others = await trx
    .selectFrom('branches')
    .select('name')
    .where(within(wholeUnit(unitId), 'branches'))
    .where('id', '<>', id)
    .execute();
  if (others.some((other) => nameAsRead(other.name) === nameAsRead(name))) refuse('branch_name_taken');
}
