import { shiftOf } from '@merchant-payments/core';
import type { TransactionFilters } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import type { OpenPeriod } from '@/lib/database/filters';
import { type Visibility, within } from '@/lib/visibility';
import { allOf, type Condition, conditionsOf, madeIn, withoutIndex } from './conditions';
import { byIndex, byTime, type Candidates, type Path } from './paths';
import { byShift, daysOfShift, inShift } from './shift';

/** Some of a unit's payments: the tests that they pass, and the ways to get to them. */
export interface Selection {
  visible: Visibility;
  /** The calendar days that they are on. */
  period: OpenPeriod;
  tests: Condition[];
  /** What is read when no path is shorter. */
  scan: (period: OpenPeriod) => Candidates;
  paths: Path[];
}

/** What passes every filter but the search. */
export function selectionOf(visible: Visibility, filters: TransactionFilters): Selection {
  const { indexed, common } = conditionsOf(visible, filters);
  const shift = shiftOf(filters);
  return {
    visible,
    period: shift ? daysOfShift(filters, shift) : filters,
    tests: [...indexed, ...common, ...(shift ? [inShift(filters, shift)] : [])],
    scan: (period) => (shift ? byShift(visible, period, shift) : byTime(visible, period)),
    paths: indexed.map((condition) => byIndex(visible, condition)),
  };
}

export function narrowed(selection: Selection, test: Condition, path?: Path): Selection {
  return {
    ...selection,
    tests: [...selection.tests, test],
    paths: path ? [...selection.paths, path] : selection.paths,
  };
}

/** For a `from` with its `where`: the selected payments among the candidates. */
export function among({ visible, period, tests }: Selection, { rows }: Candidates): RawBuilder<unknown> {
  return sql`(${rows}) as payments where ${withoutIndex(allOf([within(visible, 'payments'), madeIn(period), ...tests]))}`;
}
