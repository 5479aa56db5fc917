import {
  ACTIVITY_TERMS,
  type Day,
  dayOf,
  type PayoutFigures,
  sumMoney,
  sumOfTerms,
} from '@merchant-payments/core';
import type { Settlement } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { paidOutTo } from '@/domain/ledger/paid-out';
import { everyPayout } from '@/domain/payouts/list';
import { payoutStatement } from '@/domain/payouts/statement';
import { inPeriod } from '@/lib/database/filters';
import type { PackedRows } from '@/lib/spreadsheets/packed-rows';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import { within } from '@/lib/visibility';
import { branchFinder, type NamedBranch } from './branches';
import { type FileColumn, type RecordColumn, sheetOfRecords } from './columns';
import type { Source } from './source';
import type { FileTexts } from './texts';

/** A payout or a transfer: the balance before it + netPayable + adjustments − transfer = balance. */
interface Line extends Partial<Omit<Settlement, 'periodDate'>> {
  type: keyof FileTexts['words']['lineTypes'];
  periodDate: Day;
  branch?: NamedBranch;
  transfer?: number;
  balance: number;
}

type Movement = Omit<Line, 'balance'> & { transfer: number };

const FIGURE_NAMES: Record<keyof PayoutFigures, FileColumn['name']> = {
  grossSuccess: 'gross',
  feeTotal: 'fees',
  refundTotal: 'refunds',
  netPayable: 'net_payable',
  adjustments: 'adjustments',
  carriedIn: 'carried_in',
  amountDue: 'amount_due',
};

type PayoutCells = Pick<Line, 'periodDate'> & Partial<Settlement>;

/** Shared with an export of the list of payouts. */
export const PAYOUT_COLUMNS: Record<'place' | 'figures' | 'outcome', RecordColumn<PayoutCells>[]> = {
  place: [
    { name: 'date', kind: 'day', width: 12, cell: (line) => line.periodDate },
    {
      name: 'scope',
      kind: { words: 'scopes' },
      width: 14,
      cell: (line) => (line.partOfAggregate ? 'part_of_hq' : line.scope),
    },
  ],
  figures: Object.entries(FIGURE_NAMES).map(([figure, name]) => ({
    name,
    kind: 'number',
    width: 18,
    cell: (line) => line[figure as keyof PayoutFigures],
  })),
  outcome: [
    { name: 'status', kind: { words: 'payoutStatuses' }, width: 10, cell: (line) => line.status },
    {
      name: 'final',
      kind: { words: 'answers' },
      width: 7,
      cell: (line) => line.status && (line.final ? 'yes' : 'no'),
    },
    { name: 'paid_date', kind: 'day', width: 12, cell: (line) => line.paidOn },
    { name: 'bank_ref', kind: 'text', width: 24, cell: (line) => line.bankRef },
  ],
};

const COLUMNS: RecordColumn<Line>[] = [
  { name: 'type', kind: { words: 'lineTypes' }, width: 22, cell: (line) => line.type },
  ...PAYOUT_COLUMNS.place,
  { name: 'mid', kind: 'text', width: 17, cell: (line) => line.branch?.mid },
  { name: 'branch', kind: 'text', width: 24, cell: (line) => line.branch?.name },
  ...PAYOUT_COLUMNS.figures,
  { name: 'transfer', kind: 'number', width: 18, cell: (line) => line.transfer },
  { name: 'balance', kind: 'number', width: 16, cell: (line) => line.balance },
  ...PAYOUT_COLUMNS.outcome,
];

/** At most one for each branch and day, so they fit in memory. */
async function payoutsOldestFirst({ snapshot, visible, period, now }: Source): Promise<Settlement[]> {
  const payouts: Settlement[] = [];
  for await (const page of everyPayout(snapshot, visible, period, dayOf(now))) payouts.push(...page);
  return payouts.reverse();
}

/** In a branch's workbook, its shares of the head office's transfers too. */
async function transfersOf({ snapshot, visible, period }: Source): Promise<Movement[]> {
  const { rows } = await sql<Movement>`
    select movement as type, moved.day as period_date, moved.amount as transfer, bank_ref, transfers.branch_id,
      case when transfers.branch_id is null then 'hq' else 'branch' end as scope,
      transfers.branch_id is distinct from moved.branch_id as part_of_aggregate
    from ${paidOutTo(visible)} as moved left join transfers using (id)
    where ${within(visible, 'moved')} and ${inPeriod('moved.day', period)} and moved.amount <> 0
    order by moved.day, bank_ref, movement, id`.execute(snapshot);
  return rows;
}

async function* statementLines(source: Source): AsyncGenerator<Line[]> {
  const { snapshot, visible, period, now } = source;
  const { openingBalance, closingBalance } = await payoutStatement(snapshot, visible, period, dayOf(now));
  const branchOf = await branchFinder(source);
  const payouts = (await payoutsOldestFirst(source)).map((payout) => ({
    line: { ...payout, type: 'payout' as const },
    change: sumOfTerms(payout, ACTIVITY_TERMS),
  }));
  const transfers = (await transfersOf(source)).map((line) => ({ line, change: -line.transfer }));
  let balance = openingBalance;
  yield [{ type: 'opening_balance', periodDate: period.from, balance }];
  yield [...transfers, ...payouts]
    .sort((one, other) => one.line.periodDate.localeCompare(other.line.periodDate))
    .map(({ line, change }) => {
      balance = sumMoney([balance, change]);
      return { ...line, branch: branchOf(line), balance };
    });
  yield [{ type: 'closing_balance', periodDate: period.to, balance: closingBalance }];
}

export function payoutsSheet(source: Source): Sheet<PackedRows> {
  return sheetOfRecords(source.texts, 'payouts', COLUMNS, () => statementLines(source));
}
