import { addDays, MAX_COMMENTS_OF_CASE } from '@merchant-payments/core';
import { describe, expect, test } from 'vitest';
import { outputOf, runCommand } from '../support/command';
import { createMerchant } from '../support/merchant';
import { randomName, useSandbox, vietnamInstant } from '../support/sandbox';
import {
  addChargeback,
  charge,
  failure,
  newKey,
  openBooks,
  refundRow,
  returnRefund,
  tryToCorrect,
  winChargeback,
} from './books';

const sandbox = useSandbox();

/** Books with this many payments that the bank settled short. */
async function withShort(count = 1) {
  const books = await openBooks(sandbox);
  const payments = Array.from({ length: count }, () => books.merchant.report());
  await sandbox.report(...payments);
  await books.load(payments.map((payment) => charge(payment, 499_000)));
  const ids = (await books.open()).map(({ id }) => id);
  return { ...books, payments, ids, read: () => books.admin.get(`/discrepancies/${ids[0]}`) };
}

const say = (person, ids, body, key = newKey()) =>
  person.send('POST', '/discrepancies/comments', { ids, body }, key);
const reply = (ids, body, more = {}) =>
  sandbox.provider.post('/provider/discrepancies/comments', { ids, body, ...more }, newKey());
const closeByProvider = (ids, note = 'Ngân hàng chịu khoản lệch') =>
  sandbox.provider.post('/provider/discrepancies/close', { ids, note });

describe('comments', () => {
  test('are seen by both sides, and pass the turn', async () => {
    const { ids, read, admin, ...books } = await withShort();
    const waitingFor = async (turn) => (await books.forProvider({ turn })).length;
    expect(await read()).toMatchObject({ state: 'open', turn: 'merchant', comments: [] });
    await say(await books.merchant.cashier(), ids, ' Hóa đơn ghi 499.000 ');
    expect([await waitingFor('provider'), await waitingFor('merchant')]).toEqual([1, 0]);
    await reply(ids, 'Đang hỏi ngân hàng', { keepTurn: true });
    expect(await admin.get('/discrepancies/open')).toMatchObject({ count: 1, answered: 0 });
    await reply(ids, 'Vui lòng gửi số hóa đơn');
    expect(await admin.get('/discrepancies/open')).toMatchObject({ count: 1, answered: 1 });

    const comments = [
      { author: { name: 'Thu ngân' }, body: 'Hóa đơn ghi 499.000' },
      { author: null, body: 'Đang hỏi ngân hàng' },
      { author: null, body: 'Vui lòng gửi số hóa đơn' },
    ];
    expect(await read()).toMatchObject({ turn: 'merchant', commentCount: 3, comments });
    await sandbox.nextDay();
    expect(await sandbox.provider.get(`/provider/discrepancies/${ids[0]}`)).toMatchObject({
      comments,
      ageDays: 1,
    });
  });

  test('are added once for a key, to all of the discrepancies or to none, and only so many', async () => {
    const { ids, admin, read, merchant } = await withShort(2);
    const key = newKey();
    const replies = await Promise.all([1, 2, 3].map(() => say(admin, ids, 'Nhờ kiểm tra', key)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await say(admin, ids, 'Khác', key)).code).toBe('idempotency_key_reused');
    expect((await say(admin, [...ids, ...(await withShort()).ids], 'Lẫn')).status).toBe(404);
    expect((await say(await merchant.cashier(1), ids, 'Chi nhánh khác')).status).toBe(404);
    expect((await admin.list('/discrepancies')).map(({ commentCount }) => commentCount)).toEqual([1, 1]);

    for (let count = 1; count < MAX_COMMENTS_OF_CASE; count++) await reply([ids[0]], 'Vẫn đang chờ');
    expect((await say(admin, ids, 'Thêm nữa')).code).toBe('too_many_comments');
    await closeByProvider(ids);
    expect(await read()).toMatchObject({ state: 'accepted' });
  });

  test('stay with their unit when a reference turns out to be another’s', async () => {
    const books = await openBooks(sandbox);
    const other = await createMerchant(sandbox);
    const payment = other.report();
    await books.load([{ ...charge(payment), type: 'chargeback' }]);
    await say(books.admin, [(await books.open())[0].id], 'Không phải của chúng tôi');
    await sandbox.report(payment);
    await books.check();
    expect(await other.admin.list('/discrepancies')).toMatchObject([
      { cause: 'chargeback_unpaired', commentCount: 0 },
    ]);
    expect(await books.resolved()).toMatchObject([{ state: 'ended', transactionId: null, commentCount: 1 }]);
  });
});

