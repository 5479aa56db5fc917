import {
  CAUSE_RULES,
  type CheckDayState,
  type Day,
  dayOf,
  daysOf,
  DISCREPANCY_KINDS,
  type DiscrepancyKind,
  type Period,
  sumMoney,
} from '@merchant-payments/core';
import type { CheckDay, Counted, Recon, Tally } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import { inSnapshot } from '@/lib/database/snapshot';
import { groupBy } from '@/lib/groups';
import type { Visibility } from '@/lib/visibility';
import {
  countByDay,
  countDiscrepancies,
  type DayCount,
  type DiscrepancyCount,
  type Measure,
  type Subject,
} from './day-counts';
import { type DiscrepancyFilters, listDiscrepancies } from './discrepancies';
import { progressOfCheck } from './progress';

/** Read from one snapshot, so that the counts, the days and the list agree while a check commits. */
export function getRecon(
  { db, clock }: Context,
  visible: Visibility,
  query: Period & DiscrepancyFilters,
): Promise<Recon> {
  return inSnapshot(db, async (snapshot) => {
    const discrepancies = await countDiscrepancies(snapshot, visible, query);
    const counts = [...(await countByDay(snapshot, visible, query)), ...discrepancies.flatMap(asMissing)];
    const [payments, refunds] = [tallyOf(counts, 'payments'), tallyOf(counts, 'refunds')];
    const bankOnly = discrepancies.filter(({ cause }) => CAUSE_RULES[cause].about === 'row');
    return {
      matched: payments.matched.count,
      accepted: payments.accepted.count,
      unchecked: payments.unchecked.count,
      matchedAmount: payments.matched.amount,
      uncheckedAmount: payments.unchecked.amount,
      pending: countOf(counts, 'payments', 'pending'),
      refunds: {
        matched: refunds.matched.count,
        mismatched: countOf(counts, 'refunds', 'mismatched'),
        unchecked: refunds.unchecked.count,
      },
      tally: { payments, refunds, bankOnly: openAmong(bankOnly) },
      ...discrepancyFigures(discrepancies),
      ...(await progressOfCheck(snapshot, visible, dayOf(clock.now()))),
      byDay: stripOfDays(query, counts, discrepancies),
      discrepancies: await listDiscrepancies(snapshot, visible, query),
    };
  });
}

/** A payment or refund has one such discrepancy at most, and its whole amount is at stake. */
function asMissing({ day, cause, open, amountAtStake }: DiscrepancyCount): DayCount[] {
  if (CAUSE_RULES[cause].kind !== 'missing_in_bank') return [];
  const subject = CAUSE_RULES[cause].about === 'refund' ? 'refunds' : 'payments';
  return [{ day, subject, measure: 'missing', count: open, amount: amountAtStake }];
}

function sumOf<Field extends string>(rows: readonly Record<Field, number>[], field: Field): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

function rowsOf(counts: DayCount[], subject: Subject, ...measures: Measure[]): DayCount[] {
  return counts.filter((row) => row.subject === subject && measures.includes(row.measure));
}

function countOf(counts: DayCount[], subject: Subject, ...measures: Measure[]): number {
  return sumOf(rowsOf(counts, subject, ...measures), 'count');
}

function tallyOf(counts: DayCount[], subject: Subject): Tally {
  const line = (measure: Measure, ...less: Measure[]): Counted => {
    const [added, taken] = [rowsOf(counts, subject, measure), rowsOf(counts, subject, ...less)];
    return {
      count: sumOf(added, 'count') - sumOf(taken, 'count'),
      amount: sumMoney([...added.map(({ amount }) => amount), ...taken.map(({ amount }) => -amount)]),
    };
  };
  return {
    matched: line('matched'),
    mismatched: line('mismatched', 'missing', 'accepted'),
    missing: line('missing'),
    accepted: line('accepted'),
    unchecked: subject === 'payments' ? line('all', 'matched', 'mismatched') : line('unchecked'),
  };
}

function openAmong(counts: DiscrepancyCount[]): Counted {
  return { count: sumOf(counts, 'open'), amount: sumMoney(counts.map(({ amountAtStake }) => amountAtStake)) };
}

function discrepancyFigures(
  counts: DiscrepancyCount[],
): Pick<Recon, 'mismatched' | 'missing' | 'mismatchedAmount' | 'missingAmount' | 'openByKind' | 'resolved'> {
  const openOf = (...kinds: DiscrepancyKind[]): Counted =>
    openAmong(counts.filter(({ cause }) => kinds.includes(CAUSE_RULES[cause].kind)));
  const mismatched = openOf('amount_mismatch', 'status_mismatch');
  const missing = openOf('missing_in_bank', 'missing_in_unit');
  const openByKind = Object.fromEntries(DISCREPANCY_KINDS.map((kind) => [kind, openOf(kind).count]));
  return {
    mismatched: mismatched.count,
    missing: missing.count,
    mismatchedAmount: mismatched.amount,
    missingAmount: missing.amount,
    openByKind: openByKind as Recon['openByKind'],
    resolved: sumOf(counts, 'resolved'),
  };
}

function byDay<Row extends { day: Day }>(rows: Row[]): (day: Day) => Row[] {
  const groups = groupBy(rows, ({ day }) => day);
  return (day) => groups.get(day) ?? [];
}

function stripOfDays(period: Period, counts: DayCount[], discrepancies: DiscrepancyCount[]): CheckDay[] {
  const [countsOn, discrepanciesOn] = [byDay(counts), byDay(discrepancies)];
  return daysOf(period).map((date) => {
    const ofDay = countsOn(date);
    const figures = {
      matched: countOf(ofDay, 'payments', 'matched'),
      unchecked: countOf(ofDay, 'payments', 'all') - countOf(ofDay, 'payments', 'matched', 'mismatched'),
      uncheckedRefunds: countOf(ofDay, 'refunds', 'unchecked'),
      open: sumOf(discrepanciesOn(date), 'open'),
      accepted: sumOf(discrepanciesOn(date), 'accepted'),
    };
    return { date, state: stateOfDay(figures, countOf(ofDay, 'refunds', 'matched')), ...figures };
  });
}

function stateOfDay(day: Omit<CheckDay, 'date' | 'state'>, matchedRefunds: number): CheckDayState {
  if (day.open > 0) return 'problems';
  if (day.unchecked + day.uncheckedRefunds > 0) return 'waiting';
  if (day.accepted > 0) return 'accepted';
  return day.matched + matchedRefunds > 0 ? 'clean' : 'empty';
}
