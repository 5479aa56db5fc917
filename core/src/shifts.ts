import { DAY_MS, HOUR_MS, MINUTE_MS } from './days';

/** Hours of the day in Vietnam, such as 06:00 to 14:00. The end is left out, so that shifts in a row share no payment. */
export interface Hours {
  fromTime?: string | undefined;
  toTime?: string | undefined;
}

/** Since the midnight before it starts. A night's shift ends more than a day after that. */
export interface Shift {
  startMs: number;
  endMs: number;
}

export const TIME_OF_DAY = /^(?:[01]\d|2[0-3]):[0-5]\d$/;

function sinceMidnight(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
}

/** An end that is not after the start is on the next day. One that is not given is midnight. */
export function shiftOf({ fromTime, toTime }: Hours): Shift | undefined {
  if (!fromTime && !toTime) return undefined;
  const [startMs, endMs] = [sinceMidnight(fromTime ?? '00:00'), sinceMidnight(toTime ?? '00:00')];
  return { startMs, endMs: endMs > startMs ? endMs : endMs + DAY_MS };
}

/** A time as people type it: 6, 630, 6:30, 06.30, 6h30 or 24:00. */
export function parseTimeOfDay(text: string): string | undefined {
  const [, hours, minutes = '00'] = /^(\d{1,2}) ?[:.,hg]? ?(\d\d)?$/i.exec(text.trim()) ?? [];
  const time = `${hours?.padStart(2, '0')}:${minutes}`.replace('24:00', '00:00');
  return TIME_OF_DAY.test(time) ? time : undefined;
}