describe('closing', () => {
  test('a merchant’s note accepts the difference, and leaves it with the provider until it ends', async () => {
    const { ids, read, payments, ...books } = await withShort();
    await books.resolve({ id: ids[0] });
    expect(await read()).toMatchObject({
      state: 'accepted',
      turn: 'provider',
      comments: [{ kind: 'closing' }],
    });
    expect(await books.forProvider()).toMatchObject([{ id: ids[0], resolved: true }]);
    expect(await books.recon()).toMatchObject({
      ...{
        matched: 0,
        accepted: 1,
        unchecked: 0,
        mismatched: 0,
        byDay: [{ state: 'accepted', accepted: 1 }],
      },
      tally: { payments: { accepted: { count: 1, amount: 500_000 }, mismatched: { count: 0, amount: 0 } } },
    });

    const agreeing = await books.load([charge(payments[0])]);
    expect(await read()).toMatchObject({
      state: 'ended',
      ending: 'bank_agrees',
      resolution: 'note',
      turn: null,
    });
    expect(await books.forProvider()).toEqual([]);
    expect(await books.recon()).toMatchObject({ matched: 1, accepted: 0, byDay: [{ state: 'clean' }] });
    await books.withdraw(agreeing);
    expect([await books.open(), await books.forProvider()]).toMatchObject([
      [],
      [{ id: ids[0], ending: null }],
    ]);
  });

  test('a note does not cover what a correction makes of our amount', async () => {
    const { ids, payments, ...books } = await withShort();
    await books.resolve({ id: ids[0] });
    await tryToCorrect(sandbox, payments[0], { amount: 5_000_000 });
    await books.check();
    expect(await books.open()).toMatchObject([{ unitAmount: 5_000_000, bankAmount: 499_000 }]);
    expect(await books.resolved()).toMatchObject([{ id: ids[0], ending: 'facts_changed', correction: null }]);
  });

  test('the provider closes both sides, and a comment opens the side that it is for', async () => {
    const { ids, read, admin, ...books } = await withShort();
    expect(await closeByProvider(ids)).toEqual({ closed: ids, skipped: [] });
    expect(await closeByProvider(ids, 'Lần nữa')).toEqual({ closed: [], skipped: ids });
    await books.check();
    expect(await read()).toMatchObject({ state: 'accepted', resolution: 'provider_note', turn: null });
    expect([await books.open(), await books.forProvider()]).toEqual([[], []]);
    expect((await books.recon()).byDay[0].state).toBe('accepted');

    await say(admin, ids, 'Chúng tôi không đồng ý');
    expect(await read()).toMatchObject({ state: 'open', turn: 'provider', closedAt: null });
    await books.resolve({ id: ids[0] });
    await reply(ids, 'Đang xem', { keepTurn: true });
    expect(await read()).toMatchObject({ state: 'accepted' });
    await reply(ids, 'Quý đơn vị đã được trả thừa');
    expect(await read()).toMatchObject({ state: 'open', turn: 'merchant', note: null, commentCount: 5 });
  });

  test('one note resolves 61, each on record, and passes over one that a colleague had resolved', async () => {
    const { ids, admin, merchant, ...books } = await withShort(61);
    const accountant = await merchant.invite({ role: 'accountant' });
    await books.resolve({ id: ids[7] });
    const request = { ids, note: 'Ngân hàng trừ nhầm phí' };
    expect((await (await merchant.cashier()).send('POST', '/discrepancies/resolve', request)).status).toBe(
      403,
    );
    for (let attempt = 0; attempt < 2; attempt++) {
      const { closed, skipped } = await accountant.post('/discrepancies/resolve', request);
      expect([closed.length, skipped]).toEqual([60, [ids[7]]]);
    }
    expect(await books.recon()).toMatchObject({ mismatched: 0, accepted: 61, resolved: 61 });
    const log = await admin.list('/activity', { limit: 200 });
    expect(log.filter(({ action }) => action === 'discrepancy_resolved')).toHaveLength(61);
  });
});

