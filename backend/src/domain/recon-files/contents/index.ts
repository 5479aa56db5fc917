import type { PackedRows } from '@/lib/spreadsheets/packed-rows';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import { aboutSheet } from './about';
import { discrepanciesSheet } from './discrepancies';
import { payoutsSheet } from './payouts';
import type { Source } from './source';
import { totalsSheet } from './totals';
import { transactionsSheet } from './transactions';

/** A sheet reads nothing until its rows are asked for. A CSV is the first alone. */
export function sheetsOf(source: Source): Sheet<PackedRows>[] {
  return [transactionsSheet, totalsSheet, discrepanciesSheet, payoutsSheet, aboutSheet].map((sheet) =>
    sheet(source),
  );
}
