import { LANGUAGES, MAX_PAYMENT_AMOUNT, MENU_KEYS, METHODS } from '@merchant-payments/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { bodyOf, providerOf } from '../backend/test/corrections/helpers';
import {
  createMerchant,
  expectAccessible,
  resize,
  screenshot,
  SIZES,
  useBrowser,
  useSandbox,
} from './support/browser';
import { layoutFaults } from './support/layout-faults';

const sandbox = useSandbox();
const { open } = useBrowser(sandbox);

const LONG_NAMES = [
  'TRỤ SỞ CHÍNH Tầng 12 Trung tâm Thương mại Nguyễn Thị Minh Khai, Thành phố Hồ Chí Minh',
  'Chi nhánh Khu đô thị Mỹ Đình – Nam Từ Liêm, Hà Nội',
];
const SIGNED_OUT = {
  'sign-in': '/',
  'forgot-password': '/forgot-password',
  'reset-password': '/reset-password?token=spent',
};

const RETRY = { en: 'Try again', vi: 'Thử lại' };

let merchant;
let addresses;

// Long names, and a day whose gross is over 1,000,000,000,000.
beforeAll(async () => {
  merchant = await createMerchant(sandbox, {
    name: 'Công ty Cổ phần Thương mại và Dịch vụ Tổng hợp Phương Đông',
    branchNames: LONG_NAMES,
    payoutMode: 'hq_aggregate',
  });
  const day = sandbox.today;
  const largest = (index: number) => ({
    amount: MAX_PAYMENT_AMOUNT,
    method: METHODS[index % 2],
    card: '9704361234561234',
  });
  const payment = await merchant.pay({ ...largest(0), orderId: 'ĐƠN-HÀNG-TỔNG-2027-00000000000000000001' });
  for (let index = 1; index < 10; index++) await merchant.pay(largest(index));
  await merchant.pay({ amount: 9, mid: merchant.branches[1].mid });
  const failed = await merchant.pay({ ...largest(1), status: 'failed', failureCode: '51' });
  await sandbox.report({ ...failed, id: undefined, status: 'success' });
  const refund = await merchant.refund(payment, 88_888_888_000);
  const approval = await (await merchant.cashier(0, true)).askForApproval(payment, 11_111_111_000);
  const { correct, reprice, chargeBack } = providerOf(sandbox);
  const restated = await merchant.pay({ ...largest(0), method: 'qr' });
  await bodyOf(correct(restated, { amount: 88_888_888_888, reason: LONG_NAMES[0] }));
  await bodyOf(reprice(merchant, { fixedFee: 1100, reprice: { reason: LONG_NAMES[0] } }));
  const chargeback = await bodyOf(chargeBack(payment, { reason: LONG_NAMES[0] }));
  await sandbox.nextDay();
  await sandbox.run('close-day');

  const [payout] = await merchant.admin.list('/settlements');
  const [discrepancy] = await merchant.admin.list('/discrepancies');
  const [repricing] = await merchant.admin.list('/repricings');
  addresses = {
    ...Object.fromEntries(MENU_KEYS.map((key) => [key, `/${key}`])),
    transaction: `/transactions/${payment.id}`,
    refund: `/refunds/${refund.id}`,
    'refunds-by-requester': '/refunds/by-requester',
    approval: `/refunds/${approval.body.id}?view=approvals`,
    corrected: `/transactions/${restated.id}`,
    repricing: `/fees/${repricing.id}`,
    chargebacks: '/chargebacks',
    chargeback: `/chargebacks/${chargeback.id}`,
    day: `/daily-summary/${day}`,
    payout: `/payouts/${payout.id}`,
    discrepancy: `/reconciliation/${discrepancy.id}`,
  };
});

describe.each(LANGUAGES)('in %s', (language) => {
  async function review(page, screens) {
    for (const [name, path] of Object.entries(screens)) {
      await page.goto(path);
      for (const size of ['phone', 'tablet', 'pc']) {
        await resize(page, SIZES[size]);
        expect
          .soft(await page.getByRole('button', { name: RETRY[language] }).count(), `${name} loaded`)
          .toBe(0);
        await screenshot(page, `${name}-${size}-${language}`);
        expect.soft(await layoutFaults(page), `${name} on ${size}`).toEqual([]);
        if (size === (language === 'vi' ? 'phone' : 'pc')) await expectAccessible(page);
      }
    }
  }

  test(
    'every screen holds long names and huge sums at three sizes, and passes axe',
    { timeout: 900_000 },
    async () => {
      await review(await open('/', { as: merchant.admin, language }), addresses);
    },
  );

  test('so do the signed-out screens', async () => {
    await review(await open('/', { language }), SIGNED_OUT);
  });
});
