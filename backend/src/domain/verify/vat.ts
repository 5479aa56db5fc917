import { type RawBuilder, sql } from 'kysely';
import { PAYMENT_FEE_VAT } from '@/domain/ledger/vat';
import { UNFINISHED_REPRICINGS } from './corrections';

const vatOfDays = sql`
  select format('The VAT of %s for %s on %s differs from that of its payments by %s', mid, method, day, sum(fee_vat))
  from (
    select branch_id, day, method, fee_vat from daily_totals
    union all
    select branch_id, day, method, -sum(${PAYMENT_FEE_VAT}) from payments where vat_percent is not null group by 1, 2, 3
  ) as stored_less_raw join branches on branches.id = branch_id
  group by mid, method, day having sum(fee_vat) <> 0`;

const vatOfPayouts = sql`
  select format('The payouts of %s differ from its daily totals by: fees %s, VAT %s', mid, sum(fees), sum(fee_vat))
  from (
    select branch_id, fee_total as fees, fee_vat from payout_lines
    union all select branch_id, fee_total, fee_vat from open_lines
    union all select branch_id, fee, fee_vat from entries
    union all select branch_id, -difference, vat_change from ${UNFINISHED_REPRICINGS}
    union all select branch_id, -fees, -fee_vat from branch_totals join ledgers using (unit_id) where day >= payouts_from
  ) as booked_less_daily join branches on branches.id = branch_id
  group by mid having (sum(fees), sum(fee_vat)) <> (0, 0)`;

export const VAT_CHECKS: RawBuilder<unknown>[] = [vatOfDays, vatOfPayouts];
