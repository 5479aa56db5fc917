import { CAUSE_RULES, type DiscrepancyKind, type Ending, expected } from '@merchant-payments/core';
import { type CheckResult, endingOf, type Finding } from '@merchant-payments/core/check-rule';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { rowSource } from '@/lib/database/rows';
import type { Evidence, KnownDiscrepancy, OwnedRow, Owner } from './evidence';

// From the rule's findings to discrepancies: which are new, which go on, and which have ended.

export interface StoredFinding extends Omit<Finding, 'facts' | 'row'>, Owner {
  gatewayRef: string;
  kind: DiscrepancyKind;
  paymentId: string | null;
  facts: string;
  rowNumber: number | null;
}

interface Ended {
  id: string;
  ending: Ending;
  remedyKind: string | null;
  remedyId: string | null;
}

export interface DiscrepancyChanges {
  opened: StoredFinding[];
  continued: (StoredFinding & { id: string })[];
  ended: Ended[];
}

const findingTypes = {
  gatewayRef: 'text',
  kind: 'text',
  subject: 'text',
  unitId: 'uuid',
  branchId: 'uuid',
  mid: 'text',
  paymentId: 'uuid',
  refundId: 'uuid',
  day: 'date',
  cause: 'text',
  facts: 'text',
  unitAmount: 'bigint',
  bankAmount: 'bigint',
  amountAtStake: 'bigint',
  bankStatus: 'text',
  fileNumber: 'integer',
  rowNumber: 'integer',
} as const;
const findingRows = rowSource<StoredFinding>(findingTypes);
const continuedRows = rowSource<DiscrepancyChanges['continued'][number]>({ id: 'uuid', ...findingTypes });
const endedRows = rowSource<Ended>({ id: 'uuid', ending: 'text', remedyKind: 'text', remedyId: 'uuid' });

export function toStored(
  finding: Finding<OwnedRow>,
  gatewayRef: string,
  payment: (Owner & { id: string }) | undefined,
): StoredFinding {
  const { unitId, branchId, mid } = expected(payment ?? finding.row, 'a payment or a row for the finding');
  return {
    gatewayRef,
    unitId,
    branchId,
    mid,
    paymentId: payment?.id ?? null,
    kind: CAUSE_RULES[finding.cause].kind,
    rowNumber: finding.row?.rowNumber ?? null,
    ...finding,
    facts: finding.facts.join(' '),
  };
}

/**
 * A finding stays accepted while one note covers all of its facts, even if it had ended in between.
 * Otherwise it goes on in the open discrepancy of its subject. What one unit wrote never passes to another.
 */
export function planDiscrepancies(evidence: Evidence, result: CheckResult<OwnedRow>): DiscrepancyChanges {
  const changes: DiscrepancyChanges = { opened: [], continued: [], ended: [] };
  const unclaimed = new Set(evidence.discrepancies);
  for (const finding of result.findings) {
    const stored = toStored(finding, evidence.gatewayRef, evidence.ours);
    const candidates = [...unclaimed].filter(
      ({ subject, unitId }) => subject === stored.subject && (unitId ?? stored.unitId) === stored.unitId,
    );
    const known =
      candidates.find((candidate) => accepts(candidate, finding)) ??
      candidates.find(({ isAccepted }) => !isAccepted);
    if (!known) changes.opened.push(stored);
    else {
      unclaimed.delete(known);
      changes.continued.push({
        id: known.id,
        ...stored,
        facts: known.isAccepted ? known.facts : stored.facts,
      });
    }
  }
  for (const known of unclaimed) {
    if (known.hasEnded) continue;
    const { ending, remedy } = endingOf(known, evidence, result);
    changes.ended.push({
      id: known.id,
      ending,
      remedyKind: remedy?.kind ?? null,
      remedyId: remedy?.id ?? null,
    });
  }
  return changes;
}

function accepts({ isAccepted, facts }: KnownDiscrepancy, finding: Finding): boolean {
  const accepted = new Set(isAccepted ? facts.split(' ') : []);
  return finding.facts.every((fact) => accepted.has(fact));
}

export async function openDiscrepancies(trx: Db, findings: StoredFinding[], now: Date): Promise<void> {
  if (findings.length === 0) return;
  await sql`
    insert into discrepancies (${findingRows.columns}, detected_at) select given.*, ${now} from ${findingRows.table(findings)}
  `.execute(trx);
}

// People write to stored discrepancies too. So a check sets its changes to them aside, and makes them at its very end.

export async function beginRevisions(trx: Db): Promise<void> {
  await sql`
    create temporary table revised_discrepancies on commit drop as
    select ${continuedRows.columns}, ending, remedy_kind, remedy_id from discrepancies with no data
  `.execute(trx);
}

export async function setRevisionsAside(
  trx: Db,
  continued: DiscrepancyChanges['continued'],
  ended: Ended[],
): Promise<void> {
  if (continued.length + ended.length === 0) return;
  await sql`
    insert into revised_discrepancies
    select given.*, null::text, null::text, null::uuid from ${continuedRows.table(continued)}
    where not exists (
      select from discrepancies d where d.id = given.id and ended_at is null
        and row(${continuedRows.columns}) is not distinct from row(given.*)
    )
    union all
    select d.*, given.ending, given.remedy_kind, given.remedy_id
    from ${endedRows.table(ended)} join (select ${continuedRows.columns} from discrepancies) d using (id)
  `.execute(trx);
}

/** Locks in the order of ids, as people's changes do, so that the two never deadlock. Gives the units concerned. */
export async function applyRevisions(trx: Db, now: Date): Promise<string[]> {
  await sql`analyze revised_discrepancies`.execute(trx);
  await sql`
    select count(*) from (select from discrepancies where id in (select id from revised_discrepancies) order by id for no key update) locked
  `.execute(trx);
  const { rows } = await sql<{ unitId: string }>`
    with revised as (
      update discrepancies d
      set (${findingRows.columns}, ending, remedy_kind, remedy_id)
          = (select ${findingRows.columns}, ending, remedy_kind, remedy_id from (select r.*) latest),
        ended_at = case when r.ending is not null then ${now}::timestamptz end,
        resolution = coalesce(d.resolution, r.ending),
        resolved_at = coalesce(d.resolved_at, case when r.ending is not null then ${now}::timestamptz end)
      from revised_discrepancies r where r.id = d.id
      returning d.unit_id
    )
    select distinct unit_id from revised where unit_id is not null
  `.execute(trx);
  return rows.map(({ unitId }) => unitId);
}