describe('what the provider records', () => {
  test('a correction ends the discrepancy, which leads to the payout with the difference', async () => {
    const books = await openBooks(sandbox);
    const payment = await books.merchant.pay({ amount: 25_000_000 });
    await books.load([charge(payment, 250_000)]);
    await tryToCorrect(sandbox, payment, { amount: 2_500_000 });
    await books.check();
    const [{ id }] = await books.open();
    await tryToCorrect(sandbox, payment, { amount: 250_000 });
    await books.check();
    const [payout] = await books.admin.list('/settlements', { from: books.day, to: books.day });
    expect(await books.resolved()).toMatchObject([
      {
        ...{ id, resolution: 'corrected', unitAmount: 2_500_000 },
        correction: {
          ...{ kind: 'correction', before: { amount: 2_500_000 }, after: { amount: 250_000, fee: 6100 } },
          ...{ difference: -2_205_000, payoutDate: books.day, settlementId: payout.id },
        },
      },
    ]);
    expect(await books.recon()).toMatchObject({ matched: 1, matchedAmount: 250_000 });
  });

  test('a correction of history ends one too, in no payout', async () => {
    const books = await openBooks(sandbox);
    const payment = await (
      await createMerchant(sandbox, { payoutsFrom: books.day })
    ).pay({
      createdAt: vietnamInstant(addDays(books.day, -5), '10:00:00'),
    });
    await books.load([failure(payment)], { mid: payment.mid, from: addDays(books.day, -5) });
    await tryToCorrect(sandbox, payment, { status: 'cancelled' });
    await books.check();
    const ended = await sandbox.provider.list('/provider/discrepancies', { resolved: true });
    expect(ended.find(({ transactionId }) => transactionId === payment.id)).toMatchObject({
      suggestion: null,
      correction: { after: { status: 'cancelled' }, difference: 0, settlementId: null },
    });
  });

  test('a matched payment that is corrected is unchecked until the next check', async () => {
    const books = await openBooks(sandbox);
    const payments = [await books.merchant.pay(), await books.merchant.pay({ method: 'ewallet' })];
    await books.load(
      payments.map((payment) => charge(payment)),
      { method: 'qr' },
    );
    for (const payment of payments) await tryToCorrect(sandbox, payment, { amount: 50_000 });
    expect(await Promise.all(payments.map(books.resultOf))).toEqual(['unchecked', 'unchecked']);
    expect(await books.recon()).toMatchObject({
      ...{ matched: 0, matchedAmount: 0, unchecked: 2, uncheckedAmount: 100_000 },
      byDay: [{ state: 'waiting' }],
    });
    await books.check();
    expect(await books.recon()).toMatchObject({ mismatched: 2, unchecked: 0, uncheckedAmount: 0 });
  });

  test('a chargeback, its reversal and a returned refund each end the discrepancy of their row', async () => {
    const books = await openBooks(sandbox);
    const payment = await books.merchant.pay();
    const refund = await books.merchant.refund(payment, 100_000);
    await books.load([
      ...[
        charge(payment),
        refundRow(payment, 100_000),
        { ...charge(payment, 100_000), type: 'refund_returned' },
      ],
      ...[charge(payment, -300_000), { ...charge(payment, 300_000), type: 'chargeback_won' }],
    ]);
    const suggested = (await books.forProvider()).map(
      ({ cause, suggestion }) => `${cause} ${suggestion.action}`,
    );
    expect(suggested.sort()).toEqual([
      'chargeback_won_unpaired win_chargeback',
      'refund_came_back return_refund',
      'refund_unpaired add_chargeback',
    ]);
    await returnRefund(sandbox, refund);
    await winChargeback(sandbox, await addChargeback(sandbox, payment, 300_000));
    await books.check();
    const endings = (await books.resolved()).map(({ cause, correction }) => [
      cause,
      correction.kind,
      correction.difference,
    ]);
    expect(endings.sort()).toEqual([
      ['chargeback_won_unpaired', 'chargeback_won', 300_000],
      ['refund_came_back', 'refund_returned', 100_000],
      ['refund_unpaired', 'chargeback', -300_000],
    ]);
    expect(await books.recon()).toMatchObject({ matched: 1, byDay: [{ state: 'clean' }] });
  });

  test('a capture is not suggested once a reversal is ordered', async () => {
    const books = await openBooks(sandbox);
    const payment = await books.merchant.pay({ status: 'failed', failureCode: '05' });
    await books.load([charge(payment)]);
    expect(await books.forProvider()).toMatchObject([{ suggestion: { action: 'capture' } }]);
    await sandbox.provider.post(`/provider/payments/${payment.gatewayRef}/reversal`);
    expect(await books.forProvider()).toMatchObject([{ suggestion: { action: null } }]);
  });
});

test('the commands list, show, answer and close, and the suggested command ends its case', async () => {
  const books = await openBooks(sandbox);
  const env = { PUBLIC_URL: sandbox.url, PROVIDER_KEY: sandbox.providerKey };
  const run = (...args) => outputOf(env, 'discrepancies', ...args);
  const wrong = await books.merchant.pay({ gatewayRef: `-it's ${randomName()}` });
  await books.load([charge(wrong, 50_000), charge({ gatewayRef: randomName() })]);
  const [{ id }, stranger] = (await books.open()).sort((a, b) => a.cause.localeCompare(b.cause));
  await say(books.admin, [id], 'Hóa đơn ghi 50.000');

  const listed = await run('list', '--unit', books.merchant.id, '--turn', 'provider');
  expect([listed.includes(id), listed.includes(stranger.id)]).toEqual([true, false]);
  const shown = await run('show', id);
  expect(shown).toContain('Quản trị viên (merchant):\n  Hóa đơn ghi 50.000');
  const quoted = `'${wrong.gatewayRef.replace("'", "'\\''")}'`;
  expect(shown).toContain(`merchant-payments payments correct --amount 50000 --reason REASON -- ${quoted}`);
  await run('comment', id, stranger.id, '--text', 'Đã nhận');
  await outputOf(
    env,
    'payments',
    'correct',
    '--amount',
    '50000',
    '--reason',
    'Sai số tiền',
    '--',
    wrong.gatewayRef,
  );
  await books.check();
  expect(await run('show', id)).toMatch(/Ended by: correction .* -441,000 in the payout of/);
  expect(await run('close', id, stranger.id, '--note', 'Xong')).toContain(
    `Closed 1 discrepancy.\n${id} had already ended`,
  );
  expect((await runCommand(env, 'discrepancies', 'close', wrong.id, '--note', 'Nhầm')).stderr).toContain(
    'Nothing was changed',
  );
  expect(await books.forProvider()).toEqual([]);
});
