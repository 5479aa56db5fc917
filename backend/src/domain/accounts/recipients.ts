import type { Role } from '@merchant-payments/core';
import type { Db } from '@/lib/database/connect';

/** Who may be mailed about a branch's money. An invitation that nobody has accepted may have gone to a wrong address. */
export function usersSeeing(
  db: Db,
  { unitId, branchId }: { unitId: string; branchId: string },
): Promise<{ id: string; email: string; role: Role }[]> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'role'])
    .where((where) => where.and({ unitId, active: true }))
    .where('passwordHash', 'is not', null)
    .where((where) => where.or([where('branchId', 'is', null), where('branchId', '=', branchId)]))
    .execute();
}
