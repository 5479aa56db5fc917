import { LOCKOUT_MS } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Job } from '@/lib/jobs/job';
import { isLive } from './sessions';

/** Removes what has already stopped counting. No rule depends on this job having run. */
export const cleanUpAccounts: Job = {
  name: 'clean-up-accounts',
  cron: '17 * * * *',
  run: async ({ db, clock }) => {
    const now = clock.now().toISOString();
    await db
      .deleteFrom('sessions')
      .where(sql<boolean>`not ${isLive(clock)}`)
      .execute();
    await db
      .deleteFrom('failedAttempts')
      .where('createdAt', '<', clock.after(-LOCKOUT_MS).toISOString())
      .execute();
    await db.deleteFrom('passwordLinks').where('expiresAt', '<', now).execute();
    await db.deleteFrom('mail').where('expiresAt', '<', now).execute();
  },
};
