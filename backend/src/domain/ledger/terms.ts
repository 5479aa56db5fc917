import { ALL_TERMS, type EntryKind, PAYOUT_TERMS, type PayoutTerm } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import { columnName } from '@/lib/database/rows';

// Core's terms of a payout, as SQL over the columns of open_lines and payout_lines.

export function termList(
  terms: readonly PayoutTerm[],
  item: (column: string, term: PayoutTerm) => string = (column) => column,
): RawBuilder<unknown> {
  return sql.raw(terms.map((term) => item(columnName(term), term)).join(', '));
}

/** For `json_build_object`. */
export function termFields(terms: readonly PayoutTerm[]): RawBuilder<unknown> {
  return termList(terms, (column, term) => `'${term}', ${column}`);
}

export function termSums(terms: readonly PayoutTerm[]): RawBuilder<unknown> {
  return termList(terms, (column) => `sum(${column}) as ${column}`);
}

/** What these terms of a line add to its amount due. */
export function signedSum(terms: readonly PayoutTerm[]): RawBuilder<number> {
  const signed = terms.map((term) => `${PAYOUT_TERMS[term].sign > 0 ? '+' : '-'} ${columnName(term)}`);
  return sql.raw(`(${signed.join(' ')})`);
}

export const LINE_AMOUNT_DUE = signedSum(ALL_TERMS);

export function isOfKind(kinds: readonly EntryKind[]): RawBuilder<boolean> {
  return sql`entries.kind = any(${sql.lit(`{${kinds.join()}}`)})`;
}
