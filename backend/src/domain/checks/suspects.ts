import { CAPTURED_STATUSES } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';

const SUSPECTS_AT_A_TIME = 1000;
const BANK_ROWS_AT_A_TIME = 10_000;

interface Suspect {
  gatewayRef: string;
  rowCount: number;
}

const IS_CAPTURED = sql`(p.status = any (${CAPTURED_STATUSES}::text[]))`;

/** Bits add up without a carry only if they differ. `count(distinct …)` would make the whole query sort. */
const FILE_BIT = sql`1::bigint << file_number % 62`;
const IS_EACH_FROM_ANOTHER_FILE = sql`sum(${FILE_BIT}) = bit_or(${FILE_BIT})`;

/**
 * The plainly clean case, which is all that never reaches the rule: a payment with no story, on a covered day, whose
 * one row says what we say. The row may be repeated in files of overlapping days. A payment of which the bank
 * neither has nor owes a row is passed over too, since there is nothing to compare.
 */
const IS_PLAINLY_CLEAN = sql`
  case
    when bank.row_count is null then p.id is null or not (seen.covered and ${IS_CAPTURED})
    when bank.succeeded then seen.covered and bank.is_one_payment_row and ${IS_CAPTURED} and bank.amount = p.amount
    else seen.covered and bank.is_one_payment_row and not ${IS_CAPTURED}
  end is true
  and not exists (select from entries where payment_id = p.id)
  and not exists (select from payment_conflicts where payment_id = p.id)
  and not exists (select from check_exceptions where payment_id = p.id)
  and not exists (select from discrepancies d where d.gateway_ref = changed.gateway_ref and ended_at is null)`;

/** The changed references that the rule must see, in groups small enough to hold in memory with their rows. */
export async function* findSuspects(trx: Db): AsyncGenerator<string[]> {
  await sql`
    declare suspects no scroll cursor for
    select gateway_ref, coalesce(bank.row_count, 0) as row_count
    from changed_references changed
    left join (
      select gateway_ref, count(*) as row_count, max(amount) as amount, bool_and(succeeded) as succeeded,
        bool_and(kind = 'payment') and min(amount) = max(amount) and bool_and(succeeded) = bool_or(succeeded)
          and ${IS_EACH_FROM_ANOTHER_FILE} and max(f.from_day) <= min(f.to_day) as is_one_payment_row
      from changed_references
      join bank_rows r using (gateway_ref)
      join bank_files f on f.number = r.file_number and f.in_force
      group by gateway_ref
    ) bank using (gateway_ref)
    left join payments p using (gateway_ref)
    left join checked_totals seen using (unit_id, day, branch_id, method)
    where not (${IS_PLAINLY_CLEAN})
  `.execute(trx);
  const fetchSome = sql<Suspect>`fetch ${sql.lit(SUSPECTS_AT_A_TIME)} from suspects`;
  for (let suspects; (suspects = (await fetchSome.execute(trx)).rows).length > 0;) yield* grouped(suspects);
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
