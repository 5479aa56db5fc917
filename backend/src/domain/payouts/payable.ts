import { type Day, expected } from '@merchant-payments/core';
import type { Page, PayableSettlement, Settlement } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { rowSource } from '@/lib/database/rows';
import type { ProviderVisibility } from '@/lib/visibility';
import { listPayouts, type PayoutFilter } from './list';
import { payeeIdOf } from './payees';

type Payee = Omit<PayableSettlement, keyof Settlement>;

const payoutRows = rowSource<Pick<Settlement, 'id' | 'unitId' | 'branchId' | 'transferId'>>({
  id: 'uuid',
  unitId: 'uuid',
  branchId: 'uuid',
  transferId: 'uuid',
});

/** A payout in a transfer names that transfer's account, even if the branch has another one now. */
export async function listPayable(
  db: Db,
  visible: ProviderVisibility,
  filter: PayoutFilter,
  today: Day,
): Promise<Page<PayableSettlement>> {
  const page = await listPayouts(db, visible, filter, today);
  const { rows } = await sql<Payee & { id: string }>`
    select given.id, units.name as unit_name, mid, coalesce(transfers.bank_account, branches.bank_account) as bank_account
    from ${payoutRows.table(page.items)}
    join units on units.id = given.unit_id
    left join branches on branches.id = ${payeeIdOf('given')}
    left join transfers on transfers.id = given.transfer_id`.execute(db);
  const payees = new Map(rows.map((row) => [row.id, row]));
  const items = page.items.map((payout) => ({
    ...payout,
    ...expected(payees.get(payout.id), 'a unit for a payout'),
  }));
  return { ...page, items };
}
