import { expect, test } from 'vitest';
import { useSandbox } from '../support/sandbox';
import { payingIn } from '../support/transfers';

// The days are fixed, and only move forward. 6 June 2042 is a Friday.
const sandbox = useSandbox();
const { goTo, closeUpTo, merchantOn, transfersOf, pay, adjust } = payingIn(sandbox);
const setDay = (day, working) => sandbox.provider.call('PUT', `/provider/calendar/${day}`, { working });
const payoutsOf = async ({ admin }, query = {}) => (await admin.list('/settlements', query)).toReversed();
const datesOf = async (merchant) => (await payoutsOf(merchant)).map(({ expectedOn }) => expectedOn);
const metric = async (name) =>
  Number(
    new RegExp(`^merchant_payments_${name} (.*)`, 'm').exec(
      await sandbox.provider.get('/provider/metrics'),
    )[1],
  );

test('a weekend arrives together, and is overdue from the day after until it is paid', async () => {
  const merchant = await merchantOn('2042-06-06');
  for (let days = 0; days < 3; days++) {
    await merchant.pay();
    await closeUpTo();
  }
  await merchant.pay();
  expect(await datesOf(merchant)).toEqual(['2042-06-09', '2042-06-09', '2042-06-09', '2042-06-10']);
  const outlook = () => merchant.admin.get('/settlements/outlook');
  await goTo('2042-06-09', '23:50:00');
  expect(await outlook()).toMatchObject({
    next: { expectedOn: '2042-06-09', amountDue: 1_466_700, lastPeriodDate: '2042-06-08', overdue: false },
    overdue: { count: 0 },
  });
  expect(await metric('payouts_overdue')).toBe(0);

  const [transfer] = await transfersOf(merchant);
  await closeUpTo('2042-06-10');
  expect(await outlook()).toMatchObject({
    next: { overdue: true },
    overdue: { count: 3, amountDue: 1_466_700 },
  });
  expect(await metric('payouts_overdue')).toBe(3);
  expect(await sandbox.provider.list('/provider/settlements', { overdue: 'true' })).toHaveLength(3);
  expect(await payoutsOf(merchant, { overdue: 'false' })).toMatchObject([{ periodDate: '2042-06-09' }]);

  await pay(transfer);
  expect((await payoutsOf(merchant)).map(({ overdue }) => overdue)).not.toContain(true);
  expect(await metric('payouts_overdue')).toBe(0);
});

test('the provider’s word on a day moves dates at once, and a new delay spares final payouts', async () => {
  const merchant = await merchantOn('2042-06-12', { payoutDelayDays: 2 });
  await merchant.pay();
  await closeUpTo();
  await merchant.pay();
  expect(await datesOf(merchant)).toEqual(['2042-06-16', '2042-06-17']);
  await setDay('2042-06-14', true);
  await sandbox.provider.call('PATCH', `/provider/units/${merchant.id}`, { payoutDelayDays: 4 });
  expect(await datesOf(merchant)).toEqual(['2042-06-14', '2042-06-18']);
  expect(await transfersOf(merchant)).toEqual([]);
  await closeUpTo('2042-06-14');
  expect(await transfersOf(merchant)).toMatchObject([{ amount: 488_900 }]);
});

test('a payout of zero is never due, next or overdue', async () => {
  const merchant = await merchantOn('2042-06-16');
  await merchant.pay();
  await adjust(merchant.branches[0], -488_900);
  const next = async () => (await merchant.admin.get('/settlements/outlook')).next;
  expect(await next()).toBeNull();
  await closeUpTo('2042-06-20');
  const [payout] = await payoutsOf(merchant);
  expect(payout).toMatchObject({ amountDue: 0, status: 'expected', expectedOn: null, overdue: false });
  expect([await next(), await transfersOf(merchant)]).toEqual([null, []]);
  const byHand = await sandbox.provider.send('POST', `/provider/settlements/${payout.id}/paid`, {
    bankRef: 'FT0',
  });
  expect(byHand.text).toContain('needs no transfer');
});

test.each([
  ['2026-04-25', '2026-05-02', ['2026-04-27', '2026-04-30', '2026-05-01']],
  ['2026-12-30', '2027-01-04', ['2027-01-01']],
  ['2027-02-01', '2027-02-14', ['2027-02-05', '2027-02-08', '2027-02-09', '2027-02-10', '2027-02-11']],
  ['2027-04-12', '2027-05-09', ['2027-04-16', '2027-04-30', '2027-05-03']],
])('from %s to %s, the weekdays off are the holidays and the days in lieu', async (from, to, daysOff) => {
  const { days } = await sandbox.provider.get('/provider/calendar', { from, to });
  const weekdays = days.filter(({ day }) => new Date(day).getUTCDay() % 6 > 0);
  expect(weekdays.filter(({ working }) => !working).map(({ day }) => day)).toEqual(daysOff);
});

test('Tết asks to be confirmed, and then raises no alert by itself', async () => {
  await goTo('2042-12-20');
  expect(await metric('tet_unconfirmed')).toBe(0);
  const merchant = await merchantOn('2043-02-05');
  expect(await metric('tet_unconfirmed')).toBe(1);
  const confirm = (from, to) => sandbox.provider.send('PUT', '/provider/tet', { from, to });
  expect((await confirm('2043-02-11', '2043-02-16')).text).toContain('must include Tết itself, 2043-02-10');
  expect((await confirm('2043-02-06', '2043-03-16')).status).toBe(400);
  expect((await confirm('2043-02-06', '2043-02-16')).body).toMatchObject({ confirmed: true });
  expect(await metric('tet_unconfirmed')).toBe(0);

  const overdueBefore = await metric('payouts_overdue');
  await merchant.pay();
  await closeUpTo('2043-02-17');
  expect(await payoutsOf(merchant)).toMatchObject([{ expectedOn: '2043-02-17', overdue: false }]);
  expect([await metric('payouts_overdue'), await metric('bank_file_oldest_missing_days')]).toEqual([
    overdueBefore,
    1,
  ]);
  await goTo('2043-02-18');
  expect([await metric('payouts_overdue'), await metric('bank_file_oldest_missing_days')]).toEqual([
    overdueBefore + 1,
    2,
  ]);
});
