import { randomUUID } from 'node:crypto';
import { addDays } from '@merchant-payments/core';
import { createMerchant } from './merchant';
import { type Sandbox, vietnamInstant } from './sandbox';

/** The provider's side of paying, for one sandbox. */
export function payingIn(sandbox: Sandbox) {
  const goTo = (day: string, time = '09:00:00') => sandbox.setClock(vietnamInstant(day, time));

  /** Moves to a morning, and closes the days before it. */
  const closeUpTo = async (day = addDays(sandbox.today, 1)) => {
    await goTo(day);
    await sandbox.run('close-day');
  };

  const startRun = (unit?, key = randomUUID()) =>
    sandbox.provider.post('/provider/payout-runs', { unitId: unit?.id }, { 'idempotency-key': key });

  return {
    goTo,
    closeUpTo,
    startRun,
    /** Closes today, and makes the next day a working one whatever it is, so that its payouts are due. */
    closeAndWork: async () => {
      await closeUpTo();
      await sandbox.provider.call('PUT', `/provider/calendar/${sandbox.today}`, { working: true });
    },
    transfersOf: async (unit) => (await startRun(unit)).transfers,
    merchantOn: async (day: string, options = {}) => {
      await goTo(day);
      return createMerchant(sandbox, options);
    },
    pay: ({ id, amount }, fields = {}) =>
      sandbox.provider.send('POST', `/provider/transfers/${id}/paid`, {
        ...{ bankRef: 'FT1', amount, paidOn: sandbox.today },
        ...fields,
      }),
    giveBack: ({ id }, reason = 'The account is closed') =>
      sandbox.provider.send('POST', `/provider/transfers/${id}/returned`, { reason }),
    correctPaidOn: ({ id }, paidOn: string) =>
      sandbox.provider.send('POST', `/provider/transfers/${id}/paid-on`, { paidOn, reason: 'Gõ nhầm ngày' }),
    adjust: (branch, amount: number) =>
      sandbox.provider.post(
        '/provider/adjustments',
        { branchId: branch.id, amount, reason: 'Thu thiếu phí' },
        { 'idempotency-key': randomUUID() },
      ),
    differences: async () => (await sandbox.provider.post('/provider/verify')).differences,
  };
}

/** The bank's word that it has paid a transfer, as a row of its results. */
export function paidRow({ memo, amount, bankAccount }, paidOn: string, row = 2) {
  return {
    row,
    memo,
    amount,
    bankAccount,
    result: { status: 'paid', bankRef: `FT${memo.slice(2, 14)}`, paidOn },
  };
}
