import {
  ACTIVITY_TERMS,
  type Day,
  dayOf,
  type PayoutFigures,
  sumMoney,
  sumOfTerms,
} from '@merchant-payments/core';
import type { Settlement } from '@merchant-payments/core/api';
import { listPayouts } from '@/domain/payouts/list';
import { payoutStatement } from '@/domain/payouts/statement';
import type { PackedRows } from '@/lib/spreadsheets/packed-rows';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import { within } from '@/lib/visibility';
import { type FileColumn, type RecordColumn, sheetOfRecords } from './columns';
import type { Source } from './source';

/** A line of a statement: the balance before it + netPayable + adjustments − transfer = balance. */
interface Line extends Partial<Omit<Settlement, 'periodDate'>> {
  type: 'opening_balance' | 'payout' | 'closing_balance';
  periodDate: Day;
  branch?: { mid: string; name: string };
  transfer?: number;
  balance: number;
}

const PAGE_SIZE = 1000;

const FIGURE_NAMES: Record<keyof PayoutFigures, FileColumn['name']> = {
  grossSuccess: 'gross',
  feeTotal: 'fees',
  refundTotal: 'refunds',
  netPayable: 'net_payable',
  adjustments: 'adjustments',
  carriedIn: 'carried_in',
  amountDue: 'amount_due',
};

const FIGURE_COLUMNS = Object.entries(FIGURE_NAMES).map(([figure, name]): RecordColumn<Line> => ({
  name,
  kind: 'number',
  width: 18,
  cell: (line) => line[figure as keyof PayoutFigures],
}));

const COLUMNS: RecordColumn<Line>[] = [
  { name: 'type', kind: { words: 'lineTypes' }, width: 17, cell: (line) => line.type },
  { name: 'date', kind: 'day', width: 12, cell: (line) => line.periodDate },
  {
    name: 'scope',
    kind: { words: 'scopes' },
    width: 14,
    cell: (line) => (line.partOfAggregate ? 'part_of_hq' : line.scope),
  },
  { name: 'mid', kind: 'text', width: 17, cell: (line) => line.branch?.mid },
  { name: 'branch', kind: 'text', width: 24, cell: (line) => line.branch?.name },
  ...FIGURE_COLUMNS,
  { name: 'transfer', kind: 'number', width: 18, cell: (line) => line.transfer },
  { name: 'balance', kind: 'number', width: 16, cell: (line) => line.balance },
  { name: 'status', kind: { words: 'payoutStatuses' }, width: 10, cell: (line) => line.status },
  {
    name: 'final',
    kind: { words: 'answers' },
    width: 7,
    cell: (line) => line.status && (line.final ? 'yes' : 'no'),
  },
  { name: 'paid_date', kind: 'day', width: 12, cell: (line) => line.paidAt && dayOf(line.paidAt) },
  { name: 'bank_ref', kind: 'text', width: 24, cell: (line) => line.bankRef },
];

/** At most one for each branch and day, so they fit in memory. */
async function payoutsOldestFirst({ snapshot, visible, period, now }: Source): Promise<Settlement[]> {
  const payouts: Settlement[] = [];
  let cursor: string | undefined;
  do {
    const page = await listPayouts(snapshot, visible, { ...period, cursor, limit: PAGE_SIZE }, dayOf(now));
    payouts.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return payouts.reverse();
}

async function* statementLines(source: Source): AsyncGenerator<Line[]> {
  const { snapshot, visible, period, now } = source;
  const { openingBalance, closingBalance } = await payoutStatement(snapshot, visible, period, dayOf(now));
  const branches = await snapshot
    .selectFrom('branches')
    .select(['id', 'mid', 'name'])
    .where(within(visible, 'branches', 'id'))
    .execute();
  let balance = openingBalance;
  yield [{ type: 'opening_balance', periodDate: period.from, balance }];
  yield (await payoutsOldestFirst(source)).map((payout) => {
    const transfer = payout.status === 'held' ? 0 : payout.amountDue;
    const branch = branches.find(({ id }) => id === (payout.branchId ?? visible.branchId));
    balance = sumMoney([balance, sumOfTerms(payout, ACTIVITY_TERMS), -transfer]);
    return { ...payout, type: 'payout', branch, transfer, balance };
  });
  yield [{ type: 'closing_balance', periodDate: period.to, balance: closingBalance }];
}

export function payoutsSheet(source: Source): Sheet<PackedRows> {
  return sheetOfRecords(source.texts, 'payouts', COLUMNS, () => statementLines(source));
}
