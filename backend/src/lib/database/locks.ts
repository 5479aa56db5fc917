import { sql } from 'kysely';
import type { Db } from './connect';

/** Makes transactions that name the same subject and key take turns, on every server. It holds until this one ends. */
export async function takeTurn(trx: Db, subject: string, key = ''): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${subject}), hashtext(${key}))`.execute(trx);
}
