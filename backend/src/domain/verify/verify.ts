import { expected } from '@merchant-payments/core';
import type { CallReply } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { inSnapshot } from '@/lib/database/snapshot';
import { CHECKS } from './checks';

const DIFFERENCES_PER_CHECK = 1000;

export type VerifyReport = CallReply<'POST /provider/verify'>;

/** Reads one snapshot and takes no lock, so it can run while payments arrive. */
export function verifyBooks(db: Db): Promise<VerifyReport> {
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
    const { rows } = await sql<Omit<VerifyReport, 'differences'>>`
      select (select count(*) from units) as units, (select count(*) from payments) as payments,
        (select count(*) from payouts) as payouts`.execute(snapshot);
    return { ...expected(rows[0], 'one row of counts'), differences };
  });
}
