import { addDays, type BankRowKind, dayOf, type Period, type ReportedStatus } from '@merchant-payments/core';
import { type Cell, isVietnamese, textOf } from './cells';
import { unreadable } from './problems';
import { amountIn } from './row';
import { anyOf, type Dictionary, dictionaryOf, plainWords, splitsOf } from './spelling';
import { parseDay } from './times';
import { scaleIn, type UnitProblem, withoutUnits, zoneIn } from './units';
import {
  DOUBTFUL_WORD,
  GRAND_TOTALS,
  PRINT_WORDS,
  ROW_COUNTS,
  TITLE_WORDS,
  UNIT_LABELS,
  ZONE_LABELS,
} from './vocabulary';
import { Words } from './words';

const [TOTALS, COUNTS] = [dictionaryOf(GRAND_TOTALS), dictionaryOf(ROW_COUNTS)];
const [UNIT_LABEL, ZONE_LABEL, PRINTED] = [anyOf(UNIT_LABELS), anyOf(ZONE_LABELS), anyOf(PRINT_WORDS)];
const TITLE_WORD = anyOf(TITLE_WORDS, 'g');
const [TYPES, STATUSES] = [new Words('type'), new Words('status')];

const MAX_NOTE_LENGTH = 500;
const MAX_NOTE_CELLS = 40;
const DATE =
  /(?<![\d/.-])(?:\d{4}-\d\d-\d\d|\d\d?[-/.]\d\d?[-/.]\d{4})(?!\d)|\d\d? tháng \d\d? năm \d{4}|\d\d?[- ][a-z]{3,9}[- ]\d{4}|[a-z]{3,9} \d\d?, \d{4}/gi;
const MONTH = /tháng (\d\d?)(?:[-/.]| năm )(\d{4})/i;
const COUNTED = /(\d[\d.,]{0,12}) (?:giao d[iị]ch|gd|m[oó]n|d[oò]ng|transactions?|records?|rows?)(?!\p{L})/iu;

/** What a title says of every row under it that does not say it itself. */
export interface Section {
  type?: BankRowKind | 'fee';
  status?: ReportedStatus;
}

/** A label and what follows it, in its own cell or the next. */
interface Statement {
  label: string;
  values: Cell[];
}

function statementsIn(cells: Cell[]): Statement[] {
  const filled = cells.filter(textOf).slice(0, MAX_NOTE_CELLS);
  return filled.flatMap((cell, index) =>
    textOf(cell)
      .slice(0, MAX_NOTE_LENGTH)
      .normalize()
      .split(/(?<=\d\D{0,5})(?:[;,|\n]|\s[-–]\s)\s?(?=\p{L})/u)
      .map((text) => {
        const [, label = text, value = ''] = /^([^:]*):(.*)$/s.exec(text) ?? [];
        return { label, values: value.trim() ? [value.trim()] : filled.slice(index + 1) };
      }),
  );
}

function isLabelOf(dictionary: Dictionary<string>, label: string): boolean {
  const bare = label
    .replace(COUNTED, '')
    .replace(DATE, '')
    .replace(/\(\s?\)|ngày\s?$/gi, '');
  const parts = (splitsOf(bare).at(-1) ?? [bare]).map(withoutUnits).filter(Boolean);
  const known = parts.filter((part) => dictionary.find(part));
  // "Tổng cộng (Sum total)" is one, and "Tổng cộng (phí)" is not.
  const isTranslation = (part: string): boolean =>
    isVietnamese(bare) && /^(?:grand |sum )?total\b/.test(part);
  return known.length > 0 && parts.every((part) => known.includes(part) || isTranslation(part));
}

export function isGrandTotal(label: string): boolean {
  return isLabelOf(TOTALS, label.split(':')[0] ?? '');
}

export function isRowCount(label: string): boolean {
  return isLabelOf(COUNTS, label.split(':')[0] ?? '');
}

