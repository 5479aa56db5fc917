import { addDays } from '@merchant-payments/core';
import { expect, onTestFinished, test } from 'vitest';
import { releasedCommand } from '../../../scripts/released.js';
import { charge, openBooks, refundRow } from '../checks/books';
import { Sandbox, vietnamInstant } from '../support/sandbox';
import { BIN } from '../support/server-process';

test('an upgrade claims no match that the first release did not know of, and keeps its notes', async () => {
  const sandbox = Object.assign(new Sandbox(), { bin: releasedCommand() });
  await sandbox.start();
  onTestFinished(() => sandbox.stop());
  await sandbox.nextDay();
  const { merchant, admin, day, ...books } = await openBooks(sandbox);
  const paidOn = addDays(day, -7);
  const pay = (fields = {}) => merchant.pay({ createdAt: vietnamInstant(paidOn, '10:00:00'), ...fields });
  const [listed, unlisted, unlistedTwice, unseen] = [
    await pay(),
    await pay(),
    await pay(),
    await pay({ method: 'ewallet' }),
  ];
  const [short, outdated, declined] = [
    await pay(),
    await pay(),
    await pay({ status: 'failed', failureCode: '05' }),
  ];
  for (const payment of [listed, unlisted, unlistedTwice, unlistedTwice, unseen])
    await merchant.refund(payment, 100_000);
  await books.load(
    [
      ...[listed, unlisted, unlistedTwice, unseen].map((payment) => charge(payment)),
      ...[charge(short, 1000), charge(outdated, 1000), refundRow(declined, 9_000_000)],
    ],
    { from: paidOn },
  );
  await books.load([refundRow(listed, 100_000)], { refunds: true, method: 'qr' });
  const raised = await books.open();
  const idOf = ({ gatewayRef }) => raised.find((found) => found.gatewayRef === gatewayRef).id;
  for (const payment of [unlistedTwice, short, outdated]) await books.resolve({ id: idOf(payment) });
  await books.load([charge(outdated)], { from: paidOn });
  expect(await books.resultOf(declined)).toBe('matched');

  await sandbox.server.stop('SIGTERM');
  sandbox.server.bin = BIN;
  await sandbox.launch();
  const counts = async () => {
    const { tally } = await books.recon({ from: paidOn });
    const linesOf = (lines) =>
      Object.entries(lines).flatMap(([line, { count }]) => (count ? `${count} ${line}` : []));
    return [linesOf(tally.payments).join(', '), linesOf(tally.refunds).join(', ')];
  };
  expect(await books.resultOf(declined)).toBe('unchecked');
  expect(await counts()).toEqual(['3 matched, 1 accepted, 3 unchecked', '1 matched, 1 missing, 3 unchecked']);
  expect(await books.open()).toMatchObject([{ id: idOf(unlisted), day, refundId: expect.any(String) }]);

  await books.check();
  expect(await counts()).toEqual([
    '5 matched, 1 mismatched, 1 accepted',
    '1 matched, 1 missing, 2 accepted, 1 unchecked',
  ]);
  expect(await books.open()).toMatchObject([{ cause: 'refund_uncharged' }, { id: idOf(unlisted) }]);
  expect(await books.forProvider()).toHaveLength(5);
  const caseOf = (payment) => admin.get(`/discrepancies/${idOf(payment)}`);
  const note = { resolution: 'note', comments: [{ kind: 'closing', body: 'Đã hỏi ngân hàng' }] };
  expect(await caseOf(short)).toMatchObject({ ...note, state: 'accepted' });
  expect(await caseOf(unlistedTwice)).toMatchObject({ ...note, state: 'accepted', day, unitAmount: 100_000 });
  expect(await caseOf(outdated)).toMatchObject({ ...note, ending: 'bank_agrees' });
}, 900_000);
