import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { isStaleWrite } from '@/lib/database/failures';
import { inSameSnapshot } from '@/lib/database/snapshot';
import type { Job } from '@/lib/jobs/job';
import { CHECK_JOB, discardAbandonedLoads, hasUncheckedFile } from './bank-files';
import { noteChanges } from './changes';
import { gatherEvidence } from './evidence';
import { applyRevisions, beginRevisions } from './findings';
import { countDaysAgain, type Outcomes, outcomesOf, recordOutcomes } from './outcomes';
import { findSuspects } from './suspects';

const MAX_ATTEMPTS = 5;

export const autoCheck: Job = {
  name: CHECK_JOB,
  cron: '0 2 * * *',
  // The server that took a file or a correction checks it at once. This finds the work of one that died first.
  pollMs: 5000,
  hasWork: async (context) => (await hasUncheckedFile(context)) || hasUrgentEvent(context.db),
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

/** A refund that has succeeded is routine, and waits for the next file or the night. */
async function hasUrgentEvent(db: Db): Promise<boolean> {
  const { rows } = await sql`select from check_queue where event <> 'refund' limit 1`.execute(db);
  return rows.length > 0;
}

/**
 * A check sees both sides as of one instant, and its results appear all at once.
 * It starts again if someone resolved a discrepancy, or withdrew a file, that it was about to write.
 */
async function checkUntilCommitted(context: Context): Promise<Set<string>> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await context.db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((trx) => check(context, trx));
    } catch (error) {
      if (!isStaleWrite(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

async function check({ db, clock, config }: Context, trx: Db): Promise<Set<string>> {
  const now = clock.now();
  // Room to hash a million references, a plan made for reading the cursor to its end, and small samples to plan by.
  await sql`
    select set_config('work_mem', '128MB', true), set_config('cursor_tuple_fraction', '1', true),
      set_config('default_statistics_target', '10', true)
  `.execute(trx);
  await noteChanges(trx);
  await beginRevisions(trx);
  // The embedded database has one connection.
  const changedUnits = config.DATABASE_URL
    ? await inSameSnapshot(db, trx, (reader) => checkSuspects(trx, reader, now))
    : await checkSuspects(trx, trx, now);
  // An event that was queued after the snapshot is not seen, and stays.
  await sql`delete from check_queue`.execute(trx);
  return new Set([...changedUnits, ...(await countDaysAgain(trx)), ...(await applyRevisions(trx, now))]);
}

/** While `trx` stores what came of one group of references, `reader` gathers the next and the rule works on it. */
async function checkSuspects(trx: Db, reader: Db, now: Date): Promise<Set<string>> {
  const changedUnits = new Set<string>();
  const record = async (outcomes: Outcomes | undefined): Promise<void> => {
    if (outcomes) for (const unitId of await recordOutcomes(trx, outcomes, now)) changedUnits.add(unitId);
  };
  let unrecorded: Outcomes | undefined;
  for await (const references of findSuspects(trx)) {
    const both = [gatherEvidence(reader, references).then(outcomesOf), record(unrecorded)] as const;
    // If one fails, no statement of the other may follow the rollback.
    await Promise.allSettled(both);
    [unrecorded] = await Promise.all(both);
  }
  await record(unrecorded);
  return changedUnits;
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
