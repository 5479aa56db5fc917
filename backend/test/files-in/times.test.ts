import { addDays, dayStart, vietnamTime } from '@merchant-payments/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { read } from './read';

const timesOf = async (heading, cells, options = {}, title = '') => {
  const file = [title, `reference;amount;${heading}`, ...cells.map((cell) => `A1;1;${cell}`)].join('\n');
  return (await read(file, options)).map((entry) => vietnamTime(entry.split(' ').at(-1)));
};
const on = (from, to = from) => ({ covers: { from, to } });

test.each([
  ['02/03/2026 20:14:31', '2026-03-02 20:14:31'],
  ['2/3/26 8:14 PM', '2026-03-02 20:14:00'],
  ['02/03/2026 12:14:31 SA', '2026-03-02 00:14:31'],
  ['20:14:31 02/03/2026', '2026-03-02 20:14:31'],
  ['20h14 - 02/03/2026', '2026-03-02 20:14:00'],
  ['02.03.2026', '2026-03-02 00:00:00'],
  ['02-Mar-2026', '2026-03-02 00:00:00'],
  ['Monday, March 2, 2026 8:14 p.m.', '2026-03-02 20:14:00'],
  ['2 thg 3, 2026', '2026-03-02 00:00:00'],
  ['2026-03-02 20:14:31.25', '2026-03-02 20:14:31'],
  ['2026-03-02T20:14:31Z', '2026-03-03 03:14:31'],
  ['2026-03-02T20:14:31-03:30', '2026-03-03 06:44:31'],
  ['20260302201431', '2026-03-02 20:14:31'],
  ['1772457271000', '2026-03-02 20:14:31'],
])('%s', async (text, time) => expect(await timesOf('time', [text], { dates: 'day-first' })).toEqual([time]));

test.each(['03/25/2026', '29/02/2026', '02/03/2026 24:10', '14:31.0', '46083'])(
  '%s is refused',
  async (text) => {
    await expect(timesOf('time', [text], { dates: 'day-first' })).rejects.toThrow('Row 3, column "time"');
  },
);

test.each([
  ['Date;Time', '2026-03-02;06:00'],
  ['Ngày GD;Ngày hạch toán;Giờ GD', '02/03/2026;04/03/2026;060000'],
  ['created_at (UTC)', '2026-03-01 23:00'],
  ['created_at_utc', '2026-03-01 23:00'],
  ['Date;Time (GMT+8)', '2026-03-02;07:00'],
  ['Time (UTC)', '2026-03-02T06:00+07:00'],
  ['Thời gian (giờ Việt Nam)', '02/03/2026 06:00'],
  ['Time;Time zone', '2026-03-01 23:00;UTC'],
])('under %s, %s is six in the morning', async (heading, cell) => {
  expect(await timesOf(heading, [cell])).toEqual(['2026-03-02 06:00:00']);
});

test('a note may give the zone, but the time of printing does not', async () => {
  const cells = ['2026-03-01 23:00'];
  expect(await timesOf('Time', cells, {}, 'All times are in UTC')).toEqual(['2026-03-02 06:00:00']);
  expect(await timesOf('Time', cells, {}, 'Generated: 2026-03-03 01:00 UTC')).toEqual([
    '2026-03-01 23:00:00',
  ]);
  await expect(timesOf('Time (PST)', cells)).rejects.toThrow('Write it as an offset');
});

describe('the order of day and month', () => {
  test.each([
    ['as given', 'Date', ['3/2/2026'], { dates: 'month-first' }],
    ['by a later date', 'Ngày', ['03/02/2026', '03/14/2026']],
    ['by the days that the file covers', 'Ngày', ['03/02/2026'], on('2026-03-02')],
    ['by the day beside them', 'Date', ['2/3/2026'], on('2026-03-01')],
    ['by most of the rows', 'Date', ['2/3/2026', '2/3/2026', '9/1/2026'], on('2026-03-02')],
    [
      'by a period that holds every row one way only',
      'Date',
      ['2/3/2026', '9/1/2026'],
      on('2026-01-01', '2026-03-31'),
    ],
    ['by the days that its title names', 'Ngày', ['3/2/2026'], {}, 'Từ ngày 02/03/2026 đến ngày 02/03/2026'],
    ['by the month that its title names', 'Ngày', ['3/2/2026'], {}, 'Bảng kê tháng 3/2026'],
    ['by Vietnamese headings', 'Ngay giao dich', ['02/03/2026']],
    ['by Vietnamese headings, whenever it was printed', 'Ngày', ['02/03/2026'], {}, 'Ngày in: 03/02/2026'],
    [
      'by Vietnamese headings, whatever other day is named',
      'Ngày',
      ['02/03/2026'],
      {},
      'Hạn tra soát: 03/02/2026',
    ],
    ['by the heading’s pattern', 'Date (mm/dd/yyyy)', ['03/02/2026']],
  ])('is decided %s', async (_, heading, cells, options, title) => {
    expect((await timesOf(heading, cells, options, title))[0]).toBe('2026-03-02 00:00:00');
  });

  test.each([
    ['Date', '02/03/2026'],
    ['Ngày', '2/3/2026 14:05'],
    ['Ngày', '10/11/2026 2:05 PM'],
    ['Date', '2/3/2026', on('2026-02-01', '2026-03-31')],
    ['Ngày', '3/2/2026', {}, 'Ngày;3/2/2026'],
  ])('is not guessed under %s from %s', async (heading, cell, options, title) => {
    await expect(timesOf(heading, [cell], options, title)).rejects.toThrow(
      /may be \d+ \w+ 2026 or \d+ \w+ 2026.*dates=day-first/,
    );
  });

  test('is not needed for a date that is the same either way, and is one for the whole file', async () => {
    expect(await timesOf('Date', ['3/3/2026'])).toEqual(['2026-03-03 00:00:00']);
    await expect(timesOf('Date', ['14/3/2026', '3/14/2026'])).rejects.toThrow('row 3 has "14/3/2026"');
  });

  test('never gives a wrong day, whichever locale saved the file', async () => {
    const locales = ['en-US', 'en-GB', 'vi-VN', 'de-DE', 'sv-SE'];
    const files = fc.record({
      first: fc.integer({ min: 0, max: 364 }),
      offsets: fc.array(fc.integer({ min: 0, max: 30 }), { minLength: 1, maxLength: 4 }),
      locale: fc.constantFrom(...locales),
      heading: fc.constantFrom('Date', 'Ngày'),
      isCovered: fc.boolean(),
    });
    let readCount = 0;
    const property = fc.asyncProperty(files, async ({ first, offsets, locale, heading, isCovered }) => {
      const days = offsets.map((offset) => addDays('2026-01-01', first + offset));
      const cells = days.map((day) => dayStart(day).toLocaleString(locale, { timeZone: 'Asia/Ho_Chi_Minh' }));
      const options = isCovered ? on(days.toSorted()[0], days.toSorted().at(-1)) : {};
      const times = await timesOf(heading, cells, options).catch(({ message }) => message);
      if (typeof times === 'string') return void expect(times).toContain('dates=day-first');
      readCount++;
      expect(times).toEqual(days.map((day) => `${day} 00:00:00`));
    });
    await fc.assert(property, { seed: 20270106, numRuns: 400 });
    expect(readCount).toBeGreaterThan(300);
  });
});
