import type { FileValue } from '@merchant-payments/core/file-words';
import { plainWords } from './spelling';
import { PHRASES } from './vocabulary';

const MAX_LENGTH = 200;
/** Without its accent, a word this short is too often another: "Phi" is a name. */
const SHORT_WORD_LENGTH = 3;
/** Most text has none, and asking is quicker than composing it. */
const LOOSE_ACCENT = /[\u0300-\u036f]/;

/** Banks drop the accents of descriptions, so each accented letter also stands for its bare one. */
function sourceOf(phrase: string): string {
  const lower = phrase.toLowerCase();
  if (lower.length <= SHORT_WORD_LENGTH) return lower;
  return lower.replace(/[^ -~]/g, (letter) => `[${letter}${plainWords(letter)}]`).replaceAll(' ', '[ _-]');
}

const PATTERNS = PHRASES.map(({ type, isCredit = false, begins, has = [] }) => {
  const start = begins ? '^' : '(?:^|[^a-zà-ỹ])';
  return {
    type,
    isCredit,
    pattern: new RegExp(`${start}(?:${(begins ?? has).map(sourceOf).join('|')})(?![a-zà-ỹ])`),
  };
});
const OF_CREDITS = PATTERNS.filter(({ isCredit }) => isCredit);

/**
 * What a description or a label says that its row is. With a direction, it counts only if the money goes the way
 * that it says: a customer may well pay a "fee".
 */
export function phraseIn(text: string, direction?: FileValue['direction']): FileValue['type'] | undefined {
  const start = text.slice(0, MAX_LENGTH);
  const lower = (LOOSE_ACCENT.test(start) ? start.normalize() : start).toLowerCase();
  const found = (direction === 'credit' ? OF_CREDITS : PATTERNS).find(({ pattern }) => pattern.test(lower));
  return direction === 'debit' && found?.isCredit ? undefined : found?.type;
}
