import { lockPayment } from '@/domain/ledger/restate';
import type { Context } from '@/lib/context';
import { refuse } from '@/lib/errors';

/** Ordering one again changes nothing. The lock keeps a correction from capturing the payment meanwhile. */
export async function orderReversal({ db, clock, jobs }: Context, gatewayRef: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { payment } = await lockPayment(trx, { gatewayRef });
    if (payment.status !== 'failed' && payment.status !== 'cancelled') refuse('not_reversible');
    const now = clock.now();
    await trx
      .insertInto('reversals')
      .values({ paymentId: payment.id, orderedAt: now, nextAttemptAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  jobs.wake('bank-calls');
}
