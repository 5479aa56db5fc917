import { FILE_LIFE_MS } from '@merchant-payments/core';
import type { Selectable, Updateable } from 'kysely';
import type { Context } from '@/lib/context';
import { inSnapshot } from '@/lib/database/snapshot';
import type { Tables } from '@/lib/database/tables';
import { exclusively } from '@/lib/jobs/exclusively';
import type { Job } from '@/lib/jobs/job';
import { visibleTo } from '@/lib/visibility';
import { writeContents } from './contents';
import { FILE_TEXTS } from './contents/texts';
import { removeStored, storageFailure, store, storedNames } from './storage';

type QueuedFile = Selectable<Tables['reconFiles']>;

const NAME = 'recon-files';
const MAX_ATTEMPTS = 5;

/** One file at a time among all servers, so that files never take more than one core of the database. */
export const reconFilesJob: Job = {
  name: NAME,
  pollMs: 10_000,
  run: async (context, { signal }) => {
    await exclusively(context, NAME, () => deleteExpired(context));
    while (!signal.aborted && (await exclusively(context, NAME, () => makeOldest(context, signal))));
  },
};

/** Nothing is being written while this runs, so whatever is not a live file can go. */
async function deleteExpired({ config, clock, db }: Context): Promise<void> {
  const names = await storedNames(config);
  if (names.length === 0) return;
  const live = await db
    .selectFrom('reconFiles')
    .select('id')
    .where('expiresAt', '>', clock.now().toISOString())
    .execute();
  const kept = new Set(live.map((file) => file.id));
  for (const name of names) if (!kept.has(name)) await removeStored(config, name);
}

/** False if the queue was empty. A file stays queued until it is finished, so a crash loses nothing. */
async function makeOldest(context: Context, signal: AbortSignal): Promise<boolean> {
  const file = await claimOldest(context);
  if (!file) return false;
  if (file.attempts > MAX_ATTEMPTS) {
    await finish(context, file, { status: 'failed', failure: 'interrupted' });
    return true;
  }
  try {
    const sizeBytes = await store(context.config, file.id, (path) => write(context, file, path, signal));
    await finish(context, file, { status: 'ready', sizeBytes, expiresAt: context.clock.after(FILE_LIFE_MS) });
  } catch (error) {
    if (!signal.aborted)
      context.log.error({ err: error, fileId: file.id }, 'a reconciliation file was not made');
    const failure = storageFailure(error);
    if (failure) await finish(context, file, { status: 'failed', failure });
  }
  return true;
}

function claimOldest({ db }: Context): Promise<QueuedFile | undefined> {
  const oldest = db
    .selectFrom('reconFiles')
    .select('id')
    .where('status', '=', 'queued')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(1);
  return db
    .updateTable('reconFiles')
    .set((expression) => ({ attempts: expression('attempts', '+', 1) }))
    .where('id', '=', oldest)
    .returningAll()
    .executeTakeFirst();
}

/** Every sheet is read from one snapshot, so that they agree with each other whatever arrives meanwhile. */
function write({ db, clock }: Context, file: QueuedFile, path: string, signal: AbortSignal): Promise<void> {
  return inSnapshot(db, async (snapshot) => {
    const visible = await visibleTo(snapshot, file);
    const period = { from: file.fromDay, to: file.toDay };
    const source = { snapshot, visible, period, now: clock.now(), texts: FILE_TEXTS[file.language] };
    await writeContents(source, file.format, path, signal);
  });
}

async function finish(
  { db, events }: Context,
  { id, unitId, branchId }: QueuedFile,
  outcome: Updateable<Tables['reconFiles']>,
): Promise<void> {
  await db
    .updateTable('reconFiles')
    .set(outcome)
    .where('id', '=', id)
    .where('status', '=', 'queued')
    .execute();
  events.emit('changed', { topic: 'recon-files', unitId, branchId });
}
