import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addWorkingDays, daysInLieu, isWeekend, latestWorkingDays } from '../src';

const isWeekday = (day) => !isWeekend(day);

test.each([
  ['2027-01-07', 1, '2027-01-08'],
  ['2027-01-08', 1, '2027-01-11'],
  ['2027-01-09', 1, '2027-01-11'],
  ['2027-01-10', 2, '2027-01-12'],
  ['2027-01-08', 6, '2027-01-18'],
])('%s plus %i working days is %s', (day, count, reached) => {
  expect(addWorkingDays(isWeekday, day, count)).toBe(reached);
});

test('a holiday on a weekend gives the next weekday that is not off already', () => {
  expect(daysInLieu(['2027-04-30', '2027-05-01'])).toEqual(['2027-05-03']);
  expect(daysInLieu(['2028-04-30', '2028-05-01'])).toEqual(['2028-05-02']);
  expect(daysInLieu(['2033-04-30', '2033-05-01'])).toEqual(['2033-05-02', '2033-05-03']);
});

test('counting back from a day agrees with counting forward from a payout, on any calendar', () => {
  const day = fc.nat(60).map((offset) => addDays('2027-01-01', offset));
  const agrees = (flipped, payoutDay, through, delay) => {
    const isWorking = (each) => isWeekend(each) === flipped.includes(each);
    const hasArrived = addWorkingDays(isWorking, payoutDay, delay) <= through;
    return hasArrived === payoutDay < latestWorkingDays(isWorking, through, 30)[delay - 1];
  };
  const delay = fc.integer({ min: 1, max: 30 });
  fc.assert(fc.property(fc.array(day, { maxLength: 40 }), day, day, delay, agrees), {
    seed: 19,
    numRuns: 500,
  });
});
