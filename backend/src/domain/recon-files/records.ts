import { nameAt } from '@/domain/accounts/former-names';
import type { Db } from '@/lib/database/connect';
import { type ProviderVisibility, within } from '@/lib/visibility';

/** Each file with its branch's MID and its requester's access as it is now. */
export function fileRecords(db: Db, visible: ProviderVisibility) {
  return db
    .selectFrom('reconFiles')
    .innerJoin('users', 'users.id', 'reconFiles.requestedBy')
    .leftJoin('branches', 'branches.id', 'reconFiles.branchId')
    .selectAll('reconFiles')
    .select([
      'branches.mid',
      nameAt('reconFiles.requestedBy', 'reconFiles.createdAt').as('requestedByName'),
      'users.active as requesterActive',
      'users.branchId as requesterBranchId',
    ])
    .where(within(visible, 'reconFiles'));
}

export type FileRecord = Awaited<ReturnType<ReturnType<typeof fileRecords>['executeTakeFirstOrThrow']>>;

export function fileNameOf({ mid, fromDay, toDay, format, listing }: FileRecord): string {
  const scope = mid?.replace(/[^\w-]/g, '-') ?? 'all';
  return `${listing?.list.replace('_', '-') ?? 'reconciliation'}_${scope}_${fromDay}_${toDay}.${format}`;
}
