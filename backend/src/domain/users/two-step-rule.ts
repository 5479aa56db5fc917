import { recordActivity } from '@/domain/accounts/activity';
import type { Context } from '@/lib/context';
import type { Viewer } from '@/lib/visibility';

/** Holds from each user's next request. The sweep of sockets closes those of users who have to set it up. */
export async function setTwoStepRule(context: Context, admin: Viewer, required: boolean): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    const changed = await trx
      .updateTable('units')
      .set({ twoStepRequired: required })
      .where('id', '=', admin.unitId)
      .where('twoStepRequired', '<>', required)
      .returning('id')
      .executeTakeFirst();
    const action = required ? 'two_step_required' : 'two_step_made_optional';
    if (changed) await recordActivity(trx, context, admin, { action });
  });
  context.events.emit('changed', { topic: 'unit', unitId: admin.unitId, branchId: null });
}
