import { dayOf, sumMoney } from '@merchant-payments/core';
import type { ParsedInput, RecordedResults, ResultRow } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { arrayOf } from '@/lib/database/rows';
import { type Change, changeTransfers } from './change';
import { CODE_OF_TRANSFER, codeIn } from './memo';
import {
  type Paid,
  readStandings,
  recordPaid,
  recordReturned,
  type Returned,
  type Standing,
} from './outcomes';
import { restoreTransfers } from './restore';
import { NO_CODE, repeatProblem, resultProblem, RowProblems, UNKNOWN_TRANSFER } from './row-problems';
import { HAS_TRANSFER_STATUS } from './select';

/** One transaction: a wrong row, or a kill at any point, records nothing. The same file again changes nothing. */
export function recordResults(
  context: Context,
  { rows, dryRun, restore }: ParsedInput<'POST /provider/transfer-results'>['body'],
): Promise<RecordedResults> {
  return changeTransfers(context, async (change) => {
    if (!dryRun) return record(context, change, rows, restore);
    await sql`savepoint dry_run`.execute(change.trx);
    const results = await record(context, { ...change, unitIds: new Set() }, rows, restore);
    await sql`rollback to dry_run`.execute(change.trx);
    return results;
  });
}

async function record(
  context: Context,
  change: Change,
  rows: ResultRow[],
  restore: boolean,
): Promise<RecordedResults> {
  const problems = new RowProblems();
  const byCode = rowsByCode(rows, problems);
  const codes = arrayOf('text', [...byCode.keys()]);
  const known = await readStandings(change.trx, sql`${CODE_OF_TRANSFER} = any(${codes})`);
  const transfers = new Map(known.map((transfer) => [transfer.code, transfer]));

  const paid: (Paid & { amount: number })[] = [];
  const returned: Returned[] = [];
  const lost: ResultRow[] = [];
  for (const [code, row] of byCode) {
    const transfer = transfers.get(code);
    if (!transfer) {
      if (problems.check(row, restore ? undefined : UNKNOWN_TRANSFER)) lost.push(row);
    } else if (problems.check(row, resultProblem(transfer, row, dayOf(change.now)))) {
      const [{ id, amount, paidOn, returnedAt }, { result }] = [transfer, row];
      if (result.status === 'paid' && !paidOn) paid.push({ id, amount, ...result });
      if (result.status === 'returned' && !returnedAt) returned.push({ id, ...result });
    }
  }
  problems.refuseIfAny();

  await recordPaid(change, paid);
  await recordReturned(change, returned);
  const restored = await restoreTransfers(context, change, lost);
  return {
    paid: paid.length,
    paidAmount: sumMoney(paid.map(({ amount }) => amount)),
    returned: returned.length,
    unchanged: rows.length - paid.length - returned.length - restored.length,
    stillInTransit: await countInTransit(change.trx, known),
    restored,
  };
}

function rowsByCode(rows: ResultRow[], problems: RowProblems): Map<string, ResultRow> {
  const byCode = new Map<string, ResultRow>();
  for (const row of rows) {
    const code = codeIn(row.memo);
    const first = code && byCode.get(code);
    if (!code) problems.check(row, NO_CODE);
    else if (first) problems.check(row, repeatProblem(first, row));
    else byCode.set(code, row);
  }
  return byCode;
}

async function countInTransit(db: Db, named: Standing[]): Promise<number> {
  const runIds = [...new Set(named.flatMap(({ runId }) => runId ?? []))];
  const { count } = await db
    .selectFrom('transfers')
    .select(sql<number>`count(*)`.as('count'))
    .where(sql<boolean>`run_id = any(${arrayOf('uuid', runIds)})`)
    .where(HAS_TRANSFER_STATUS.in_transit)
    .executeTakeFirstOrThrow();
  return count;
}
