import { id, type Page, time } from '@merchant-payments/core/api';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import { refuse } from '../errors';

export interface Paging {
  cursor?: string | undefined;
  limit: number;
}

/** The sort key of the last row of the page before, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  const parsed = key.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  return parsed.success
    ? parsed.data
    : refuse('invalid_request', { field: 'cursor', problem: 'is not from this list' });
}

/** Makes a page from up to `limit + 1` rows: the extra one shows that more follow. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => string[]): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(keyOf(last).join(' ')).toString('base64url') : null };
}

const ROWS_PER_PAGE = 1000;

/** All rows of a list, a page at a time. */
export async function* pagesOf<Row>(read: (paging: Paging) => Promise<Page<Row>>): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit: ROWS_PER_PAGE });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export const timeAndId = z.tuple([time, id]);
/** Of a search, which gives its exact matches first. */
export const exactnessTimeAndId = z.tuple([z.stringbool(), time, id]);

/** A page of a query, newest first. `table` has `id` and the time column, and the query selects both. */
export async function newestFirst<Tables, From extends keyof Tables, Row extends { id: string }>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { cursor, limit }: Paging,
  table: From & string,
  timeField = 'createdAt' as keyof Row & string,
): Promise<Page<Row>> {
  const after = readCursor(cursor, timeAndId);
  const [timeColumn, idColumn] = [sql.ref(`${table}.${timeField}`), sql.ref(`${table}.id`)];
  const rest = after
    ? query.where(
        sql<boolean>`(${timeColumn}, ${idColumn}) < (${new Date(after[0])}::timestamptz, ${after[1]}::uuid)`,
      )
    : query;
  const rows = await rest
    .orderBy(timeColumn, 'desc')
    .orderBy(idColumn, 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows as Row[], limit, (row) => [row[timeField] as string, row.id]);
}
