import { DAY_MS, type Period } from '@merchant-payments/core';
import { DATE_ORDERS, type DateOrder } from '@merchant-payments/core/file-words';
import { type Place, type Problem, quoted, unreadable } from '../problems';
import type { WrittenDay, WrittenTime } from './times';

const READING = { 'day-first': 'dayFirst', 'month-first': 'monthFirst' } as const;
/** How far from a period is "beside" it. The second allows for a long weekend, and counts only if the first fits nothing. */
const MARGINS_IN_DAYS = [1, 4];
const FULL_FORM = /^\d\d\D\d\d\D\d{4}$/;

/** What a file says of its dates, other than the dates themselves. */
export interface DateClues {
  /** The days that it covers, then those that it names. */
  periods: Period[];
  /** The order that its headings suggest for dates written in full, as 02/03/2027 is. */
  ofHeadings?: DateOrder;
}

/** A date that either order would make another day, and how many rows have it. */
interface Doubt {
  day: WrittenDay;
  place: Place;
  rows: number;
}

/** Finds the one order of day and month in a file. Until it is known, dates are read day first. */
export class DateOrderFinder {
  #order: DateOrder | undefined;
  /** Why the order is what it is, for a date that does not fit it. */
  #reason: string;
  #hasTwelveHourClock = false;
  /** Those read before the order was known. */
  readonly #guessed = new Map<string, Doubt>();
  /** A workbook's own dates, for as long as each could be another with its day and month swapped. */
  #typed: Map<number, Doubt> | undefined;

  constructor(stated?: DateOrder) {
    this.#order = stated;
    this.#reason = `dates=${stated} was given`;
    this.#typed = stated ? undefined : new Map();
  }

  /** Undefined where no date needed it. */
  get order(): DateOrder | undefined {
    return this.#order;
  }

  /** The date's midnight in UTC. */
  read(day: WrittenDay, { isTwelveHour }: WrittenTime, placeOf: () => Place): number {
    if (day.isTyped && this.#typed) this.#noteTyped(this.#typed, day.dayFirst, placeOf);
    if (day.dayFirst === day.monthFirst) return day.dayFirst;
    if (!this.#order && Number.isNaN(day.dayFirst + day.monthFirst)) {
      this.#order = Number.isNaN(day.monthFirst) ? 'day-first' : 'month-first';
      this.#reason = `row ${placeOf().row} has ${quoted(day.text)}, and a file has one date order`;
    }
    if (this.#order) {
      const ms = day[READING[this.#order]];
      if (!Number.isNaN(ms)) return ms;
      throw unreadable(`${quoted(day.text)} is not a ${this.#order} date, but ${this.#reason}.`, placeOf());
    }
    const guess = this.#guessed.get(day.text) ?? { day, place: placeOf(), rows: 0 };
    if (guess.rows++ === 0) this.#guessed.set(day.text, guess);
    if (isTwelveHour) this.#hasTwelveHourClock = true;
    return day.dayFirst;
  }

  /** Call it after the last date. Where those so far were not read rightly, read them again. */
  settle({ periods, ofHeadings }: DateClues): { isRight: boolean; problem?: Problem } {
    const problem = this.#swappedBySpreadsheet(periods);
    const guesses = [...this.#guessed.values()];
    const [first] = guesses;
    if (problem || !first) return { isRight: true, problem };
    for (const period of periods) this.#order ??= orderThatFits(guesses, period);
    if (this.#areWrittenInFull()) this.#order ??= ofHeadings;
    if (this.#order) return { isRight: this.#order === 'day-first' };
    const { text, dayFirst, monthFirst } = first.day;
    const doubt = `${quoted(text)} may be ${spelled(dayFirst)} or ${spelled(monthFirst)}, and nothing in the file says which.`;
    return {
      isRight: false,
      problem: { problem: `${doubt} Add dates=day-first or dates=month-first.`, ...first.place },
    };
  }

  #noteTyped(typed: Map<number, Doubt>, ms: number, placeOf: () => Place): void {
    const known = typed.get(ms);
    if (known) return void known.rows++;
    const date = new Date(ms);
    const swapped = Date.UTC(date.getUTCFullYear(), date.getUTCDate() - 1, date.getUTCMonth() + 1);
    if (date.getUTCDate() > 12) this.#typed = undefined;
    else typed.set(ms, { day: { text: '', dayFirst: ms, monthFirst: swapped }, place: placeOf(), rows: 1 });
  }

  /** A spreadsheet of the other order makes wrong dates of those that it can read, and leaves the rest as text. */
  #swappedBySpreadsheet(periods: Period[]): Problem | undefined {
    const doubts = [...(this.#typed?.values() ?? [])].filter(({ day }) => day.dayFirst !== day.monthFirst);
    const [first] = doubts;
    if (!first) return undefined;
    const fit = periods.map((period) => orderThatFits(doubts, period)).find(Boolean);
    if (fit ? fit === 'day-first' : !this.#order) return undefined;
    const { dayFirst, monthFirst } = first.day;
    const problem = `The workbook has ${spelled(dayFirst)}, but a spreadsheet seems to have swapped the day and month of ${spelled(monthFirst)}. Send the file as it was exported, or add dates=${this.#order ?? 'day-first'} to take its dates as they stand.`;
    return { problem, ...first.place };
  }

  /** An English spreadsheet drops leading zeros. From 10/11 it has none to drop, but it adds AM and PM. */
  #areWrittenInFull(): boolean {
    const texts = [...this.#guessed.keys()];
    if (!texts.every((text) => FULL_FORM.test(text))) return false;
    return !this.#hasTwelveHourClock || texts.some((text) => /\b0/.test(text));
  }
}

function orderThatFits(doubts: Doubt[], { from, to }: Period): DateOrder | undefined {
  const rowsOf = (some: Doubt[]): number => some.reduce((sum, { rows }) => sum + rows, 0);
  for (const margin of MARGINS_IN_DAYS) {
    const isNear = (ms: number): boolean =>
      ms >= Date.parse(from) - margin * DAY_MS && ms <= Date.parse(to) + margin * DAY_MS;
    const shares = DATE_ORDERS.map(
      (order) => rowsOf(doubts.filter(({ day }) => isNear(day[READING[order]]))) / rowsOf(doubts),
    );
    const [best, other] = [Math.max(...shares), Math.min(...shares)];
    // A few rows may lie elsewhere, as a refund does that bears the date of its payment.
    if ((best === 1 && other < 1) || (best >= 0.5 && other === 0)) return DATE_ORDERS[shares.indexOf(best)];
    if (best > 0) return undefined;
  }
  return undefined;
}

function spelled(ms: number): string {
  return new Date(ms).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}
