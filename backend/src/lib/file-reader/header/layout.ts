import type { DateOrder, FileColumn } from '@merchant-payments/core/file-words';
import { isVietnamese, wordKey } from '../cells';
import { dateOrderIn, scaleIn, type UnitProblem, zoneIn } from '../language/units';
import { HEADINGS } from '../language/vocabulary';
import type { Mapping } from '../mapping';
import { quoted, unreadable } from '../problems';
import type { Positions } from '../row';
import { isNamed, type Match, matchesOf, MAX_TABLE_WIDTH } from './headings';

export const MONEY_COLUMNS = ['amount', 'credit', 'debit'] as const;
export type MoneyColumn = (typeof MONEY_COLUMNS)[number];

/** These can change what a row means, so they are read in every kind of file. */
const ALWAYS_READ = [
  'reference',
  'original',
  ...MONEY_COLUMNS,
  'direction',
  'currency',
  'status',
  'time',
  'timezone',
  'type',
  'description',
] as const;
const SHOWN_NAMES = 3;

/** The columns of one kind of file, beyond a reference and an amount. */
export interface Columns {
  required: readonly FileColumn[];
  optional: readonly FileColumn[];
}

/** What one header row says. */
export interface Layout extends Positions<FileColumn> {
  /** Every heading, on one line, by index. */
  labels: string[];
  /** Indexes that the sender asked to leave out. */
  ignored: Set<number>;
  /** The time column, then others that may hold the day or the time of day that it lacks. */
  times: { index: number; zoneOffsetMs?: number }[];
  /** How many dong a figure of 1 stands for, where a heading says. */
  scales: Partial<Record<MoneyColumn, number>>;
  dateOrder?: DateOrder;
}

type Candidate = Match & { index: number };

/** Recognises the header row of one kind of file, by the sender's mapping and then by the usual headings. */
export class LayoutFinder {
  readonly #wanted: FileColumn[];

  constructor(
    private readonly columns: Columns,
    private readonly mapping: Mapping,
  ) {
    this.#wanted = [...new Set([...ALWAYS_READ, ...columns.required, ...columns.optional])];
  }

