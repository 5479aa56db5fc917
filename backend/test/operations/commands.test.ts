import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, MINUTE_MS } from '@merchant-payments/core';
import { describe, expect, test } from 'vitest';
import { useSandboxWithBank } from '../support/bank';
import { outputOf, runCommand } from '../support/command';
import { useFolder } from '../support/folder';
import { createMerchant } from '../support/merchant';
import { freePort } from '../support/server-process';
import { connect } from '../support/socket';

const { sandbox, bank } = useSandboxWithBank();
const folder = useFolder();

const settings = () => ({ PUBLIC_URL: sandbox.url, PROVIDER_KEY: sandbox.providerKey });
/** Values with spaces go in `rest`. */
const run = (line: string, ...rest) => runCommand(settings(), ...line.split(' '), ...rest);
const output = (line: string, ...rest) => outputOf(settings(), ...line.split(' '), ...rest);
const json = async (line: string, ...rest) => JSON.parse(await output(line, ...rest, '--json'));
const refusal = (words: string) => ({ code: 1, stderr: expect.stringContaining(words) });

test('a unit is onboarded and takes a payment', async () => {
  const unit = await json(
    'units add --tax-code 0312345678 --admin-email chu@example.com --admin-name Chủ --name',
    'Tiệm bánh',
  );
  await output(
    `branches add --unit ${unit.id} --mid BANH000001 --name Q1 --bank-account 0071000111222 --head-office`,
  );
  expect(
    await output(
      `fee-rules add --mid BANH000001 --method all --rate 16.5 --fixed 1.100 --from ${sandbox.today}`,
    ),
  ).toContain('16.5‰ (1.65%) + 1,100');
  await output('branches set-account BANH000001 0071000999888');
  expect(await output('branches set-account BANH000001 --bank ACB')).toContain('****9888, ACB.');
  await output(`units invite-admin ${unit.id} --email pho@example.com --name Phó`);

  expect(await output('units list')).toMatch(new RegExp(`${unit.id} +Tiệm bánh +0312345678 +per_branch`));
  expect(await output(`branches list --unit ${unit.id}`)).toMatch(/BANH000001 +Q1 +yes +yes +0071000999888/);
  expect(
    (await output('fee-rules list --mid BANH000001')).match(/BANH000001 +\w+ +16\.5 +1,100/g),
  ).toHaveLength(4);
  expect(await output('mail --to chu@example.com')).toContain(unit.inviteUrl);

  const report = { gatewayRef: 'B1', orderId: 'B1', mid: 'BANH000001', method: 'qr', status: 'success' };
  await sandbox.report({ ...report, amount: 200_000, createdAt: sandbox.ago(0) });
  expect(await json(`payouts list --unit ${unit.id}`)).toMatchObject([{ amountDue: 200_000 - 3300 - 1100 }]);
});

test('a new price keeps or ends VAT only when it says so, and one for all methods is added whole or not at all', async () => {
  const merchant = await createMerchant(sandbox);
  const { mid } = merchant.branches[0];
  const add = `fee-rules add --mid ${mid} --fixed 0 --from ${sandbox.today} --method`;
  await output(`${add} qr --rate 22 --vat 10%`);
  await merchant.pay({ amount: 1_000_000 });
  const rules = await json(`fee-rules list --mid ${mid}`);
  expect(await run(`${add} all --rate 11 --vat 10`)).toMatchObject(refusal('add --reprice'));
  expect(await run(`${add} qr --rate 11 --reprice Nhầm`)).toMatchObject(refusal('Add --vat 10'));
  expect(await json(`fee-rules list --mid ${mid}`)).toEqual(rules);

  expect(await output(`${add} qr --rate 11 --reprice Nhầm --vat 10`)).toContain('1 payment was repriced');
  expect(await merchant.admin.totals()).toMatchObject({ fees: 11_000, feeVat: 1000 });
  await output(`${add} qr --rate 11 --reprice Nhầm --vat none`);
  expect(await merchant.admin.totals()).toMatchObject({ fees: 11_000, feeVat: 0 });
});

