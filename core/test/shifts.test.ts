import { expect, test } from 'vitest';
import { parseTimeOfDay } from '../src';

test.each([
  ['6', '06:00'],
  ['630', '06:30'],
  ['1430', '14:30'],
  [' 6:30 ', '06:30'],
  ['22h', '22:00'],
  ['6h30', '06:30'],
  ['24:00', '00:00'],
  ['', undefined],
  ['25', undefined],
  ['6:3', undefined],
  ['12:60', undefined],
])('%j is the time %s', (text, time) => {
  expect(parseTimeOfDay(text)).toBe(time);
});
