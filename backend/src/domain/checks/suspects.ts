import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { CHANGED_REFERENCES } from './changes';

/** The rule takes the server's one thread for about 5 ms over this many. */
const SUSPECTS_AT_A_TIME = 500;
const BANK_ROWS_AT_A_TIME = 10_000;

interface Suspect {
  gatewayRef: string;
  rowCount: number;
}

/**
 * The plainly clean case, which is all that never reaches the rule: a payment with no story, on a covered day, whose
 * one row says what we say. A payment of which the bank neither has nor owes a row is passed over too, since there is
 * nothing to compare.
 */
const AGREES = sql`
  not has_story and case
    when r.gateway_ref is null then payment_id is null or not (covered and is_captured)
    when r.succeeded then covered and r.kind = 'payment' and is_captured and r.amount = changed.amount
    else covered and r.kind = 'payment' and not is_captured
  end is true`;

/** The planner takes an empty table to cost nothing, and would open it for each of a million references. */
const hasRow = (table: string, condition: RawBuilder<unknown>): RawBuilder<boolean> =>
  sql`(exists (select from ${sql.table(table)}) and exists (select from ${sql.table(table)} where ${condition}))`;

const IS_OF_PAYMENT = sql`payment_id = changed.payment_id`;
const HAS_STORY = sql`
  ${hasRow('entries', IS_OF_PAYMENT)}
  or ${hasRow('payment_conflicts', IS_OF_PAYMENT)}
  or ${hasRow('check_exceptions', IS_OF_PAYMENT)}
  or ${hasRow('discrepancies', sql`gateway_ref = changed.gateway_ref and ended_at is null`)}`;

/** The row may be repeated in files of overlapping days. A bit for each file, since `count(distinct …)` would sort. */
const IS_ONE_ROW = sql`
  count(*) = 1
  or bit_count(bit_or(1::bigint << f.number % 64)::bit(64)) = count(*) and max(f.from_day) <= min(f.to_day)`;

/** The changed references that the rule must see, in groups small enough to hold in memory with their rows. */
export async function* findSuspects(trx: Db): AsyncGenerator<string[]> {
  // Without `offset 0` the planner expects to ask for few stories, and looks up each instead of hashing them.
  await sql`
    declare suspects no scroll cursor for
    select changed.gateway_ref, count(*) as row_count
    from (select *, ${HAS_STORY} as has_story from (${CHANGED_REFERENCES}) changed offset 0) changed
    left join (bank_rows r join bank_files f on f.number = r.file_number and f.in_force)
      on r.gateway_ref = changed.gateway_ref
    group by changed.gateway_ref
    having not (bool_and(${AGREES}) and (${IS_ONE_ROW}))
  `.execute(trx);
  const fetchSome = sql<Suspect>`fetch ${sql.lit(SUSPECTS_AT_A_TIME)} from suspects`;
  for (let suspects; (suspects = (await fetchSome.execute(trx)).rows).length > 0;) yield* grouped(suspects);
  await sql`close suspects`.execute(trx);
}

function* grouped(suspects: Suspect[]): Generator<string[]> {
  const references: string[] = [];
  let rows = 0;
  for (const { gatewayRef, rowCount } of suspects) {
    references.push(gatewayRef);
    if ((rows += rowCount) < BANK_ROWS_AT_A_TIME) continue;
    rows = 0;
    yield references.splice(0);
  }
  if (references.length > 0) yield references;
}
