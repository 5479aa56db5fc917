import { type RawBuilder, sql } from 'kysely';
import { anyOf, searchRule } from '@/lib/search';

export interface RefundSearch {
  finds: RawBuilder<boolean>;
  /** It is the whole of an order ID, a reference, a card's last 4 or the amount, and not only a part. */
  isExact: RawBuilder<boolean>;
}

const TEXTS = ['plain_order_id', 'plain_gateway_ref', 'plain_bank_ref'].map((name) =>
  sql.id('refunds', name),
);

export function refundSearch(q: string): RefundSearch {
  const { isPartOf, isWholeOf, cardEnding = null, amount = null } = searchRule(q);
  const isExact = anyOf([
    isWholeOf(...TEXTS),
    sql`refunds.card_ending = ${cardEnding}`,
    sql`refunds.amount = ${amount}`,
  ]);
  return { isExact, finds: anyOf([isPartOf(...TEXTS), isExact]) };
}
