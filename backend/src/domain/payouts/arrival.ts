import {
  addDays,
  addWorkingDays,
  type Day,
  latestWorkingDays,
  MAX_PAYOUT_DELAY_DAYS,
} from '@merchant-payments/core';
import type { Settlement } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { Calendar } from '@/domain/calendar/calendar';
import type { Db } from '@/lib/database/connect';
import type { AnyPayout } from './final-payouts';

/** A final payout that needs a transfer and has not been paid. */
export const IS_OWED = sql<boolean>`(payouts.paid_at is null and payouts.amount_due > 0)`;

/** When payouts arrive, as of one day. */
export class Arrivals {
  /** All of a unit's payouts of one day share theirs. */
  readonly #expectedDays = new Map<string, Day>();

  constructor(
    private readonly calendar: Calendar,
    readonly today: Day,
  ) {}

  static async read(db: Db, today: Day): Promise<Arrivals> {
    return new Arrivals(await Calendar.read(db), today);
  }

  expectedOn({ day, delayDays }: Pick<AnyPayout, 'day' | 'delayDays'>): Day {
    const key = `${day}+${delayDays}`;
    const arrival = this.#expectedDays.get(key) ?? addWorkingDays(this.calendar.isWorking, day, delayDays);
    this.#expectedDays.set(key, arrival);
    return arrival;
  }

  /** A payout of zero or less needs no transfer, so it has no day to arrive on or to miss. */
  of(payout: AnyPayout): Pick<Settlement, 'expectedOn' | 'overdue'> {
    if (payout.amountDue <= 0) return { expectedOn: null, overdue: false };
    const expectedOn = this.expectedOn(payout);
    return { expectedOn, overdue: !payout.paidAt && expectedOn < this.today };
  }

  /** A final payout that a run takes: its day has come, and it is in no live transfer. */
  get isDue(): RawBuilder<boolean> {
    return sql`(${IS_OWED} and payouts.transfer_id is null and ${this.#expectedBy(this.today)})`;
  }

  get isOverdue(): RawBuilder<boolean> {
    return sql`(${IS_OWED} and ${this.#expectedBy(addDays(this.today, -1))})`;
  }

  #expectedBy(day: Day): RawBuilder<boolean> {
    const latest = latestWorkingDays(this.calendar.isWorking, day, MAX_PAYOUT_DELAY_DAYS);
    return sql`payouts.day < (${latest}::date[])[payouts.delay_days]`;
  }
}
