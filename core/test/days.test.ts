import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayEnd, dayOf, dayStart, lastClosableDay, lastDays, periodProblem, previousPeriod } from '../src';

test("an instant's day is the one that the zone database gives for Vietnam", () => {
  const calendar = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Ho_Chi_Minh' });
  const instants = fc.date({ min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, (instant) => {
      const day = dayOf(instant);
      expect(day).toBe(calendar.format(instant));
      expect(dayStart(day) <= instant && instant < dayEnd(day)).toBe(true);
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test('a period includes both ends', () => {
  expect(lastDays(7, '2028-03-02')).toEqual({ from: '2028-02-25', to: '2028-03-02' });
  expect(previousPeriod({ from: '2027-01-01', to: '2027-01-07' })).toEqual({
    from: '2026-12-25',
    to: '2026-12-31',
  });
  expect(periodProblem({ from: '2026-01-01', to: '2027-01-01' })).toBeUndefined();
  expect(periodProblem({ from: '2026-01-01', to: '2027-01-02' })).toBe('too_long');
  expect(periodProblem({ from: '2026-01-02', to: '2026-01-01' })).toBe('reversed');
});

test('a day closes at 00:30 on the next', () => {
  expect(lastClosableDay(new Date('2027-03-02T00:29:59+07:00'))).toBe('2027-02-28');
  expect(lastClosableDay(new Date('2027-03-02T00:30:00+07:00'))).toBe('2027-03-01');
});
