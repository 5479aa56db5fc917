import { expect, onTestFinished, test } from 'vitest';
import { releasedCommand } from '../../../scripts/released.js';
import { createMerchant } from '../support/merchant';
import { Sandbox } from '../support/sandbox';
import { BIN } from '../support/server-process';

test('what a user did before the first release renamed them gets its earlier name back', async () => {
  const sandbox = Object.assign(new Sandbox({}), { bin: releasedCommand() });
  await sandbox.start();
  onTestFinished(() => sandbox.stop());
  const merchant = await createMerchant(sandbox);
  const { admin } = merchant;
  const cashier = await merchant.cashier(0, true);
  for (const change of [{ name: 'Mai' }, { name: 'Hoa', email: 'hoa@example.com' }]) {
    await cashier.requestRefund(await merchant.pay(), 1000);
    await admin.call('PATCH', `/users/${cashier.id}`, change);
  }
  const stored = (await admin.list('/activity')).map(({ id, action, details }) => ({ id, action, details }));
  await sandbox.server.stop('SIGTERM');
  sandbox.server.bin = BIN;
  await sandbox.launch();

  expect(await admin.list('/activity')).toMatchObject(stored);
  expect(await admin.list('/activity', { group: 'refunds' })).toMatchObject([
    { userName: 'Mai', userEmail: cashier.email },
    { userName: 'Thu ngân', userEmail: cashier.email },
  ]);
  expect(await admin.list('/refunds')).toMatchObject([
    { requestedByName: 'Mai' },
    { requestedByName: 'Thu ngân' },
  ]);
}, 900_000);
