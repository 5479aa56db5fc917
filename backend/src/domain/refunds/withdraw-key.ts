import type { Refund } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import { Refusal } from '@/lib/errors';
import { type Viewer, wholeUnit } from '@/lib/visibility';
import { withdraw } from './approvals/decide';
import { useOfKey } from './keys';
import { readRefund } from './read';

const ALREADY_ENDED = ['already_approved', 'request_declined', 'request_lapsed'];

/** The refund that the user's key made. After null, it can never make one. */
export async function withdrawKey(context: Context, viewer: Viewer, key: string): Promise<Refund | null> {
  const { db } = context;
  // The user may have been moved to another branch since, and null would then be untrue.
  const visible = wholeUnit(viewer.unitId);
  // Waits for a request that is spending the key at this moment.
  await db
    .insertInto('refundKeys')
    .values({ userId: viewer.id, key })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  let use = await useOfKey(db, viewer.id, key);
  if (use?.approvalId && use.approvalStatus === 'waiting') {
    await withdraw(context, { viewer, visible }, use.approvalId).catch((error: unknown) => {
      if (!(error instanceof Refusal && ALREADY_ENDED.includes(error.body.code))) throw error;
    });
    // One that still waits has lapsed by this clock. Stored so, no server with a slower one can approve it.
    await db
      .updateTable('refundApprovals')
      .set({ status: 'lapsed' })
      .where('id', '=', use.approvalId)
      .where('status', '=', 'waiting')
      .execute();
    use = await useOfKey(db, viewer.id, key);
  }
  return use?.refundId ? readRefund(db, visible, use.refundId) : null;
}
