import { formatNumber, type Period } from '@merchant-payments/core';
import type { FileMapping, FileReading } from '@merchant-payments/core/api';
import { Refusal } from '../errors';
import { type Sheet, type SheetRow, textOf } from './cells';
import { eachSheet, type OpenFile, sheetsOf } from './formats/sheets';
import { HeaderSearch } from './header/header';
import { headingsOf } from './header/headings';
import { type Layout, LayoutFinder } from './header/layout';
import { DateOrderFinder } from './language/date-order';
import { type Mapping, parseMapping } from './mapping';
import { Notes, statedFigures } from './notes/notes';
import { type Section, sectionOf } from './notes/sections';
import { masked, type Problem, refusalOf, tooLarge, unreadable } from './problems';
import { type Entry, EntryReader, type FileKind, leftOut } from './rows/entries';
import { mayBeHeader, NonEntries } from './rows/non-entries';
import { RowTimes } from './rows/row-times';
import { TableRow } from './rows/table-row';
import { Tally } from './rows/tally';
import { Totals } from './rows/totals';
import { UnusedColumns } from './rows/unused-columns';

const MAX_TITLE_ROWS = 200;
const FULL_SHEET_ROWS = 1_048_576;
/** Each is read word by word, so a file of nothing else would take far longer than any table. */
const MAX_NOTE_CELLS = 100_000;

export interface TableSource extends OpenFile {
  mapping: FileMapping;
  /** The days that the file is said to cover. */
  covers?: Period;
  maxRows: number;
}

/** Where entries go. */
export interface EntrySink {
  take: (entry: Entry) => void;
  /** Forgets every entry so far, because the file is about to be read again. */
  restart: () => void;
}

/**
 * Hands over each entry of a CSV file, or of every sheet of a workbook that has the table's header.
 * A late row can show that earlier ones were misread, by its date or its sign. The file is then read once more.
 */
export async function readTable(source: TableSource, kind: FileKind, sink: EntrySink): Promise<FileReading> {
  const mapping = parseMapping(source.mapping);
  const finder = new LayoutFinder(kind, mapping);
  const sheets = await sheetsOf(source, (cells) => finder.likenessOf(headingsOf(cells)));
  const dates = new DateOrderFinder(mapping.dates);
  const read = async (isSigned: boolean): Promise<Table> => {
    const table = new Table({ ...source, kind, mapping, finder, dates, isSigned, sink });
    await table.read(sheets);
    return table;
  };
  const first = await read(false);
  const areDatesRight = first.settleDates();
  if (areDatesRight && !first.misreadSigns) return first.reading();
  sink.restart();
  return (await read(first.misreadSigns)).reading();
}

interface Setting extends Pick<TableSource, 'covers' | 'maxRows'> {
  kind: FileKind;
  mapping: Mapping;
  finder: LayoutFinder;
  dates: DateOrderFinder;
  isSigned: boolean;
  sink: EntrySink;
}

/** The rows under one header. */
interface Part {
  layout: Layout;
  nonEntries: NonEntries;
  unused: UnusedColumns;
  sheet: string | undefined;
}

/** One reading of a file, from its first row to its last. */
class Table {
  readonly #header: HeaderSearch;
  readonly #notes = new Notes();
  readonly #times: RowTimes;
  readonly #entries: EntryReader;
  readonly #tally = new Tally();
  readonly #totals = new Totals(this.#tally);
  readonly #problems: Problem[] = [];
  readonly #sheetsLeftOut: string[] = [];
  #firstLayout: Layout | undefined;
  #part: Part | undefined;
  #section: Section = {};
  #lastRowNumber = 0;
  #counts = { entries: 0, others: 0, notes: 0 };

  constructor(private readonly setting: Setting) {
    const { kind, mapping, finder, dates, isSigned } = setting;
    this.#header = new HeaderSearch(finder);
    this.#times = new RowTimes(dates);
    this.#entries = new EntryReader(kind, mapping, this.#times, isSigned);
  }

  get misreadSigns(): boolean {
    return this.#entries.movements.misreadSigns;
  }

