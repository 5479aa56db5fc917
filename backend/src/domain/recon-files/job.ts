import { setTimeout as sleep } from 'node:timers/promises';
import { FILE_LIFE_MS } from '@merchant-payments/core';
import { type Selectable, sql, type Updateable } from 'kysely';
import type { Context } from '@/lib/context';
import { inSnapshot } from '@/lib/database/snapshot';
import type { Tables } from '@/lib/database/tables';
import { unlessTaken } from '@/lib/jobs/exclusively';
import type { Job } from '@/lib/jobs/job';
import { visibleTo } from '@/lib/visibility';
import { writeContents } from './contents';
import { FILE_TEXTS } from './contents/texts';
import { writeListing } from './lists';
import { removeStored, storageFailure, store, storedNames } from './storage';

type QueuedFile = Selectable<Tables['reconFiles']>;

interface Turn {
  signal: AbortSignal;
  /** This server is making no other file, so there is a core to spare. */
  isAlone: boolean;
}

const NAME = 'recon-files';
const MAX_ATTEMPTS = 5;
/** On each server, and never two of one unit, so that a unit with large files holds up nobody's small one. */
const FILES_AT_ONCE = 2;
const LOOK_AGAIN_MS = 250;

export const reconFilesJob: Job = {
  name: NAME,
  pollMs: 10_000,
  run: async (context, { signal }) => {
    await deleteExpired(context);
    const busyUnits = new Set<string>();
    const workers = Array.from({ length: FILES_AT_ONCE }, () => workThroughQueue(context, busyUnits, signal));
    await Promise.allSettled(workers);
    await Promise.all(workers);
    await deleteExpired(context);
  },
};

/** The names are read first, so a draft among them belongs to a file that is still queued, or else to nothing. */
async function deleteExpired({ config, clock, db }: Context): Promise<void> {
  const names = await storedNames(config);
  if (names.length === 0) return;
  const files = await db
    .selectFrom('reconFiles')
    .select(['id', 'status'])
    .where(({ or, eb }) => or([eb('expiresAt', '>', clock.now().toISOString()), eb('status', '=', 'queued')]))
    .execute();
  const live = new Set(files.map((file) => file.id));
  const queued = files.filter((file) => file.status === 'queued');
  for (const name of names)
    if (!live.has(name) && !queued.some(({ id }) => name.startsWith(id))) await removeStored(config, name);
}

async function workThroughQueue(
  context: Context,
  busyUnits: Set<string>,
  signal: AbortSignal,
): Promise<void> {
  const makeOneOf = (unitId: string): Promise<boolean> => {
    busyUnits.add(unitId);
    const make = (): Promise<void> => makeOldest(context, unitId, { signal, isAlone: busyUnits.size === 1 });
    return unlessTaken(context, `${NAME} ${unitId}`, make).finally(() => busyUnits.delete(unitId));
  };
  while (!signal.aborted) {
    const unitIds = await unitsInLine(context);
    if (unitIds.length === 0) return;
    let hasMadeOne = false;
    for (const unitId of unitIds) hasMadeOne ||= !busyUnits.has(unitId) && (await makeOneOf(unitId));
    if (!hasMadeOne) await sleep(LOOK_AGAIN_MS);
  }
}

/** Units with a file queued. The one that has gone longest without being given a file is first. */
async function unitsInLine({ db }: Context): Promise<string[]> {
  const { rows } = await sql<{ unitId: string }>`
    select unit_id from recon_files as queued where status = 'queued' group by unit_id
    order by (select max(expires_at) from recon_files where unit_id = queued.unit_id) nulls first, min(created_at)`.execute(
    db,
  );
  return rows.map((row) => row.unitId);
}

/** A file stays queued until it is finished, so a crash loses nothing. */
async function makeOldest(context: Context, unitId: string, turn: Turn): Promise<void> {
  const file = await claimOldest(context, unitId);
  if (!file) return;
  if (file.attempts > MAX_ATTEMPTS)
    return finish(context, file, { status: 'failed', failure: 'interrupted' });
  try {
    const sizeBytes = await store(context.config, file.id, (path) => write(context, file, path, turn));
    await finish(context, file, { status: 'ready', sizeBytes, expiresAt: context.clock.after(FILE_LIFE_MS) });
  } catch (error) {
    if (!turn.signal.aborted)
      context.log.error({ err: error, fileId: file.id }, 'a reconciliation file was not made');
    const failure = storageFailure(error);
    if (failure) await finish(context, file, { status: 'failed', failure });
  }
}

function claimOldest({ db }: Context, unitId: string): Promise<QueuedFile | undefined> {
  const oldest = db
    .selectFrom('reconFiles')
    .select('id')
    .where('unitId', '=', unitId)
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
function write(
  { db, clock, config }: Context,
  file: QueuedFile,
  path: string,
  { signal, isAlone }: Turn,
): Promise<void> {
  // The embedded database has one connection.
  const spareDb = isAlone && config.DATABASE_URL ? db : undefined;
  return inSnapshot(db, async (snapshot) => {
    const visible = await visibleTo(snapshot, file);
    const period = { from: file.fromDay, to: file.toDay };
    const source = { snapshot, spareDb, visible, period, now: clock.now(), texts: FILE_TEXTS[file.language] };
    if (file.listing) await writeListing(source, file.listing, file.format, path, signal);
    else await writeContents(source, file.format, path, signal);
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
