import { setImmediate } from 'node:timers/promises';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from './connect';

const BATCH_ROWS = sql.lit(2000);

/** Reads a query of any length through a cursor. A transaction reads one query at a time this way. */
export function inBatches<Row, Tables, From extends keyof Tables>(
  transaction: Db,
  query: SelectQueryBuilder<Tables, From, Row>,
): AsyncGenerator<Row[]> {
  return fetchAll(transaction, sql`${query}`, sql<Row>`fetch ${BATCH_ROWS} from batches`);
}

/** The same for one column of text. The database joins each batch, which spares this thread a step for every row. */
export async function* inJoinedBatches(
  transaction: Db,
  query: RawBuilder<unknown>,
  separator: string,
): AsyncGenerator<string> {
  const fetchJoined = sql<{ joined: string }>`
    select string_agg(line, ${separator}) as joined from fetch_lines('batches', ${BATCH_ROWS}) line having count(*) > 0`;
  for await (const rows of fetchAll(transaction, query, fetchJoined)) yield* rows.map((row) => row.joined);
}

async function* fetchAll<Row>(
  transaction: Db,
  query: RawBuilder<unknown>,
  fetchBatch: RawBuilder<Row>,
): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor for ${query}`.execute(transaction);
  let { rows } = await fetchBatch.execute(transaction);
  while (rows.length > 0) {
    // The database works on the next batch while the caller has this one, and may not come back for it.
    const next = fetchBatch.execute(transaction);
    next.catch(() => undefined);
    // The embedded database answers without leaving the event loop, which must still get its turn.
    await setImmediate();
    yield rows;
    ({ rows } = await next);
  }
  await sql`close batches`.execute(transaction);
}
