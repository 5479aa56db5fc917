import { addDays } from '@merchant-payments/core';
import { checkReference } from '@merchant-payments/core/check-rule';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadBankRows } from '../support/bank-files';
import { createMerchant } from '../support/merchant';
import { useSandbox, vietnamInstant } from '../support/sandbox';

const sandbox = useSandbox();

const AMOUNT = 100_000;
const RANDOM_CASES = 600;
/** By days ago. The first two overlap, and the third overlaps only the second. None covers e-wallets. */
const FILES = [
  { from: 3, to: 3 },
  { from: 3, to: 2 },
  { from: 2, to: 2 },
];

const { record, constantFrom, constant, oneof, array, nat } = fc;
const mostly = (usual, ...others) =>
  oneof({ weight: 5, arbitrary: constant(usual) }, constantFrom(...others));

// Most are the clean case, or one step from it.
const reference = record({
  status: mostly('success', 'failed', 'failed', 'cancelled', 'pending', undefined),
  method: mostly('qr', 'ewallet'),
  rows: array(
    record({
      file: nat(FILES.length - 1),
      type: mostly('payment', 'refund', 'refund', 'chargeback', 'refund_returned', 'chargeback_won'),
      status: mostly('success', 'failed'),
      amount: mostly(AMOUNT, AMOUNT + 1, AMOUNT - 1),
    }),
    { maxLength: 3 },
  ),
});

const cleanRow = { type: 'payment', status: 'success', amount: AMOUNT };
const nearRows = [
  {},
  { amount: AMOUNT - 1 },
  { amount: AMOUNT + 1 },
  { status: 'failed' },
  { type: 'refund' },
].flatMap((change) => FILES.map((_, file) => ({ ...cleanRow, ...change, file })));
const everyPair = ['success', 'failed'].flatMap((status) =>
  nearRows.flatMap((first, index) =>
    nearRows.slice(index).map((second) => ({ status, method: 'qr', rows: [first, second] })),
  ),
);

test('what SQL sets aside, and what it reads back, is what the rule says', async () => {
  const merchant = await createMerchant(sandbox);
  const { mid } = merchant.branches[0];
  const daysAgo = (count) => addDays(sandbox.today, -count);
  const day = daysAgo(3);
  const cases = fc
    .sample(reference, { seed: Number(process.env.SEED ?? 16), numRuns: RANDOM_CASES, unbiased: true })
    .concat(everyPair)
    .map((each, index) => ({ ...each, gatewayRef: `R${index}` }));

  const createdAt = vietnamInstant(day, '10:00:00');
  const report = (wanted, status) =>
    cases
      .filter((each) => each.status === wanted)
      .map(({ gatewayRef, method }) =>
        merchant.report({ gatewayRef, method, status, amount: AMOUNT, createdAt }),
      );
  await sandbox.report(...report('cancelled', 'pending'));
  await sandbox.run('auto-cancel');
  await sandbox.report(...['success', 'failed', 'pending'].flatMap((status) => report(status, status)));
  for (const [index, { from, to }] of FILES.entries()) {
    const rows = cases.flatMap(({ gatewayRef, rows }) =>
      rows.filter(({ file }) => file === index).map((row) => ({ ...row, gatewayRef })),
    );
    await loadBankRows(sandbox, rows, { from: daysAgo(from), to: daysAgo(to), mid, method: 'qr' });
  }
  await sandbox.run('auto-check');

  const byRule = cases.flatMap(({ gatewayRef, status, method, rows }) => {
    const coveringFile = method === 'qr' ? 1 : null;
    const ours = status && { status, amount: AMOUNT, day, coveringFile, conflictingStatus: null, debits: [] };
    const bankRows = rows
      .toSorted((a, b) => a.file - b.file)
      .map(({ file, type, amount, ...row }, rowNumber) => {
        const [fileFrom, fileTo] = [daysAgo(FILES[file].from), daysAgo(FILES[file].to)];
        const succeeded = row.status === 'success';
        return {
          fileNumber: file,
          rowNumber,
          fileFrom,
          fileTo,
          day: fileFrom,
          kind: type,
          amount,
          succeeded,
        };
      });
    const result = checkReference(ours, bankRows);
    const words = [...(ours ? [result.status] : []), ...result.findings.map(({ cause }) => cause)];
    return words.map((word) => `${gatewayRef} ${word}`);
  });
  const period = { from: day, to: sandbox.today, limit: 200 };
  const stored = [
    ...(await merchant.admin.list('/transactions', period)),
    ...(await merchant.admin.list('/discrepancies', period)),
  ];
  expect(stored.map((row) => `${row.gatewayRef} ${row.checkStatus ?? row.cause}`).sort()).toEqual(
    byRule.sort(),
  );
  const countOf = (status) => byRule.filter((line) => line.endsWith(` ${status}`)).length;
  expect(await merchant.admin.get('/recon', period)).toMatchObject({
    matched: countOf('matched'),
    unchecked: countOf('unchecked'),
  });
});
