import { type Day, expected } from '@merchant-payments/core';
import type { Recon } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { methodTotals } from '@/domain/reports/daily-totals';
import type { Db } from '@/lib/database/connect';
import { type Visibility, within } from '@/lib/visibility';
import { CHECK_JOB } from './bank-files';
import { checkedDays } from './day-counts';

type Progress = Pick<Recon, 'checkedThrough' | 'lastRunAt'>;

/**
 * `checkedThrough` starts from the last day whose finished payments are all checked, so a unit with none has no such
 * day. It goes on over days without payments, as far as the bank's files for the unit do.
 */
export async function progressOfCheck(db: Db, visible: Visibility, today: Day): Promise<Progress> {
  const totals = methodTotals(visible, {});
  const finished = sql`success_count + failed_count + cancelled_count`;
  const { rows } = await sql<Progress>`
    with last_checked as (
      select day from (
        select day, sum(count) as count from ${checkedDays(visible)} and subject = 'payments' group by day order by day desc
      ) checked
      where count = (select sum(${finished}) from ${totals} and day = checked.day)
      order by day desc limit 1
    )
    select (select last_run_at from job_runs where name = ${CHECK_JOB}) as last_run_at, (
      select greatest(day, least(
        ${today}::date,
        (select min(day) - 1 from ${totals} and day > last_checked.day and ${finished} > 0),
        coalesce((
          select max(to_day) from bank_files
          where counted and in_force
            and (mid is null or mid in (select mid from branches where ${within(visible, 'branches', 'id')}))
        ), day)
      ))
      from last_checked
    ) as checked_through
  `.execute(db);
  return expected(rows[0], 'one row of progress');
}