describe('import', () => {
  const HEADER = 'time,mid,Số trace,order_id,method,amount,status';
  const row = (mid, reference, amount = '250000') =>
    `${sandbox.ago(MINUTE_MS)},${mid},${reference},DH-1,qr,${amount},success`;
  const importPayments = (file, ...rest) =>
    run('import payments --column', 'reference:Số trace', file, ...rest);

  test('a rejected row exits 1 and is named, while the others are stored', async () => {
    const merchant = await createMerchant(sandbox);
    const file = folder.write(
      'some.csv',
      HEADER,
      row(merchant.branches[0].mid, 'I-1'),
      row('NOBODY0001', 'I-2'),
    );
    const { code, stdout } = await importPayments(file);
    expect(code).toBe(1);
    expect(stdout).toMatch(/1 created, .* 1 rejected\n[^]*\nRow 3: .*NOBODY0001.*unknown_mid/);
    expect(JSON.parse((await importPayments(file, '--json')).stdout)).toMatchObject({
      duplicate: 1,
      rejected: 1,
    });
  });

  test('an unreadable file is refused with its row and cause, and stores nothing', async () => {
    const merchant = await createMerchant(sandbox);
    const { mid } = merchant.branches[0];
    const result = await importPayments(
      folder.write('bad.csv', HEADER, row(mid, 'I-3'), row(mid, 'I-4', '10.5')),
      '--json',
    );
    expect(result).toMatchObject(refusal('Row 3, column "amount"'));
    expect(JSON.parse(result.stdout).error).toMatchObject({ code: 'unreadable_file', row: 3 });
    expect(await merchant.admin.list('/transactions')).toEqual([]);
  });

  test('a bank file is loaded with what it covers, raises a discrepancy, and is withdrawn', async () => {
    const merchant = await createMerchant(sandbox);
    const { gatewayRef, mid } = await merchant.pay();
    const file = folder.write('ngân hàng.csv', 'gateway_ref,amount', `${gatewayRef},499000`);
    const loaded = await json(
      `import bank --from ${sandbox.today} --to ${sandbox.today} --mid ${mid} --method qr --method ewallet --refunds`,
      file,
    );
    expect(loaded).toMatchObject({ rows: 1, mid, listsRefunds: true, name: 'ngân hàng.csv' });
    expect(loaded.methods.toSorted()).toEqual(['ewallet', 'qr']);

    await output('jobs run auto-check');
    expect(await output(`discrepancies list --unit ${merchant.id}`)).toMatch(
      /amount_mismatch +500,000 +499,000/,
    );
    await output(`bank-files withdraw ${loaded.id}`);
    expect(await output('bank-files list')).toMatch(new RegExp(`${loaded.id}.*withdrawn`));
  });

  test('a bank file says that it has no status, and that none of its rows is on the days given', async () => {
    const { gatewayRef, mid } = await (await createMerchant(sandbox)).pay();
    const file = folder.write('day.csv', 'gateway_ref,amount,date', `${gatewayRef},500000,${sandbox.today}`);
    const loadFor = (day) => output(`import bank --mid ${mid} --from ${day}`, file);
    expect(await loadFor(addDays(sandbox.today, -1))).toMatch(/counts as successful[^]*None of its rows/);
    expect(await loadFor(sandbox.today)).not.toContain('None of its rows');
  });

  test('a refusal is reported although the server answers before a large file has been sent', async () => {
    const file = folder.write('large.csv', 'x'.repeat(30_000_000));
    expect(await run('import bank --from 2027-03-02 --to 2027-03-01', file)).toMatchObject(
      refusal('is before'),
    );
  });
});

test('a payout is adjusted once for a key, and marked paid', async () => {
  const merchant = await createMerchant(sandbox, { name: '=Cửa hàng' });
  const { mid } = await merchant.pay();
  const adjust = () =>
    output(`adjustments add --mid ${mid} --amount -8,900 --key phiếu-7 --reason`, 'Thu thiếu phí');
  await adjust();
  await adjust();
  expect(await run(`adjustments add --mid ${mid} --amount 1 --key phiếu-7 --reason Khác`)).toMatchObject(
    refusal('another --key'),
  );
  const [{ id }] = await json(`payouts list --unit ${merchant.id}`);
  expect(await run(`payouts mark-paid ${id} --bank-ref FT1`)).toMatchObject(refusal('day has not closed'));

  await sandbox.nextDay();
  await output('jobs run close-day');
  expect(await output('jobs list')).toMatch(new RegExp(`close-day +${sandbox.today} 09:`));
  await output(`payouts mark-paid ${id} --bank-ref FT1`);
  expect(await output(`payouts list --unit ${merchant.id} --status paid --csv`)).toContain(
    `,'=Cửa hàng,${mid},480000,paid,yes,0071000987650,FT1`,
  );
});

test('past days get a payout each, which are closed on request and paid by hand', async () => {
  const from = addDays(sandbox.today, -3);
  const added = await output(
    `units add --name Sách --tax-code 0312345679 --admin-email sach@example.com --admin-name Chủ --payouts-from ${from}`,
  );
  expect(added).toContain(`before ${from} are history`);
  const [, unit] = /unit (\S+)\./.exec(added);
  await output(`branches add --unit ${unit} --mid SACH000001 --name Q1 --bank-account 0071000111333`);
  await output('fee-rules add --mid SACH000001 --method qr --rate 0 --fixed 0 --from 2020-01-01');
  const report = { orderId: 'S', mid: 'SACH000001', method: 'qr', status: 'success', amount: 100_000 };
  for (const days of [4, 3, 2, 1])
    await sandbox.report({ ...report, gatewayRef: `S${days}`, createdAt: sandbox.ago(days * DAY_MS) });
  await output('jobs run close-day');
  const [{ id }, ...older] = await json(`payouts list --unit ${unit}`);
  expect(older).toHaveLength(2);
  expect(await run(`payouts mark-paid ${id} --bank-ref 0042 --amount 1.000`)).toMatchObject(
    refusal('is for 100,000'),
  );
  expect(await output(`payouts mark-paid ${id} --bank-ref 0042 --amount 100.000`)).toContain('paid by 0042');
});

