import { setImmediate } from 'node:timers/promises';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from './connect';

const BATCH_ROWS = 1000;

/** Reads a query of any length through a cursor. A transaction reads one query at a time this way. */
export async function* inBatches<Row, Tables, From extends keyof Tables>(
  transaction: Db,
  query: RawBuilder<Row> | SelectQueryBuilder<Tables, From, Row>,
): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor for ${query}`.execute(transaction);
  const fetchBatch = sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from batches`;
  let { rows } = await fetchBatch.execute(transaction);
  while (rows.length > 0) {
    // The database works on the next batch while the caller has this one, and may not come back for it.
    const next = fetchBatch.execute(transaction);
    next.catch(() => undefined);
    await setImmediate();
    yield rows;
    ({ rows } = await next);
  }
  await sql`close batches`.execute(transaction);
}
