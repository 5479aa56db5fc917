import { randomUUID } from 'node:crypto';
import { addDays, PAYOUT_MODES } from '@merchant-payments/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMerchant } from '../support/merchant';
import { useSandbox, vietnamInstant } from '../support/sandbox';
import { PayoutModel } from './model';

const SEED = Number(process.env.SEED ?? 5);
const DAYS = Number(process.env.SIMULATION_DAYS ?? 70);

const sandbox = useSandbox();

const branch = fc.nat(2);
const event = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('pay'),
      branch,
      amount: fc.integer({ min: 1, max: 3e6 }),
      daysAgo: fc.constantFrom(0, 0, 0, 1, 2, 9),
    }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('repeat'), pick: fc.nat() }) },
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constant('refund'), pick: fc.nat(), share: fc.constantFrom(1, 2, 3) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('adjust'),
      branch,
      amount: fc.constantFrom(-4e6, -700_001, 90_000),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ kind: fc.constant('changeMode'), mode: fc.constantFrom(...PAYOUT_MODES) }),
  },
);
const businessDay = fc.record({
  events: fc.array(event, { maxLength: 6 }),
  close: fc.constantFrom('on time', 'on time', 'raced', 'missed'),
});

/** Does each event to the server and to the model. */
class Business {
  payments = [];

  constructor(merchant) {
    this.merchant = merchant;
    this.model = new PayoutModel(
      sandbox.today,
      'per_branch',
      merchant.branches.map(({ id }) => id),
    );
  }

  async pay({ branch, amount, daysAgo }, alongside?) {
    const { id: branchId, mid } = this.merchant.branches[branch];
    const day = addDays(sandbox.today, -daysAgo);
    const report = await this.merchant.pay({
      mid,
      amount,
      status: 'pending',
      createdAt: vietnamInstant(day, '08:00:00'),
    });
    await Promise.all([alongside?.(), sandbox.report({ ...report, status: 'success' })]);
    this.payments.push({ report, branchId, left: amount });
    const landedOn = alongside && (await this.#payoutDayOf(report));
    if (landedOn) expect([day, sandbox.today]).toContain(landedOn);
    this.model.capture(branchId, amount, day, sandbox.today, landedOn);
  }

  async repeat({ pick }) {
    const { report } = this.payments[pick % this.payments.length];
    await sandbox.report(report, { ...report, status: 'success' });
  }

  async refund({ pick, share }) {
    const payment = this.payments.slice(-20)[pick % Math.min(this.payments.length, 20)];
    const amount = Math.floor(payment.left / share);
    if (amount < 1000 || payment.report.createdAt < sandbox.ago(170 * 86_400_000)) return;
    const refund = await this.merchant.refund(payment.report, amount);
    if (refund.status !== 'succeeded')
      await sandbox.provider.post(`/provider/refunds/${refund.id}/outcome`, {
        status: 'succeeded',
        note: 'Confirmed by the bank',
      });
    payment.left -= amount;
    this.model.refund(payment.branchId, amount, sandbox.today);
  }

  async adjust({ branch, amount }) {
    const branchId = this.merchant.branches[branch].id;
    await sandbox.provider.post(
      '/provider/adjustments',
      { branchId, amount, reason: 'Correction' },
      { 'idempotency-key': randomUUID() },
    );
    this.model.adjust(branchId, amount, sandbox.today);
  }

  async changeMode({ mode }) {
    await this.merchant.admin.call('PUT', '/unit/payout-mode', { mode });
    this.model.changeMode(mode, sandbox.today);
  }

  async endDay(close) {
    await sandbox.nextDay();
    if (close === 'missed') return;
    const run = () => sandbox.run('close-day');
    await (close === 'raced' ? this.pay({ branch: 0, amount: 123_456, daysAgo: 1 }, run) : run());
    const finals = (await this.merchant.admin.get('/settlements', { limit: 20 })).items.filter(
      (payout) => payout.final,
    );
    // A capture that lost the race for a day with no payout leaves that day open.
    this.model.close(close === 'raced' ? (finals[0]?.periodDate ?? '') : addDays(sandbox.today, -1));
  }

  async #payoutDayOf(report) {
    const { settlementId } = await this.merchant.admin.get(`/transactions/${report.id}`);
    return (await this.merchant.admin.get(`/settlements/${settlementId}`)).periodDate;
  }
}

const inOrder = (payouts) =>
  payouts.toSorted((a, b) => `${a.periodDate}${a.branchId}`.localeCompare(`${b.periodDate}${b.branchId}`));

test(
  `${DAYS} days of business agree to the dong with an independent model (SEED=${SEED})`,
  { timeout: DAYS * 10_000 },
  async () => {
    const price = { ratePermille: 16.5, fixedFee: 1100 };
    const merchant = await createMerchant(sandbox, {
      branchNames: ['A', 'B', 'C'],
      price,
      payoutsFrom: sandbox.today,
    });
    const { admin } = merchant;
    const business = new Business(merchant);
    const { model } = business;
    await business.pay({ branch: 0, amount: 2_000_000, daysAgo: 0 });
    const idsSeen = new Set();

    for (const { events, close } of fc.sample(businessDay, { seed: SEED, numRuns: DAYS, unbiased: true })) {
      for (const event of events) await business[event.kind](event);
      const payouts = await admin.list('/settlements', { limit: 37 });
      expect(inOrder(payouts)).toMatchObject(inOrder(model.replay(sandbox.today).payouts));
      for (const { id } of payouts.filter((payout) => payout.grossSuccess > 0)) idsSeen.add(id);
      const from = addDays(sandbox.today, -4);
      expect(await admin.get('/settlements/statement', { from, to: sandbox.today })).toMatchObject({
        openingBalance: model.replay(addDays(from, -1)).held,
        closingBalance: model.replay(sandbox.today).held,
      });
      await business.endDay(close);
    }

    const payouts = await admin.list('/settlements');
    expect(payouts.map(({ id }) => id)).toEqual(expect.arrayContaining([...idsSeen]));
    expect(new Set(payouts.map((payout) => `${payout.scope} ${payout.status}`)).size).toBe(4);
    for (const payout of payouts) {
      const items = await admin.list(`/settlements/${payout.id}/items`, { limit: 3 });
      expect(items.reduce((sum, item) => sum + item.net, 0)).toBe(payout.netPayable + payout.adjustments);
    }
    expect((await sandbox.provider.post('/provider/verify')).differences).toEqual([]);
  },
);
