import { type RawBuilder, sql } from 'kysely';
import { MIDNIGHT } from '../days';
import type { Path } from '../paths';
import { bitsOf } from './signature';

// A chunk is a run of a day's payments with their keys as one text, and a signature of that text. A search reads only
// the payments of chunks that hold what it looks for, and whole days that are not packed, so it is never stale.

export const CHUNK_SIZE = 100;
/** Stands before and after each key in a chunk. No key holds one. */
export const KEY_END = '\n';

/** A payment's order ID and reference, as a search compares them. Most are plain already, and are spared the function. */
export const PAYMENT_KEYS = ['order_key', 'ref_key'].map((name) => {
  const key = sql.id('payments', name);
  return sql`(case when octet_length(${key}) = length(${key}) then ${key} else plain_letters(${key}) end)`;
});

/** In bytes, for a day of `activeDays` named `days`. Null unless the day's chunks hold all of its payments. */
export function shortestPackedKey(unitId: string): RawBuilder<number | null> {
  return sql`(
    select shortest_key from packed_days where unit_id = ${unitId} and packed_days.day = days.day and packed_days.size = days.size)`;
}

export type Extent = 'part' | 'whole';

/** A query for the runs of that day's payments that may hold the key, newest first. */
function runsWith(unitId: string, key: string, extent: Extent): RawBuilder<unknown> {
  const text = extent === 'whole' ? KEY_END + key + KEY_END : key;
  const mayHold =
    extent === 'whole' ? sql`shortest_key <= ${Buffer.byteLength(key)}` : sql`shortest_key is not null`;
  const hasBits = bitsOf(text).map((bit) => sql`get_bit(signature, ${sql.lit(bit)}) = 1`);
  return sql`
    select runs.* from (select ${shortestPackedKey(unitId)} as shortest_key offset 0) as state, lateral (
      select ${MIDNIGHT} + interval '24 hours' as last_at, '00000000-0000-0000-0000-000000000000'::uuid as last_id, days.size
      where shortest_key is null
      union all (
        select last_at, last_id, size from search_chunks
        where ${mayHold} and unit_id = ${unitId} and day = days.day
          and case when ${sql.join([...hasBits, sql`true`], sql` and `)} then strpos(keys, ${text}) > 0 end
        order by last_at desc, last_id desc)
      offset 0
    ) as runs`;
}

export function byChunks(unitId: string, key: string, extent: Extent): Path {
  const runs = runsWith(unitId, key, extent);
  const rows = sql`
    select payments.* from (${runs}) as runs, lateral (
      select * from payments
      where unit_id = ${unitId} and created_at >= ${MIDNIGHT} and (created_at, id) <= (runs.last_at, runs.last_id)
      order by created_at desc, id desc limit runs.size
    ) as payments`;
  return { rows, isOrdered: true, knowsBranch: false, runs: { sizes: runs, usualSize: CHUNK_SIZE } };
}
