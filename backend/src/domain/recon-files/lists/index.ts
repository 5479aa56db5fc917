import type { FileFormat } from '@merchant-payments/core';
import type { FiltersOf, Listing } from '@merchant-payments/core/api';
import { totalDiscrepancies } from '@/domain/checks/discrepancies';
import { csvRowsOf, writeCsv } from '@/lib/spreadsheets/csv';
import { writeWorkbook } from '@/lib/spreadsheets/workbook';
import { aboutSheet } from '../contents/about';
import { type RecordColumn, sheetOfRecords } from '../contents/columns';
import { discrepanciesSheet } from '../contents/discrepancies';
import type { Source } from '../contents/source';
import type { FileTexts } from '../contents/texts';
import { filterFacts } from './filter-facts';
import type { Listed } from './listed';
import { listedPayoutItems, listedPayouts } from './payouts';
import { listedRefunds } from './refunds';
import { listedTransactions } from './transactions';

type Total = [heading: string, figure: number];

const TOTAL_COLUMNS: RecordColumn<Total>[] = [
  { name: 'field', kind: 'text', width: 24, cell: ([heading]) => heading },
  { name: 'total', kind: 'number', width: 20, cell: ([, figure]) => figure },
];

function listedDiscrepancies(source: Source, filters: FiltersOf<'discrepancies'>): Listed {
  return {
    sheet: discrepanciesSheet(source, filters),
    totals: async () => {
      const { count, amountAtStake } = await totalDiscrepancies(source.snapshot, source.visible, filters);
      return { count, at_stake: amountAtStake };
    },
  };
}

function listed(source: Source, { list, filters }: Listing): Listed | Promise<Listed> {
  switch (list) {
    case 'transactions':
      return listedTransactions(source, filters);
    case 'refunds':
      return listedRefunds(source, filters);
    case 'payouts':
      return listedPayouts(source, filters);
    case 'payout_items':
      return listedPayoutItems(source, filters);
    case 'discrepancies':
      return listedDiscrepancies(source, filters);
  }
}

/** A CSV is the rows alone. A workbook also has their totals, and says which filters chose them. */
export async function writeListing(
  source: Source,
  listing: Listing,
  format: FileFormat,
  path: string,
  signal: AbortSignal,
): Promise<void> {
  const { texts } = source;
  const { sheet, csvRows, totals } = await listed(source, listing);
  if (format === 'csv') {
    const header = sheet.columns.map(({ name, heading }) => name ?? heading);
    return writeCsv(path, header, csvRows ?? csvRowsOf(sheet), signal);
  }
  const totalsSheet = sheetOfRecords(texts, 'totals', TOTAL_COLUMNS, async function* () {
    yield Object.entries(await totals()).flatMap(([name, figure]): Total[] =>
      figure === undefined ? [] : [[texts.headings[name as keyof FileTexts['headings']], figure]],
    );
  });
  return writeWorkbook(
    path,
    [sheet, totalsSheet, aboutSheet(source, await filterFacts(source, listing))],
    signal,
  );
}
