import type { Account, Page, User } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { found } from '@/lib/errors';
import { type Visibility, wholeUnit, within } from '@/lib/visibility';
import { standingsOf } from './lockout';

/** The condition on `users` that their unit requires two-step sign-in and they have none. */
export const TWO_STEP_NEEDED = sql<boolean>`(
  (select two_step_required from units where units.id = users.unit_id)
  and not exists (select from authenticators where user_id = users.id and enabled))`;

export const USER_COLUMNS = [
  'users.id',
  'users.id as authId',
  'users.unitId',
  'users.branchId',
  'users.role',
  'users.email',
  'users.name',
  'users.canRefund',
  'users.active',
  TWO_STEP_NEEDED.as('twoStepNeeded'),
] as const;

type AccountRow = Omit<Account, 'failedLogins' | 'lockedUntil'>;

const INVITATION = sql<Account['invitation']>`case
  when password_hash is not null then null
  when link.hash is null then 'expired'
  when exists (select from mail where bounced and recipient = users.email and mail.created_at >= link.created_at) then 'bounced'
  else 'waiting'
end`;

function accountRows({ clock }: Context, db: Db, visible: Visibility) {
  return db
    .selectFrom('users')
    .innerJoin('units', 'units.id', 'users.unitId')
    .leftJoin('authenticators', 'authenticators.userId', 'users.id')
    .leftJoin('passwordLinks as link', (join) =>
      join
        .onRef('link.userId', '=', 'users.id')
        .on('link.purpose', '=', 'invitation')
        .on('link.replaced', '=', false)
        .on('link.expiresAt', '>', clock.now().toISOString()),
    )
    .select([
      ...USER_COLUMNS,
      'users.refundLimit',
      'users.createdAt',
      sql<boolean>`password_hash is null`.as('invitationPending'),
      INVITATION.as('invitation'),
      'link.expiresAt as invitationExpiresAt',
      sql<boolean>`enabled is true`.as('twoStepEnabled'),
      'units.twoStepRequired',
      sql<number>`coalesce(cardinality(recovery_hashes), 0)`.as('recoveryCodesLeft'),
    ])
    .where(within(visible, 'users'));
}

async function withStandings(context: Context, db: Db, rows: AccountRow[]): Promise<Account[]> {
  const standingOf = await standingsOf(
    context,
    db,
    rows.map((row) => row.email),
  );
  return rows.map((row) => ({ ...row, ...standingOf(row.email) }));
}

/** A user of another unit is a 404. */
export async function readAccount(
  context: Context,
  db: Db,
  { id, unitId }: Pick<User, 'id' | 'unitId'>,
): Promise<Account> {
  const rows = await accountRows(context, db, wholeUnit(unitId)).where('users.id', '=', id).execute();
  return found((await withStandings(context, db, rows))[0]);
}

export async function listAccounts(
  context: Context,
  visible: Visibility,
  paging: Paging,
): Promise<Page<Account>> {
  const { items, nextCursor } = await newestFirst(accountRows(context, context.db, visible), paging, 'users');
  return { items: await withStandings(context, context.db, items), nextCursor };
}

/**
 * Every change to a user's credentials, links or sessions takes this lock first, so none works from a stale reading.
 * Gives the user as they are once it is held.
 */
export async function lockUser(trx: Db, id: string): Promise<User & { passwordHash: string | null }> {
  const query = trx
    .selectFrom('users')
    .select([...USER_COLUMNS, 'passwordHash'])
    .where('id', '=', id);
  return found(await query.forNoKeyUpdate().executeTakeFirst());
}
