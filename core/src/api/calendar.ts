import { z } from 'zod';
import { defineCalls } from './contract';
import { day, period, validPeriod } from './fields';

const calendarDay = z.object({
  day,
  working: z.boolean(),
  /** What decides it: the weekday alone, a public holiday, the break around Tết, or the provider's word. */
  basis: z.enum(['weekday', 'holiday', 'tet', 'provider']),
});
export type CalendarDay = z.infer<typeof calendarDay>;

/** The days off around a lunar new year. Until the provider confirms them, they are the legal minimum. */
const tetBreak = z.object({ newYear: day, ...period, confirmed: z.boolean() });
export type TetBreak = z.infer<typeof tetBreak>;

export const calendarCalls = defineCalls({
  'GET /provider/calendar': {
    summary: 'Which days of a period are working days, and the coming Tết',
    access: 'provider',
    query: z.object(period).check(validPeriod),
    reply: z.object({ days: z.array(calendarDay), comingTet: tetBreak }),
  },
  'PUT /provider/calendar/:day': {
    summary: 'Make any day a working day or a day off. Arrival dates follow at once',
    access: 'provider',
    params: z.object({ day }),
    body: z.object({ working: z.boolean() }),
    reply: calendarDay,
  },
  'PUT /provider/tet': {
    summary: 'Confirm the first and last day off around a Tết, as announced for that year',
    access: 'provider',
    body: z.object(period).check(validPeriod),
    reply: tetBreak,
  },
});
