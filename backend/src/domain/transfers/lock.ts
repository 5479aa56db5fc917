import type { Db } from '@/lib/database/connect';
import { takeTurn } from '@/lib/database/locks';

/**
 * Makes every change to transfers wait its turn, until the transaction ends. Only the provider makes them, a few a day,
 * so one lock serves all units and intake never waits for it. It is taken before any ledger's.
 */
export async function lockTransfers(trx: Db): Promise<void> {
  await takeTurn(trx, 'transfers');
}
