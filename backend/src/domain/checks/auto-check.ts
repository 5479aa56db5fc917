import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { isStaleWrite } from '@/lib/database/failures';
import type { Job } from '@/lib/jobs/job';
import { CHECK_JOB, discardAbandonedLoads, hasUncheckedFile } from './bank-files';
import { findSuspects } from './changes';
import { gatherEvidence } from './evidence';
import { recordOutcomes } from './outcomes';

const MAX_ATTEMPTS = 5;

export const autoCheck: Job = {
  name: CHECK_JOB,
  cron: '0 2 * * *',
  // The server that took a file checks it at once. This finds a file whose server died first.
  pollMs: 5000,
  hasWork: hasUncheckedFile,
  run: async (context) => {
    await discardAbandonedLoads(context);
    // Too small a table for autovacuum to keep up with, and a wrong guess of its size ruins the check's plan.
    await sql`analyze (skip_locked) bank_files`.execute(context.db);
    const changedUnits = await checkUntilCommitted(context);
    await clearCheckedTotals(context.db);
    for (const unitId of changedUnits)
      context.events.emit('changed', { topic: 'checks', unitId, branchId: null });
  },
};

/**
 * A check sees both sides as of one instant, and its results appear all at once.
 * It starts again if someone resolved a discrepancy, or withdrew a file, that it was about to write.
 */
async function checkUntilCommitted({ db, clock }: Context): Promise<Set<string>> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((trx) => check(trx, clock.now()));
    } catch (error) {
      if (!isStaleWrite(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

async function check(trx: Db, now: Date): Promise<Set<string>> {
  // Room to hash a million references, and a plan made for reading the cursor to its end.
  await sql`select set_config('work_mem', '128MB', true), set_config('cursor_tuple_fraction', '1', true)`.execute(
    trx,
  );
  const changedUnits = new Set<string>();
  for await (const references of findSuspects(trx)) {
    const evidence = await gatherEvidence(trx, references);
    for (const unitId of await recordOutcomes(trx, evidence, now)) changedUnits.add(unitId);
  }
  for (const unitId of await countAgain(trx)) changedUnits.add(unitId);
  return changedUnits;
}

/** Counts come from the day's totals and its exceptions. No payment is read. */
async function countAgain(trx: Db): Promise<string[]> {
  const { rows } = await sql<{ unitId: string }>`
    with counted as (
      update checked_totals seen
      set (matched_count, matched_amount, mismatched_count, mismatched_amount) = (
        select
          case when seen.covered then t.success_count + t.failed_count + t.cancelled_count - e.mismatched_count
            else e.matched_count end,
          case when seen.covered then t.gross - e.mismatched_amount else e.matched_amount end,
          e.mismatched_count, e.mismatched_amount
        from daily_totals t, lateral (
          select count(*) filter (where status = 'matched') as matched_count,
            count(*) filter (where status = 'mismatched') as mismatched_count,
            coalesce(sum(captured_amount) filter (where status = 'matched'), 0) as matched_amount,
            coalesce(sum(captured_amount) filter (where status = 'mismatched'), 0) as mismatched_amount
          from check_exceptions
          where (unit_id, day, branch_id, method) = (t.unit_id, t.day, t.branch_id, t.method)
        ) e
        where (t.unit_id, t.day, t.branch_id, t.method) = (seen.unit_id, seen.day, seen.branch_id, seen.method)
      )
      where (unit_id, day, branch_id, method) in (select unit_id, day, branch_id, method from changed_totals)
      returning unit_id
    )
    select distinct unit_id from counted
  `.execute(trx);
  return rows.map((row) => row.unitId);
}

/** Apart from the check and past locked rows, so that no payment ever waits for it. What it misses is not read again. */
async function clearCheckedTotals(db: Db): Promise<void> {
  await sql`
    update daily_totals set needs_check = false
    where (unit_id, day, branch_id, method) in (
      select unit_id, day, branch_id, method
      from daily_totals t join checked_totals using (unit_id, day, branch_id, method, revision)
      where t.needs_check
      for update of t skip locked
    )
  `.execute(db);
}
