import { addDays, CAUSE_RULES, dayOf } from '@merchant-payments/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadBankRows, sendFile } from '../support/bank-files';
import { createMerchant } from '../support/merchant';
import { useSandbox, vietnamInstant } from '../support/sandbox';
import { addChargeback, returnRefund, tryToCorrect, winChargeback } from './books';
import { expectedResult } from './model';

const sandbox = useSandbox();

const [AMOUNT, WRONG_AMOUNT, CHARGEBACK] = [100_000, 90_000, 40_000];
const REFERENCES = 20;
const { record, constantFrom, nat, array, boolean, oneof, constant } = fc;

const weighted = (...choices) => oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const rowOf = (type, ...amounts) =>
  record({ type: constant(type), status: constant('success'), amount: constantFrom(...amounts) });
const bankRow = weighted(
  [12, rowOf('payment', AMOUNT)],
  [2, rowOf('payment', WRONG_AMOUNT)],
  [2, constant({ type: 'payment', status: 'failed', amount: AMOUNT })],
  [8, rowOf('refund', AMOUNT, 20_000, 30_000, CHARGEBACK)],
  [1, rowOf('refund_returned', 20_000, 30_000)],
  [1, rowOf('chargeback', CHARGEBACK)],
  [1, rowOf('chargeback_won', CHARGEBACK)],
);
const reference = nat(REFERENCES - 1);
const step = weighted(
  [
    10,
    record({ report: reference, status: constantFrom('success', 'success', 'success', 'failed', 'pending') }),
  ],
  [1, constant({ cancel: true })],
  [6, record({ refund: reference, amount: constantFrom(20_000, 30_000) })],
  [2, record({ returnRefund: reference })],
  [2, record({ dispute: reference })],
  [
    2,
    record({
      correct: reference,
      change: constantFrom({ amount: WRONG_AMOUNT }, { status: 'cancelled' }, { status: 'success' }),
    }),
  ],
  [
    3,
    record({
      rows: array(fc.tuple(reference, bankRow), { maxLength: 14, size: 'max' }),
      daysAgo: constantFrom(0, 0, 1, 2, 3),
      extraDays: constantFrom(0, 0, 1),
      branch: constantFrom(undefined, 0, 1),
      method: constantFrom(undefined, undefined, 'qr'),
      refunds: boolean(),
    }),
  ],
  [1, record({ withdraw: nat(20) })],
  [2, record({ note: nat(20), byProvider: boolean() })],
  [4, constant({ check: true })],
);

const caseOf = ({ gatewayRef, cause, day }) => `${gatewayRef} ${cause} ${day}`;

class Simulation {
  payments = new Map();
  files = [];
  /** The discrepancies that a person has closed, as they were then. */
  notes = [];

  constructor(public merchant) {}

  referenceOf = (index) => `${this.merchant.id}-${index}`;

  async report({ report: index, status }) {
    const known = this.payments.get(index);
    const day = addDays(sandbox.today, -(index % 3));
    const report = this.merchant.report({
      gatewayRef: this.referenceOf(index),
      mid: this.merchant.branches[index % 2].mid,
      method: index % 4 < 2 ? 'qr' : 'ewallet',
      amount: known?.amount ?? AMOUNT,
      createdAt: vietnamInstant(day, '00:00:00'),
      status,
    });
    const [{ id, outcome }] = await sandbox.report(report);
    if (outcome === 'conflict') known.conflict ??= status;
    if (outcome === 'created' || outcome === 'updated')
      this.payments.set(index, { ...report, id, day, refunds: [], chargebacks: [] });
  }

  async cancel() {
    await sandbox.run('auto-cancel');
    for (const payment of this.payments.values())
      if (payment.status === 'pending') payment.status = 'cancelled';
  }

  async refund({ refund: index, amount }) {
    const payment = this.payments.get(index);
    if (payment?.status !== 'success' || payment.refunds.some((refund) => refund.amount === amount)) return;
    if (payment.chargebacks.some(({ isWon }) => !isWon)) return;
    payment.refunds.push({ id: (await this.merchant.refund(payment, amount)).id, amount });
  }

  async returnRefund({ returnRefund: index }) {
    const [refund] = this.payments.get(index)?.refunds ?? [];
    if (!refund) return;
    await returnRefund(sandbox, refund);
    refund.isReturned = true;
  }

