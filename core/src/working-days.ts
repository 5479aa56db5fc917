import { addDays, type Day } from './days';

/** Says whether banks work on a day. */
export type IsWorkingDay = (day: Day) => boolean;

export function isWeekend(day: Day): boolean {
  return [0, 6].includes(new Date(day).getUTCDay());
}

/** The working day that is `count` of them after a day. The day itself never counts. */
export function addWorkingDays(isWorking: IsWorkingDay, day: Day, count: number): Day {
  let reached = day;
  for (let left = count; left > 0; left -= Number(isWorking(reached))) reached = addDays(reached, 1);
  return reached;
}

/**
 * The latest working days up to and including `through`, newest first.
 * A payout that takes n working days has arrived by `through` exactly when its day is before the nth of these.
 */
export function latestWorkingDays(isWorking: IsWorkingDay, through: Day, count: number): Day[] {
  const days: Day[] = [];
  for (let day = through; days.length < count; day = addDays(day, -1)) if (isWorking(day)) days.push(day);
  return days;
}

/** The Labour Code gives the next free weekday in place of each holiday that falls on a weekend. */
export function daysInLieu(holidays: readonly Day[]): Day[] {
  const daysOff = new Set(holidays);
  const isFree = (day: Day): boolean => !isWeekend(day) && !daysOff.has(day);
  return [...daysOff]
    .filter(isWeekend)
    .sort()
    .map((holiday) => {
      const inLieu = addWorkingDays(isFree, holiday, 1);
      daysOff.add(inLieu);
      return inLieu;
    });
}
