import type { DiscrepancyKind, Period } from '@merchant-payments/core';
import type { Discrepancy, Page } from '@merchant-payments/core/api';
import type { InferResult } from 'kysely';
import { recordActivity } from '@/domain/accounts/activity';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { inBatches } from '@/lib/database/batches';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { found, refuse } from '@/lib/errors';
import { type Viewer, type Visibility, within } from '@/lib/visibility';
import { detailOf } from './details';

export interface DiscrepancyFilters extends Paging, OpenPeriod {
  kind?: DiscrepancyKind[] | undefined;
  resolved: boolean;
}

/** Without `visible`, every unit's and those of no unit. */
function selectDiscrepancies(db: Db, visible: Visibility | undefined) {
  return db
    .selectFrom('discrepancies')
    .leftJoin('payments', 'payments.id', 'discrepancies.paymentId')
    .leftJoin('bankFiles', 'bankFiles.number', 'discrepancies.fileNumber')
    .leftJoin('users', 'users.id', 'discrepancies.resolvedBy')
    .selectAll('discrepancies')
    .select(['payments.orderId', 'payments.method', 'payments.status as unitStatus'])
    .select(['bankFiles.id as fileId', 'bankFiles.name as fileName', 'fromDay', 'toDay', 'loadedAt'])
    .select('users.name as resolverName')
    .$if(visible !== undefined, (query) => query.where(within(visible!, 'discrepancies')));
}

function toDiscrepancy(row: InferResult<ReturnType<typeof selectDiscrepancies>>[number]): Discrepancy {
  const { fileId, fileName, fromDay, toDay, loadedAt, resolvedBy, resolverName } = row;
  return {
    ...row,
    transactionId: row.paymentId,
    detail: detailOf(row),
    bankFile: fileId ? { id: fileId, name: fileName, from: fromDay!, to: toDay!, loadedAt: loadedAt! } : null,
    row: row.rowNumber,
    resolved: row.resolvedAt !== null,
    resolvedBy: resolvedBy ? { id: resolvedBy, name: resolverName! } : null,
  };
}

export async function listDiscrepancies(
  db: Db,
  visible: Visibility | undefined,
  { from, to, kind, resolved, ...paging }: DiscrepancyFilters,
): Promise<Page<Discrepancy>> {
  let query = selectDiscrepancies(db, visible)
    .where(inPeriod('discrepancies.day', { from, to }))
    .where('resolvedAt', resolved ? 'is not' : 'is', null);
  if (kind) query = query.where('kind', 'in', kind);
  const page = await newestFirst(query, paging, 'discrepancies', 'detectedAt');
  return { ...page, items: page.items.map(toDiscrepancy) };
}

/** A period's discrepancies, open and resolved, oldest day first and a batch at a time. */
export async function* streamDiscrepancies(
  db: Db,
  visible: Visibility,
  period: Period,
): AsyncGenerator<Discrepancy[]> {
  const rows = selectDiscrepancies(db, visible)
    .where(inPeriod('discrepancies.day', period))
    .orderBy('discrepancies.day')
    .orderBy('discrepancies.gatewayRef')
    .orderBy('detectedAt');
  for await (const batch of inBatches(db, rows)) yield batch.map(toDiscrepancy);
}

/** Open and resolved, newest first. */
export async function discrepanciesOfPayment(
  db: Db,
  visible: Visibility,
  paymentId: string,
): Promise<Discrepancy[]> {
  const rows = await selectDiscrepancies(db, visible)
    .where('paymentId', '=', paymentId)
    .orderBy('detectedAt', 'desc')
    .orderBy('discrepancies.id', 'desc')
    .execute();
  return rows.map(toDiscrepancy);
}

export async function getDiscrepancy(db: Db, visible: Visibility, id: string): Promise<Discrepancy> {
  const row = await selectDiscrepancies(db, visible).where('discrepancies.id', '=', id).executeTakeFirst();
  return toDiscrepancy(found(row));
}

/** The same note from the same person again is harmless, so that a lost reply can be retried. */
export async function resolveDiscrepancy(
  context: Context,
  { viewer, visible }: { viewer: Viewer; visible: Visibility },
  id: string,
  note: string,
): Promise<Discrepancy> {
  const resolved = await context.db.transaction().execute(async (trx) => {
    const changed = await trx
      .updateTable('discrepancies')
      .set({ resolution: 'note', resolvedAt: context.clock.now(), resolvedBy: viewer.id, note })
      .where(within(visible, 'discrepancies'))
      .where('id', '=', id)
      .where('resolvedAt', 'is', null)
      .returning('gatewayRef')
      .executeTakeFirst();
    if (changed) {
      await recordActivity(trx, context, viewer, {
        action: 'discrepancy_resolved',
        details: { ...changed, note },
      });
    }
    return getDiscrepancy(trx, visible, id);
  });
  if (resolved.resolvedBy?.id !== viewer.id || resolved.note !== note) refuse('already_resolved');
  context.events.emit('changed', { topic: 'checks', unitId: visible.unitId, branchId: resolved.branchId });
  return resolved;
}
