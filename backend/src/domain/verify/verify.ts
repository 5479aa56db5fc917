import type { CallReply } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { inSnapshot } from '@/lib/database/snapshot';
import { CHECKS } from './checks';

const DIFFERENCES_PER_CHECK = 1000;

export type Verdict = CallReply<'POST /provider/verify'>;

/** Reads one snapshot and takes no lock, so it can run while payments arrive. */
export function verifyBooks(db: Db): Promise<Verdict> {
  return inSnapshot(db, async (snapshot) => {
    const differences: string[] = [];
    for (const check of CHECKS) {
      // Materialized, or the limit would make PostgreSQL plan for a quick first row, which sound books never have.
      const { rows } = await sql<{ difference: string }>`
        with found (difference) as materialized (${check}) select * from found limit ${DIFFERENCES_PER_CHECK}`.execute(
        snapshot,
      );
      differences.push(...rows.map((row) => row.difference));
    }
    const { rows } = await sql<Omit<Verdict, 'differences'>>`
      select (select count(*) from units) as units, (select count(*) from payments) as payments,
        (select count(*) from payouts) as payouts`.execute(snapshot);
    return { ...rows[0]!, differences };
  });
}
