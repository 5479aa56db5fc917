import { type BankStatus, CAUSE_RULES, type DiscrepancyCause } from '../checks';
import type { Day } from '../days';
import { expected } from '../expected';
import { sumMoney } from '../money';
import type { BankRow, Debit, Finding, OurRecord } from './records';

// How each finding is put into figures. Whether there is one is for rule.ts to say.
// A spread stands last in each: Node.js 20 is very slow to add fields to a copy.

export const totalOf = (rows: readonly BankRow[]): number => sumMoney(rows.map((row) => row.amount));

/** One fact a row. Equal rows are numbered, so that a further one is a new fact. */
function factsOf(cause: DiscrepancyCause, rows: readonly BankRow[]): string[] {
  const timesSeen = new Map<number, number>();
  return rows.map(({ amount }) => {
    timesSeen.set(amount, (timesSeen.get(amount) ?? 0) + 1);
    return `${cause}:${amount}:${timesSeen.get(amount)}`;
  });
}

function bankStatusOf({ kind, succeeded }: BankRow): BankStatus {
  if (!succeeded) return 'failed';
  return kind === 'refund' || kind === 'chargeback' ? 'refunded' : 'success';
}

type BankSide<Row extends BankRow> = Pick<Finding<Row>, 'bankAmount' | 'bankStatus' | 'fileNumber' | 'row'>;

/** The last of the rows is shown as the source. With none, the source is the file that owed one. */
function bankSide<Row extends BankRow>(
  rows: readonly Row[],
  coveringFile: number | null = null,
): BankSide<Row> {
  const row = rows.at(-1);
  if (!row) return { bankAmount: null, bankStatus: null, fileNumber: coveringFile, row: null };
  return { bankAmount: totalOf(rows), bankStatus: bankStatusOf(row), fileNumber: row.fileNumber, row };
}

/** A captured payment against the rows that charged it, or the one that failed, or none. */
export function ofCapturedPayment<Row extends BankRow>(
  cause: DiscrepancyCause,
  { amount, day, coveringFile }: OurRecord,
  rows: readonly Row[],
): Finding<Row> {
  const charges = rows.filter((row) => row.succeeded);
  return {
    cause,
    subject: CAUSE_RULES[cause].kind,
    day,
    refundId: null,
    unitAmount: amount,
    facts: [...(charges.length > 0 ? factsOf(cause, charges) : [cause]), `ours:${amount}`],
    amountAtStake: Math.abs(totalOf(charges) - amount),
    ...bankSide(rows, coveringFile),
  };
}

/** A failed or cancelled payment of which the bank has kept something, or given back more than it took. */
export function ofUncapturedPayment<Row extends BankRow>(
  cause: DiscrepancyCause,
  { amount, day }: OurRecord,
  rows: readonly Row[],
  keptByBank: number,
): Finding<Row> {
  return {
    cause,
    subject: CAUSE_RULES[cause].kind,
    day,
    refundId: null,
    unitAmount: amount,
    facts: [...factsOf(cause, rows), `kept:${keptByBank}`],
    amountAtStake: Math.abs(keptByBank),
    ...bankSide(rows),
  };
}

export function ofConflict({
  amount,
  day,
  conflictingStatus,
}: Pick<OurRecord, 'amount' | 'day' | 'conflictingStatus'>): Finding<never> {
  const cause = 'gateway_conflict';
  return {
    cause,
    subject: CAUSE_RULES[cause].kind,
    facts: [cause],
    day,
    refundId: null,
    unitAmount: amount,
    bankAmount: amount,
    amountAtStake: amount,
    bankStatus: conflictingStatus,
    fileNumber: null,
    row: null,
  };
}

export function ofRefund<Row extends BankRow>(
  cause: DiscrepancyCause,
  { id, amount, day, coveringFile }: Debit,
  rows: readonly Row[],
): Finding<Row> {
  const subject = `${cause}:${id}`;
  return {
    cause,
    subject,
    facts: [subject, ...factsOf(cause, rows)],
    day,
    refundId: id,
    unitAmount: amount,
    amountAtStake: cause === 'refund_differs' ? Math.abs(totalOf(rows) - amount) : amount,
    ...bankSide(rows, coveringFile),
  };
}

/** One finding for all the rows, on the day of the last. */
export function ofUnknownRows<Row extends BankRow>(
  cause: DiscrepancyCause,
  rows: readonly Row[],
): Finding<Row> {
  const { day } = expected(rows.at(-1), 'a row of the unknown payment');
  return {
    cause,
    subject: cause,
    facts: factsOf(cause, rows),
    day,
    refundId: null,
    unitAmount: null,
    amountAtStake: totalOf(rows),
    ...bankSide(rows),
  };
}

/** One finding for each row, on the day that the bank moved the money. That is never before its payment's. */
export function ofStrayRows<Row extends BankRow>(
  cause: DiscrepancyCause,
  rows: readonly Row[],
  paymentDay: Day | undefined,
): Finding<Row>[] {
  return factsOf(cause, rows).map((fact, index) => {
    const finding = ofUnknownRows(cause, rows.slice(index, index + 1));
    const day = paymentDay && paymentDay > finding.day ? paymentDay : finding.day;
    return { ...finding, subject: fact, facts: [fact], day };
  });
}
