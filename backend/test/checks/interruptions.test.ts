import { DAY_MS } from '@merchant-payments/core';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { loadBankRows } from '../support/bank-files';
import { POSTGRES_URL, useSandbox } from '../support/sandbox';
import { charge, failure, newKey, openBooks, returnRefund, tryToCorrect } from './books';

const sandbox = useSandbox();

test('checks that race payments, conflicts and resolutions lose none of them', async () => {
  const { merchant, ...books } = await openBooks(sandbox);
  const reports = Array.from({ length: 120 }, () => merchant.report());
  const isShort = (index) => index % 4 === 0;
  await books.load(reports.map((report, index) => charge(report, isShort(index) ? 1000 : report.amount)));

  let isReporting = true;
  const reportEach = async () => {
    for (const [index, report] of reports.entries()) {
      await sandbox.report({ ...report, status: 'pending' });
      await sandbox.report(report, ...(index % 10 === 1 ? [{ ...report, status: 'failed' }] : []));
    }
    isReporting = false;
  };
  const resolveShort = async () => {
    for (const discrepancy of await books.admin.list('/discrepancies', { kind: 'amount_mismatch' })) {
      await books.resolve(discrepancy);
    }
  };
  const meanwhile = async (work) => {
    while (isReporting) await work();
  };
  await Promise.all([reportEach(), meanwhile(books.check), meanwhile(resolveShort)]);
  await books.check();
  await resolveShort();

  expect(await books.recon()).toMatchObject({ matched: 90, unchecked: 0, mismatched: 0, missing: 0 });
  expect((await books.resolved()).filter(({ resolution }) => resolution === 'note')).toHaveLength(30);
});

test.runIf(POSTGRES_URL)(
  'nobody waits for a running check, and the next one merges what both opened',
  async () => {
    const { merchant, admin, ...books } = await openBooks(sandbox);
    const reports = Array.from({ length: 200 }, () => merchant.report());
    await sandbox.report(...reports);
    const refunded = await merchant.pay();
    const refund = await merchant.refund(refunded, 1000);
    await books.load([...reports.slice(0, 100).map(failure), charge(refunded)]);
    const ids = (await books.open()).map(({ id }) => id);
    await loadBankRows(sandbox, reports.map(failure), { mid: refunded.mid, refunds: true });

    // The check stops at the counting, when it has written its findings and not committed them.
    const blocker = new pg.Client({ connectionString: sandbox.env.DATABASE_URL });
    await blocker.connect();
    onTestFinished(() => blocker.end());
    await blocker.query('begin; lock checked_days in exclusive mode');
    const running = books.check();
    const waiting = () =>
      sandbox.sql("select from pg_locks where relation = 'checked_days'::regclass and not granted");
    await vi.waitFor(async () => expect(await waiting()).toHaveLength(1), { timeout: 60_000 });

    const results = await sandbox.report(
      ...reports.map((report) => ({ ...report, status: 'failed' })).reverse(),
    );
    expect(results.filter(({ outcome }) => outcome === 'conflict')).toHaveLength(200);
    await admin.post('/discrepancies/comments', { ids, body: 'Nhờ kiểm tra' }, newKey());
    await admin.post('/discrepancies/resolve', { ids: ids.slice(0, 10), note: 'Đã rõ' });
    await returnRefund(sandbox, refund);
    expect((await tryToCorrect(sandbox, refunded, { amount: 400_000 })).status).toBe(200);
    await blocker.query('commit');
    await running;
    await books.check();

    const standing = await books.forProvider({ limit: 200, kind: 'status_mismatch' });
    expect(standing.map(({ gatewayRef, cause }) => `${gatewayRef} ${cause}`).sort()).toEqual(
      reports.map(({ gatewayRef }) => `${gatewayRef} failed_at_bank`).sort(),
    );
    expect(await books.resultOf(refunded)).toBe('mismatched amount_differs');
  },
);

test('a load that a crash cut short counts for nothing, and is cleared away', async () => {
  const books = await openBooks(sandbox);
  const payment = await books.merchant.pay();
  const { id } = await loadBankRows(sandbox, [charge(payment)], { mid: payment.mid });
  await sandbox.sql('update bank_files set loaded_at = null where id = $1', [id]);
  const statusOfFile = async () =>
    (await sandbox.provider.list('/provider/bank-files')).find((file) => file.id === id)?.status;

  await books.check();
  expect([await books.resultOf(payment), await statusOfFile()]).toEqual(['unchecked', 'loading']);
  await sandbox.advance(DAY_MS + 1000);
  await books.check();
  expect(await statusOfFile()).toBeUndefined();
  expect(await sandbox.sql('select from bank_rows where gateway_ref = $1', [payment.gatewayRef])).toEqual([]);
});

test('a file whose server died before checking it does not wait for the night', async () => {
  const books = await openBooks(sandbox);
  const payment = await books.merchant.pay();
  await books.check();
  await loadBankRows(sandbox, [charge(payment)], { mid: payment.mid });
  sandbox.server.env.JOBS = 'scheduled';
  await sandbox.restart();
  await vi.waitFor(async () => expect(await books.resultOf(payment)).toBe('matched'), {
    timeout: 60_000,
    interval: 200,
  });
});
