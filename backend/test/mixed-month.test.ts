import { addDays } from '@merchant-payments/core';
import { beforeAll, expect, test } from 'vitest';
import { providerOf } from './corrections/helpers';
import { loadBankRows } from './support/bank-files';
import { type Merchant, PASSWORD, type Person } from './support/merchant';
import { POSTGRES_URL, useSandbox, vietnamInstant } from './support/sandbox';
import { comingMonths, statementsOf } from './support/statements';
import { payingIn } from './support/transfers';

// Everything that moves money, drawn by chance and sent side by side, around the end of a month.

const sandbox = useSandbox();
const provider = providerOf(sandbox);
const paying = payingIn(sandbox);

let chance = 11;
const below = (count: number) => ((chance = (chance * 48_271) % 2_147_483_647) >> 4) % count;
const oneOf = (items) => items[below(items.length)];
const amount = () => (1 + below(5)) * 100_001;
const sumOf = (rows, field: string) => rows.reduce((sum, row) => sum + row[field], 0);

let merchant: Merchant;
let cashier: Person;
let period: { from: string; to: string };
const [payments, refunds, approvals, chargebacks, transfers] = [[], [], [], [], []];

async function pay(day = sandbox.today) {
  const fields = { mid: oneOf(merchant.branches).mid, amount: 3 * amount() };
  const [status, createdAt] = [below(5) ? 'success' : 'failed', vietnamInstant(day, '08:00:00')];
  payments.push(await merchant.pay({ ...fields, status, createdAt }));
}

const onOne = (records, act) => () => records.length > 0 && act(oneOf(records));
const keptIn = (records) => (reply) => {
  if (reply.status === 200) records.push(reply.body);
  return reply;
};

const ACTS = [
  () => pay(addDays(sandbox.today, -below(5))),
  onOne(payments, (payment) => merchant.admin.requestRefund(payment, amount()).then(keptIn(refunds))),
  onOne(payments, (payment) => cashier.askForApproval(payment, amount()).then(keptIn(approvals))),
  onOne(approvals, ({ id }) =>
    merchant.admin
      .send('POST', `/refund-approvals/${id}/approve`, { password: PASSWORD })
      .then(keptIn(refunds)),
  ),
  () => sandbox.run('bank-calls'),
  onOne(refunds, provider.giveBack),
  onOne(payments, (payment) => provider.correct(payment, { amount: 2 * amount() })),
  onOne(payments, (payment) => provider.correct(payment, { status: oneOf(['success', 'cancelled']) })),
  onOne(payments, (payment) => provider.chargeBack(payment, { amount: amount() }).then(keptIn(chargebacks))),
  onOne(chargebacks, (chargeback) => provider.decide(chargeback, oneOf(['won', 'lost']))),
  () =>
    provider.reprice(merchant, {
      ...{ branchId: oneOf(merchant.branches).id, validFrom: addDays(period.from, below(6) - 3) },
      ...{ ratePermille: 10 + below(20), vatPercent: oneOf([undefined, 8, 10]) },
    }),
  async () => transfers.push(...(await paying.transfersOf(merchant))),
  onOne(transfers, (transfer) => paying.pay(transfer, { paidOn: addDays(sandbox.today, -below(2)) })),
  onOne(transfers, (transfer) => below(2) && paying.giveBack(transfer)),
  () => merchant.admin.send('PUT', '/unit/payout-mode', { mode: oneOf(['per_branch', 'hq_aggregate']) }),
  () => sandbox.run('auto-check'),
  onOne(payments, (payment) =>
    loadBankRows(sandbox, [payment], {
      from: period.from,
      to: sandbox.today,
      mid: payment.mid,
      refunds: true,
    }),
  ),
];

beforeAll(async () => {
  if (POSTGRES_URL) await sandbox.addServer();
  sandbox.provider.baseUrl = () => oneOf(sandbox.servers).url;
  const [month, next] = comingMonths(sandbox);
  period = { from: addDays(month.to, -3), to: next.to };
  const unit = { payoutsFrom: period.from, payoutMode: 'hq_aggregate', price: { vatPercent: 10 } };
  merchant = await paying.merchantOn(period.from, unit);
  cashier = await merchant.cashier(0, true);

  for (let days = 0; days < 7; days++) {
    if (days > 0) await sandbox.nextDay();
    await sandbox.provider.call('PUT', `/provider/calendar/${sandbox.today}`, { working: true });
    await Promise.all([pay(), pay(), sandbox.run('close-day')]);
    for (let round = 0; round < 4; round++) {
      const replies = await Promise.all(Array.from({ length: 7 }, () => oneOf(ACTS)()));
      expect(replies.filter((reply) => reply?.status >= 500 || reply?.status === 400)).toEqual([]);
    }
  }
  await sandbox.run('bank-calls');
  await paying.closeUpTo(addDays(period.to, 1));
}, 180_000);

test('the books are sound, and the balance is what is still to be paid', async () => {
  await provider.expectSoundBooks();
  const { admin } = merchant;
  const { held } = await admin.get('/settlements/outlook');
  expect(await admin.get('/settlements/statement', period)).toMatchObject({
    paid: sumOf(await admin.list('/transfers', { status: 'paid' }), 'amount'),
    closingBalance:
      sumOf(await admin.list('/settlements', { status: 'expected' }), 'amountDue') + sumOf(held, 'amount'),
  });
});

test('the statements follow on, add up from their lists, and agree with the reports', async () => {
  const { admin } = merchant;
  const statements = await statementsOf(admin);
  expect(statements.map(({ openingBalance }) => openingBalance)).toEqual([0, statements[0].closingBalance]);
  for (const { adjustmentItems, adjustments, transfers, paid } of statements) {
    const made = transfers.filter(({ movement }) => movement !== 'in_transit');
    expect([sumOf(adjustmentItems, 'amount'), sumOf(made, 'amount')]).toEqual([adjustments, paid]);
  }
  for (const { branchId: scope, closingBalance } of statements[1].parts)
    expect(await admin.get('/settlements/statement', { ...period, scope })).toMatchObject({ closingBalance });
  expect(await admin.totals(period.from, period.to)).toMatchObject({
    fees: sumOf(statements, 'feeTotal') + sumOf(statements, 'restatedFees'),
    feeVat: sumOf(statements, 'feeVat') + sumOf(statements, 'restatedVat'),
  });
});

test('the check counts every dong once', async () => {
  const { tally } = await merchant.admin.get('/recon', period);
  expect(await merchant.admin.totals(period.from, period.to)).toMatchObject({
    gross: sumOf(Object.values(tally.payments), 'amount'),
    refunds: sumOf(Object.values(tally.refunds), 'amount'),
  });
});

test('a cashier is shown nothing of the other branch', async () => {
  const lists = ['/transfers', '/chargebacks', '/repricings', '/settlements', '/refund-approvals'];
  const shown = JSON.stringify(
    await Promise.all([statementsOf(cashier), ...lists.map((path) => cashier.list(path))]),
  );
  const [own, other] = merchant.branches;
  expect(shown).toContain(own.id);
  for (const name of [other.id, other.mid]) expect(shown).not.toContain(name);
});
