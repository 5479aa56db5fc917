// The rules of the check, worked out from scratch each time and sharing nothing with the server.
// In this model, refunds and chargebacks all happen `today`, and no two of a payment have the same amount.
import { addDays } from '@merchant-payments/core';

const sum = (rows) => rows.reduce((total, row) => total + row.amount, 0);
const isOut = ({ type }) => type === 'refund' || type === 'chargeback';

function rowsThatCount(files, gatewayRef) {
  const rowsIn = (file) =>
    file.rows.filter((row) => row.gatewayRef === gatewayRef).map((row) => ({ ...row, file }));
  const slot = (row) => (row.type === 'payment' ? 'payment' : `${isOut(row)} ${row.amount}`);
  return files.flatMap((file, index) => {
    const overlapping = files
      .slice(index + 1)
      .filter((later) => later.from <= file.to && file.from <= later.to);
    const replaced = overlapping.flatMap(rowsIn).map(slot);
    return rowsIn(file).filter((row) => !replaced.includes(slot(row)));
  });
}

function covers(file, { mid, method }, day) {
  return (
    file.from <= day && day <= file.to && (file.mid ?? mid) === mid && (file.method ?? method) === method
  );
}

/** `{checkStatus, refunds, findings}` for a reference: a status for each succeeded refund, and "cause day" for each finding. */
export function expectedResult(gatewayRef, payment, files, today) {
  const all = rowsThatCount(files, gatewayRef);
  const rows = new Set(all.filter((row) => row.status === 'success'));
  const ofType = (type) => [...rows].filter((row) => row.type === type);
  const takeFirst = (candidates) => candidates.length > 0 && rows.delete(candidates[0]);
  const strays = (floor) =>
    Object.entries({
      refund: 'refund_unpaired',
      refund_returned: 'return_unpaired',
      chargeback: 'chargeback_unpaired',
      chargeback_won: 'chargeback_won_unpaired',
    }).flatMap(([type, cause]) => ofType(type).map(({ file }) => `${cause} ${[file.from, floor].sort()[1]}`));
  if (!payment) {
    const unknown = ['payment', 'refund'].flatMap((type) => {
      const listed = ofType(type);
      for (const row of listed) rows.delete(row);
      return listed.length > 0 ? `unknown_${type} ${listed.at(-1).file.from}` : [];
    });
    return { refunds: [], findings: [...unknown, ...strays('')] };
  }
  if (payment.status === 'pending') return { checkStatus: 'unchecked', refunds: [], findings: [] };

  const isToday = ({ file }) => file.from <= today && today <= file.to;
  const todayFirst = (list) => [...list.filter(isToday), ...list.filter((row) => !isToday(row))];
  const listing = (type, { amount }) => todayFirst(ofType(type).filter((row) => row.amount === amount));
  for (const chargeback of payment.chargebacks) {
    takeFirst([...listing('chargeback', chargeback), ...listing('refund', chargeback)]);
    if (chargeback.isWon) takeFirst(listing('chargeback_won', chargeback));
  }
  const listedRefunds = payment.refunds.filter((refund) => {
    if (refund.isReturned) takeFirst(listing('refund_returned', refund));
    return takeFirst(listing('refund', refund).filter(({ file }) => file.to >= addDays(today, -1)));
  });
  const isCaptured = payment.status === 'success';
  const isOurAmount = ({ amount }) => Number(amount === payment.amount);
  for (const given of ofType('refund').sort((a, b) => isOurAmount(a) - isOurAmount(b))) {
    const charges = ofType('payment');
    if (
      isCaptured &&
      charges.length > 1 &&
      takeFirst(charges.filter(({ amount }) => amount === given.amount))
    )
      rows.delete(given);
  }

  const owesRefunds = files.some((file) => file.refunds && covers(file, payment, today));
  const ofRefunds = payment.refunds
    .filter(({ isReturned }) => !isReturned)
    .map((refund) => {
      if (takeFirst(listing('refund_returned', refund))) return 'refund_came_back';
      if (listedRefunds.includes(refund)) return 'matched';
      if (takeFirst(ofType('refund').filter(isToday))) return 'refund_differs';
      return owesRefunds ? 'refund_not_listed' : 'unchecked';
    });

  const covered = files.some((file) => covers(file, payment, payment.day));
  const paid = ofType('payment');
  const isListed = paid.length > 0 || all.some((row) => row.type === 'payment' && row.status === 'failed');
  let cause;
  if (isCaptured) {
    if (paid.length > 1) cause = 'settled_repeatedly';
    if (paid.length === 1 && sum(paid) !== payment.amount) cause = 'amount_differs';
    if (paid.length === 0) cause = isListed ? 'failed_at_bank' : covered && 'payment_not_listed';
  } else {
    const given = ofType('refund');
    for (const row of given) rows.delete(row);
    if (sum(paid) !== sum(given)) cause = sum(paid) > sum(given) ? 'charged_at_bank' : 'refund_uncharged';
  }
  const ofPayment = [...(cause ? [`${cause} ${payment.day}`] : []), ...strays(payment.day)];
  const differs = ofPayment.some((finding) => finding.endsWith(payment.day));
  const isContested =
    payment.conflict === (isCaptured ? 'failed' : 'success') && !isListed && (isCaptured || !covered);
  const isCause = (result) => result.startsWith('refund_');
  return {
    checkStatus: differs ? 'mismatched' : covered || isListed ? 'matched' : 'unchecked',
    refunds: ofRefunds.map((result) => (isCause(result) ? 'mismatched' : result)),
    findings: [
      ...ofPayment,
      ...(isContested ? [`gateway_conflict ${payment.day}`] : []),
      ...ofRefunds.filter(isCause).map((result) => `${result} ${today}`),
    ],
  };
}