  /** Opens a chargeback, or wins the one that there is. */
  async dispute({ dispute: index }) {
    const payment = this.payments.get(index);
    if (payment?.status !== 'success') return;
    const [chargeback] = payment.chargebacks;
    if (!chargeback) return payment.chargebacks.push(await addChargeback(sandbox, payment, CHARGEBACK));
    await winChargeback(sandbox, chargeback);
    chargeback.isWon = true;
  }

  /** Which corrections are allowed is not this model's business. */
  async correct({ correct: index, change }) {
    const payment = this.payments.get(index);
    if (!payment) return;
    const { status } = await tryToCorrect(sandbox, payment, change);
    if (status === 200) Object.assign(payment, change);
    else expect(status).toBe(409);
    await this.expectCountsToAddUp();
  }

  async rows({ rows: picks, daysAgo, extraDays, branch, method, refunds }) {
    const { branches } = this.merchant;
    const from = addDays(sandbox.today, -daysAgo);
    const coverage = { from, to: addDays(from, extraDays), mid: branches[branch]?.mid, method, refunds };
    const rows = picks.map(([index, row]) => ({
      ...row,
      gatewayRef: this.referenceOf(index),
      mid: branches[index % 2].mid,
    }));
    const { id } = await loadBankRows(sandbox, rows, coverage);
    this.files.push({ ...coverage, id, rows });
  }

  async withdraw({ withdraw: index }) {
    const [file] = this.files.splice(index % this.files.length, 1);
    if (file) await sandbox.provider.call('DELETE', `/provider/bank-files/${file.id}`);
  }

  async note({ note: index, byProvider }) {
    const open = (await this.merchant.admin.list('/discrepancies')).sort((a, b) =>
      caseOf(a).localeCompare(caseOf(b)),
    );
    const chosen = open[index % open.length];
    if (!chosen) return;
    const body = { ids: [chosen.id], note: 'Đã rõ' };
    if (byProvider) await sandbox.provider.post('/provider/discrepancies/close', body);
    else await this.merchant.admin.post('/discrepancies/resolve', body);
    this.notes.push(chosen);
    await this.expectCountsToAddUp();
  }

  get period() {
    return { from: addDays(sandbox.today, -3), to: sandbox.today, limit: 200 };
  }

  /** At any moment, checked or not: the counts are those of the lists, and their sums the dashboard's. */
  async expectCountsToAddUp(scope = 'all') {
    const { admin } = this.merchant;
    const query = { ...this.period, scope };
    const { tally, byDay } = await admin.get('/recon', query);
    const listed = {
      payments: await admin.list('/transactions', query),
      refunds: await admin.list('/refunds', { ...query, status: 'succeeded' }),
    };
    const { totals } = await admin.get('/dashboard', query);
    for (const [subject, total] of [
      ['payments', totals.gross],
      ['refunds', totals.refunds],
    ]) {
      const { matched, mismatched, missing, accepted, unchecked } = tally[subject];
      const countOf = (status) => listed[subject].filter(({ checkStatus }) => checkStatus === status).length;
      expect([matched.count, mismatched.count + missing.count + accepted.count, unchecked.count]).toEqual(
        ['matched', 'mismatched', 'unchecked'].map(countOf),
      );
      const lines = Object.values(tally[subject]);
      expect(lines.reduce((sum, { amount }) => sum + amount, 0)).toBe(total);
      for (const { count, amount } of lines)
        expect(count > 0 ? amount >= 0 : amount === 0 && count === 0).toBe(true);
    }
    const inDoubt = [...listed.payments, ...listed.refunds].filter(
      ({ checkStatus }) => checkStatus !== 'matched',
    );
    const cleanDays = byDay.filter(({ state }) => state === 'clean').map(({ date }) => date);
    expect(inDoubt.filter((row) => cleanDays.includes(dayOf(row.createdAt)))).toEqual([]);
    return listed;
  }

