import type { Context } from '@/lib/context';
import { found, refuse } from '@/lib/errors';

/** Ordering one again changes nothing. */
export async function orderReversal({ db, clock, jobs }: Context, gatewayRef: string): Promise<void> {
  const payment = found(
    await db
      .selectFrom('payments')
      .select(['id', 'status'])
      .where('gatewayRef', '=', gatewayRef)
      .executeTakeFirst(),
  );
  if (payment.status !== 'failed' && payment.status !== 'cancelled') refuse('not_reversible');
  const now = clock.now();
  await db
    .insertInto('reversals')
    .values({ paymentId: payment.id, orderedAt: now, nextAttemptAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  jobs.wake('bank-calls');
}