/** For each total or row count that a note states, the figures of which one has to be right. */
export function statedFigures(cells: Cell[]): { label: string; figures: number[] }[] {
  return statementsIn(cells).flatMap(({ label, values }) => {
    if (!isGrandTotal(label) && !isRowCount(label)) return [];
    const figureOf = (cell: Cell): number | undefined =>
      amountIn(cell) ?? amountIn(COUNTED.exec(textOf(cell))?.[1]);
    const figures = values.map(figureOf);
    const end = figures.includes(undefined) ? figures.indexOf(undefined) : figures.length;
    const own = [figures.slice(0, end), [amountIn(COUNTED.exec(label)?.[1])]];
    return own
      .map((some) => ({ label, figures: some.flatMap((figure) => figure || []) }))
      .filter((claim) => claim.figures.length > 0);
  });
}

/** "Danh sách giao dịch hoàn tiền" and a sheet named "Failed" say what their rows are. */
export function sectionOf(title: string): Section | undefined {
  const words = plainWords(title.replace(DATE, ''))
    .replace(TITLE_WORD, '')
    .replace(/^ *(?:[ivx]{1,3}|[a-e]|\d\d?) | (?:tu |den )?ngay\b.*/g, '')
    .trim();
  if (DOUBTFUL_WORD.test(words)) return undefined;
  const [type, status] = [TYPES.valueOf(words), STATUSES.valueOf(words)];
  const section: Section = {
    ...((type === 'payment' || type === 'refund' || type === 'chargeback' || type === 'fee') && { type }),
    ...((status === 'success' || status === 'failed' || status === 'pending') && { status }),
  };
  // A title that says "payments" or "successful" is often set above refunds too, and adds nothing.
  if (section.type === 'payment' || section.status === 'success') return {};
  return section.type || section.status ? section : undefined;
}

/** What the titles and notes of a file say of its units and its days. */
export class Notes {
  scale: number | undefined;
  zoneOffsetMs: number | undefined;
  #period: Period | undefined;

  /** From the first day that they name to the last. */
  get period(): Period | undefined {
    return this.#period;
  }

  read(cells: Cell[], row: number): void {
    const unitOf = (unit: number | UnitProblem | undefined): number | undefined => {
      if (typeof unit === 'object') throw unreadable(unit.problem, { row });
      return unit;
    };
    for (const { label, values } of statementsIn(cells)) {
      const text = `${label} ${textOf(values[0])}`;
      const [ofLabel, ofValue] = [plainWords(label), textOf(values[0])];
      if (UNIT_LABEL.exec(ofLabel)?.index === 0) {
        const rest = ofLabel.replace(new RegExp(UNIT_LABEL, 'g'), '').trim();
        // "Đơn vị" also introduces a merchant's name.
        const unit = rest && !withoutUnits(rest) ? label : ofValue;
        if (!withoutUnits(unit === label ? rest : unit.replace(/\(.*/, '')))
          this.scale = unitOf(scaleIn(unit)) ?? this.scale;
      }
      if (ZONE_LABEL.test(ofLabel)) this.zoneOffsetMs = unitOf(zoneIn(text)) ?? this.zoneOffsetMs;
    }
    this.#readDays(cells);
  }

  /** Only a date within a sentence counts: one in a cell of its own may have been rewritten like those of the rows. */
  #readDays(cells: Cell[]): void {
    const texts = cells
      .slice(0, MAX_NOTE_CELLS)
      .map((cell) => textOf(cell).slice(0, MAX_NOTE_LENGTH).normalize());
    // A note that is only "ngày 3 tháng 3 năm 2027" stands above a signature.
    if (texts.some((text) => PRINTED.test(plainWords(text)) || /^(?:[^\d,]+, )?ngày \d+ tháng/i.test(text)))
      return;
    for (const text of texts) {
      const dates = text.match(DATE) ?? [];
      for (const day of dates.map(parseDay)) {
        const [one, other] = [day?.dayFirst || NaN, day?.monthFirst || NaN];
        const ms = isVietnamese(text) || one === other || !other ? one || other : one ? NaN : other;
        if (ms) this.#include({ from: dayOf(ms), to: dayOf(ms) });
      }
      const [, month, year] = (dates.length === 0 && MONTH.exec(text)) || [];
      const first = parseDay(`${year}-${month}-1`)?.dayFirst;
      if (first)
        this.#include({ from: dayOf(first), to: addDays(dayOf(Date.UTC(Number(year), Number(month))), -1) });
    }
  }

  #include({ from, to }: Period): void {
    const known = this.#period ?? { from, to };
    this.#period = { from: from < known.from ? from : known.from, to: to > known.to ? to : known.to };
  }
}
