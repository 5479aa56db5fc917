import { randomUUID } from 'node:crypto';
import { addDays, ENTRY_KINDS, lastDays, PAYOUT_MODES } from '@merchant-payments/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bodyOf, providerOf } from '../corrections/helpers';
import { createMerchant } from '../support/merchant';
import { useSandbox, vietnamInstant } from '../support/sandbox';
import { PayoutModel } from './model';

const SEED = Number(process.env.SEED ?? 5);
const DAYS = Number(process.env.SIMULATION_DAYS ?? 70);

const sandbox = useSandbox();
const provider = providerOf(sandbox);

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
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('correct'),
      pick: fc.nat(),
      amount: fc.constantFrom(0, 999, 250_001, 3e6),
    }),
  },
  ...[
    { kind: fc.constant('lateSuccess'), branch, daysAgo: fc.constantFrom(0, 2, 9) },
    {
      kind: fc.constant('reprice'),
      branch,
      daysAgo: fc.constantFrom(0, 3, 12),
      tenths: fc.integer({ min: 0, max: 400 }),
    },
    { kind: fc.constant('giveBack'), pick: fc.nat() },
    { kind: fc.constant('chargeBack'), pick: fc.nat(), share: fc.constantFrom(1, 2) },
    { kind: fc.constant('decide'), outcome: fc.constantFrom('won', 'lost') },
  ].map((fields) => ({ weight: 1, arbitrary: fc.record(fields) })),
);
const businessDay = fc.record({
  events: fc.array(event, { maxLength: 8 }),
  close: fc.constantFrom('on time', 'on time', 'raced', 'missed'),
});

/** Does each event to the server and to the model. */
class Business {
  payments = [];
  refunds = [];
  undecided = [];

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
    const landedOn = alongside && (await this.#payoutDayOf(report));
    if (landedOn) expect([day, sandbox.today]).toContain(landedOn);
    this.#remember(report, this.model.capture(branchId, amount, day, sandbox.today, landedOn));
  }

  #remember(report, modelled) {
    this.payments.push({ report, modelled, branchId: modelled.branchId, refunded: 0, chargedBack: 0 });
  }

  #recent(pick) {
    const payment = this.payments.slice(-20)[pick % Math.min(this.payments.length, 20)];
    return { payment, paid: Number(payment.modelled.gross) };
  }

  /** An amount of 0 voids it. */
  async correct({ pick, amount }) {
    const { payment, paid } = this.#recent(pick);
    const reply = await provider.correct(
      payment.report,
      amount ? { status: 'success', amount } : { status: 'cancelled' },
    );
    const isAllowed = amount > paid || (amount < paid && amount >= payment.refunded + payment.chargedBack);
    expect(reply.status, reply.text).toBe(isAllowed ? 200 : 409);
    if (isAllowed) this.model.correct(payment.modelled, amount, sandbox.today);
  }

  async lateSuccess({ branch, daysAgo }) {
    const { id: branchId, mid } = this.merchant.branches[branch];
    const day = addDays(sandbox.today, -daysAgo);
    const report = await this.merchant.pay({
      mid,
      status: 'failed',
      createdAt: vietnamInstant(day, '08:00:00'),
    });
    await bodyOf(provider.correct(report, { status: 'success' }));
    const modelled = this.model.decline(branchId, day);
    this.model.correct(modelled, report.amount, sandbox.today);
    this.#remember(report, modelled);
  }

  async reprice({ branch, daysAgo, tenths }) {
    const [branchId, validFrom] = [this.merchant.branches[branch].id, addDays(sandbox.today, -daysAgo)];
    const rule = { branchId, validFrom, ratePermille: tenths / 10, fixedFee: 1100 };
    const { difference } = await bodyOf(provider.reprice(this.merchant, rule));
    expect(difference).toBe(this.model.reprice(branchId, validFrom, tenths, sandbox.today));
  }

  async giveBack({ pick }) {
    const [returned] = this.refunds.splice(pick % this.refunds.length, 1);
    if (!returned) return;
    await bodyOf(provider.giveBack(returned.refund));
    returned.payment.refunded -= returned.refund.amount;
    this.model.giveBack(returned.modelled, sandbox.today);
  }

  async chargeBack({ pick, share }) {
    const { payment, paid } = this.#recent(pick);
    const amount = Math.floor((paid - payment.chargedBack) / share);
    if (amount === 0) return;
    this.undecided.push({ payment, ...(await bodyOf(provider.chargeBack(payment.report, { amount }))) });
    payment.chargedBack += amount;
    this.model.adjust(payment.branchId, -amount - 50_000, sandbox.today);
  }

  async decide({ outcome }) {
    const chargeback = this.undecided.shift();
    if (!chargeback) return;
    await bodyOf(provider.decide(chargeback, outcome));
    if (outcome === 'lost') return;
    chargeback.payment.chargedBack -= chargeback.amount;
    this.model.adjust(chargeback.branchId, chargeback.amount, sandbox.today);
  }

  async repeat({ pick }) {
    const { report } = this.payments[pick % this.payments.length];
    await sandbox.report(report, { ...report, status: 'success' });
  }

  async refund({ pick, share }) {
    const { payment, paid } = this.#recent(pick);
    const amount = Math.floor((paid - payment.refunded - payment.chargedBack) / share);
    if (this.undecided.some((chargeback) => chargeback.payment === payment)) return;
    if (amount < 1000 || payment.report.createdAt < sandbox.ago(170 * 86_400_000)) return;
    const refund = await this.merchant.refund(payment.report, amount);
    if (refund.status !== 'succeeded')
      await sandbox.provider.post(`/provider/refunds/${refund.id}/outcome`, {
        status: 'succeeded',
        note: 'Confirmed by the bank',
      });
    payment.refunded += amount;
    this.refunds.push({
      refund,
      payment,
      modelled: this.model.refund(payment.branchId, amount, sandbox.today),
    });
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
        openingBalance: model.owedAfter(addDays(from, -1)),
        closingBalance: model.owedAfter(sandbox.today),
      });
      await business.endDay(close);
    }

    const payouts = await admin.list('/settlements');
    expect(payouts.map(({ id }) => id)).toEqual(expect.arrayContaining([...idsSeen]));
    expect(new Set(payouts.map((payout) => `${payout.scope} ${payout.status}`)).size).toBe(4);
    const kinds = new Set();
    for (const payout of payouts) {
      const items = await admin.list(`/settlements/${payout.id}/items`, { limit: 3 });
      expect(items.reduce((sum, item) => sum + item.net, 0)).toBe(payout.netPayable + payout.adjustments);
      for (const { kind } of items) kinds.add(kind);
    }
    expect([...kinds]).toEqual(expect.arrayContaining(ENTRY_KINDS));
    const { byDay } = await admin.get('/dashboard', lastDays(Math.min(DAYS + 10, 366), sandbox.today));
    expect(byDay.map(({ net }) => net)).toEqual(byDay.map(({ date }) => model.dailyNet(date)));
    expect((await sandbox.provider.post('/provider/verify')).differences).toEqual([]);
  },
);
