import { type RawBuilder, sql } from 'kysely';
import { LINE_AMOUNT_DUE } from './terms';

/**
 * For a lateral join: the `day` and `amount` of a branch's held balance after its final payouts up to a day, or no row.
 * That is its latest line if that payout is held, since any later line would have carried the balance in.
 */
export function heldBalanceOf(
  branchId: RawBuilder<unknown>,
  through: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`(
    select day, amount from (
      select payout_id, day, ${LINE_AMOUNT_DUE} as amount from payout_lines
      where payout_lines.branch_id = ${branchId} and day <= ${through} order by day desc limit 1
    ) as latest
    where amount <> 0 and (select amount_due from payouts where id = latest.payout_id) < 0)`;
}
