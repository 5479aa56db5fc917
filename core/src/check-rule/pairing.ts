import type { BankRowKind } from '../checks';
import { addDays, type Day } from '../days';
import { isCaptured } from '../payments';
import type { BankRow, Debit, OurRecord } from './records';

/** The row with which each kind of debit comes back. */
const WAY_BACK = { refund: 'refund_returned', chargeback: 'chargeback_won' } as const;

const isDebitRow = ({ kind }: BankRow): boolean => kind === 'refund' || kind === 'chargeback';
const lastDayOf = ({ day, fileTo }: BankRow): Day => (day > fileTo ? day : fileTo);

export const isInFileOf = (row: BankRow, day: Day): boolean => day >= row.fileFrom && day <= row.fileTo;

/** The bank cannot list a refund before it was asked for one. Its days may begin some hours apart from ours. */
export function mayBeRowOf(row: BankRow, { requestedOn }: Debit): boolean {
  return requestedOn === null || lastDayOf(row) >= addDays(requestedOn, -1);
}

/** Removes and gives the first item that fits. */
export function take<Item>(items: Item[], fits: (item: Item) => boolean): Item | undefined {
  const index = items.findIndex(fits);
  return index < 0 ? undefined : items.splice(index, 1)[0];
}

/**
 * Where files' days overlap, the later one's rows replace the earlier's that stand for the same thing:
 * the payment itself, or money of one amount that went one way.
 */
export function withoutReplaced<Row extends BankRow>(
  rows: readonly Row[],
  ours: OurRecord | undefined,
): Row[] {
  const amountsBack = new Set(
    [
      ...(ours?.debits.filter((debit) => debit.cameBack) ?? []),
      ...rows.filter((row) => row.kind !== 'payment' && !isDebitRow(row)),
    ].map(({ amount }) => amount),
  );
  const standsFor = (row: Row): string => {
    if (isDebitRow(row)) return `out ${row.amount}`;
    const isPayment = row.kind === 'payment' && (row.amount === ours?.amount || !amountsBack.has(row.amount));
    return isPayment ? 'payment' : `back ${row.amount}`;
  };
  const meanings = rows.map(standsFor);
  return rows.filter(
    (row, index) =>
      !rows.some(
        (later, laterIndex) =>
          later.fileNumber > row.fileNumber &&
          later.fileFrom <= row.fileTo &&
          later.fileTo >= row.fileFrom &&
          meanings[laterIndex] === meanings[index],
      ),
  );
}

export interface Pairing<Row> {
  /** Our debits that the bank lists going out, and those that it lists coming back. */
  listedOut: Set<Debit>;
  listedBack: Set<Debit>;
  /** The succeeded rows that stand for none of them. */
  left: Record<BankRowKind, Row[]>;
}

/**
 * Pairs succeeded rows one for one with our debits of their amount. Many files tell only credits from debits,
 * so a `refund` row may be a chargeback, and a `payment` row a debit coming back. Rows that say more go first.
 */
export function pairRows<Row extends BankRow>(
  rows: readonly Row[],
  ours: OurRecord | undefined,
): Pairing<Row> {
  const left: Pairing<Row>['left'] = {
    payment: [],
    refund: [],
    refund_returned: [],
    chargeback: [],
    chargeback_won: [],
  };
  for (const row of rows) if (row.succeeded) left[row.kind].push(row);
  if (!ours) return { listedOut: new Set(), listedBack: new Set(), left };
  const listedBack = pairComingBack(left, ours);
  return { listedOut: pairGoingOut(left, ours.debits, listedBack), listedBack, left };
}

function pairComingBack(left: Pairing<BankRow>['left'], ours: OurRecord): Set<Debit> {
  const isOwed = isCaptured(ours.status) && ours.coveringFile !== null;
  const ownRow = isOwed ? left.payment.find(({ amount }) => amount === ours.amount) : undefined;
  const wentOutBefore = (row: BankRow, debit: Debit): boolean =>
    debit.kind === 'refund'
      ? mayBeRowOf(row, debit)
      : lastDayOf(row) >= debit.day ||
        [...left.chargeback, ...left.refund].some(
          (out) => out.amount === debit.amount && out.fileFrom <= lastDayOf(row),
        );
  const hasRowBack = (debit: Debit): boolean => {
    const hasAmount = (row: BankRow): boolean => row.amount === debit.amount;
    const row =
      take(left[WAY_BACK[debit.kind]], hasAmount) ??
      take(left.payment, (credit) => credit !== ownRow && hasAmount(credit) && wentOutBefore(credit, debit));
    return row !== undefined;
  };
  return new Set(ours.debits.filter((debit) => debit.cameBack && hasRowBack(debit)));
}

function pairGoingOut(left: Pairing<BankRow>['left'], debits: Debit[], listedBack: Set<Debit>): Set<Debit> {
  // What came back must have gone out. A refund that we know came back may never have left.
  const rankOf = (debit: Debit): number => {
    if (listedBack.has(debit)) return 0;
    if (debit.kind === 'chargeback') return 3;
    return debit.cameBack ? 4 : debit.coveringFile === null ? 2 : 1;
  };
  const waiting = debits.toSorted((a, b) => rankOf(a) - rankOf(b));
  for (const kind of ['chargeback', 'refund'] as const) {
    for (const onItsDays of [true, false]) {
      const fits = (row: BankRow, debit: Debit): boolean =>
        debit.amount === row.amount &&
        (kind === 'refund' || debit.kind === 'chargeback') &&
        (onItsDays ? isInFileOf(row, debit.day) : mayBeRowOf(row, debit));
      left[kind] = left[kind].filter((row) => !take(waiting, (debit) => fits(row, debit)));
    }
  }
  return new Set(debits.filter((debit) => !waiting.includes(debit)));
}
