import { expected, type Period } from '@merchant-payments/core';
import type { CallReply, ChargebackSummary } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import { inPeriod } from '@/lib/database/filters';
import { type Visibility, within } from '@/lib/visibility';
import { type ChargebackChoice, hasStatus, isChosen } from './read';

export function totalChargebacks(
  { db, clock }: Context,
  visible: Visibility,
  choice: ChargebackChoice,
): Promise<CallReply<'GET /chargebacks/totals'>> {
  return db
    .selectFrom('chargebacks')
    .select([sql<number>`count(*)`.as('count'), sql<number>`coalesce(sum(amount), 0)`.as('amount')])
    .where(within(visible, 'chargebacks'))
    .where(isChosen(choice, clock.today()))
    .executeTakeFirstOrThrow();
}

export async function summariseChargebacks(
  { db, clock }: Context,
  visible: Visibility,
  period: Period,
): Promise<ChargebackSummary> {
  const { rows } = await sql<ChargebackSummary>`
    select count(*), coalesce(sum(amount), 0) as amount, coalesce(sum(fee), 0) as fees,
      coalesce(sum(amount) filter (where outcome = 'won'), 0) as won,
      (select json_build_object('count', count(*), 'amount', sum(amount), 'respondBy', min(respond_by),
          'firstId', (array_agg(id order by respond_by, id))[1])
        from chargebacks where ${within(visible, 'chargebacks')} and ${hasStatus('open', clock.today())}
        having count(*) > 0) as open
    from chargebacks where ${within(visible, 'chargebacks')} and ${inPeriod('day', period)}`.execute(db);
  return expected(rows[0], 'one row of sums');
}
