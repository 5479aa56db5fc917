import { expect, test } from 'vitest';
import { nextCloseDay } from '../src';

test.each([
  ['today', '2027-01-06', '2027-01-06T14:00', '2027-01-07'],
  ['today, before yesterday has closed', '2027-01-06', '2027-01-06T00:10', '2027-01-07'],
  ['yesterday, before its close', '2027-01-05', '2027-01-06T00:10', '2027-01-06'],
  ['yesterday, sent after its close', '2027-01-05', '2027-01-06T00:30', '2027-01-07'],
  ['last month, sent today', '2026-12-01', '2027-01-06T14:00', '2027-01-07'],
])('an open payout of %s becomes final at a close that is still to come', (_, day, now, closesOn) => {
  expect(nextCloseDay(day, new Date(`${now}+07:00`))).toBe(closesOn);
});
