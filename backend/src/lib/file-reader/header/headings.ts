import type { FileColumn } from '@merchant-payments/core/file-words';
import { type Cell, isVietnamese, textOf, wordKey } from '../cells';
import { Dictionary, splitsOf } from '../language/spelling';
import { withoutUnits } from '../language/units';
import { HEADINGS } from '../language/vocabulary';

const MAX_HEADING_LENGTH = 200;
/** No export is this wide, and what lies beyond is not looked at. */
export const MAX_TABLE_WIDTH = 500;
const MAX_REMEMBERED_HEADINGS = 10_000;
const BRACKETS = /\([^)]*\)|\[[^\]]*\]/g;
/** What a looser match adds to a rank: "Ngày GD" comes right after "Ngày", and a half-known heading after all others. */
const LOOSER = { withTransaction: 0.5, halfKnown: 100 };

/** A column that a heading may stand for. The lowest rank is the best. */
export interface Match {
  column: FileColumn;
  rank: number;
  isVietnamese: boolean;
}

/** Each row is tried in several ways, and a header comes again on every page. */
const remembered = new Map<string, Match[]>();
const KNOWN = new Dictionary<Match>();
for (const [column, names] of Object.entries(HEADINGS) as [FileColumn, string[]][]) {
  names.forEach((name, rank) => KNOWN.add(name, { column, rank, isVietnamese: isVietnamese(name) }));
}

export function headingsOf(cells: Cell[]): string[] {
  return Array.from(cells.slice(0, MAX_TABLE_WIDTH), (cell) =>
    textOf(cell).slice(0, MAX_HEADING_LENGTH).normalize('NFKC'),
  );
}

/** The columns that a heading usually stands for, whatever unit it gives and in one language or two. */
export function matchesOf(heading: string): Match[] {
  if (!/[\p{L}+]/u.test(heading)) return [];
  const matches = remembered.get(heading) ?? findMatches(heading);
  if (remembered.size < MAX_REMEMBERED_HEADINGS) remembered.set(heading, matches);
  return matches;
}

function findMatches(heading: string): Match[] {
  const splits = splitsOf(heading).map((parts) => parts.filter(withoutUnits));
  return (
    lookUp(heading) ??
    firstOf(splits, agreedBy) ??
    lookUp(heading.replace(BRACKETS, '')) ??
    firstOf(halvesOf(heading), agreedBy) ??
    firstOf(splits, translated) ??
    []
  );
}

/** Whether the sender means this heading, which they may have given without its unit or its second language. */
export function isNamed(heading: string, given: string): boolean {
  const forms = [heading.replace(BRACKETS, ''), ...splitsOf(heading).flat()];
  return forms.some((form) => wordKey(form) !== '' && wordKey(form) === wordKey(given));
}

/** One header from two rows: a second language, units, or "Nợ" and "Có" under a heading that spans both. */
export function stacked(above: string[], below: string[]): string[] {
  let spanning = '';
  return Array.from({ length: Math.max(above.length, below.length) }, (_, index) => {
    const [top = '', bottom = ''] = [above[index], below[index]];
    spanning = top || spanning;
    if (!bottom) return top;
    if (top && (matchesOf(top).length > 0 || matchesOf(bottom).length === 0)) return `${top} (${bottom})`;
    return [bottom, ...(spanning.match(BRACKETS) ?? [])].join(' ');
  });
}

function lookUp(text: string): Match[] | undefined {
  // "No." numbers the rows, and is not "Nợ".
  if (/^no\.?$/i.test(text.trim())) return undefined;
  const found = KNOWN.find(text) ?? KNOWN.find(withoutUnits(text) || '?');
  return found && (found.isExact ? found.meanings : loosened(found.meanings, LOOSER.withTransaction));
}

function agreedBy(parts: string[]): Match[] | undefined {
  const known = parts.map(lookUp);
  if (!known.every((matches) => matches !== undefined)) return undefined;
  const all = known.flat();
  const isSide = ({ column }: Match): boolean => column === 'credit' || column === 'debit';
  // "Số tiền (Nợ)" is the debit.
  const meant = all.some(isSide) ? known.filter((matches) => matches[0]?.column !== 'amount') : known;
  const agreed = all.filter(({ column }) =>
    meant.every((matches) => matches.some((match) => match.column === column)),
  );
  return agreed.length > 0 ? agreed : undefined;
}

/** One known half is enough where the other is in the other language. "Số tiền phí" on two lines is no amount. */
function translated(parts: string[]): Match[] | undefined {
  const known = parts.filter(lookUp);
  const [first] = known;
  if (!first || parts.some((part) => !known.includes(part) && isVietnamese(part) === isVietnamese(first)))
    return undefined;
  const matches = agreedBy(known);
  return matches && loosened(matches, LOOSER.halfKnown);
}

/** Two languages with only a space between them. */
function halvesOf(heading: string): string[][] {
  const words = heading.replace(BRACKETS, '').trim().split(/\s+/, 12);
  return words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')]);
}

function loosened(matches: Match[], by: number): Match[] {
  return matches.map((match) => ({ ...match, rank: match.rank + by }));
}

function firstOf(splits: string[][], read: (parts: string[]) => Match[] | undefined): Match[] | undefined {
  return splits.map(read).find(Boolean);
}
