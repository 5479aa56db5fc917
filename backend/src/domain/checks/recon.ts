import {
  type CheckDayState,
  type Day,
  daysOf,
  DISCREPANCY_KINDS,
  type DiscrepancyKind,
  type Period,
  sumMoney,
} from '@merchant-payments/core';
import type { CallReply, CheckDay, Recon } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { methodTotals } from '@/domain/reports/daily-totals';
import type { Db } from '@/lib/database/connect';
import { inSnapshot } from '@/lib/database/snapshot';
import { type Visibility, within } from '@/lib/visibility';
import { CHECK_JOB } from './bank-files';
import { type DiscrepancyFilters, listDiscrepancies } from './discrepancies';

interface PaymentCounts {
  day: Day;
  payments: number;
  pending: number;
  gross: number;
  matched: number;
  matchedAmount: number;
  mismatched: number;
  mismatchedAmount: number;
}

interface DiscrepancyCounts {
  day: Day;
  kind: DiscrepancyKind;
  open: number;
  resolved: number;
  amountAtStake: number;
}

function sumOf<Field extends string>(rows: readonly Record<Field, number>[], field: Field): number {
  return sumMoney(rows.map((row) => row[field]));
}

/** Read from one snapshot, so that the counts, the days and the list agree while a check commits. */
export function getRecon(db: Db, visible: Visibility, query: Period & DiscrepancyFilters): Promise<Recon> {
  return inSnapshot(db, async (snapshot) => {
    const payments = await countPayments(snapshot, visible, query);
    const discrepancies = await countDiscrepancies(snapshot, visible, query);
    return {
      ...paymentFigures(payments),
      ...discrepancyFigures(discrepancies),
      ...(await progressOfCheck(snapshot, visible)),
      byDay: stripOfDays(query, payments, discrepancies),
      discrepancies: await listDiscrepancies(snapshot, visible, query),
    };
  });
}

function paymentFigures(
  days: PaymentCounts[],
): Pick<Recon, 'matched' | 'unchecked' | 'pending' | 'matchedAmount' | 'uncheckedAmount'> {
  const [matched, matchedAmount] = [sumOf(days, 'matched'), sumOf(days, 'matchedAmount')];
  return {
    matched,
    matchedAmount,
    unchecked: sumOf(days, 'payments') - matched - sumOf(days, 'mismatched'),
    uncheckedAmount: sumMoney([sumOf(days, 'gross'), -matchedAmount, -sumOf(days, 'mismatchedAmount')]),
    pending: sumOf(days, 'pending'),
  };
}

function discrepancyFigures(
  counts: DiscrepancyCounts[],
): Pick<Recon, 'mismatched' | 'missing' | 'mismatchedAmount' | 'missingAmount' | 'openByKind' | 'resolved'> {
  const ofKinds = (...kinds: DiscrepancyKind[]): DiscrepancyCounts[] =>
    counts.filter(({ kind }) => kinds.includes(kind));
  const mismatched = ofKinds('amount_mismatch', 'status_mismatch');
  const missing = ofKinds('missing_in_bank', 'missing_in_unit');
  const openByKind = Object.fromEntries(
    DISCREPANCY_KINDS.map((kind) => [kind, sumOf(ofKinds(kind), 'open')]),
  );
  return {
    mismatched: sumOf(mismatched, 'open'),
    missing: sumOf(missing, 'open'),
    mismatchedAmount: sumOf(mismatched, 'amountAtStake'),
    missingAmount: sumOf(missing, 'amountAtStake'),
    openByKind: openByKind as Recon['openByKind'],
    resolved: sumOf(counts, 'resolved'),
  };
}

function stripOfDays(
  period: Period,
  payments: PaymentCounts[],
  discrepancies: DiscrepancyCounts[],
): CheckDay[] {
  const paymentsByDay = new Map(payments.map((counts) => [counts.day, counts]));
  const openByDay = new Map<Day, number>();
  for (const { day, open } of discrepancies) openByDay.set(day, (openByDay.get(day) ?? 0) + open);
  return daysOf(period).map((date) => {
    const { payments: all = 0, matched = 0, mismatched = 0 } = paymentsByDay.get(date) ?? {};
    const counts = { matched, unchecked: all - matched - mismatched, open: openByDay.get(date) ?? 0 };
    return { date, state: stateOfDay(all, counts), ...counts };
  });
}

function stateOfDay(
  payments: number,
  { unchecked, open }: { unchecked: number; open: number },
): CheckDayState {
  if (open > 0) return 'problems';
  if (unchecked > 0) return 'waiting';
  return payments > 0 ? 'clean' : 'empty';
}

async function countPayments(db: Db, visible: Visibility, { from, to }: Period): Promise<PaymentCounts[]> {
  const { rows } = await sql<PaymentCounts>`
    select day, payments, pending, gross, coalesce(matched, 0) as matched, coalesce(mismatched, 0) as mismatched,
      coalesce(matched_amount, 0) as matched_amount, coalesce(mismatched_amount, 0) as mismatched_amount
    from (
      select day, sum(success_count + failed_count + cancelled_count + pending_count) as payments,
        sum(pending_count) as pending, sum(gross) as gross
      from ${methodTotals(visible, { from, to })} group by day
    ) totals
    left join (
      select day, sum(matched_count) as matched, sum(matched_amount) as matched_amount,
        sum(mismatched_count) as mismatched, sum(mismatched_amount) as mismatched_amount
      from checked_totals where ${within(visible, 'checked_totals')} and day between ${from} and ${to} group by day
    ) seen using (day)
  `.execute(db);
  return rows;
}

async function countDiscrepancies(
  db: Db,
  visible: Visibility,
  { from, to }: Period,
): Promise<DiscrepancyCounts[]> {
  const { rows } = await sql<DiscrepancyCounts>`
    select day, kind, count(*) - count(resolved_at) as open, count(resolved_at) as resolved,
      coalesce(sum(amount_at_stake) filter (where resolved_at is null), 0) as amount_at_stake
    from discrepancies where ${within(visible, 'discrepancies')} and day between ${from} and ${to}
    group by day, kind
  `.execute(db);
  return rows;
}

type Progress = Pick<Recon, 'checkedThrough' | 'lastRunAt'>;

async function progressOfCheck(db: Db, visible: Visibility): Promise<Progress> {
  const { rows } = await sql<Progress>`
    select max(to_day) as checked_through, (select last_run_at from job_runs where name = ${CHECK_JOB}) as last_run_at
    from bank_files
    where counted and in_force
      and (mid is null or mid in (select mid from branches where ${within(visible, 'branches', 'id')}))
  `.execute(db);
  return rows[0]!;
}

type OpenSummary = CallReply<'GET /discrepancies/open'>;

export async function summarizeOpen(db: Db, visible: Visibility): Promise<OpenSummary> {
  const { rows } = await sql<OpenSummary>`
    select count(*), coalesce(sum(amount_at_stake), 0) as amount_at_stake, min(day) as "from", max(day) as "to"
    from discrepancies where ${within(visible, 'discrepancies')} and resolved_at is null
  `.execute(db);
  return rows[0]!;
}
