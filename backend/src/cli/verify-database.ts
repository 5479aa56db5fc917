import { pino } from 'pino';
import { type VerifyReport, verifyBooks } from '@/domain/verify/verify';
import { type Config, OperatorError } from '@/lib/config';
import { openDatabase } from '@/lib/database/connect';
import { isSchemaCurrent } from '@/lib/database/migrate';
import { hasSchema } from '@/server/installation';

/** Verifies the books with no server running. */
export async function verifyDatabase(config: Config): Promise<VerifyReport> {
  const { db, close } = await openDatabase(config, pino({ level: 'silent' }));
  try {
    if (!(await hasSchema(db)))
      throw new OperatorError(
        'This database has no books: no server has used it, and nothing was restored into it.',
      );
    if (!(await isSchemaCurrent(db)))
      throw new OperatorError(
        'This database has the schema of another release. Verify it with that release, or start the newer server once to upgrade it.',
      );
    return await verifyBooks(db);
  } finally {
    await close();
  }
}
