import type { Day } from './days';
import { expected } from './expected';
import { sumMoney } from './money';
import { ACTIVITY_TERMS, type ActivityTerms, byTerm, payoutFigures, type PayoutTerms } from './payout-terms';
import { payoutIdOf, type PayoutMode } from './payouts';

/** What one branch earned, refunded and was adjusted by in one day's payout. */
export interface DayActivity extends ActivityTerms {
  branchId: string;
  day: Day;
}

export interface PayoutLine extends PayoutTerms {
  branchId: string;
  carriedFromDay: Day | null;
}

export interface Payout {
  id: string;
  unitId: string;
  /** Null for an aggregate. */
  branchId: string | null;
  day: Day;
  amountDue: number;
  /** The working days that it takes to arrive. */
  delayDays: number;
  lines: PayoutLine[];
}

/** A branch's line of a held payout, until its next payout takes it up. */
export interface Balance {
  branchId: string;
  day: Day;
  amount: number;
}

export interface ModeChange {
  fromDay: Day;
  mode: PayoutMode;
}

/** A unit's books after its latest final payout. */
export interface OpenBook {
  unitId: string;
  closedThrough: Day | null;
  delayDays: number;
  /** Oldest first. */
  modes: ModeChange[];
  balances: Balance[];
  activity: DayActivity[];
}

function modeOn(modes: readonly ModeChange[], day: Day): PayoutMode {
  return expected(
    modes.findLast((change) => change.fromDay <= day),
    `a payout mode on ${day}`,
  ).mode;
}

export function payoutIdOn(book: OpenBook, branchId: string, day: Day): string {
  return payoutIdOf({ unitId: book.unitId, branchId }, day, modeOn(book.modes, day));
}

/**
 * The payouts that an open book makes up to a day, one day's at a time and oldest first. It ends with the balances held
 * after them. Running figures and the close both come from here, so closing a day changes none of its figures.
 */
export function* projectDays(book: OpenBook, through: Day): Generator<Payout[], Balance[]> {
  const balances = new Map(book.balances.map((balance) => [balance.branchId, balance]));
  for (const [day, activity] of activityByDay(book, through)) {
    const payouts = payoutsOfDay(book, day, activity, balances);
    for (const payout of payouts) {
      for (const line of payout.lines) {
        const amount = payout.amountDue < 0 ? payoutFigures([line]).amountDue : 0;
        if (amount === 0) balances.delete(line.branchId);
        else balances.set(line.branchId, { branchId: line.branchId, day, amount });
      }
    }
    yield payouts;
  }
  return [...balances.values()];
}

/** The same all at once. */
export function projectPayouts(book: OpenBook, through: Day): { payouts: Payout[]; balances: Balance[] } {
  const days = projectDays(book, through);
  const payouts: Payout[] = [];
  for (let next = days.next(); ; next = days.next()) {
    if (next.done) return { payouts, balances: next.value };
    payouts.push(...next.value);
  }
}

/** The first day of a mode counts even without activity, because it can release a branch's credit. */
function activityByDay(book: OpenBook, through: Day): [Day, DayActivity[]][] {
  const openChanges = book.modes.filter(({ fromDay }) => fromDay > (book.closedThrough ?? ''));
  const days = new Map<Day, DayActivity[]>(openChanges.map(({ fromDay }) => [fromDay, []]));
  for (const activity of book.activity) {
    const ofDay = days.get(activity.day) ?? [];
    ofDay.push(activity);
    days.set(activity.day, ofDay);
  }
  return [...days].filter(([day]) => day <= through).sort(([a], [b]) => (a < b ? -1 : 1));
}

function payoutsOfDay(
  book: OpenBook,
  day: Day,
  activity: DayActivity[],
  balances: Map<string, Balance>,
): Payout[] {
  const active = new Map(activity.map((entry) => [entry.branchId, entry]));
  const lines = [...new Set([...active.keys(), ...balances.keys()])].map((branchId) =>
    lineOf(branchId, active.get(branchId), balances.get(branchId)),
  );
  const isAggregate = modeOn(book.modes, day) === 'hq_aggregate';
  return (isAggregate ? [lines] : lines.map((line) => [line]))
    .filter(
      (group) =>
        group.some((line) => active.has(line.branchId)) || sumMoney(group.map((line) => line.carriedIn)) > 0,
    )
    .map((group) => {
      const { branchId } = expected(group[0], 'a line in every payout');
      return {
        id: payoutIdOn(book, branchId, day),
        unitId: book.unitId,
        branchId: isAggregate ? null : branchId,
        day,
        amountDue: payoutFigures(group).amountDue,
        delayDays: book.delayDays,
        lines: group,
      };
    });
}

function lineOf(
  branchId: string,
  activity: DayActivity | undefined,
  balance: Balance | undefined,
): PayoutLine {
  return {
    branchId,
    ...byTerm(ACTIVITY_TERMS, (term) => activity?.[term] ?? 0),
    carriedIn: balance?.amount ?? 0,
    carriedFromDay: balance?.day ?? null,
  };
}