  async read(sheets: Sheet[]): Promise<void> {
    try {
      await eachSheet(sheets, (sheet) => this.#readSheet(sheet));
    } catch (error) {
      // An unknown word is often why a later row cannot be read.
      const words = error instanceof Refusal && error.status === 422 ? this.#entries.unknownWords() : [];
      throw words.length > 0 ? refusalOf([...words, (error as Refusal).body as unknown as Problem]) : error;
    }
    this.#endPart();
    if (!this.#firstLayout) throw this.#header.notFound();
    this.#problems.unshift(...this.#entries.unknownWords());
  }

  /** Whether the dates were read in the right order. It also refuses for whatever else the whole file has shown. */
  settleDates(): boolean {
    const periods = [this.setting.covers, this.#notes.period].flatMap((period) => period ?? []);
    const { isRight, problem } = this.setting.dates.settle({
      periods,
      ofHeadings: this.#firstLayout?.dateOrder,
    });
    const problems = [...this.#problems, this.#entries.problem(), problem].flatMap((found) => found ?? []);
    if (problems.length > 0) throw refusalOf(problems);
    return isRight;
  }

  reading(): FileReading {
    const incomplete = this.setting.mapping.totals === 'ignore' ? undefined : this.#totals.problem();
    if (incomplete) throw refusalOf([incomplete]);
    const { labels = [], indexes = {}, headings = {} } = this.#firstLayout ?? {};
    const used = new Set([...Object.values(indexes), ...this.#times.usedIndexes]);
    return {
      rows: this.#counts.entries,
      columns: headings,
      columnsLeftOut: labels.filter((label, index) => label && !used.has(index)).map(masked),
      sheetsLeftOut: this.#sheetsLeftOut,
      ...this.#times.days,
      dates: this.setting.dates.order ?? null,
      ...this.#tally.summary(),
      totalsChecked: this.#totals.checked,
    };
  }

  async #readSheet(sheet: Sheet): Promise<void> {
    // A table that filled its sheet may go on in the next without a header.
    if (this.#lastRowNumber < FULL_SHEET_ROWS) {
      this.#endPart();
      this.#section = sectionOf(sheet.title ?? '') ?? {};
    }
    let titleRows = 0;
    await sheet.read((row) => {
      this.#lastRowNumber = row.number;
      if (this.#header.isPending) {
        if (this.#header.extend(row)) return this.#countNote(1);
        this.#beginPart(sheet, row);
      }
      if (this.#part) return this.#take(row, this.#part, sheet);
      this.#count('others');
      if (row.cells.some(textOf) && ++titleRows <= MAX_TITLE_ROWS && !this.#header.offer(row))
        this.#readNote(row, { isTitle: true });
      // A text file has no other sheet to hope for.
      if (titleRows > MAX_TITLE_ROWS && sheet.isDelimited) throw this.#header.notFound();
    });
    this.#beginPart(sheet);
    const hasTable = this.#part !== undefined;
    if (!hasTable && titleRows > 0) this.#sheetsLeftOut.push(masked(sheet.title ?? ''));
    // A bare "Total" on a sheet without the table is the total of something else.
    this.#totals.endSheet(sheet.name, ({ label }) => hasTable || label.trim().split(/\s+/).length > 2);
  }

  #beginPart(sheet: Sheet, next?: SheetRow): void {
    const { layout, row } = this.#header.take(next) ?? {};
    if (!layout) return;
    this.#firstLayout ??= layout;
    const columnsOf = ({ headings }: Layout): string =>
      Object.keys(headings)
        .filter((column) => column !== 'description')
        .join();
    if (columnsOf(layout) !== columnsOf(this.#firstLayout)) {
      throw unreadable('This table has other columns than the first. Send each table as a file of its own.', {
        row,
      });
    }
    if (this.#part?.layout.labels.join() === layout.labels.join()) return;
    this.#endPart();
    const nonEntries = new NonEntries(this.#entries.words, (figure) => this.#totals.isSum(figure));
    this.#part = { layout, nonEntries, unused: new UnusedColumns(layout), sheet: sheet.name };
  }

  #endPart(): void {
    const { unused, sheet } = this.#part ?? {};
    if (unused && this.#problems.length === 0)
      this.#problems.push(...unused.problems().map((problem) => ({ ...problem, sheet })));
    this.#part = undefined;
  }

  #take(sheetRow: SheetRow, { layout, nonEntries, unused }: Part, sheet: Sheet): void {
    const row = new TableRow(sheetRow, layout, this.#notes.scale);
    if (mayBeHeader(row) && this.#header.offer(row)) return this.#countNote(1);
    const sorted = nonEntries.sort(row);
    if (sorted?.is === 'blank') return this.#count('others');
    if (sorted?.is === 'note') return this.#readNote(row, { isTitle: false });
    if (sorted?.is === 'total') {
      this.#countNote(1);
      return this.#totals.note(sorted.claims, { isTotalRow: true });
    }
    if (sheet.isDelimited && !sorted) row.requireWidth(layout.labels.length);
    const entry =
      sorted?.is === 'left out' ? leftOut(row, sorted.type) : this.#entries.read(row, this.#section);
    this.#count(entry && 'row' in entry ? 'entries' : 'others');
    if (!entry) return this.#entries.noteSheet(sheet.name);
    if (!('row' in entry)) return this.#tally.add(entry.type, 'success', entry.figure);
    this.#tally.add(entry.type, entry.status, entry.amount);
    unused.see(entry);
    this.setting.sink.take(entry);
  }

  #readNote(row: SheetRow, { isTitle }: { isTitle: boolean }): void {
    const { number, cells } = row;
    this.#countNote(cells.filter(Boolean).length);
    const { scale, zoneOffsetMs } = this.#notes;
    this.#notes.read(cells, number);
    if (
      !isTitle &&
      this.#counts.entries > 0 &&
      (scale !== this.#notes.scale || zoneOffsetMs !== this.#notes.zoneOffsetMs)
    ) {
      throw unreadable(
        'This note gives another unit or time zone than the rows above it were read in. Move it above the header.',
        { row: number },
      );
    }
    this.#times.notedZoneMs = this.#notes.zoneOffsetMs;
    const claims = statedFigures(cells).map((claim) => ({ ...claim, row: number }));
    // A figure in a note may be in dong, or in the unit of the amounts.
    for (const claim of claims)
      claim.figures.push(...claim.figures.map((figure) => figure * (this.#notes.scale ?? 1)));
    if (claims.length > 0) this.#totals.note(claims, { isTotalRow: false });
    const [title, ...others] = new Set(cells.map(textOf).filter(Boolean));
    // A word as short as "Huy" or "Hoàn" is more likely to be somebody's name.
    if (title && title.length > 4 && others.length === 0) this.#section = sectionOf(title) ?? this.#section;
  }

  #count(kind: 'entries' | 'others'): void {
    const { maxRows } = this.setting;
    if (++this.#counts[kind] <= maxRows) return;
    throw tooLarge(`The file has more than ${formatNumber(maxRows, 'en')} rows. Send it in parts.`);
  }

  #countNote(cells: number): void {
    this.#counts.notes += cells;
    if (this.#counts.notes <= MAX_NOTE_CELLS) return;
    throw tooLarge(
      `The file has more than ${formatNumber(MAX_NOTE_CELLS, 'en')} cells of titles, notes and totals. Send it in parts.`,
    );
  }
}
