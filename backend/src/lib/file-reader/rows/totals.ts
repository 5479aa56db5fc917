import { formatNumber } from '@merchant-payments/core';
import { type Place, type Problem, quoted } from '../problems';
import { isKind } from './entries';
import { type Bucket, type Mark, sumOf, type Tally } from './tally';

const MAX_OPEN_CLAIMS = 1000;

/** A total or a row count that the file states. */
export interface Claim extends Place {
  label: string;
  /** One of them has to be right. */
  figures: number[];
  /** It stands under the debits, so no payment is in it. */
  isOfDebits?: boolean;
  /** It is the total of some of the rows only, so it is wrong only if it is more than all of them. */
  isPartial?: boolean;
}

interface OpenClaim extends Claim {
  /** Where it stood, since it may be about the rows that follow it. */
  at: Mark;
  sheet?: string;
}

/** Holds the totals that a file states against its rows, to notice rows that are missing. */
export class Totals {
  checked = 0;
  #open: OpenClaim[] = [];
  /** Those before this index are of earlier sheets. */
  #firstOfSheet = 0;
  #sheetStart: Mark = [];
  #lastTotal: Mark = [];
  #lastAgreed: Mark | undefined;

  constructor(private readonly tally: Tally) {}

  isSum(figure: number): boolean {
    const claim = { label: '', figures: [figure] };
    return [[], this.#sheetStart, this.#lastTotal].some((start) => agrees(claim, this.tally.since(start)));
  }

  /** The claims of one row. */
  note(claims: Claim[], { isTotalRow }: { isTotalRow: boolean }): void {
    const at = this.tally.mark();
    const starts = [[], this.#sheetStart, this.#lastTotal, this.#lastAgreed ?? []];
    // What follows a total that agrees, with no entry between, is a summary of the same rows.
    const isSummary =
      this.#lastAgreed && !this.tally.since(this.#lastAgreed).some(({ type }) => isKind(type));
    if (isTotalRow) this.#settle(this.#firstOfSheet, (claim) => [claim.at]);
    for (const claim of claims) {
      const isPartial = claim.isPartial || (isSummary && isTotalRow);
      if (!claim.isPartial && starts.some((start) => agrees(claim, this.tally.since(start)))) {
        this.checked++;
        if (isTotalRow) this.#lastAgreed = at;
      } else if (
        this.#open.length < MAX_OPEN_CLAIMS &&
        !(isPartial && fitsWithin(claim, this.tally.since([])))
      ) {
        this.#open.push({ ...claim, isPartial, at });
      }
    }
    if (isTotalRow) this.#lastTotal = at;
  }

  /** `keeps` says which claims of the sheet may still be about the whole file. */
  endSheet(sheet: string | undefined, keeps: (claim: Claim) => boolean): void {
    this.#settle(this.#firstOfSheet, (claim) => [this.#sheetStart, claim.at]);
    const ofSheet = this.#open.splice(this.#firstOfSheet).filter(keeps);
    this.#firstOfSheet = this.#open.push(...ofSheet.map((claim) => ({ ...claim, sheet })));
    this.#sheetStart = this.#lastTotal = this.tally.mark();
  }

  problem(): Problem | undefined {
    this.#settle(0, () => [[]]);
    const all = this.tally.since([]);
    const claim = this.#open.find((open) => !(open.isPartial && fitsWithin(open, all)));
    if (!claim) return undefined;
    const { label, figures, row, column, sheet } = claim;
    const entries = all.filter(({ type }) => isKind(type));
    const [stated, count, amount] = [
      Math.max(...figures.map(Math.abs)),
      sumOf(entries, 'count'),
      sumOf(entries, 'amount'),
    ].map((figure) => formatNumber(figure, 'en'));
    const problem = `${quoted(label.trim())} is ${stated}, but the file has ${count} ${count === '1' ? 'row' : 'rows'} with ${amount} in all, and leaving out failures or taking off refunds does not give it either. The file seems incomplete, so get it again. If the figure counts more than these rows, add totals=ignore.`;
    return { problem, row, column, sheet };
  }

  #settle(from: number, startsOf: (claim: OpenClaim) => Mark[]): void {
    const claims = this.#open.splice(from);
    const unsettled = claims.filter(
      (claim) => claim.isPartial || !startsOf(claim).some((start) => agrees(claim, this.tally.since(start))),
    );
    this.checked += claims.length - unsettled.length;
    this.#open.push(...unsettled);
  }
}

function fitsWithin({ figures }: Claim, buckets: Bucket[]): boolean {
  return figures.some((figure) => Math.abs(figure) <= sumOf(buckets, 'amount'));
}

/** Whether some way of adding the rows up, or of counting them, gives the figure. */
function agrees({ figures, isOfDebits }: Claim, all: Bucket[]): boolean {
  const wanted = figures.map(Math.abs);
  return [all, all.filter(({ status }) => status === 'success')].some((buckets) => {
    const payments = isOfDebits ? [] : buckets.filter(({ type }) => type === 'payment');
    const others = buckets.filter(({ type }) => type !== 'payment');
    let [amounts, counts] = [[sumOf(payments, 'amount')], [sumOf(payments, 'count')]];
    for (const name of new Set(others.map(groupOf))) {
      const group = others.filter((bucket) => groupOf(bucket) === name);
      const [amount, count] = [sumOf(group, 'amount'), sumOf(group, 'count')];
      amounts = amounts.flatMap((sum) => [sum, sum + amount, sum - amount]);
      counts = counts.flatMap((sum) => [sum, sum + count]);
    }
    return [...amounts, ...counts].some((reading) => wanted.includes(Math.abs(reading)));
  });
}

/** A total holds all the rows of a group or none, added or taken off. */
function groupOf({ type, isNegative }: Bucket): string {
  if (type === 'refund' || type === 'chargeback') return type;
  if (isKind(type)) return 'given back';
  return type === 'balance' ? type : `left out ${isNegative}`;
}
