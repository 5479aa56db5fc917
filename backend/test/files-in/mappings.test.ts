import { expect, test } from 'vitest';
import { sendFile } from '../support/bank-files';
import { outputOf, runCommand } from '../support/command';
import { useFolder } from '../support/folder';
import { createMerchant } from '../support/merchant';
import { useSandbox } from '../support/sandbox';
import { workbookOfXml } from './read';

const sandbox = useSandbox();
const folder = useFolder();
const settings = () => ({ PUBLIC_URL: sandbox.url, PROVIDER_KEY: sandbox.providerKey });
const refusalOf = async (...args) => (await runCommand(settings(), ...args)).stderr;
const output = (...args) => outputOf(settings(), ...args);

test('an operator learns a new layout from dry runs, saves it, and loads the next file by its name', async () => {
  const merchant = await createMerchant(sandbox);
  const { mid } = merchant.branches[0];
  const createdAt = '2026-03-02T09:00:00+07:00';
  const [agreed, denied, next] = await Promise.all(
    [createdAt, createdAt, '2026-03-03T09:00:00+07:00'].map((at) => merchant.pay({ createdAt: at })),
  );
  const header = 'Số trace;Giá trị;KQ;Ngày;Đã duyệt';
  const first = folder.write(
    '0302.csv',
    header,
    `${agreed.gatewayRef};500.000;Z9;3/2/2026;Approved`,
    `${denied.gatewayRef};500.000;E1;3/2/2026;Approved`,
  );
  const dryRun = ['import', 'bank', first, '--dry-run'];

  expect(await refusalOf(...dryRun)).toMatch(
    /--column reference:HEADING[^]*2 +Giá trị +500\.000 \| 500\.000/,
  );
  dryRun.push('--column', 'reference:Số trace', '--column', 'amount:Giá trị', '--column', 'status:KQ');
  expect(await refusalOf(...dryRun)).toMatch(/"Z9", "E1" are not .* --value status:"Z9"=MEANING/);
  dryRun.push('--value', 'status:Z9=success', '--value', 'status:E1=failed');
  expect(await refusalOf(...dryRun)).toMatch(/--ignore "Đã duyệt"[^]*3 February 2026 or 2 March 2026/);
  dryRun.push('--ignore', 'Đã duyệt', '--from', '2026-03-02', '--mid', mid, '--save-as', 'Acme');
  expect(await output(...dryRun)).toMatch(
    /Columns left out: "Đã duyệt"\nDays: 2026-03-02 \(dates are month-first\)[^]*payment +failed +1 +500,000[^]*2 belong to a known/,
  );
  expect(await sandbox.provider.list('/provider/bank-files')).toEqual([]);

  const second = folder.write('0303.csv', header, `${next.gatewayRef};499.000;Z9;3/3/2026;Approved`);
  await output('import', 'bank', first, '--from', '2026-03-02', '--mapping', 'acme');
  expect(await output('import', 'bank', second, '--from', '2026-03-03', '--mapping', 'acme')).toContain(mid);
  await sandbox.run('auto-check');
  const found = await sandbox.provider.list('/provider/discrepancies', { unitId: merchant.id });
  expect(Object.fromEntries(found.map(({ gatewayRef, cause }) => [gatewayRef, cause]))).toEqual({
    [denied.gatewayRef]: 'failed_at_bank',
    [next.gatewayRef]: 'amount_differs',
  });

  expect(await output('mappings', 'list')).toContain("--column 'reference:Số trace'");
  await output('mappings', 'remove', 'acme');
  expect(await refusalOf('import', 'bank', second, '--dry-run', '--mapping', 'acme')).toContain(
    'No mapping is saved as acme',
  );
});

test('what a call says wins over its saved mapping', async () => {
  await output(
    'mappings',
    'save',
    'base',
    '--column',
    'reference:A',
    '--value',
    'status:x=failed',
    '--ignore',
    'B',
    '--refunds',
  );
  const query = {
    dryRun: true,
    mapping: 'base',
    column: 'reference:B',
    value: 'status:x=success',
    refunds: false,
  };
  const { body } = await sendFile(sandbox, 'bank', 'A,B,amount,status\nA1,B1,5,x', query);
  expect(body).toMatchObject({
    columns: { reference: 'B' },
    sums: [{ type: 'payment', status: 'success', count: 1, amount: 5 }],
    references: { tried: 1, known: 0 },
    mapping: { column: ['reference:B'], value: ['status:x=success'], ignore: [], refunds: false },
  });
});

test('a payments file’s dry run gives the outcomes of a load, and stores nothing', async () => {
  const { admin, branches } = await createMerchant(sandbox);
  const file = [
    'Transaction ID,MID,Order ID,Payment method,Amount,Result,created_at (UTC),Transaction Type',
    `DRY1,${branches[0].mid},DH1,VietQR,1000,Approved,2026-03-01 20:00,Purchase`,
    `DRY2,${branches[0].mid},DH1,VietQR,400,Refunded,,Refund`,
    'DRY3,NOBODY0001,DH2,Visa,2000,Declined,2026-03-03 20:00,Sale',
  ].join('\n');
  const expected = {
    created: 1,
    rejected: 2,
    firstDay: '2026-03-02',
    lastDay: '2026-03-04',
    errors: [{ row: 3 }, { row: 4, code: 'unknown_mid' }],
  };
  expect((await sendFile(sandbox, 'payment', file, { dryRun: true })).body).toMatchObject({
    ...expected,
    dryRun: true,
  });
  expect(await admin.list('/transactions')).toEqual([]);
  expect((await sendFile(sandbox, 'payment', file)).body).toMatchObject({ ...expected, dryRun: false });
  expect(await admin.list('/transactions')).toMatchObject([{ gatewayRef: 'DRY1', method: 'qr' }]);
});

test('a file that has to be read twice is stored once', async () => {
  const rows = Array.from({ length: 6000 }, (_, index) => `TWICE${index},5,3/2/2025`);
  const file = ['reference,amount,date', ...rows, 'LAST,5,3/14/2025'].join('\n');
  const { body } = await sendFile(sandbox, 'bank', file, { from: '2025-01-01', to: '2025-03-31' });
  expect(body).toMatchObject({ rows: 6001, firstDay: '2025-03-02', dates: 'month-first' });
});

test('half a character in a heading is no fault', async () => {
  const cells = (...texts) => `<row>${texts.map((text) => `<c t="str"><v>${text}</v></c>`).join('')}</row>`;
  const file = await workbookOfXml(
    `<a>${cells('reference', 'amount_xD800_', '_xDC00_')}${cells('A1', '5')}</a>`,
  );
  expect(
    (await sendFile(sandbox, 'bank', file, { from: '2024-01-01', to: '2024-01-01' })).body,
  ).toMatchObject({ rows: 1 });
});

test('failure codes have commands', async () => {
  await output('failure-codes', 'set', '24', '--reason', 'abandoned', '--charge', 'not_charged');
  await output('failure-codes', 'remove', '17');
  expect((await output('failure-codes', 'list')).match(/\w+(?= +abandoned +not_charged)/g)).toEqual(['24']);
});
