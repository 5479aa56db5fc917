import { addDays, CHARGEBACK_URGENT_DAYS } from '@merchant-payments/core';
import type { Context } from '@/lib/context';
import type { Job } from '@/lib/jobs/job';
import { EVERY_UNIT } from '@/lib/visibility';
import { deleteUnsentEvidence } from './evidence';
import { hasStatus, readChargeback } from './read';
import { mailResponders } from './tell';

export const chargebackDeadlines: Job = {
  name: 'chargeback-deadlines',
  cron: '0 8 * * *',
  run: async (context) => {
    await remind(context);
    await deleteUnsentEvidence(context);
  },
};

/** Once for each chargeback that nobody has answered as its deadline nears. */
function remind(context: Context): Promise<void> {
  const { db, clock } = context;
  return db.transaction().execute(async (trx) => {
    const due = await trx
      .updateTable('chargebacks')
      .set({ reminded: true })
      .where(hasStatus('open', clock.today()))
      .where('reminded', '=', false)
      .where('respondBy', '<=', addDays(clock.today(), CHARGEBACK_URGENT_DAYS))
      .returning('id')
      .execute();
    for (const { id } of due)
      await mailResponders(context, trx, 'due', await readChargeback({ db: trx, clock }, EVERY_UNIT, id));
  });
}
