import type { User } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { queueMail } from '@/lib/mail/queue';
import { digest } from '@/lib/secrets';
import type { Client } from './client';
import { newDeviceMail } from './mails';

/**
 * Mails the user of a sign-in on any new device but their first. The app names its device by a key, and
 * another program is known by its kind and address. The caller holds the user's lock.
 */
export async function noteDevice(
  context: Context,
  trx: Db,
  user: User,
  client: Client,
  deviceKey: string | undefined,
): Promise<void> {
  const hash = digest(deviceKey ? `key ${deviceKey}` : `client ${client.device} ${client.address}`);
  const added = await trx
    .insertInto('knownDevices')
    .values({ userId: user.id, hash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('hash')
    .executeTakeFirst();
  if (!added) return;
  const other = await trx
    .selectFrom('knownDevices')
    .select('hash')
    .where('userId', '=', user.id)
    .where('hash', '<>', hash)
    .limit(1)
    .executeTakeFirst();
  if (other) await queueMail(context, trx, user.email, newDeviceMail(client, context.clock.now()));
}
