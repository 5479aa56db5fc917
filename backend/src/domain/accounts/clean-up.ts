import { FILE_LIFE_MS, LOCKOUT_MS, SESSION_LIMIT_MS } from '@merchant-payments/core';
import type { Job } from '@/lib/jobs/job';

/** Removes what has already stopped counting. No rule depends on this job having run. */
export const cleanUpAccounts: Job = {
  name: 'clean-up-accounts',
  cron: '17 * * * *',
  run: async ({ db, clock }) => {
    const now = clock.now().toISOString();
    // A session that timed out stays for as long as a file link that it was given may work.
    const lastLinkStart = clock.after(-SESSION_LIMIT_MS - FILE_LIFE_MS).toISOString();
    await db.deleteFrom('sessions').where('createdAt', '<', lastLinkStart).execute();
    await db
      .deleteFrom('failedAttempts')
      .where('createdAt', '<', clock.after(-LOCKOUT_MS).toISOString())
      .execute();
    await db.deleteFrom('passwordLinks').where('expiresAt', '<', now).execute();
    await db.deleteFrom('mail').where('expiresAt', '<', now).execute();
  },
};
