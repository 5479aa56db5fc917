import { DAY_MS } from '@merchant-payments/core';
import { expect, test, vi } from 'vitest';
import { loadBankRows } from '../support/bank-files';
import { useSandbox } from '../support/sandbox';
import { charge, openBooks } from './books';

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
