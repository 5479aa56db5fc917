import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, projectPayouts } from '../src';

const UNIT = '00000000-0000-4000-8000-000000000000';
const [A, B, C] = ['a', 'b', 'c'].map((letter) => letter.repeat(8) + UNIT.slice(8));
const dayNumber = (number: number) => addDays('2027-03-01', number);
const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

const NOTHING = { grossSuccess: 0, feeTotal: 0, refundTotal: 0, adjustments: 0 };
const on = (day: number, branchId: string, terms) => ({
  ...NOTHING,
  ...terms,
  day: dayNumber(day),
  branchId,
});

function bookOf(activity, firstMode = 'per_branch', ...changes) {
  const modes = [{ fromDay: '1900-01-01', mode: firstMode }, ...changes];
  return { unitId: UNIT, closedThrough: null, modes, balances: [], activity };
}

const outline = ({ payouts }) => payouts.map(({ day, branchId, amountDue }) => [day, branchId, amountDue]);

test('a held balance waits for the branch’s next payout, and is taken up once', () => {
  const book = bookOf([
    on(0, A, { grossSuccess: 500_000, feeTotal: 11_100 }),
    on(1, A, { refundTotal: 300_000 }),
    on(2, B, { adjustments: 7000 }),
    on(3, A, { grossSuccess: 1_000_000, feeTotal: 21_100 }),
    on(4, A, { grossSuccess: 1000 }),
  ]);
  const projected = projectPayouts(book, dayNumber(4));
  expect(outline(projected)).toEqual([
    ['2027-03-01', A, 488_900],
    ['2027-03-02', A, -300_000],
    ['2027-03-03', B, 7000],
    ['2027-03-04', A, 678_900],
    ['2027-03-05', A, 1000],
  ]);
  expect(projected.payouts[3]).toMatchObject({
    id: 'aaaaaaaa-0000-4000-8000-000020270304',
    lines: [{ carriedIn: -300_000, carriedFromDay: '2027-03-02' }],
  });
  expect(projectPayouts(book, dayNumber(2)).balances).toEqual([
    { branchId: A, day: '2027-03-02', amount: -300_000 },
  ]);
});

test('a branch in credit inside a held aggregate is paid on the first day of per-branch mode', () => {
  const activity = [on(0, A, { refundTotal: 900_000 }), on(0, B, { grossSuccess: 200_000 })];
  const projected = projectPayouts(
    bookOf(activity, 'hq_aggregate', { fromDay: dayNumber(2), mode: 'per_branch' }),
    dayNumber(5),
  );
  expect(outline(projected)).toEqual([
    ['2027-03-01', null, -700_000],
    ['2027-03-03', B, 200_000],
  ]);
  expect(projected.payouts[0].id).toBe('00000000-0000-4000-8000-000020270301');
  expect(projected.balances).toEqual([{ branchId: A, day: '2027-03-01', amount: -900_000 }]);
});

const LAST = 11;
const someDay = fc.integer({ min: 0, max: LAST });
const someMode = fc.constantFrom('per_branch', 'hq_aggregate');
const figure = fc.nat(1_000_000);
const someTerms = fc.record({
  grossSuccess: figure,
  feeTotal: figure,
  refundTotal: figure,
  adjustments: fc.integer({ min: -1e6, max: 2e6 }),
});
const someBook = fc
  .tuple(
    fc.uniqueArray(fc.tuple(someDay, fc.constantFrom(A, B, C), someTerms), {
      selector: ([day, branch]) => day + branch,
      maxLength: 25,
    }),
    someMode,
    fc.uniqueArray(fc.tuple(someDay, someMode), { selector: ([day]) => day, maxLength: 4 }),
  )
  .map(([activity, mode, changes]) =>
    bookOf(
      activity.map((fields) => on(...fields)),
      mode,
      ...changes.sort(([a], [b]) => a - b).map(([day, mode]) => ({ fromDay: dayNumber(day), mode })),
    ),
  );
const SEEDED = { seed: 16, numRuns: 500 };

test('every dong that was earned is either due or still held', () => {
  const property = fc.property(someBook, (book) => {
    const { payouts, balances } = projectPayouts(book, dayNumber(LAST));
    const due = payouts.map((payout) => Math.max(payout.amountDue, 0));
    const earned = book.activity.map(
      (day) => day.grossSuccess - day.feeTotal - day.refundTotal + day.adjustments,
    );
    expect(sum(due) + sum(balances.map((balance) => balance.amount))).toBe(sum(earned));
    expect(new Set(payouts.map(({ id }) => id)).size).toBe(payouts.length);
  });
  fc.assert(property, SEEDED);
});

test('closing on any day changes no payout', () => {
  const property = fc.property(someBook, someDay.map(dayNumber), (book, through) => {
    const closed = projectPayouts(book, through);
    const rest = {
      ...book,
      closedThrough: closed.payouts.at(-1)?.day ?? null,
      balances: closed.balances,
      activity: book.activity.filter(({ day }) => day > through),
    };
    const inTwoSteps = [...closed.payouts, ...projectPayouts(rest, dayNumber(LAST)).payouts];
    expect(inTwoSteps).toEqual(projectPayouts(book, dayNumber(LAST)).payouts);
  });
  fc.assert(property, SEEDED);
});
