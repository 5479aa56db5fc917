import { parseAmount, searchKey } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';

type Text = RawBuilder<unknown>;

/** What a search box finds, in any list. The texts that it is held against have been through `plain_letters`. */
export interface SearchRule {
  /** What was typed, in lower case and without accents. */
  key: RawBuilder<string>;
  isPartOf: (...texts: Text[]) => RawBuilder<boolean>;
  isWholeOf: (...texts: Text[]) => RawBuilder<boolean>;
  /** Where what was typed can be read as one. Either is an exact match. */
  cardEnding: string | undefined;
  amount: number | undefined;
}

export function searchRule(q: string): SearchRule {
  const key = sql<string>`(select plain_letters(${searchKey(q)}::text))`;
  return {
    key,
    isPartOf: (...texts) => anyOf(texts.map((text) => sql`strpos(${text}, ${key}) > 0`)),
    isWholeOf: (...texts) => anyOf(texts.map((text) => sql`${text} = ${key}`)),
    cardEnding: /^(?:[*•]+ ?)?(\d{4})$/.exec(q)?.[1],
    amount: parseAmount(q),
  };
}

/** Never null, so that it can be negated and sorted by. */
export function anyOf(conditions: RawBuilder<unknown>[]): RawBuilder<boolean> {
  return sql`((${sql.join([...conditions, sql`false`], sql` or `)}) is true)`;
}
