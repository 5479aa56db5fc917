import type { Db } from '@/lib/database/connect';

interface Owner {
  unitId: string;
  branchId: string | null;
}

export interface Payee {
  mid: string;
  bankAccount: string;
}

/** A branch's payout goes to its own account, and an aggregate to the head office's. */
export async function readPayees(
  db: Db,
  owners: readonly Owner[],
): Promise<(owner: Owner) => Payee | undefined> {
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'unitId', 'isHeadOffice', 'mid', 'bankAccount'])
    .where((where) => where('unitId', '=', where.fn.any(where.val(owners.map((owner) => owner.unitId)))))
    .execute();
  const byOwner = new Map(branches.map((branch) => [branch.id, branch]));
  for (const branch of branches) if (branch.isHeadOffice) byOwner.set(branch.unitId, branch);
  return (owner) => byOwner.get(owner.branchId ?? owner.unitId);
}

export async function payeeOf(db: Db, owner: Owner): Promise<Payee | undefined> {
  return (await readPayees(db, [owner]))(owner);
}
