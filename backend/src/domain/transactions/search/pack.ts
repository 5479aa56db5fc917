import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, type Day, expected, MAX_SEARCH_LENGTH } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Context } from '@/lib/context';
import { inBatches } from '@/lib/database/batches';
import type { Db } from '@/lib/database/connect';
import type { Tables } from '@/lib/database/tables';
import type { Job } from '@/lib/jobs/job';
import { madeIn } from '../conditions';
import { activeDays } from '../days';
import { CHUNK_SIZE, KEY_END, PAYMENT_KEYS, shortestPackedKey } from './chunks';
import { signatureOf } from './signature';

/** A unit with past days that have changed since the job looked at them. */
interface ChangedUnit {
  unitId: string;
  from: Day;
  to: Day;
  revision: number;
}

interface Keyed {
  id: string;
  at: string;
  keys: string;
  shortestKey: number;
}

const QUIET_MS = 1000;

/** Today is left alone, and so is a unit whose history is still arriving, so that intake pays nothing for search. */
export const packSearchJob: Job = {
  name: 'pack-search',
  cron: '1 0 * * *',
  pollMs: 10_000,
  hasWork: async (context) => (await changedUnits(context)).length > 0,
  run: async (context, { forced, signal }) => {
    const units = forced ? await changedUnits(context) : await quietUnits(context);
    for (const unit of units) {
      for (const day of await daysToPack(context.db, unit)) {
        if (signal.aborted) return;
        await context.db.transaction().execute((trx) => packDay(trx, unit.unitId, day));
      }
      await markSeen(context.db, unit);
    }
  },
};

function changedUnits({ db, clock }: Context): Promise<ChangedUnit[]> {
  return db
    .selectFrom('dailyTotals')
    .select(({ fn }) => [
      'unitId',
      fn.min('day').as('from'),
      fn.max('day').as('to'),
      fn.max('revision').as('revision'),
    ])
    .where(sql<boolean>`needs_packing`)
    .where('day', '<=', addDays(clock.today(), -1))
    .groupBy('unitId')
    .execute();
}

async function quietUnits(context: Context): Promise<ChangedUnit[]> {
  const before = new Map((await changedUnits(context)).map((unit) => [unit.unitId, unit.revision]));
  if (before.size === 0) return [];
  await sleep(QUIET_MS);
  return (await changedUnits(context)).filter((unit) => before.get(unit.unitId) === unit.revision);
}

/** A day that would fit one chunk is as quickly read itself. */
async function daysToPack(db: Db, { unitId, from, to }: ChangedUnit): Promise<Day[]> {
  const { rows } = await sql<{ day: Day }>`
    select day from (${activeDays(unitId, { from, to })}) as days
    where size > ${CHUNK_SIZE} and ${shortestPackedKey(unitId)} is null`.execute(db);
  return rows.map(({ day }) => day);
}

async function packDay(trx: Db, unitId: string, day: Day): Promise<void> {
  await trx.deleteFrom('searchChunks').where('unitId', '=', unitId).where('day', '=', day).execute();
  const payments = trx
    .selectFrom('payments')
    .select([
      'id',
      sql<string>`created_at::text`.as('at'),
      sql<string>`concat_ws(${KEY_END}::text, ${sql.join(PAYMENT_KEYS)})`.as('keys'),
      sql<number>`least(${sql.join(PAYMENT_KEYS.map((key) => sql`octet_length(${key})`))})`.as('shortestKey'),
    ])
    .where('unitId', '=', unitId)
    .where(madeIn({ from: day, to: day }))
    .orderBy('createdAt')
    .orderBy('id');
  let size = 0;
  let shortestKey = MAX_SEARCH_LENGTH;
  for await (const batch of inBatches(trx, payments)) {
    const chunks = Array.from({ length: Math.ceil(batch.length / CHUNK_SIZE) }, (_, index) =>
      chunkOf(unitId, day, batch.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE)),
    );
    await trx.insertInto('searchChunks').values(chunks).execute();
    size += batch.length;
    shortestKey = Math.min(shortestKey, ...batch.map((payment) => payment.shortestKey));
  }
  await trx
    .insertInto('packedDays')
    .values({ unitId, day, size, shortestKey })
    .onConflict((conflict) => conflict.columns(['unitId', 'day']).doUpdateSet({ size, shortestKey }))
    .execute();
}

function chunkOf(unitId: string, day: Day, payments: Keyed[]): Tables['searchChunks'] {
  const last = expected(payments.at(-1), 'the last payment of a chunk');
  const keys = ['', ...payments.map((payment) => payment.keys), ''].join(KEY_END);
  const place = { unitId, day, lastAt: last.at, lastId: last.id };
  return { ...place, size: payments.length, keys, signature: signatureOf(keys) };
}

/** Totals that have changed meanwhile, or that a writer holds, are left for the next run. */
async function markSeen(db: Db, { unitId, from, to, revision }: ChangedUnit): Promise<void> {
  await sql`
    update daily_totals set needs_packing = false where ctid = any(array(
      select ctid from daily_totals
      where needs_packing and unit_id = ${unitId} and day between ${from} and ${to} and revision <= ${revision}
      for no key update skip locked))`.execute(db);
}
