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

/** Whether the chunks of a day of `activeDays`, named `days`, hold all of its payments. */
export function isPacked(unitId: string): RawBuilder<boolean> {
  return sql`exists (
    select from packed_days where unit_id = ${unitId} and packed_days.day = days.day and packed_days.size = days.size)`;
}

/** A query for the runs of that day's payments that may hold the text, newest first. */
function runsWith(unitId: string, text: string): RawBuilder<unknown> {
  const hasBits = bitsOf(text).map((bit) => sql`get_bit(signature, ${sql.lit(bit)}) = 1`);
  return sql`
    select runs.* from (select ${isPacked(unitId)} as is_packed offset 0) as state, lateral (
      select ${MIDNIGHT} + interval '24 hours' as last_at, '00000000-0000-0000-0000-000000000000'::uuid as last_id, days.size
      where not is_packed
      union all (
        select last_at, last_id, size from search_chunks
        where is_packed and unit_id = ${unitId} and day = days.day
          and case when ${sql.join([...hasBits, sql`true`], sql` and `)} then strpos(keys, ${text}) > 0 end
        order by last_at desc, last_id desc)
      offset 0
    ) as runs`;
}

export function byChunks(unitId: string, text: string): Path {
  const runs = runsWith(unitId, text);
  const rows = sql`
    select payments.* from (${runs}) as runs, lateral (
      select * from payments
      where unit_id = ${unitId} and created_at >= ${MIDNIGHT} and (created_at, id) <= (runs.last_at, runs.last_id)
      order by created_at desc, id desc limit runs.size
    ) as payments`;
  return { rows, isOrdered: true, knowsBranch: false, runs: { sizes: runs, usualSize: CHUNK_SIZE } };
}
