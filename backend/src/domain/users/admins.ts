import type { User } from '@merchant-payments/core/api';
import type { Actor } from '@/domain/accounts/activity';
import { newAdminMail } from '@/domain/accounts/mails';
import { adminsOf } from '@/domain/accounts/recipients';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { queueMail } from '@/lib/mail/queue';

export type Manager = Actor & { email?: string };

/** The one who did it is told too, since someone else may have been at their screen. */
export async function announceAdmin(context: Context, trx: Db, by: Manager, admin: User): Promise<void> {
  const mail = newAdminMail(admin.email, by.email);
  for (const { id, email } of await adminsOf(trx, admin.unitId))
    if (id !== admin.id) await queueMail(context, trx, email, mail);
}
