import {
  addDays,
  type Day,
  expected,
  isWeekend,
  type IsWorkingDay,
  type Period,
} from '@merchant-payments/core';
import type { CalendarDay, TetBreak } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { type LegalYears, loadLegalYears } from './holidays';

/** The government announces the break by December. From this long before it, the provider is asked to confirm it. */
const TET_NOTICE_DAYS = 30;

/** What the provider has said: a few rows a year. */
interface StoredCalendar {
  days: Record<Day, boolean> | null;
  tetBreaks: Record<number, Period> | null;
}

const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** Vietnam's working days, as they stood when it was read. */
export class Calendar {
  private constructor(
    private readonly stored: StoredCalendar,
    private readonly legal: LegalYears,
  ) {}

  static async read(db: Db): Promise<Calendar> {
    const { rows } = await sql<StoredCalendar>`
      select (select json_object_agg(day, working) from calendar_days) as days,
        (select json_object_agg(year, json_build_object('from', from_day, 'to', to_day)) from tet_breaks) as tet_breaks`.execute(
      db,
    );
    return new Calendar(expected(rows[0], 'a calendar'), await loadLegalYears());
  }

  readonly isWorking: IsWorkingDay = (day) => this.describe(day).working;

  describe(day: Day): CalendarDay {
    const stated = this.stored.days?.[day];
    if (stated !== undefined) return { day, working: stated, basis: 'provider' };
    const { from, to } = this.tetAround(day);
    if (day >= from && day <= to) return { day, working: false, basis: 'tet' };
    if (this.legal(yearOf(day)).otherHolidays.has(day)) return { day, working: false, basis: 'holiday' };
    return { day, working: !isWeekend(day), basis: 'weekday' };
  }

  /** The Tết of a day's calendar year. */
  tetAround(day: Day): TetBreak {
    const { newYear, tet } = this.legal(yearOf(day));
    const announced = this.stored.tetBreaks?.[yearOf(day)];
    return { newYear, ...(announced ?? tet), confirmed: announced !== undefined };
  }

  /** The one that is under way, or else the next. */
  comingTet(today: Day): TetBreak {
    const thisYears = this.tetAround(today);
    return today <= thisYears.to ? thisYears : this.tetAround(`${yearOf(today) + 1}-01-01`);
  }

  tetNeedsConfirming(today: Day): boolean {
    const { from, confirmed } = this.comingTet(today);
    return !confirmed && today >= addDays(from, -TET_NOTICE_DAYS);
  }
}