test('a stuck refund is listed and settled by hand, and a failed payment is reversed', async () => {
  const merchant = await createMerchant(sandbox);
  const payment = await merchant.pay();
  bank.answer(payment, 502);
  const { id } = await merchant.refund(payment, 20_000);
  await sandbox.advance(16 * MINUTE_MS);
  expect(await output('refunds list --stuck')).toMatch(new RegExp(`${id}.*20,000 +processing.*HTTP 502`));
  await output(`refunds outcome ${id} --status succeeded --bank-ref FT9 --note`, 'By phone');
  expect(await merchant.admin.get(`/refunds/${id}`)).toMatchObject({ status: 'succeeded', bankRef: 'FT9' });

  const failed = await merchant.pay({ status: 'failed', gatewayRef: 'A/1?x' });
  await output('payments reverse A/1?x');
  await output('jobs run bank-calls');
  expect(bank.callsFor(failed, 'reversals')).toHaveLength(1);
});

test('chat is read, marked read and answered', async () => {
  const merchant = await createMerchant(sandbox);
  const { mid } = merchant.branches[1];
  const socket = await connect(await merchant.cashier(1));
  const payment = await merchant.pay({ mid });
  await socket.send({ body: 'Máy POS\rlỗi', transactionId: payment.id });
  expect(await output('chat threads')).toMatch(new RegExp(` 1 +Cửa hàng mẫu +Cầu Giấy +--mid ${mid}`));
  expect(await output(`chat read --mid ${mid}`)).toMatch(
    new RegExp(`Thu ngân\n +Máy POS +lỗi\n +\\[payment ${payment.gatewayRef}, order`),
  );
  await socket.hear('read');
  await output(`chat answer --mid ${mid}`, 'Đã nhận');
  expect((await socket.hear('message:new', 2))[1]).toMatchObject({ senderKind: 'provider', body: 'Đã nhận' });
});

test('a list says when it is cut short, and --all reads every page', async () => {
  const merchant = await createMerchant(sandbox, {
    branchNames: Array.from({ length: 51 }, (_, index) => `CH ${index}`),
  });
  const short = await run(`fee-rules list --unit ${merchant.id} --limit 3 --json`);
  expect(JSON.parse(short.stdout)).toHaveLength(3);
  expect(short.stderr).toContain('--all');
  expect(new Set((await json(`fee-rules list --unit ${merchant.id} --all`)).map(({ id }) => id)).size).toBe(
    204,
  );
});

test('each mistake is named, with no stack', async () => {
  const elsewhere = `http://127.0.0.1:${await freePort()}`;
  const mistakes = [
    ['Set PROVIDER_KEY', runCommand({ DATA_DIR: folder.path }, 'units', 'list')],
    [
      'does not accept this key',
      runCommand({ ...settings(), PROVIDER_KEY: 'k'.repeat(32) }, 'units', 'list'),
    ],
    [`No reply from ${elsewhere}`, runCommand({ ...settings(), PUBLIC_URL: elsewhere }, 'units', 'list')],
    ['is not a file', run('import payments', folder.path)],
    ['no job "sweep"', run('jobs run sweep')],
    ['No branch has the merchant ID', run('fee-rules list --mid NOBODY0001')],
    ['No unit has the id', run(`payouts list --overdue --unit ${randomUUID()}`)],
    ['must be a whole id', run('statements show 0312345678-0001')],
    ['REASON is only a placeholder', run('payments correct 1 --amount 5 --reason REASON')],
    ['must be a day', run('payouts list --from 02/03/2026')],
    ['must be whole dong', run('adjustments add --mid NOBODY0001 --amount 10.5 --reason x')],
  ];
  for (const [words, running] of mistakes) {
    const result = await running;
    expect(result).toMatchObject(refusal(words));
    expect(result.stderr).not.toContain('    at ');
  }
});

test('verify exits 1 on a difference, through the server and without one', async () => {
  await (await createMerchant(sandbox)).pay();
  expect(await output('verify')).toContain('Differences: 0');
  await sandbox.sql('update daily_totals set gross = gross + 1');
  const throughServer = await run('verify');
  expect(throughServer).toMatchObject({ code: 1, stdout: expect.stringMatching(/Differences: [1-9]/) });

  await sandbox.server.stop();
  const { DATA_DIR, DATABASE_URL } = sandbox.env;
  expect(await runCommand({ DATA_DIR, DATABASE_URL }, 'verify')).toEqual(throughServer);
});
