import type { Dispute } from '@merchant-payments/core';
import { sql } from 'kysely';

/** For a row of `payments`: what the rules need to know of its chargebacks. */
export const DISPUTES = sql<Dispute[]>`(
  select coalesce(json_agg(json_build_object('amount', amount, 'response', response, 'outcome', outcome)), '[]')
  from chargebacks where payment_id = payments.id)`.as('chargebacks');
