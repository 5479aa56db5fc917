import type { Context } from '@/lib/context';
import type { Postings } from './postings';

/** Tells open screens about postings that have been committed. */
export function announce({ events }: Context, { totals, lines }: Postings): void {
  for (const { unitId, branchId } of totals.values())
    events.emit('changed', { topic: 'payments', unitId, branchId });
  for (const { unitId, branchId } of lines.values())
    events.emit('changed', { topic: 'payouts', unitId, branchId });
}
