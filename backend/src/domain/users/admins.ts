import type { User } from '@merchant-payments/core/api';
import type { Actor } from '@/domain/accounts/activity';
import { newAdminMail } from '@/domain/accounts/mails';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { queueMail } from '@/lib/mail/queue';
import { wholeUnit, within } from '@/lib/visibility';

export type Manager = Actor & { email?: string };

/** Those who can sign in. An invitation that nobody has accepted may have gone to a wrong address. */
export function adminsOf(db: Db, unitId: string): Promise<Pick<User, 'id' | 'email'>[]> {
  return db
    .selectFrom('users')
    .select(['id', 'email'])
    .where(within(wholeUnit(unitId), 'users'))
    .where((where) => where.and({ role: 'hq_admin' as const, active: true }))
    .where('passwordHash', 'is not', null)
    .execute();
}

/** The one who did it is told too, since someone else may have been at their screen. */
export async function announceAdmin(context: Context, trx: Db, by: Manager, admin: User): Promise<void> {
  const mail = newAdminMail(admin.email, by.email);
  for (const { id, email } of await adminsOf(trx, admin.unitId))
    if (id !== admin.id) await queueMail(context, trx, email, mail);
}
