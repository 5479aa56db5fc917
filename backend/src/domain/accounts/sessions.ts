import { createHmac } from 'node:crypto';
import { ACCESS_TOKEN_MS, IDLE_LIMIT_MS, REFRESH_GRACE_MS, SESSION_LIMIT_MS } from '@merchant-payments/core';
import type { Device, Page, Session, User } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Clock } from '@/lib/clock';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { found, refuse } from '@/lib/errors';
import { digest, randomToken } from '@/lib/secrets';
import type { Viewer } from '@/lib/visibility';
import { readAccount } from './accounts';
import { recordActivity } from './activity';
import type { Client } from './client';

export type Tokens = Session & { refreshToken: string };
type Owner = Pick<User, 'id' | 'unitId'>;

/** The condition on `sessions` that neither time limit has passed. */
export function isLive(clock: Clock): RawBuilder<boolean> {
  return sql<boolean>`(sessions.last_active_at > ${clock.after(-IDLE_LIMIT_MS)} and sessions.created_at > ${clock.after(-SESSION_LIMIT_MS)})`;
}

export async function startSession(context: Context, trx: Db, user: Owner, client: Client): Promise<Tokens> {
  const [id, now] = [uuid(), context.clock.now()];
  await trx
    .insertInto('sessions')
    .values({
      id,
      userId: user.id,
      rotationKey: randomToken(),
      ...client,
      createdAt: now,
      lastActiveAt: now,
      passwordEnteredAt: now,
    })
    .execute();
  return issueTokens(context, trx, user, id, randomToken());
}

/** Earlier access tokens run out by themselves, since another tab may still hold one. */
async function issueTokens(
  context: Context,
  trx: Db,
  user: Owner,
  sessionId: string,
  refreshToken: string,
): Promise<Tokens> {
  const accessToken = randomToken();
  const expiresAt = context.clock.after(ACCESS_TOKEN_MS).toISOString();
  await trx
    .insertInto('accessTokens')
    .values({ hash: digest(accessToken), sessionId, expiresAt })
    .execute();
  await trx
    .insertInto('refreshTokens')
    .values({ hash: digest(refreshToken), sessionId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { accessToken, refreshToken, expiresAt, sessionId, user: await readAccount(context, trx, user) };
}

export async function renewSession(context: Context, refreshToken: string): Promise<Tokens> {
  const { clock, db } = context;
  const outcome = await db.transaction().execute(async (trx) => {
    const session = (await lockSessionOf(context, trx, refreshToken)) ?? refuse('unauthorized');
    const user = { id: session.userId, unitId: session.unitId };
    const spentAt = await whenSpent(trx, refreshToken);
    if (spentAt && spentAt < clock.after(-REFRESH_GRACE_MS).toISOString()) {
      // Two parties hold this session, and there is no telling which is the thief.
      await trx.deleteFrom('sessions').where('id', '=', session.id).execute();
      const details = { device: session.device, address: session.address };
      await recordActivity(trx, context, user, { action: 'session_revoked', details });
      return { revoked: { userId: user.id, sessionId: session.id } };
    }
    if (!spentAt) {
      await trx
        .updateTable('refreshTokens')
        .set({ spentAt: clock.now() })
        .where('hash', '=', digest(refreshToken))
        .execute();
    }
    return issueTokens(
      context,
      trx,
      user,
      session.id,
      await latestToken(trx, session.rotationKey, refreshToken),
    );
  });
  if (!('revoked' in outcome)) return outcome;
  context.events.emit('accessEnded', outcome.revoked);
  return refuse('unauthorized');
}

function lockSessionOf({ clock }: Context, trx: Db, refreshToken: string) {
  return trx
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'unitId', 'rotationKey', 'device', 'address'])
    .where('hash', '=', digest(refreshToken))
    .where(isLive(clock))
    .where('users.active', '=', true)
    .forNoKeyUpdate('sessions')
    .executeTakeFirst();
}

async function whenSpent(trx: Db, refreshToken: string): Promise<string | null | undefined> {
  const row = await trx
    .selectFrom('refreshTokens')
    .select('spentAt')
    .where('hash', '=', digest(refreshToken))
    .executeTakeFirst();
  return row?.spentAt;
}

/** A token's successor is derived from it, so a repeat within the grace gets the same one and the chain never forks. */
async function latestToken(trx: Db, rotationKey: string, spentToken: string): Promise<string> {
  const next = createHmac('sha256', rotationKey).update(spentToken).digest('base64url');
  return (await whenSpent(trx, next)) ? latestToken(trx, rotationKey, next) : next;
}

export async function signOut(context: Context, viewer: Viewer, sessionId: string): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    const ended = await trx
      .deleteFrom('sessions')
      .where('id', '=', sessionId)
      .where('userId', '=', viewer.id)
      .returning(['device', 'address'])
      .executeTakeFirst();
    const action = sessionId === viewer.sessionId ? 'signed_out' : 'device_signed_out';
    await recordActivity(trx, context, viewer, { action, details: found(ended) });
  });
  context.events.emit('accessEnded', { userId: viewer.id, sessionId });
}

export async function endSessionOf({ db, events }: Context, refreshToken: string): Promise<void> {
  const ended = await db
    .deleteFrom('sessions')
    .where(
      'id',
      '=',
      db.selectFrom('refreshTokens').select('sessionId').where('hash', '=', digest(refreshToken)),
    )
    .returning(['userId', 'id as sessionId'])
    .executeTakeFirst();
  if (ended) events.emit('accessEnded', ended);
}

/** Ends the user's sessions, but for one to keep. Call the result after the commit, to close their sockets. */
export async function endSessions(
  context: Context,
  trx: Db,
  userId: string,
  keptId?: string,
): Promise<() => void> {
  const all = trx.deleteFrom('sessions').where('userId', '=', userId).returning('id');
  const ended = await (keptId ? all.where('id', '<>', keptId) : all).execute();
  return () => ended.forEach(({ id }) => context.events.emit('accessEnded', { userId, sessionId: id }));
}

export function listDevices({ db, clock }: Context, viewer: Viewer, paging: Paging): Promise<Page<Device>> {
  const query = db
    .selectFrom('sessions')
    .select([
      'id',
      'device',
      'address',
      'createdAt',
      'lastActiveAt',
      sql<boolean>`id = ${viewer.sessionId}`.as('current'),
    ])
    .where('userId', '=', viewer.id)
    .where(isLive(clock));
  return newestFirst(query, paging, 'sessions');
}
