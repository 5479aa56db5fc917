import { refuse } from '@/lib/errors';
import type { Authenticate } from '@/lib/http/access';
import { digest } from '@/lib/secrets';
import { USER_COLUMNS } from './accounts';
import { isLive } from './sessions';

/** A burst of requests writes a session's times once. */
export const SESSION_PRECISION_MS = 2000;

/** Reads the user afresh on every request, so that a change of access holds from the very next one. */
export const authenticate: Authenticate = async ({ preparedDb, clock }, token, { isActivity }) => {
  const row = await preparedDb
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'accessTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...USER_COLUMNS, 'sessionId', 'passwordEnteredAt', 'lastActiveAt'])
    .where('hash', '=', digest(token))
    .where('expiresAt', '>', clock.now().toISOString())
    .where(isLive(clock))
    .where('users.active', '=', true)
    .executeTakeFirst();
  const { lastActiveAt, ...viewer } = row ?? refuse('unauthorized');
  const staleBefore = clock.after(-SESSION_PRECISION_MS).toISOString();
  if (isActivity && lastActiveAt < staleBefore) {
    await preparedDb
      .updateTable('sessions')
      .set({ lastActiveAt: clock.now() })
      .where('id', '=', viewer.sessionId)
      .where('lastActiveAt', '<', staleBefore)
      .execute();
  }
  return viewer;
};
