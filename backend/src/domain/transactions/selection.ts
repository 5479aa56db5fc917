import { shiftOf } from '@merchant-payments/core';
import type { TransactionFilters } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { IS_CAPTURED } from '@/domain/payments/captured';
import type { Db } from '@/lib/database/connect';
import type { OpenPeriod } from '@/lib/database/filters';
import { type Visibility, within } from '@/lib/visibility';
import {
  allOf,
  amountBetween,
  type Condition,
  equals,
  inTimeIndex,
  madeIn,
  withoutIndex,
} from './conditions';
import { activeDays } from './days';
import { byHours, byIndex, type Path, type Route, tryPaths } from './paths';
import { daysOfShift, inShift, partsOfShift } from './shift';

/** Some of a unit's payments: the tests that they pass, and the ways to get to them. */
export interface Selection {
  visible: Visibility;
  /** The calendar days that they are on. */
  period: OpenPeriod;
  tests: Condition[];
  /** With none, the visible payments are read in time order. */
  paths: Path[];
  /** A query for a few whole rows that include all of them in a period, which is read instead. */
  shortlist?: (period: OpenPeriod) => RawBuilder<unknown>;
}

/** What passes every filter but the search. */
export function selectionOf(visible: Visibility, filters: TransactionFilters): Selection {
  const { from, to, min, max, method, status } = filters;
  const inBranch = visible.branchId ? equals('branchId', visible.branchId, 'uuid') : undefined;
  const ofMethod = method && equals('method', method);
  const shift = shiftOf(filters);
  const ofAmount = min === undefined && max === undefined ? undefined : amountBetween(min, max);

  // So many payments are captured that no index would help with those statuses.
  const isRareStatus = status !== undefined && status !== 'captured' && status !== 'success';
  const ofStatus = status && (status === 'captured' ? IS_CAPTURED : equals('status', status));
  const ofKind = allOf([
    isRareStatus ? sql`status <> 'success' and ${ofStatus}` : undefined,
    ofMethod,
    inBranch,
  ]);
  return {
    visible,
    period: shift ? daysOfShift(filters, shift) : { from, to },
    tests: [ofStatus, ofMethod, ofAmount, shift && inShift(filters, shift)].filter(
      (test) => test !== undefined,
    ),
    paths: [
      isRareStatus || method ? byIndex(visible, ofKind, { knowsBranch: true }) : undefined,
      ofAmount && byIndex(visible, ofAmount),
      shift && byHours(visible, partsOfShift(shift)),
    ].filter((path) => path !== undefined),
  };
}

export function narrowed(selection: Selection, test: Condition, path?: Path): Selection {
  return {
    ...selection,
    tests: [...selection.tests, test],
    paths: path ? [...selection.paths, path] : selection.paths,
  };
}

/** The selection's own paths, and the branch's if none of those knows it. */
export function pathsOf({ visible, paths }: Selection): Path[] {
  return visible.branchId && !paths.some((path) => path.knowsBranch) ? [...paths, byHours(visible)] : paths;
}

/** For a selection with a path. */
export async function routeOf(db: Db, selection: Selection, budget: RawBuilder<number>): Promise<Route> {
  const paths = pathsOf(selection);
  const [path] = paths;
  if (path && paths.length === 1)
    return { path, days: activeDays(selection.visible.unitId, selection.period), isFew: false };
  return tryPaths(db, { ...selection, paths }, budget);
}

/** A query for whole rows that needs no path. PostgreSQL reads them from the index by time once it is asked for that order. */
export function candidatesOf({ visible, period, shortlist }: Selection): RawBuilder<unknown> {
  return (
    shortlist?.(period) ?? sql`select * from payments where ${inTimeIndex(visible)} and ${madeIn(period)}`
  );
}

/** For a `from` with its `where`: the selected payments among these rows. */
export function among({ visible, period, tests }: Selection, rows: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(${rows}) as payments where ${withoutIndex(allOf([within(visible, 'payments'), madeIn(period), ...tests]))}`;
}
