import type { Role } from '@merchant-payments/core';
import type { Db } from '@/lib/database/connect';
import { wholeUnit, within } from '@/lib/visibility';

interface Recipient {
  id: string;
  email: string;
  role: Role;
}

/** Those who can sign in. An invitation that nobody has accepted may have gone to a wrong address. */
function membersOf(db: Db, unitId: string) {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'role'])
    .where(within(wholeUnit(unitId), 'users'))
    .where('active', '=', true)
    .where('passwordHash', 'is not', null);
}

export function adminsOf(db: Db, unitId: string): Promise<Recipient[]> {
  return membersOf(db, unitId).where('role', '=', 'hq_admin').execute();
}

/** Who may be mailed about a branch's money. */
export function usersSeeing(
  db: Db,
  { unitId, branchId }: { unitId: string; branchId: string },
): Promise<Recipient[]> {
  return membersOf(db, unitId)
    .where((where) => where.or([where('branchId', 'is', null), where('branchId', '=', branchId)]))
    .execute();
}
