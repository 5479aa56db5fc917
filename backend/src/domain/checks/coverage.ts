import { type RawBuilder, sql } from 'kysely';

type Sql = RawBuilder<unknown>;

/** The number of the latest file that should list a payment, or a refund, of that day, MID and method. */
export function coveringFile(of: 'payment' | 'refund', day: Sql, mid: Sql, method: Sql): Sql {
  return sql`(
    select max(f.number) from bank_files f
    where f.in_force and daterange(f.from_day, f.to_day, '[]') @> ${day} and (f.lists_refunds or ${sql.lit(of === 'payment')})
      and (f.mid is null or f.mid = ${mid}) and (f.methods is null or ${method} = any (f.methods)))`;
}