  /** The wanted columns that a row has a heading for. */
  foundIn(headings: string[]): FileColumn[] {
    return [...new Set(this.#candidates(headings).map(({ column }) => column))];
  }

  columnAt(headings: string[], index: number): FileColumn | undefined {
    return this.#candidates(headings).find((match) => match.index === index)?.column;
  }

  /** Higher for a row that is more like a header: by its known headings, and then by its width. */
  likenessOf(headings: string[]): number {
    if (headings.some((heading) => /\d{5}/.test(heading))) return 0;
    const isWords = looksLikeHeader(headings);
    return this.foundIn(headings).length + (isWords ? headings.filter(Boolean).length / MAX_TABLE_WIDTH : 0);
  }

  isHeader(headings: string[]): boolean {
    const found = this.foundIn(headings);
    const hasNumbered = this.mapping.columns.some(({ heading }) => indexGivenAs(heading) !== undefined);
    // A column that is named by its number is found in any row, so the row has to look like a header too.
    if (hasNumbered && !looksLikeHeader(headings)) return false;
    return found.includes('reference') && MONEY_COLUMNS.some((column) => found.includes(column));
  }

  /** What is wrong with a header row that has only these columns. */
  lacking(found: readonly FileColumn[]): string | undefined {
    const unfound = this.mapping.columns.find(
      ({ column }) => this.#wanted.includes(column) && !found.includes(column),
    );
    if (unfound)
      return `No column is headed ${quoted(unfound.heading)}, which was given for the ${unfound.column}.`;
    const hasMoney = MONEY_COLUMNS.some((column) => found.includes(column));
    const missing = (['reference', 'amount', ...this.columns.required] as const).filter(
      (column) => !found.includes(column) && !(column === 'amount' && hasMoney),
    );
    const advice = missing.map((column) => {
      const names = HEADINGS[column].slice(0, SHOWN_NAMES).map(quoted).join(', ');
      const sides =
        column === 'amount' ? ', or its two sides with column=credit:HEADING and column=debit:HEADING' : '';
      return `The ${column} column is missing: none has a heading such as ${names}. Name it with column=${column}:HEADING${sides}.`;
    });
    return advice.join('\n') || undefined;
  }

  layoutOf(headings: string[], row: number): Layout {
    const labels = headings.map((heading) => heading.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' '));
    const candidates = this.#candidates(headings);
    const layout: Layout = {
      indexes: {},
      headings: {},
      labels,
      ignored: this.#ignoredIn(headings),
      times: [],
      scales: {},
    };
    const unitOf = (index: number, unit: number | UnitProblem | undefined): number | undefined => {
      if (typeof unit !== 'object') return unit;
      throw unreadable(unit.problem, { row, column: labels[index] });
    };
    for (const column of this.#wanted) {
      const ranked = candidates
        .filter((match) => match.column === column)
        .toSorted((one, other) => one.rank - other.rank);
      const [best] = ranked;
      if (!best) continue;
      const rival = ranked.find(({ index, rank }) => rank === best.rank && index !== best.index);
      if (rival && column !== 'description') {
        const advice = `Say which with column=${column}:HEADING, or by its number, as column=${column}:#${best.index + 1}.`;
        throw unreadable(`Two columns could be the ${column}. ${advice}`, {
          row,
          column: labels[rival.index],
        });
      }
      layout.indexes[column] = best.index;
      layout.headings[column] = labels[best.index] || `#${best.index + 1}`;
      if (column === 'amount' || column === 'credit' || column === 'debit') {
        layout.scales[column] = unitOf(best.index, scaleIn(headings[best.index] ?? ''));
      } else if (column === 'time') {
        layout.times = [...new Set(ranked.map(({ index }) => index))].map((index) => {
          const zone = zoneIn(headings[index] ?? '');
          return {
            index,
            zoneOffsetMs: index === best.index || typeof zone === 'number' ? unitOf(index, zone) : undefined,
          };
        });
      }
    }
    const isInVietnamese = headings.some(isVietnamese) || candidates.some((match) => match.isVietnamese);
    layout.dateOrder = dateOrderIn(layout.headings.time ?? '') ?? (isInVietnamese ? 'day-first' : undefined);
    return layout;
  }

  #candidates(headings: string[]): Candidate[] {
    const named = this.mapping.columns.flatMap(({ column, heading }, rank) =>
      placesOf(heading, headings).map((index) => ({ column, rank, index, isVietnamese: false })),
    );
    const isNamedColumn = (name: FileColumn): boolean =>
      this.mapping.columns.some(({ column }) => column === name);
    const hasNamedSides = isNamedColumn('credit') && isNamedColumn('debit');
    const ignored = this.#ignoredIn(headings);
    const usual = headings.flatMap((heading, index) => {
      if (ignored.has(index) || named.some((match) => match.index === index)) return [];
      return matchesOf(heading)
        .filter(({ column }) => !isNamedColumn(column) && !(column === 'amount' && hasNamedSides))
        .map((match) => ({ ...match, index }));
    });
    return [...named, ...usual].filter(({ column }) => this.#wanted.includes(column));
  }

  #ignoredIn(headings: string[]): Set<number> {
    return new Set(this.mapping.ignore.flatMap((given) => indexGivenAs(given) ?? placesOf(given, headings)));
  }
}

/** Words under which figures could stand, and no figure itself. */
export function looksLikeHeader(headings: string[]): boolean {
  const texts = headings.filter(Boolean);
  return texts.length > 1 && texts.every((text) => /\p{L}|^[#+/-]+$/u.test(text));
}

/** "#3" is the third column. */
function indexGivenAs(given: string): number | undefined {
  const number = /^"?#([1-9]\d{0,2})"?$/.exec(given)?.[1];
  return number === undefined ? undefined : Number(number) - 1;
}

function placesOf(given: string, headings: string[]): number[] {
  const numbered = indexGivenAs(given);
  if (numbered !== undefined) return numbered < headings.length ? [numbered] : [];
  const where = (isIt: (heading: string) => boolean): number[] =>
    headings.flatMap((heading, index) => (heading && isIt(heading) ? [index] : []));
  const exact = where((heading) => wordKey(heading) === wordKey(given));
  return exact.length > 0 ? exact : where((heading) => isNamed(heading, given));
}