  async check() {
    await this.expectCountsToAddUp(this.merchant.branches[1].id);
    await sandbox.run('auto-check');
    const expected = Array.from({ length: REFERENCES }, (_, index) => {
      const gatewayRef = this.referenceOf(index);
      return {
        gatewayRef,
        ...expectedResult(gatewayRef, this.payments.get(index), this.files, sandbox.today),
      };
    });
    const each = (rows, valuesOf) =>
      rows.flatMap((row) => [valuesOf(row) ?? []].flat().map((value) => `${row.gatewayRef} ${value}`)).sort();
    const statusOf = (row) => row.checkStatus;
    const { payments, refunds } = await this.expectCountsToAddUp();
    expect(each(payments, statusOf)).toEqual(each(expected, statusOf));
    expect(each(refunds, statusOf)).toEqual(each(expected, (row) => row.refunds));

    const { admin } = this.merchant;
    const open = await admin.list('/discrepancies', this.period);
    const resolved = await admin.list('/discrepancies', { ...this.period, resolved: true });
    const accepted = resolved.filter(({ state }) => state === 'accepted');
    expect([...open, ...accepted].map(caseOf).sort()).toEqual(each(expected, (row) => row.findings));
    const forProvider = await sandbox.provider.list('/provider/discrepancies', { unitId: this.merchant.id });
    const notClosed = [...open, ...accepted].filter(({ closedAt }) => closedAt === null);
    expect(forProvider.map(({ id }) => id).sort()).toEqual(notClosed.map(({ id }) => id).sort());

    // Nothing is accepted without a note, and what was noted about a payment is not asked again.
    expect(this.notes.map(({ id }) => id)).toEqual(expect.arrayContaining(accepted.map(({ id }) => id)));
    const factsOf = (found) =>
      [caseOf(found), found.unitAmount, found.bankAmount, found.amountAtStake].join();
    const ofPayments = open.filter(({ cause }) => CAUSE_RULES[cause].about === 'payment');
    expect(ofPayments.filter((found) => this.notes.map(factsOf).includes(factsOf(found)))).toEqual([]);
  }
}

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 3) }, (_, index) => index + 1);

test.each(SEEDS)('after any history the check says what a fresh reckoning says (seed %i)', async (seed) => {
  const simulation = new Simulation(await createMerchant(sandbox));
  for (const action of fc.sample(step, { seed, numRuns: 140, unbiased: true })) {
    await simulation[Object.keys(action)[0]](action);
  }
  await simulation.check();
  while (simulation.files.length > 0) await simulation.withdraw({ withdraw: 0 });
  await simulation.check();
});

test('faults planted in 100,000 rows are found, and nothing else', { timeout: 900_000 }, async () => {
  const { admin, branches } = await createMerchant(sandbox);
  const period = { from: '2026-03-01', to: '2026-03-31' };
  const faults = ['amount_mismatch', 'twice', 'status_mismatch', 'missing_in_bank', 'missing_in_unit'];
  const places = fc.sample(nat(99_999), { seed: 6, numRuns: 500, unbiased: true });
  const planted = new Map(places.map((place, index) => [place, faults[index % faults.length]]));
  const ours = ['gateway_ref,mid,order_id,method,amount,status,time'];
  const theirs = ['gateway_ref,mid,amount,status'];
  const expected = [];
  for (let index = 0; index < 100_000; index++) {
    const [gatewayRef, mid, amount] = [
      String(index).padStart(20, '0'),
      branches[index % 2].mid,
      10_000 + index,
    ];
    const fault = planted.get(index);
    const status = !fault && index % 20 === 0 ? 'failed' : 'success';
    const time = `${1 + Math.floor(index / 3300)}/03/2026 12:00`;
    if (fault !== 'missing_in_unit') ours.push([gatewayRef, mid, index, 'qr', amount, status, time].join());
    const row = [
      gatewayRef,
      mid,
      fault === 'amount_mismatch' ? amount + 1 : amount,
      fault === 'status_mismatch' ? 'failed' : status,
    ];
    if (fault !== 'missing_in_bank') theirs.push(row.join());
    if (fault === 'twice') theirs.push(row.join());
    if (fault) expected.push(`${gatewayRef} ${fault === 'twice' ? 'amount_mismatch' : fault}`);
  }
  expect((await sendFile(sandbox, 'payment', ours.join('\n'))).body.created).toBe(ours.length - 1);
  expect((await sendFile(sandbox, 'bank', theirs.join('\n'), period)).body.rows).toBe(theirs.length - 1);
  await sandbox.run('auto-check');
  const found = await admin.list('/discrepancies', { limit: 200 });
  expect(found.map(({ gatewayRef, kind }) => `${gatewayRef} ${kind}`).sort()).toEqual(expected.sort());
  expect(await admin.get('/recon', period)).toMatchObject({ matched: 100_000 - planted.size, unchecked: 0 });
});
