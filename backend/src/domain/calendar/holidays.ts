import { type Day, dayOf, daysInLieu, daysOf, expected, type Period } from '@merchant-payments/core';
import type Holidays from 'date-holidays';

/** The library's rule for the first day of the lunar year. The rule of the days off around it contains this one. */
const NEW_YEAR_RULE = 'vietnamese 1-0-1';

/** A year's days off by law, with those in lieu of a holiday on a weekend. */
export interface LegalYear {
  newYear: Day;
  tet: Period;
  otherHolidays: Set<Day>;
}

export type LegalYears = (year: number) => LegalYear;

let loading: Promise<LegalYears> | undefined;

/** The library holds every country's rules, so it is loaded when first needed and not with every command. */
export function loadLegalYears(): Promise<LegalYears> {
  return (loading ??= import('date-holidays').then(({ default: Library }) => {
    const vietnam = new Library('VN', { types: ['public'] });
    const years = new Map<number, LegalYear>();
    return (year) => {
      const known = years.get(year) ?? legalYear(vietnam, year);
      years.set(year, known);
      return known;
    };
  }));
}

function legalYear(vietnam: Holidays, year: number): LegalYear {
  const holidays = vietnam.getHolidays(year);
  const daysOff = (ofTet: boolean): Day[] => {
    const days = holidays
      .filter(({ rule }) => rule.includes(NEW_YEAR_RULE) === ofTet)
      .flatMap(({ start, end }) => daysOf({ from: dayOf(start), to: dayOf(end.getTime() - 1) }));
    return [...days, ...daysInLieu(days)].sort();
  };
  const tet = daysOff(true);
  const newYear = holidays.find(({ rule }) => rule === NEW_YEAR_RULE);
  return {
    newYear: dayOf(expected(newYear, `a Tết in ${year}`).start),
    tet: { from: expected(tet[0], 'a first day of Tết'), to: expected(tet.at(-1), 'a last day of Tết') },
    otherHolidays: new Set(daysOff(false)),
  };
}
