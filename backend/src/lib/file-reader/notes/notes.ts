import type { Period } from '@merchant-payments/core';
import { type Cell, isVietnamese, textOf } from '../cells';
import { anyOf, type Dictionary, dictionaryOf, plainWords, splitsOf } from '../language/spelling';
import { scaleIn, type UnitProblem, withoutUnits, zoneIn } from '../language/units';
import { GRAND_TOTALS, ROW_COUNTS, UNIT_LABELS, ZONE_LABELS } from '../language/vocabulary';
import { unreadable } from '../problems';
import { amountIn } from '../row';
import { DATE, daysNamedIn, periodOf } from './named-days';

const [TOTALS, COUNTS] = [dictionaryOf(GRAND_TOTALS), dictionaryOf(ROW_COUNTS)];
const [UNIT_LABEL, ZONE_LABEL] = [anyOf(UNIT_LABELS, 'g'), anyOf(ZONE_LABELS)];

const MAX_NOTE_LENGTH = 500;
const MAX_NOTE_CELLS = 40;
const COUNTED = /(\d[\d.,]{0,12}) (?:giao d[iị]ch|gd|m[oó]n|dòng|transactions?|records?|rows?)(?!\p{L})/iu;

/** A label and what follows it, in its own cell or the next. */
interface Statement {
  label: string;
  values: Cell[];
}

const filledIn = (cells: Cell[]): Cell[] => cells.filter(textOf).slice(0, MAX_NOTE_CELLS);
const noteText = (cell: Cell): string => textOf(cell).slice(0, MAX_NOTE_LENGTH).normalize();

function statementsIn(cells: Cell[]): Statement[] {
  const filled = filledIn(cells);
  return filled.flatMap((cell, index) =>
    noteText(cell)
      .split(/(?<=\d\D{0,5})(?:[;,|\n]|\s[-–]\s)\s?(?=\p{L})/u)
      .map((text) => {
        const [, label = text, value = ''] = /^([^:]*):(.*)$/s.exec(text) ?? [];
        return { label, values: value.trim() ? [value.trim()] : filled.slice(index + 1) };
      }),
  );
}

function isLabelOf(dictionary: Dictionary<string>, label: string): boolean {
  const bare = noteText(label)
    .replace(COUNTED, '')
    .replace(DATE, '')
    .replace(/\(\s?\)|ngày\s?$/gi, '');
  const parts = (splitsOf(bare).at(-1) ?? [bare]).filter(withoutUnits);
  const known = parts.filter((part) => dictionary.find(part) ?? dictionary.find(withoutUnits(part)));
  // "Tổng cộng (Sum total)" is one, and "Tổng cộng (phí)" is not.
  const isTranslation = (part: string): boolean =>
    isVietnamese(bare) && /^(?:grand |sum )?total\b/i.test(part);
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
      amountIn(cell) ?? amountIn(COUNTED.exec(noteText(cell))?.[1]);
    const figures = values.map(figureOf);
    const end = figures.includes(undefined) ? figures.indexOf(undefined) : figures.length;
    const own = [figures.slice(0, end), [amountIn(COUNTED.exec(label)?.[1])]];
    return own
      .map((some) => ({ label, figures: some.flatMap((figure) => figure || []) }))
      .filter((claim) => claim.figures.length > 0);
  });
}

/** The unit that a statement gives the amounts. "Đơn vị" also introduces a merchant's name, which is none. */
function unitTextOf({ label, values }: Statement): string | undefined {
  const words = plainWords(label);
  if (words.search(UNIT_LABEL) !== 0) return undefined;
  const inLabel = words.replace(UNIT_LABEL, '').trim();
  const text = inLabel && !withoutUnits(inLabel) ? inLabel : noteText(values[0]);
  return withoutUnits(text.replace(/\(.*/, '')) ? undefined : text;
}

/** What the titles and notes of a file say of its units and its days. */
export class Notes {
  scale: number | undefined;
  zoneOffsetMs: number | undefined;
  /** From the first day that they name to the last. */
  period: Period | undefined;

  read(cells: Cell[], row: number): void {
    const applied = (unit: number | UnitProblem | undefined): number | undefined => {
      if (typeof unit === 'object') throw unreadable(unit.problem, { row });
      return unit;
    };
    for (const statement of statementsIn(cells)) {
      const { label, values } = statement;
      this.scale = applied(scaleIn(unitTextOf(statement) ?? '')) ?? this.scale;
      if (!ZONE_LABEL.test(plainWords(label))) continue;
      this.zoneOffsetMs = applied(zoneIn(`${label} ${noteText(values[0])}`)) ?? this.zoneOffsetMs;
    }
    const days = daysNamedIn(filledIn(cells).map(noteText));
    this.period = periodOf([...Object.values(this.period ?? {}), ...days]);
  }
}
