import { Argument } from '@commander-js/extra-typings';
import { addDays, dayOf, isWeekend } from '@merchant-payments/core';
import type { TetBreak } from '@merchant-payments/core/api';
import { action, asDay, group } from '../options';
import { printResult } from '../output';
import { connect } from '../provider';

const DAYS_SHOWN = 90;

function tetLine({ newYear, from, to, confirmed }: TetBreak): string {
  const state = confirmed ? 'confirmed' : 'not confirmed. Once it is announced, run "calendar confirm-tet"';
  return `Tết is on ${newYear}. The break from ${from} to ${to} is ${state}.`;
}

const show = action('show', 'show the weekdays off, the weekend days worked, and the coming Tết')
  .option('--from <day>', 'from this day (default: today)', asDay)
  .option('--to <day>', `up to this day (default: ${DAYS_SHOWN} days on)`, asDay)
  .action(async ({ from = dayOf(Date.now()), to = addDays(from, DAYS_SHOWN), ...format }) => {
    const reply = await connect().call('GET /provider/calendar', { query: { from, to } });
    const unusual = reply.days.filter(({ day, working }) => working === isWeekend(day));
    printResult(
      format,
      reply,
      `From ${from} to ${to}, working days are Monday to Friday${unusual.length > 0 ? ', except:' : '.'}`,
      ...unusual.map(({ day, working, basis }) => `${day}  ${working ? 'working' : 'off'} (${basis})`),
      tetLine(reply.comingTet),
    );
  });

const set = action('set', 'make a day a working day, or a day off')
  .argument('<day>', 'the day', asDay)
  .addArgument(new Argument('<kind>', 'what it is').choices(['working', 'off']))
  .action(async (day, kind, format) => {
    const body = { working: kind === 'working' };
    const reply = await connect().call('PUT /provider/calendar/:day', { params: { day }, body });
    printResult(format, reply, `${day} is ${reply.working ? 'a working day' : 'a day off'}.`);
  });

const confirmTet = action('confirm-tet', 'state the days off around a Tết, as announced for that year')
  .requiredOption('--from <day>', 'the first day off', asDay)
  .requiredOption('--to <day>', 'the last day off', asDay)
  .action(async ({ from, to, ...format }) => {
    const tet = await connect().call('PUT /provider/tet', { body: { from, to } });
    printResult(format, tet, tetLine(tet));
  });

export const calendar = group(
  'calendar',
  'see and set the working days on which payouts arrive',
  show,
  set,
  confirmTet,
);
