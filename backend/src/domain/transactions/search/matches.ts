import { addDays, expected } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { inPeriod, type OpenPeriod } from '@/lib/database/filters';
import { anyOf, searchRule } from '@/lib/search';
import { within } from '@/lib/visibility';
import { amountBetween, type Condition, opaque } from '../conditions';
import { byIndex } from '../paths';
import { narrowed, type Selection } from '../selection';
import { byChunks, type Extent, PAYMENT_KEYS } from './chunks';

/** One of the things that a search finds payments by. */
export interface Match {
  test: Condition;
  selection: Selection;
}

export interface Matches {
  /** By any part of the payment's keys, or of its refund's bank reference. These include `wholes`. */
  parts: Match[];
  wholes: Match[];
  /** By the card's last 4, or the amount. */
  figures: Match[];
  isExact: Condition;
}

/** What a search finds among the selected payments. */
export async function matchesOf(db: Db, selection: Selection, q: string): Promise<Matches> {
  const rule = searchRule(q);
  const { rows } = await sql<{ key: string }>`select ${rule.key} as key`.execute(db);
  const { key } = expected(rows[0], 'the key of a search');
  const bankRef = sql`refunds.plain_bank_ref`;
  const indexed = (test: Condition): Match => ({
    test,
    selection: narrowed(selection, test, byIndex(selection.visible, test)),
  });

  const figures: Match[] = [];
  if (rule.cardEnding)
    figures.push(
      indexed(sql`card_masked is not null and right(card_masked, 4) = ${opaque(rule.cardEnding, 'text')}`),
    );
  if (rule.amount) figures.push(indexed(amountBetween(rule.amount, rule.amount)));
  const wholes = [
    byKeys(selection, key, 'whole', rule.isWholeOf(...PAYMENT_KEYS)),
    byRefund(selection, sql`${bankRef} = ${rule.key}`),
  ];
  const parts = [
    byKeys(selection, key, 'part', rule.isPartOf(...PAYMENT_KEYS)),
    byRefund(selection, sql`${bankRef} is not null and ${rule.isPartOf(bankRef)}`),
  ];
  return { parts, wholes, figures, isExact: anyOf([...wholes, ...figures].map(({ test }) => test)) };
}

function byKeys(selection: Selection, key: string, extent: Extent, test: Condition): Match {
  return { test, selection: narrowed(selection, test, byChunks(selection.visible.unitId, key, extent)) };
}

/** Refunds are few beside payments, so all are read that can be of the period: none is a day older than its payment. */
function byRefund(selection: Selection, condition: Condition): Match {
  const shortlist = ({ from }: OpenPeriod): RawBuilder<unknown> => sql`
    select * from payments where id = any(array(
      select payment_id from refunds where ${within(selection.visible, 'refunds')} and ${condition}
        and ${inPeriod('day', { from: from && addDays(from, -1) })})) offset 0`;
  return {
    test: sql`exists (select from refunds where payment_id = payments.id and ${condition} offset 0)`,
    selection: { ...selection, paths: [], shortlist },
  };
}
