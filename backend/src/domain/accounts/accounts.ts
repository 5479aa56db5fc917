import type { Account, Page, User } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { found } from '@/lib/errors';
import { standingsOf } from './lockout';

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
] as const;

type AccountRow = Omit<Account, 'failedLogins' | 'lockedUntil'>;

function accountRows(db: Db, unitId: string) {
  return db
    .selectFrom('users')
    .leftJoin('authenticators', 'authenticators.userId', 'users.id')
    .select([
      ...USER_COLUMNS,
      'users.refundLimit',
      'users.createdAt',
      sql<boolean>`password_hash is null`.as('invitationPending'),
      sql<boolean>`enabled is true`.as('twoStepEnabled'),
    ])
    .where('users.unitId', '=', unitId);
}

async function withStandings(context: Context, db: Db, rows: AccountRow[]): Promise<Account[]> {
  const standings = await standingsOf(
    context,
    db,
    rows.map((row) => row.email),
  );
  return rows.map((row, index) => ({ ...row, ...standings[index]! }));
}

/** A user of another unit is a 404. */
export async function readAccount(
  context: Context,
  db: Db,
  { id, unitId }: Pick<User, 'id' | 'unitId'>,
): Promise<Account> {
  const rows = await accountRows(db, unitId).where('users.id', '=', id).execute();
  return found((await withStandings(context, db, rows))[0]);
}

export async function listAccounts(context: Context, unitId: string, paging: Paging): Promise<Page<Account>> {
  const { items, nextCursor } = await newestFirst(accountRows(context.db, unitId), paging, 'users');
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
