import type { CheckStatus } from '../checks';
import { isCaptured } from '../payments';
import {
  ofCapturedPayment,
  ofConflict,
  ofRefund,
  ofStrayRows,
  ofUncapturedPayment,
  ofUnknownRows,
  totalOf,
} from './findings';
import { isInFileOf, type Pairing, pairRows, take, withoutReplaced } from './pairing';
import type { BankRow, CheckResult, Debit, Finding, OurRecord } from './records';

export { ofConflict };

/** The rule of the check, for one reference. Rows come in the order of their files and lines. */
export function checkReference<Row extends BankRow>(
  ours: OurRecord | undefined,
  allRows: readonly Row[],
): CheckResult<Row> {
  if (ours?.status === 'pending') return { status: 'unchecked', refunds: [], findings: [] };
  const rows = withoutReplaced(allRows, ours);
  const pairing = pairRows(rows, ours);
  const { left } = pairing;
  if (!ours) {
    const findings = [...checkUnknown(left), ...checkStrayRows(left, undefined)];
    return { status: 'unchecked', refunds: [], findings };
  }

  // Each step takes from `left` the rows that it accounts for.
  const captured = isCaptured(ours.status);
  const refunds = ours.debits.filter((debit) => debit.kind === 'refund');
  const failures = rows.filter((row) => row.kind === 'payment' && !row.succeeded);
  if (captured) dropChargesGivenBack(left, ours);
  const ofRefunds = refunds.flatMap((refund) => checkRefund(refund, pairing, ours));
  const ofPayment = captured ? checkCaptured(ours, left.payment, failures) : checkUncaptured(ours, left);
  const ofRows = checkStrayRows(left, ours);

  const isListed = left.payment.length + failures.length > 0;
  const differs = [...ofPayment, ...ofRows].some(({ day }) => day === ours.day);
  const status = differs ? 'mismatched' : isListed ? 'matched' : presumedStatus(ours);
  const bankHasToldOutcome = isListed || (!captured && ours.coveringFile !== null);
  const isContested = ours.conflictingStatus === (captured ? 'failed' : 'success') && !bankHasToldOutcome;
  return {
    status,
    refunds: refunds.map((refund) => ({ refund, status: statusOfRefund(refund, pairing, ofRefunds) })),
    findings: [...ofPayment, ...(isContested ? [ofConflict(ours)] : []), ...ofRefunds, ...ofRows],
  };
}

/** What a payment's status is unless the rule says else. Only the payments for which it does are stored. */
export function presumedStatus({ status, coveringFile }: OurRecord): CheckStatus {
  return status !== 'pending' && coveringFile !== null ? 'matched' : 'unchecked';
}

type Left<Row> = Pairing<Row>['left'];

/** A second charge and a refund of its amount cancel out. Wrong amounts go first, so that the right one stays. */
function dropChargesGivenBack(left: Left<BankRow>, { amount }: OurRecord): void {
  const wrongFirst = left.refund.toSorted(
    (a, b) => Number(a.amount === amount) - Number(b.amount === amount),
  );
  for (const refund of wrongFirst) {
    if (left.payment.length > 1 && take(left.payment, (charge) => charge.amount === refund.amount))
      take(left.refund, (row) => row === refund);
  }
}

function checkRefund<Row extends BankRow>(
  refund: Debit,
  pairing: Pairing<Row>,
  ours: OurRecord,
): Finding<Row>[] {
  if (refund.cameBack) return [];
  const { left, listedOut } = pairing;
  const hasAmount = (row: Row): boolean => row.amount === refund.amount;
  // An unnamed credit is the refund's only where it cannot be the payment's.
  const hasSpareCredit =
    refund.amount !== ours.amount && (left.payment.length > 1 || ours.coveringFile === null);
  const rowBack =
    take(left.refund_returned, hasAmount) ??
    (hasSpareCredit && listedOut.has(refund) ? take(left.payment, hasAmount) : undefined);
  if (rowBack) return [ofRefund('refund_came_back', refund, [rowBack])];
  if (listedOut.has(refund)) return [];
  const otherRow = take(left.refund, (row) => isInFileOf(row, refund.day));
  if (otherRow) return [ofRefund('refund_differs', refund, [otherRow])];
  return refund.coveringFile === null ? [] : [ofRefund<Row>('refund_not_listed', refund, [])];
}

/** A refund that came back matches where the bank lists both ways, or neither. */
function statusOfRefund(refund: Debit, pairing: Pairing<BankRow>, findings: Finding[]): CheckStatus {
  if (findings.some(({ refundId }) => refundId === refund.id)) return 'mismatched';
  const isListed = pairing.listedOut.has(refund);
  if (refund.cameBack && isListed !== pairing.listedBack.has(refund)) return 'unchecked';
  return isListed || refund.coveringFile !== null ? 'matched' : 'unchecked';
}

function checkCaptured<Row extends BankRow>(
  ours: OurRecord,
  charges: Row[],
  failures: Row[],
): Finding<Row>[] {
  if (charges.length > 1) return [ofCapturedPayment('settled_repeatedly', ours, charges)];
  if (charges.length === 1)
    return totalOf(charges) === ours.amount ? [] : [ofCapturedPayment('amount_differs', ours, charges)];
  if (failures.length > 0) return [ofCapturedPayment('failed_at_bank', ours, failures.slice(-1))];
  return ours.coveringFile === null ? [] : [ofCapturedPayment<Row>('payment_not_listed', ours, [])];
}

function checkUncaptured<Row extends BankRow>(ours: OurRecord, left: Left<Row>): Finding<Row>[] {
  const refunds = left.refund.splice(0);
  const keptByBank = totalOf(left.payment) - totalOf(refunds);
  if (keptByBank > 0) return [ofUncapturedPayment('charged_at_bank', ours, left.payment, keptByBank)];
  return keptByBank < 0 ? [ofUncapturedPayment('refund_uncharged', ours, refunds, keptByBank)] : [];
}

function checkUnknown<Row extends BankRow>(left: Left<Row>): Finding<Row>[] {
  const refunds = left.refund.splice(0);
  return [
    ...(left.payment.length > 0 ? [ofUnknownRows('unknown_payment', left.payment)] : []),
    ...(refunds.length > 0 ? [ofUnknownRows('unknown_refund', refunds)] : []),
  ];
}

function checkStrayRows<Row extends BankRow>(left: Left<Row>, ours: OurRecord | undefined): Finding<Row>[] {
  return [
    ...ofStrayRows('refund_unpaired', left.refund, ours?.day),
    ...ofStrayRows('return_unpaired', left.refund_returned, ours?.day),
    ...ofStrayRows('chargeback_unpaired', left.chargeback, ours?.day),
    ...ofStrayRows('chargeback_won_unpaired', left.chargeback_won, ours?.day),
  ];
}
