import { parseAmount, searchKey } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';

export interface RefundSearch {
  finds: RawBuilder<boolean>;
  /** It is the whole of an order ID, a reference, a card's last 4 or the amount, and not only a part. */
  isExact: RawBuilder<boolean>;
}

const TEXTS = ['plain_order_id', 'plain_gateway_ref', 'plain_bank_ref'].map((name) =>
  sql.id('refunds', name),
);

export function refundSearch(q: string): RefundSearch {
  const key = sql`plain_letters(${searchKey(q)}::text)`;
  const isExact = sql<boolean>`(
    ${key} in (${sql.join(TEXTS)}) or refunds.card_ending = ${q} or refunds.amount = ${parseAmount(q) ?? null}
  ) is true`;
  const hasPart = TEXTS.map((text) => sql`strpos(${text}, ${key}) > 0`);
  return { isExact, finds: sql`(${sql.join([...hasPart, isExact], sql` or `)})` };
}
