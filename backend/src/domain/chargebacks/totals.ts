import type { CallReply, ParsedInput } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import { inPeriod } from '@/lib/database/filters';
import { type Visibility, within } from '@/lib/visibility';
import { hasStatus } from './read';

export function totalChargebacks(
  { db, clock }: Context,
  visible: Visibility,
  { status, ...period }: ParsedInput<'GET /chargebacks/totals'>['query'],
): Promise<CallReply<'GET /chargebacks/totals'>> {
  return db
    .selectFrom('chargebacks')
    .select([sql<number>`count(*)`.as('count'), sql<number>`coalesce(sum(amount), 0)`.as('amount')])
    .where(within(visible, 'chargebacks'))
    .where(inPeriod('day', period))
    .where(status ? hasStatus(status, clock.today()) : sql<boolean>`true`)
    .executeTakeFirstOrThrow();
}
