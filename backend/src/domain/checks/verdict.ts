import {
  type CheckStatus,
  type Day,
  type DiscrepancyCause,
  isCaptured,
  type PaymentStatus,
  sumMoney,
} from '@merchant-payments/core';
import type { Discrepancy } from '@merchant-payments/core/api';
import { CONFLICT_FACT } from './gateway-conflicts';

/** A row of a file that is in force. */
export interface BankRow {
  fileNumber: number;
  rowNumber: number;
  fileFrom: Day;
  fileTo: Day;
  amount: number;
  isRefund: boolean;
  succeeded: boolean;
  /** The row's own, else its file's first day and stated MID. */
  day: Day;
  mid: string | null;
  /** Of the branch with that MID. */
  unitId: string | null;
  branchId: string | null;
}

export interface SucceededRefund {
  id: string;
  amount: number;
  day: Day;
  /** The file that is stated to list the refunds of its day. */
  coveringFile: number | null;
}

export interface OurRecord {
  status: PaymentStatus;
  amount: number;
  coveringFile: number | null;
  /** What the gateway later reported against the final status. */
  conflictingStatus: 'success' | 'failed' | null;
  refunds: SucceededRefund[];
}

export interface Finding {
  cause: DiscrepancyCause;
  /** Words without spaces that name what is wrong. They leave out which file says so. */
  facts: string[];
  unitAmount: number | null;
  bankAmount: number | null;
  amountAtStake: number;
  bankStatus: Discrepancy['bankStatus'];
  fileNumber: number | null;
  row: BankRow | null;
}

export interface Verdict {
  status: CheckStatus;
  /** Of two with the same kind, the first matters more. */
  findings: Finding[];
}

interface BankRecord {
  charges: BankRow[];
  failures: BankRow[];
  refunds: BankRow[];
}

const total = (items: readonly { amount: number }[]): number => sumMoney(items.map((item) => item.amount));

/** The rules of the check, for one reference. Rows come in the order of their files and lines. */
export function judge(ours: OurRecord | undefined, allRows: readonly BankRow[]): Verdict {
  const rows = withoutReplaced(allRows);
  const bank = {
    charges: rows.filter((row) => !row.isRefund && row.succeeded),
    failures: rows.filter((row) => !row.isRefund && !row.succeeded),
    refunds: rows.filter((row) => row.isRefund && row.succeeded),
  };
  if (!ours) return { status: 'unchecked', findings: withoutPayment(bank) };
  if (ours.status === 'pending') return { status: 'unchecked', findings: [] };

  const captured = isCaptured(ours.status);
  const findings = captured
    ? [...ofCaptured(ours, bank), ...ofRefunds(ours, bank)]
    : ofUncaptured(ours, bank);
  const bankHasSpoken = ours.coveringFile !== null || bank.charges.length + bank.failures.length > 0;
  const status = findings.length > 0 ? 'mismatched' : bankHasSpoken ? 'matched' : 'unchecked';
  const bankAgreesOnStatus = captured ? bank.charges.length > 0 : status === 'matched';
  if (ours.conflictingStatus && !bankAgreesOnStatus) findings.push(ofConflict(ours));
  return { status, findings };
}

/** Where files' days overlap, the later one's payment row replaces the earlier's, as does a refund row of its amount. */
function withoutReplaced(rows: readonly BankRow[]): BankRow[] {
  const replaces = (later: BankRow, row: BankRow): boolean =>
    later.fileNumber > row.fileNumber &&
    later.fileFrom <= row.fileTo &&
    later.fileTo >= row.fileFrom &&
    later.isRefund === row.isRefund &&
    (!row.isRefund || later.amount === row.amount);
  return rows.filter((row) => !rows.some((later) => replaces(later, row)));
}

