import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from './connect';

const BATCH_ROWS = 2000;

/** Reads a query of any length through a cursor. A transaction reads one query at a time this way. */
export async function* inBatches<Row, Tables, From extends keyof Tables>(
  transaction: Db,
  query: RawBuilder<Row> | SelectQueryBuilder<Tables, From, Row>,
): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor for ${query}`.execute(transaction);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from batches`.execute(transaction);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(transaction);
}
