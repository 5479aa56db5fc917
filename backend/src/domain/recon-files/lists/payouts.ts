import { dayOf, vietnamTime } from '@merchant-payments/core';
import type { FiltersOf, Settlement, SettlementItem } from '@merchant-payments/core/api';
import { listPayoutItems, totalPayoutItems } from '@/domain/payouts/items';
import { everyPayout, totalPayouts } from '@/domain/payouts/list';
import { pagesOf } from '@/lib/database/paging';
import { branchColumns } from '../contents/branches';
import { type RecordColumn, sheetOfRecords } from '../contents/columns';
import { PAYOUT_COLUMNS } from '../contents/payouts';
import type { Source } from '../contents/source';
import type { Listed } from './listed';

/** A held balance is carried into a later payout, so in one column with the amounts due it would count twice. */
const DUE: RecordColumn<Settlement>[] = [
  {
    name: 'amount_due',
    kind: 'number',
    width: 18,
    cell: (row) => (row.status === 'held' ? 0 : row.amountDue),
  },
  { name: 'held', kind: 'number', width: 16, cell: (row) => (row.status === 'held' ? row.amountDue : 0) },
  { name: 'expected_date', kind: 'day', width: 14, cell: (row) => row.expectedOn },
];

export async function listedPayouts(source: Source, filters: FiltersOf<'payouts'>): Promise<Listed> {
  const { snapshot, visible, texts, now } = source;
  const { place, figures, outcome } = PAYOUT_COLUMNS;
  const terms = figures.filter(({ name }) => name !== 'amount_due');
  const columns = [...place, ...(await branchColumns(source)), ...terms, ...DUE, ...outcome];
  return {
    sheet: sheetOfRecords<Settlement>(texts, 'payouts', columns, () =>
      everyPayout(snapshot, visible, filters, dayOf(now)),
    ),
    totals: async () => {
      const { count, amountDue } = await totalPayouts(snapshot, visible, filters, dayOf(now));
      return { count, amount_due: amountDue };
    },
  };
}

const ITEM_COLUMNS: RecordColumn<SettlementItem>[] = [
  { name: 'type', kind: { words: 'itemKinds' }, width: 22, cell: (row) => row.kind ?? row.type },
  { name: 'date', kind: 'day', width: 12, cell: (row) => dayOf(row.at) },
  { name: 'time', kind: 'time', width: 10, cell: (row) => vietnamTime(row.at).slice(11, 19) },
  { name: 'order_id', kind: 'text', width: 24, cell: (row) => row.orderId },
  { name: 'gateway_ref', kind: 'text', width: 26, cell: (row) => row.gatewayRef },
  { name: 'amount', kind: 'number', width: 16, cell: (row) => row.amount },
  { name: 'fee', kind: 'number', width: 14, cell: (row) => row.fee },
  { name: 'net', kind: 'number', width: 16, cell: (row) => row.net },
  { name: 'reason', kind: 'text', width: 40, cell: (row) => row.reason },
];

export async function listedPayoutItems(
  source: Source,
  { settlementId, ...filters }: FiltersOf<'payout_items'>,
): Promise<Listed> {
  const { snapshot, visible, texts, now } = source;
  const columns = [...ITEM_COLUMNS, ...(await branchColumns(source))];
  return {
    sheet: sheetOfRecords<SettlementItem>(texts, 'payout_items', columns, () =>
      pagesOf((paging) =>
        listPayoutItems(snapshot, visible, settlementId, { ...filters, ...paging }, dayOf(now)),
      ),
    ),
    totals: () => totalPayoutItems(snapshot, visible, settlementId, filters, dayOf(now)),
  };
}
