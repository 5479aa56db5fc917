import { mayRefund, type Role } from '@merchant-payments/core';
import type { Account, User } from '@merchant-payments/core/api';
import { v7 as uuid } from 'uuid';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuseOn } from '@/lib/database/failures';
import { refuse } from '@/lib/errors';
import { queueMail } from '@/lib/mail/queue';
import { readAccount } from './accounts';
import { createLink } from './links';
import { invitationMail } from './mails';

export type NewUser = Pick<User, 'unitId' | 'email' | 'name' | 'role' | 'branchId' | 'canRefund'> &
  Partial<Pick<Account, 'refundLimit'>>;

/** For `.catch` on a write to `users`. A branch of another unit is a 404. */
export const refuseBrokenUser = refuseOn({
  user_email: 'email_taken',
  user_unit: 'not_found',
  user_branch: 'not_found',
});

export function checkBranchFitsRole({ role, branchId }: { role: Role; branchId: string | null }): void {
  if (role === 'branch_user' && !branchId)
    refuse('invalid_request', { field: 'branchId', problem: 'is required for a branch user' });
  if (role === 'hq_admin' && branchId)
    refuse('invalid_request', { field: 'branchId', problem: 'must be null for an admin' });
}

/** Adds a user, and queues their invitation in the same transaction. */
export async function inviteUser(
  context: Context,
  trx: Db,
  fields: NewUser,
): Promise<{ user: Account; inviteUrl: string }> {
  checkBranchFitsRole(fields);
  const row = { ...fields, id: uuid(), canRefund: mayRefund(fields), createdAt: context.clock.now() };
  await trx.insertInto('users').values(row).execute().catch(refuseBrokenUser);
  const inviteUrl = await sendInvitation(context, trx, row);
  return { user: await readAccount(context, trx, row), inviteUrl };
}

/** Gives the address of the link. */
export async function sendInvitation(
  context: Context,
  trx: Db,
  user: Pick<User, 'id' | 'unitId' | 'email'>,
): Promise<string> {
  const unit = await trx
    .selectFrom('units')
    .select('name')
    .where('id', '=', user.unitId)
    .executeTakeFirstOrThrow();
  const url = await createLink(context, trx, user.id, 'invitation');
  await queueMail(context, trx, user.email, invitationMail(url, unit.name));
  return url;
}
