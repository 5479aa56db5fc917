import type { CallReply, ParsedInput } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import { matching } from '@/lib/database/filters';
import { found, refuse } from '@/lib/errors';
import { visibleTo, wholeUnit } from '@/lib/visibility';
import { transactionDetail } from './detail';
import { listTransactions } from './list';

/** What the merchant sees of the payment. `canRefund` is as for someone who may refund. */
export async function lookUpPayment(
  context: Context,
  gatewayRef: string,
): Promise<CallReply<'GET /provider/payments/:gatewayRef'>> {
  const { id, ...owner } = found(
    await context.db
      .selectFrom('payments')
      .innerJoin('branches', 'branches.id', 'payments.branchId')
      .select(['payments.id', 'payments.unitId', 'mid'])
      .where('gatewayRef', '=', gatewayRef)
      .executeTakeFirst(),
  );
  return { ...(await transactionDetail(context, { visible: wholeUnit(owner.unitId) }, id)), ...owner };
}

/** One unit's or one branch's, since that is how payments are indexed. */
export async function listProviderPayments(
  context: Context,
  { unitId, mid, ...filters }: ParsedInput<'GET /provider/payments'>['query'],
): Promise<CallReply<'GET /provider/payments'>> {
  const { db } = context;
  if (!unitId && !mid)
    refuse('invalid_request', { field: 'unitId', problem: 'is needed where no mid is given' });
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'unitId', 'mid'])
    .where(matching({ unitId, mid }))
    .execute();
  const [first] = branches;
  if (!first) return mid ? refuse('not_found') : { items: [], nextCursor: null };
  const visible = await visibleTo(db, { unitId: first.unitId, branchId: mid ? first.id : null });
  const page = await listTransactions(context, visible, filters);
  const mids = new Map(branches.map((branch) => [branch.id, branch.mid]));
  const items = page.items.map((payment) => ({
    ...payment,
    unitId: first.unitId,
    mid: mids.get(payment.branchId) ?? '',
  }));
  return { ...page, items };
}
