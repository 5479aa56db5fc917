// The rules of the check, worked out from scratch each time and sharing nothing with the server.

function rowsThatCount(files, gatewayRef) {
  const rowsIn = (file) => file.rows.filter((row) => row.gatewayRef === gatewayRef);
  const slot = (row) => (row.type === 'refund' ? `refund ${row.amount}` : 'payment');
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

/** `{checkStatus, kinds}` for a reference. Every refund in the model succeeded on `refundDay`. */
export function expectedResult(gatewayRef, payment, files, refundDay) {
  const rows = rowsThatCount(files, gatewayRef);
  const amounts = (type, status) =>
    rows.filter((row) => row.type === type && row.status === status).map((row) => row.amount);
  const [paid, failed, refunded] = [
    amounts('payment', 'success'),
    amounts('payment', 'failed'),
    amounts('refund', 'success'),
  ];
  if (!payment) return { kinds: paid.length + refunded.length > 0 ? ['missing_in_unit'] : [] };
  if (payment.status === 'pending') return { checkStatus: 'unchecked', kinds: [] };

  const covered = files.some((file) => covers(file, payment, payment.day));
  const kinds = new Set();
  if (payment.status === 'success') {
    if (paid.length > 0 && paid.join() !== String(payment.amount)) kinds.add('amount_mismatch');
    if (paid.length === 0 && failed.length > 0) kinds.add('status_mismatch');
    if (paid.length + failed.length === 0 && covered) kinds.add('missing_in_bank');
    const owed = files.some((file) => file.refunds && covers(file, payment, refundDay));
    for (const amount of [...refunded, ...payment.refunds]) {
      const times = (list) => list.filter((item) => item === amount).length;
      if (times(refunded) > times(payment.refunds)) kinds.add('amount_mismatch');
      if (times(refunded) < times(payment.refunds) && owed) kinds.add('missing_in_bank');
    }
  } else {
    const sum = (list) => list.reduce((a, b) => a + b, 0);
    if (paid.length > 0 && sum(paid) !== sum(refunded)) kinds.add('status_mismatch');
  }
  if (kinds.size > 0) return { checkStatus: 'mismatched', kinds: [...kinds] };
  return { checkStatus: covered || paid.length + failed.length > 0 ? 'matched' : 'unchecked', kinds: [] };
}
