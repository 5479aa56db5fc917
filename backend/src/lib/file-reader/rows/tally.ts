import type { BankRowKind, ReportedStatus } from '@merchant-payments/core';
import type { FileReading } from '@merchant-payments/core/api';
import type { LeftOutType } from '@merchant-payments/core/file-words';
import { tooLarge } from '../problems';
import { isKind } from './entries';

/** The rows of one type, status and sign. */
export interface Bucket {
  type: BankRowKind | LeftOutType;
  status: ReportedStatus;
  isNegative: boolean;
  count: number;
  amount: number;
}

/** The buckets as they stood at some row. */
export type Mark = readonly Readonly<Bucket>[];

/** Counts and sums the rows of a file. */
export class Tally {
  readonly #buckets: Bucket[] = [];

  add(type: Bucket['type'], status: ReportedStatus, figure: number): void {
    const isNegative = figure < 0;
    let bucket = this.#buckets.find(
      (one) => one.type === type && one.status === status && one.isNegative === isNegative,
    );
    if (!bucket) this.#buckets.push((bucket = { type, status, isNegative, count: 0, amount: 0 }));
    bucket.count++;
    bucket.amount += Math.abs(figure);
  }

  mark(): Mark {
    return this.#buckets.map((bucket) => ({ ...bucket }));
  }

  /** The rows that were added after the mark. */
  since(mark: Mark): Bucket[] {
    return this.#buckets
      .map((bucket, index) => ({
        ...bucket,
        count: bucket.count - (mark[index]?.count ?? 0),
        amount: bucket.amount - (mark[index]?.amount ?? 0),
      }))
      .filter(({ count }) => count > 0);
  }

  summary(): Pick<FileReading, 'sums' | 'rowsLeftOut'> {
    const summary: Pick<FileReading, 'sums' | 'rowsLeftOut'> = { sums: [], rowsLeftOut: [] };
    if (!Number.isSafeInteger(sumOf(this.#buckets, 'amount'))) {
      throw tooLarge(
        'The amounts add up to more than can be stated exactly. Check the amount column, or send the file in parts.',
      );
    }
    for (const { type, status, count, amount } of this.#buckets) {
      if (isKind(type)) summary.sums.push({ type, status, count, amount });
      else if (!summary.rowsLeftOut.some((rows) => rows.type === type)) {
        const all = this.#buckets.filter((bucket) => bucket.type === type);
        summary.rowsLeftOut.push({ type, count: sumOf(all, 'count'), amount: sumOf(all, 'amount') });
      }
    }
    return summary;
  }
}

export function sumOf(buckets: readonly Bucket[], figure: 'count' | 'amount'): number {
  return buckets.reduce((sum, bucket) => sum + bucket[figure], 0);
}
