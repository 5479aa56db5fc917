import { sql } from 'kysely';
import type { Db } from '@/lib/database/connect';

/**
 * Makes every change to transfers wait its turn, until the transaction ends. Only the provider makes them, a few a day,
 * so one lock serves all units and intake never waits for it. It is taken before any ledger's.
 */
export async function lockTransfers(trx: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('transfers'))`.execute(trx);
}