/** A finding that these rows raise. The last of them is shown as its source. */
function raisedBy(cause: DiscrepancyCause, rows: BankRow[], unitAmount: number | null): Finding {
  const row = rows.at(-1)!;
  const timesSeen = new Map<number, number>();
  const facts = rows.map(({ amount }) => {
    timesSeen.set(amount, (timesSeen.get(amount) ?? 0) + 1);
    return `${cause}:${amount}:${timesSeen.get(amount)}`;
  });
  const bankStatus = row.isRefund ? 'refunded' : row.succeeded ? 'success' : 'failed';
  const bankAmount = total(rows);
  const amountAtStake = Math.abs(bankAmount - (unitAmount ?? 0));
  return { cause, facts, unitAmount, bankAmount, amountAtStake, bankStatus, fileNumber: row.fileNumber, row };
}

function notListed(
  cause: DiscrepancyCause,
  facts: string[],
  amount: number,
  fileNumber: number | null,
): Finding {
  const bankSide = { bankAmount: null, bankStatus: null, fileNumber, row: null };
  return { cause, facts, unitAmount: amount, amountAtStake: amount, ...bankSide };
}

function withoutPayment({ charges, refunds }: BankRecord): Finding[] {
  return [
    ...(charges.length > 0 ? [raisedBy('unknown_payment', charges, null)] : []),
    ...(refunds.length > 0 ? [raisedBy('unknown_refund', refunds, null)] : []),
  ];
}

function ofCaptured({ amount, coveringFile }: OurRecord, { charges, failures }: BankRecord): Finding[] {
  if (charges.length > 1) return [raisedBy('settled_repeatedly', charges, amount)];
  if (charges.length === 1)
    return total(charges) === amount ? [] : [raisedBy('amount_differs', charges, amount)];
  if (failures.length > 0) {
    const finding = raisedBy('failed_at_bank', failures.slice(-1), amount);
    return [{ ...finding, facts: ['failed_at_bank'], amountAtStake: amount }];
  }
  return coveringFile === null
    ? []
    : [notListed('payment_not_listed', ['payment_not_listed'], amount, coveringFile)];
}

function ofUncaptured({ amount }: OurRecord, { charges, refunds }: BankRecord): Finding[] {
  const keptByBank = total(charges) - total(refunds);
  if (charges.length === 0 || (refunds.length > 0 && keptByBank === 0)) return [];
  const finding = raisedBy('charged_at_bank', charges, amount);
  return [
    { ...finding, facts: [...finding.facts, `kept:${keptByBank}`], amountAtStake: Math.abs(keptByBank) },
  ];
}

function ofRefunds(ours: OurRecord, bank: BankRecord): Finding[] {
  const { rows, refunds } = leftAfterPairing(bank.refunds, ours.refunds);
  const findings = rows.length > 0 ? [raisedBy('refund_unpaired', rows, total(refunds) || null)] : [];
  const missing = refunds.filter((refund) => refund.coveringFile !== null);
  if (missing[0]) {
    const facts = missing.map(({ id }) => `refund_not_listed:${id}`);
    findings.push(notListed('refund_not_listed', facts, total(missing), missing[0].coveringFile));
  }
  return findings;
}

/** Among refunds of one amount, a row pairs first with one of its file's days, and then with one that a file owes. */
function leftAfterPairing(
  bankRows: BankRow[],
  ourRefunds: SucceededRefund[],
): { rows: BankRow[]; refunds: SucceededRefund[] } {
  const refunds = ourRefunds.toSorted(
    (a, b) => Number(a.coveringFile === null) - Number(b.coveringFile === null),
  );
  const pairOff = (row: BankRow, onItsDays: boolean): boolean => {
    const index = refunds.findIndex(
      ({ amount, day }) =>
        amount === row.amount && (!onItsDays || (day >= row.fileFrom && day <= row.fileTo)),
    );
    return index >= 0 && refunds.splice(index, 1).length > 0;
  };
  const rows = bankRows.filter((row) => !pairOff(row, true)).filter((row) => !pairOff(row, false));
  return { rows, refunds };
}

function ofConflict({ amount, conflictingStatus }: OurRecord): Finding {
  const amounts = { unitAmount: amount, bankAmount: amount, amountAtStake: amount };
  const source = { bankStatus: conflictingStatus, fileNumber: null, row: null };
  return { cause: 'gateway_conflict', facts: [CONFLICT_FACT], ...amounts, ...source };
}
