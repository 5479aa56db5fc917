import { addDays, lastClosableDay, latestWorkingDays } from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import type { Calendar } from '@/domain/calendar/calendar';
import { Arrivals } from '@/domain/payouts/arrival';
import { IS_OPEN_REFUND } from '@/domain/refunds/open';
import { STATEMENT_STATUS } from '@/domain/statements/read';
import type { Clock } from '@/lib/clock';

const BANK_FILE_WINDOW_DAYS = 45;

interface Measure {
  help: string;
  query: (clock: Clock, calendar: Calendar) => RawBuilder<unknown>;
}

const secondsSince = (column: string, clock: Clock): RawBuilder<unknown> =>
  sql`floor(extract(epoch from ${clock.now()}::timestamptz - min(${sql.ref(column)})))`;

/** Work that is waiting, read from the database so that every server reports the same. Each is 0 when all is well. */
export const BACKLOG: Record<string, Measure> = {
  refund_oldest_unanswered_seconds: {
    help: 'Age of the oldest refund that has no outcome',
    query: (clock) => sql`select ${secondsSince('created_at', clock)} from refunds where ${IS_OPEN_REFUND}`,
  },
  reversal_oldest_unanswered_seconds: {
    help: 'Age of the oldest reversal that the bank has not accepted',
    query: (clock) =>
      sql`select ${secondsSince('ordered_at', clock)} from reversals where accepted_at is null`,
  },
  days_not_closed: {
    help: 'Days that are past their closing time and still open for some unit',
    query: (clock) =>
      sql`select count(distinct day) from open_lines where day <= ${lastClosableDay(clock.now())}`,
  },
  payouts_overdue: {
    help: 'Final payouts that are unpaid after the working day on which they should have arrived',
    query: (clock, calendar) =>
      sql`select count(*) from payouts where ${new Arrivals(calendar, clock.today()).isOverdue}`,
  },
  statements_disputed: {
    help: 'Statements that a merchant has disputed, and that wait for the provider’s reply',
    query: () => sql`
      select count(*) from statements
      where id in (select statement_id from statement_remarks where kind = 'dispute') and ${STATEMENT_STATUS} = 'disputed'`,
  },
  tet_unconfirmed: {
    help: 'Whether Tết is near and its days off have not been confirmed',
    query: (clock, calendar) => sql`select ${sql.lit(Number(calendar.tetNeedsConfirming(clock.today())))}`,
  },
  bank_file_oldest_missing_days: {
    help: `Working days since the oldest of the last ${BANK_FILE_WINDOW_DAYS} days with captured payments that no bank file covers`,
    query: (clock, { isWorking }) => sql`
      select count(*) from unnest(${latestWorkingDays(isWorking, clock.today(), BANK_FILE_WINDOW_DAYS)}::date[]) as worked
      where worked > (
        select min(totals.day)
        from ledgers
        join daily_totals as totals on totals.unit_id = ledgers.unit_id and totals.day >= ledgers.payouts_from
        join branches on branches.id = totals.branch_id
        where totals.day between ${addDays(clock.today(), -BANK_FILE_WINDOW_DAYS)} and ${clock.today()}
          and totals.success_count > 0
          and not exists (
            select from bank_files
            where in_force and to_day >= ${addDays(clock.today(), -BANK_FILE_WINDOW_DAYS)}
              and totals.day between from_day and to_day
              and (bank_files.mid is null or bank_files.mid = branches.mid)
              and (methods is null or totals.method = any(methods))))`,
  },
  mail_failing: {
    help: 'Mails that the mail server has refused or not taken, and that are being tried again',
    query: (clock) =>
      sql`select count(*) from mail where due_at is not null and attempts > 1 and expires_at > ${clock.now()}`,
  },
};
