import { describe, expect, test } from 'vitest';
import { bodyOf, providerOf, refusalOf } from './corrections/helpers';
import { loadBankRows } from './support/bank-files';
import { createMerchant, PASSWORD } from './support/merchant';
import { useSandbox } from './support/sandbox';
import { payingIn } from './support/transfers';

// Where approvals, corrections, chargebacks, the check and transfers meet.

const HOUR_MS = 3_600_000;
const sandbox = useSandbox();
const provider = providerOf(sandbox);
const paying = payingIn(sandbox);

describe('a request for approval', () => {
  const approve = ({ admin }, { id }) =>
    admin.send('POST', `/refund-approvals/${id}/approve`, { password: PASSWORD });

  test('is held to what the provider has done to its payment meanwhile', async () => {
    const merchant = await createMerchant(sandbox);
    const cashier = await merchant.cashier(0, true);
    const payment = await merchant.pay();
    const request = await bodyOf(cashier.askForApproval(payment, 300_000));

    await bodyOf(provider.correct(payment, { amount: 250_000 }));
    expect(await refusalOf(approve(merchant, request))).toBe('422 exceeds_refundable');
    await bodyOf(provider.correct(payment, { status: 'cancelled' }));
    expect((await approve(merchant, request)).code).toBe('not_refundable');
    await bodyOf(provider.correct(payment, { status: 'success', amount: 500_000 }));
    const chargeback = await bodyOf(provider.chargeBack(payment));
    expect(await refusalOf(approve(merchant, request))).toBe('409 under_dispute');
    await bodyOf(provider.decide(chargeback, 'won'));
    expect(await bodyOf(approve(merchant, request))).toMatchObject({ amount: 300_000 });
  });

  test('that was said to have made nothing stays lapsed for a slower clock', async () => {
    const merchant = await createMerchant(sandbox);
    const cashier = await merchant.cashier(0, true);
    const request = await bodyOf(cashier.askForApproval(await merchant.pay(), 300_000, { key: 'lapsing' }));
    await sandbox.advance(72 * HOUR_MS + 1000);
    expect(await cashier.call('DELETE', '/refund-keys/lapsing')).toEqual({ refund: null });

    sandbox.clockOffsetMs -= HOUR_MS;
    await sandbox.restart();
    expect(await refusalOf(approve(merchant, request))).toBe('409 request_lapsed');
    expect(await merchant.admin.list('/refund-approvals', { status: 'lapsed' })).toMatchObject([
      { id: request.id, decidedBy: null },
    ]);
  });
});

test('a discrepancy links to the correction that ended it, though another followed before the check', async () => {
  const merchant = await createMerchant(sandbox);
  const payment = await merchant.pay({ status: 'failed', amount: 25_000_000 });
  await loadBankRows(sandbox, [{ ...payment, status: 'success', amount: 250_000 }], { mid: payment.mid });
  await sandbox.run('auto-check');

  const capture = await bodyOf(provider.correct(payment, { status: 'success' }));
  await bodyOf(provider.correct(payment, { amount: 250_000 }));
  await sandbox.run('auto-check');

  expect(await merchant.admin.get(`/transactions/${payment.id}`)).toMatchObject({
    checkStatus: 'matched',
    discrepancies: [{ cause: 'charged_at_bank', ending: 'corrected', correction: { id: capture.id } }],
  });
});

test('marking a payout paid again, under a reference that was corrected since, never pays it twice', async () => {
  const merchant = await createMerchant(sandbox);
  await merchant.pay();
  await paying.closeAndWork();
  const [{ id }] = await merchant.admin.list('/settlements');
  const markPaid = (bankRef) =>
    sandbox.provider.send('POST', `/provider/settlements/${id}/paid`, { bankRef });
  const { transferId } = await bodyOf(markPaid('FT-TYPO'));
  await sandbox.provider.post(`/provider/transfers/${transferId}/reference`, {
    bankRef: 'FT-RIGHT',
    reason: 'Mistyped',
  });
  expect(await bodyOf(markPaid('FT-TYPO'))).toMatchObject({ transferId, bankRef: 'FT-RIGHT' });

  await bodyOf(paying.giveBack({ id: transferId }));
  for (const bankRef of ['FT-RIGHT', 'FT-TYPO'])
    expect(await refusalOf(markPaid(bankRef))).toBe('409 not_payable');
  expect(await paying.transfersOf(merchant)).toMatchObject([{ amount: 488_900 }]);
});
