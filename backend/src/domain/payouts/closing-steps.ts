import type { Day } from '@merchant-payments/core';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';

/** Intake waits for a unit while it closes, and a step is held in memory, so each takes about this much at most. */
const UNITS_A_STEP = 50;
const LINES_A_STEP = 500;

interface ClosingStep {
  unitIds: string[];
  through: Day;
  lines: number;
}

/** The work of closing every day up to `through`, in order. A unit with many open days takes several steps. */
export async function closingSteps(db: Db, through: Day): Promise<ClosingStep[]> {
  const { rows } = await sql<{ unitId: string; through: Day; lines: number }>`
    select unit_id, sum(lines) as lines, case part when 0 then ${through}::date else max(day) end as through
    from (
      select *, div(sum(lines) over (partition by unit_id order by day desc) - lines, ${LINES_A_STEP}) as part
      from (
        select unit_id, day, count(*) as lines
        from (
          select unit_id, day from open_lines
          union all
          select unit_id, from_day from payout_modes join ledgers using (unit_id) where from_day > closed_through
        ) as open where day <= ${through} group by unit_id, day
      ) as by_day
    ) as parted
    group by unit_id, part order by 3, 1`.execute(db);
  const steps: ClosingStep[] = [];
  for (const { unitId, through, lines } of rows) {
    const last = steps.at(-1);
    if (
      last?.through === through &&
      last.unitIds.length < UNITS_A_STEP &&
      last.lines + lines <= LINES_A_STEP
    ) {
      last.unitIds.push(unitId);
      last.lines += lines;
    } else steps.push({ unitIds: [unitId], through, lines });
  }
  return steps;
}
