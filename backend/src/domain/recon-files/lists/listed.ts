import type { PackedRows } from '@/lib/spreadsheets/packed-rows';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import type { FileTexts } from '../contents/texts';

/** An exported list. */
export interface Listed {
  sheet: Sheet<PackedRows>;
  /** The same rows as the database writes them for a CSV, which a list of millions needs. */
  csvRows?: AsyncIterable<string>;
  /** As its screen states them. Each but the count is the sum of the column of that name. */
  totals: () => Promise<Partial<Record<keyof FileTexts['headings'], number>>>;
}
