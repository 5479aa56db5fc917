import { type Day, dayOf, VIETNAM_OFFSET_MS } from '@merchant-payments/core';
import type { DateOrderFinder } from '../language/date-order';
import { parseTime, type WrittenTime } from '../language/times';
import { zoneIn } from '../language/units';
import type { TableRow } from './table-row';

const MAX_REMEMBERED_ZONES = 100;

/** Reads when each row happened, from however many columns say it. */
export class RowTimes {
  /** Indexes of the columns that gave a part of some time. */
  readonly usedIndexes = new Set<number>();
  /** What a note above the table gave, for times whose heading has no zone. */
  notedZoneMs: number | undefined;
  #firstMs = Infinity;
  #lastMs = -Infinity;
  readonly #zones = new Map<string, ReturnType<typeof zoneIn>>();

  constructor(private readonly dates: DateOrderFinder) {}

  get days(): { firstDay: Day | null; lastDay: Day | null } {
    if (this.#firstMs === Infinity) return { firstDay: null, lastDay: null };
    return { firstDay: dayOf(this.#firstMs), lastDay: dayOf(this.#lastMs) };
  }

  instantMs(row: TableRow): number {
    const time = this.#writtenIn(row);
    if (!time?.day) return row.refuseValue('time', 'a time such as 2027-03-31 14:05:09');
    const zoneMs =
      time.zoneOffsetMs ??
      this.#zoneColumnOf(row) ??
      row.layout.times[0]?.zoneOffsetMs ??
      this.notedZoneMs ??
      VIETNAM_OFFSET_MS;
    // A day alone stays that day, also where its midnight comes before Vietnam's.
    const sinceMidnightMs = time.clockMs ?? Math.max(0, zoneMs - VIETNAM_OFFSET_MS);
    const instantMs = this.dates.read(time.day, time, () => row.placeOf('time')) + sinceMidnightMs - zoneMs;
    this.#firstMs = Math.min(this.#firstMs, instantMs);
    this.#lastMs = Math.max(this.#lastMs, instantMs);
    return instantMs;
  }

  #writtenIn(row: TableRow): WrittenTime | undefined {
    const time = parseTime(row.cell('time'));
    if (!time || (time.day && time.clockMs !== undefined)) return time;
    for (const { index, zoneOffsetMs } of row.layout.times.slice(1)) {
      const other = parseTime(row.cells[index]);
      const isItsDay = !time.day && other?.day;
      const isItsClock =
        time.day &&
        other?.clockMs !== undefined &&
        (!other.day || Object.is(other.day.dayFirst, time.day.dayFirst));
      if (!isItsDay && !isItsClock) continue;
      this.usedIndexes.add(index);
      const clock = isItsDay ? time : other;
      return { ...clock, day: time.day ?? other.day, zoneOffsetMs: clock.zoneOffsetMs ?? zoneOffsetMs };
    }
    return time;
  }

  #zoneColumnOf(row: TableRow): number | undefined {
    const text = row.text('timezone');
    if (!text) return undefined;
    const zone =
      this.#zones.get(text) ??
      zoneIn(/^[+-]?\d{1,2}$/.test(text) ? `UTC${text.replace(/^(?=\d)/, '+')}` : text);
    if (this.#zones.size < MAX_REMEMBERED_ZONES) this.#zones.set(text, zone);
    return typeof zone === 'number' ? zone : row.refuseValue('timezone', 'a zone such as UTC or UTC+7');
  }
}
