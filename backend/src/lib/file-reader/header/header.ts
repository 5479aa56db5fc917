import type { FileColumn } from '@merchant-payments/core/file-words';
import type { Refusal } from '../../errors';
import { isFigure, type SheetRow } from '../cells';
import { withoutUnits } from '../language/units';
import { masked, quoted, tooLarge, unreadable } from '../problems';
import { headingsOf, matchesOf, MAX_TABLE_WIDTH, stacked } from './headings';
import { type Layout, type LayoutFinder, looksLikeHeader } from './layout';

const SAMPLE_ROWS = 3;
const MAX_SHOWN_HEADINGS = 40;

interface Candidate {
  row: number;
  headings: string[];
  found: FileColumn[];
  samples: string[][];
}

/** Looks for a table's header, which may take two rows. Failing that, it says what the likeliest row lacks. */
export class HeaderSearch {
  #previous: string[] = [];
  /** A header whose next row has not been seen yet. */
  #pending: Candidate | undefined;
  #likeliest: Candidate | undefined;

  constructor(private readonly finder: LayoutFinder) {}

  get isPending(): boolean {
    return this.#pending !== undefined;
  }

  /** Whether the row is a header, alone or with the row above. */
  offer({ number, cells }: SheetRow): boolean {
    const own = headingsOf(cells);
    const mayBeSecond = looksLikeHeader(this.#previous) && isSecondRow(own);
    const headings = this.finder.isHeader(own) || !mayBeSecond ? own : stacked(this.#previous, own);
    this.#previous = own;
    const candidate = { row: number, headings, found: this.finder.foundIn(headings), samples: [] };
    if (this.finder.isHeader(headings)) this.#pending = candidate;
    else this.#noteLikeliest(candidate, own);
    if (this.isPending && cells.slice(MAX_TABLE_WIDTH).some(Boolean)) {
      throw tooLarge(`The table has more than ${MAX_TABLE_WIDTH} columns. Export fewer.`);
    }
    return this.isPending;
  }

  /** Takes the row after a header into it, if that is its second row. */
  extend({ cells }: SheetRow): boolean {
    const below = headingsOf(cells);
    if (!this.#pending || !isSecondRow(below)) return false;
    const headings = stacked(this.#pending.headings, below);
    // The same header again, or one in other words, adds nothing.
    if (this.finder.isHeader(headings))
      Object.assign(this.#pending, { headings, found: this.finder.foundIn(headings) });
    return this.finder.isHeader(headings) || this.finder.isHeader(below);
  }

  /** The layout of the header that was found. */
  take(next?: SheetRow): { layout: Layout; row: number } | undefined {
    const header = this.#pending;
    [this.#pending, this.#previous] = [undefined, []];
    if (header && this.finder.lacking(header.found))
      throw this.#refusalOf({ ...header, samples: next ? [headingsOf(next.cells)] : [] });
    return header && { layout: this.finder.layoutOf(header.headings, header.row), row: header.row };
  }

  notFound(): Refusal {
    return this.#refusalOf(this.#likeliest ?? { row: 0, headings: [], found: [], samples: [] });
  }

  #noteLikeliest(candidate: Candidate, own: string[]): void {
    const likeness = ({ headings, found }: Candidate): number =>
      (looksLikeHeader(headings) ? headings.filter(Boolean).length : 0) + found.length;
    if (!own.some(isFigure) && likeness(candidate) > (this.#likeliest ? likeness(this.#likeliest) : 0))
      this.#likeliest = candidate;
    else if (this.#likeliest && this.#likeliest.samples.length < SAMPLE_ROWS)
      this.#likeliest.samples.push(own);
  }

  #refusalOf({ row, headings, found, samples }: Candidate): Refusal {
    const columns = headings
      .map((heading, index) => ({
        number: index + 1,
        heading: masked(heading.replace(/[\p{Cc}\s]+/gu, ' ')),
        readAs: this.finder.columnAt(headings, index) ?? null,
        samples: samples.flatMap((texts) => (texts[index] ? masked(texts[index]) : [])),
      }))
      .filter(({ heading, samples }) => heading || samples.length > 0)
      .slice(0, MAX_SHOWN_HEADINGS);
    const unknown = columns
      .filter(({ heading, readAs }) => heading && !readAs)
      .map(({ heading }) => quoted(heading));
    const others = unknown.length > 0 ? ` The headings that are not known are ${unknown.join(', ')}.` : '';
    return unreadable(`${this.finder.lacking(found) ?? 'The file has no header row.'}${others}`, {
      row: row || undefined,
      columns,
    });
  }
}

/** Headings or units, and no figure. */
function isSecondRow(texts: string[]): boolean {
  const filled = texts.filter((text) => !/^[-–]?$/.test(text));
  const isKnown = (text: string): boolean => matchesOf(text).length > 0 || withoutUnits(text) === '';
  const hasFigure = filled.some((text) => !/[\p{L}\p{Sc}]/u.test(text) || /\d{4}/.test(withoutUnits(text)));
  return (
    !hasFigure &&
    (filled.length > 1 ? filled.some(isKnown) : filled.some((text) => withoutUnits(text) === ''))
  );
}
