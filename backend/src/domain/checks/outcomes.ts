import {
  type CheckStatus,
  type Day,
  DISCREPANCY_KINDS,
  type DiscrepancyKind,
  isCaptured,
  KIND_OF_CAUSE,
  type Resolution,
} from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { rowSource } from '@/lib/database/rows';
import type { Evidence } from './evidence';
import { type Finding, judge, type Verdict } from './verdict';

interface OpenDiscrepancy extends Omit<Finding, 'facts' | 'row'> {
  gatewayRef: string;
  kind: DiscrepancyKind;
  unitId: string | null;
  branchId: string | null;
  mid: string | null;
  paymentId: string | null;
  day: Day;
  facts: string;
  rowNumber: number | null;
}

interface Closing {
  id: string;
  resolution: Resolution;
}

interface PaymentOutcome {
  paymentId: string;
  unitId: string;
  day: Day;
  branchId: string;
  method: string;
  capturedAmount: number;
  /** Null where the status follows from the payment's day being covered or not. */
  status: CheckStatus | null;
}

const openRows = rowSource<OpenDiscrepancy>({
  gatewayRef: 'text',
  kind: 'text',
  unitId: 'uuid',
  branchId: 'uuid',
  mid: 'text',
  paymentId: 'uuid',
  day: 'date',
  cause: 'text',
  facts: 'text',
  unitAmount: 'bigint',
  bankAmount: 'bigint',
  amountAtStake: 'bigint',
  bankStatus: 'text',
  fileNumber: 'integer',
  rowNumber: 'integer',
});
const closingRows = rowSource<Closing>({ id: 'uuid', resolution: 'text' });
const outcomeRows = rowSource<PaymentOutcome>({
  paymentId: 'uuid',
  unitId: 'uuid',
  day: 'date',
  branchId: 'uuid',
  method: 'text',
  capturedAmount: 'bigint',
  status: 'text',
});

/** Judges each reference and stores what follows. Gives the units whose discrepancies this may have changed. */
export async function recordOutcomes(trx: Db, cases: Evidence[], now: Date): Promise<string[]> {
  const open: OpenDiscrepancy[] = [];
  const closings: Closing[] = [];
  const outcomes: PaymentOutcome[] = [];
  for (const evidence of cases) {
    const verdict = judge(evidence.payment, evidence.rows);
    const stillOpen = DISCREPANCY_KINDS.flatMap((kind) => openOfKind(kind, evidence, verdict) ?? []);
    open.push(...stillOpen);
    closings.push(...closingsOf(evidence, verdict, stillOpen));
    outcomes.push(...outcomeOf(evidence, verdict));
  }
  await storeDiscrepancies(trx, open, closings, now);
  await storeExceptions(trx, outcomes);
  const known = cases.flatMap((evidence) => evidence.discrepancies);
  return [...open, ...known].flatMap(({ unitId }) => unitId ?? []);
}

/** A finding stays resolved while a person has accepted every one of its facts. */
function openOfKind(
  kind: DiscrepancyKind,
  { gatewayRef, payment, discrepancies }: Evidence,
  verdict: Verdict,
): OpenDiscrepancy | undefined {
  const findings = verdict.findings.filter(({ cause }) => KIND_OF_CAUSE[cause] === kind);
  if (findings.length === 0) return undefined;
  const accepted = new Set(discrepancies.flatMap(({ isOpen, facts }) => (isOpen ? [] : facts.split(' '))));
  const shown = findings.find(({ facts }) => !facts.every((fact) => accepted.has(fact)));
  if (!shown) return undefined;
  const { unitId, branchId, mid, day } = payment ?? shown.row!;
  const facts = findings.flatMap((finding) => finding.facts).join(' ');
  const place = { unitId, branchId, mid, day, paymentId: payment?.id ?? null };
  return { ...shown, ...place, gatewayRef, kind, facts, rowNumber: shown.row?.rowNumber ?? null };
}

function closingsOf({ discrepancies }: Evidence, verdict: Verdict, stillOpen: OpenDiscrepancy[]): Closing[] {
  return discrepancies
    .filter(({ isOpen, kind }) => isOpen && !stillOpen.some((open) => open.kind === kind))
    .map(({ id, isFileWithdrawn }) => {
      if (verdict.status === 'matched') return { id, resolution: 'bank_agrees' };
      return { id, resolution: isFileWithdrawn ? 'file_withdrawn' : 'facts_changed' };
    });
}

function outcomeOf({ payment }: Evidence, { status }: Verdict): PaymentOutcome[] {
  if (!payment) return [];
  const isException = status === 'mismatched' || (status === 'matched' && payment.coveringFile === null);
  const capturedAmount = isCaptured(payment.status) ? payment.amount : 0;
  return [{ ...payment, paymentId: payment.id, capturedAmount, status: isException ? status : null }];
}

async function storeDiscrepancies(
  trx: Db,
  open: OpenDiscrepancy[],
  closings: Closing[],
  now: Date,
): Promise<void> {
  await sql`
    update discrepancies set resolution = given.resolution, resolved_at = ${now}
    from ${closingRows.table(closings)} where discrepancies.id = given.id
  `.execute(trx);
  await sql`
    insert into discrepancies (${openRows.columns}, detected_at)
    select given.*, ${now} from ${openRows.table(open)}
    on conflict (gateway_ref, kind) where resolved_at is null do update
    set (${openRows.columns}) = (select ${openRows.columns} from (select excluded.*) latest)
  `.execute(trx);
}

/** Also adds the payments' totals to changed_totals, to be counted again. */
async function storeExceptions(trx: Db, outcomes: PaymentOutcome[]): Promise<void> {
  await sql`
    with outcomes as (select * from ${outcomeRows.table(outcomes)}),
    removed as (
      delete from check_exceptions where payment_id in (select payment_id from outcomes where status is null)
    ),
    added as (
      insert into check_exceptions (${outcomeRows.columns}) select * from outcomes where status is not null
      on conflict (payment_id) do update set status = excluded.status
    )
    insert into changed_totals (unit_id, day, branch_id, method)
    select distinct unit_id, day, branch_id, method from outcomes
  `.execute(trx);
}
