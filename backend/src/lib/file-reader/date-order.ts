import { DAY_MS, type Period } from '@merchant-payments/core';
import { type Place, quoted, unreadable } from './problems';
import type { WrittenDay, WrittenTime } from './times';

export type DateOrder = 'day-first' | 'month-first';

const READING = { 'day-first': 'dayFirst', 'month-first': 'monthFirst' } as const;
const ORDERS = ['day-first', 'month-first'] as const;
/** How far from a period is "beside" it. The second allows for holidays, and counts only if the first fits nothing. */
const MARGINS_IN_DAYS = [1, 10];
const FULL_FORM = /^\d\d\D\d\d\D\d{4}$/;

/** What a file says of its dates, other than the dates themselves. */
export interface DateClues {
  /** The days that it covers, then those that it names. */
  periods: Period[];
  /** The order that its headings suggest for dates written in full, as 02/03/2027 is. */
  ofHeadings?: DateOrder;
}

/** Finds the one order of day and month in a file. Until it is known, dates are read day first. */
export class DateOrderFinder {
  #order: DateOrder | undefined;
  /** Why the order is what it is, for a date that does not fit it. */
  #reason: string;
  #hasTwelveHourClock = false;
  /** Dates that either order would make another day, read before the order was known. */
  readonly #guessed = new Map<string, { day: WrittenDay; place: Place; rows: number }>();

  constructor(stated?: DateOrder) {
    this.#order = stated;
    this.#reason = `dates=${stated} was given`;
  }

  /** Undefined where no date needed it. */
  get order(): DateOrder | undefined {
    return this.#order;
  }

  /** The date's midnight in UTC. */
  read(day: WrittenDay, { isTwelveHour }: WrittenTime, placeOf: () => Place): number {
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

  /** Call it after the last date. It says whether those read so far were read rightly. If not, read them again. */
  settle({ periods, ofHeadings }: DateClues): boolean {
    const [first] = this.#guessed.values();
    if (!first) return true;
    for (const period of periods) this.#order ??= this.#orderThatFits(period);
    if (this.#areWrittenInFull()) this.#order ??= ofHeadings;
    if (!this.#order) {
      const { text, dayFirst, monthFirst } = first.day;
      throw unreadable(
        `${quoted(text)} may be ${spelled(dayFirst)} or ${spelled(monthFirst)}, and nothing in the file says which. Add dates=day-first or dates=month-first.`,
        first.place,
      );
    }
    this.#guessed.clear();
    return this.#order === 'day-first';
  }

  #orderThatFits({ from, to }: Period): DateOrder | undefined {
    const guesses = [...this.#guessed.values()];
    const rowsOf = (some: typeof guesses): number => some.reduce((sum, { rows }) => sum + rows, 0);
    for (const margin of MARGINS_IN_DAYS) {
      const isNear = (ms: number): boolean =>
        ms >= Date.parse(from) - margin * DAY_MS && ms <= Date.parse(to) + margin * DAY_MS;
      const shares = ORDERS.map(
        (order) => rowsOf(guesses.filter(({ day }) => isNear(day[READING[order]]))) / rowsOf(guesses),
      );
      const [best, other] = [Math.max(...shares), Math.min(...shares)];
      // A few rows may lie elsewhere, as a refund does that bears the date of its payment.
      if ((best === 1 && other < 1) || (best >= 0.5 && other === 0)) return ORDERS[shares.indexOf(best)];
      if (best > 0) return undefined;
    }
    return undefined;
  }

  /** An English spreadsheet drops leading zeros. From 10/11 it has none to drop, but it adds AM and PM. */
  #areWrittenInFull(): boolean {
    const texts = [...this.#guessed.keys()];
    if (!texts.every((text) => FULL_FORM.test(text))) return false;
    return !this.#hasTwelveHourClock || texts.some((text) => /\b0/.test(text));
  }
}

function spelled(ms: number): string {
  return new Date(ms).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}
