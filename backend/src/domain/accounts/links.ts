import { LINK_LIFETIME_MS, type LinkPurpose } from '@merchant-payments/core';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import { digest, randomToken } from '@/lib/secrets';

const SCREENS: Record<LinkPurpose, string> = { invitation: 'accept-invitation', reset: 'reset-password' };

/** Gives the address of a new link, which replaces the user's earlier ones of that purpose. */
export async function createLink(
  { clock, config }: Context,
  trx: Db,
  userId: string,
  purpose: LinkPurpose,
): Promise<string> {
  const token = randomToken();
  await trx
    .updateTable('passwordLinks')
    .set({ replaced: true })
    .where('userId', '=', userId)
    .where('purpose', '=', purpose)
    .execute();
  await trx
    .insertInto('passwordLinks')
    .values({
      hash: digest(token),
      userId,
      purpose,
      createdAt: clock.now(),
      expiresAt: clock.after(LINK_LIFETIME_MS[purpose]),
    })
    .execute();
  return `${config.PUBLIC_URL}/${SCREENS[purpose]}?token=${token}`;
}

interface LinkOwner {
  id: string;
  email: string;
  name: string;
  unitName: string;
}

export async function ownerOfLink({ clock }: Context, db: Db, token: string): Promise<LinkOwner> {
  const owner = await db
    .selectFrom('passwordLinks')
    .innerJoin('users', 'users.id', 'passwordLinks.userId')
    .innerJoin('units', 'units.id', 'users.unitId')
    .select(['users.id', 'email', 'users.name', 'units.name as unitName'])
    .where('hash', '=', digest(token))
    .where('replaced', '=', false)
    .where('expiresAt', '>', clock.now().toISOString())
    .where('users.active', '=', true)
    .executeTakeFirst();
  return owner ?? refuse('invalid_link');
}

export async function voidLinks(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom('passwordLinks').where('userId', '=', userId).execute();
}
