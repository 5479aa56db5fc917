import { sql } from 'kysely';
import { TWO_STEP_NEEDED } from '@/domain/accounts/accounts';
import { authenticate } from '@/domain/accounts/authenticate';
import { isLive } from '@/domain/accounts/sessions';
import type { Context } from '@/lib/context';
import { refuse } from '@/lib/errors';
import { keyAllows } from '@/lib/http/keys';
import { type ClientSocket, hubOf } from '@/lib/sockets/hub';
import { userRoom } from '@/lib/sockets/rooms';
import type { Viewer } from '@/lib/visibility';

const MAX_SOCKETS_A_USER = 20;

/** The user whose token the socket gave, or undefined if it gave the provider's or the support key. */
export async function identify(context: Context, socket: ClientSocket): Promise<Viewer | undefined> {
  const token: unknown = socket.handshake.auth.token;
  if (typeof token !== 'string') refuse('unauthorized');
  if (keyAllows(context, 'support', token)) return undefined;
  const viewer = await authenticate(context, token, { isActivity: false });
  return viewer.twoStepNeeded ? refuse('two_step_needed') : viewer;
}

/** Closes the user's oldest sockets on this server, so that forgotten tabs never lock out the one in use. */
export function limitSockets(context: Context, viewer: Viewer): void {
  const { sockets, adapter } = hubOf(context).io.sockets;
  const oldestFirst = [...(adapter.rooms.get(userRoom(viewer.id)) ?? [])];
  for (const id of oldestFirst.slice(0, -MAX_SOCKETS_A_USER)) sockets.get(id)?.disconnect(true);
}

/** Closes, and gives, the sockets whose session has ended or whose user's access is not what it was. */
export async function closeLapsed(context: Context, sockets: ClientSocket[]): Promise<ClientSocket[]> {
  const sessionIds = sockets.flatMap(({ data }) => data.viewer?.sessionId ?? []);
  if (sessionIds.length === 0) return [];
  const sessions = await context.preparedDb
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'role', 'branchId', 'canRefund'])
    .where(sql<boolean>`sessions.id = any(${sessionIds}::uuid[])`)
    .where(isLive(context.clock))
    .where('users.active', '=', true)
    .where(TWO_STEP_NEEDED, '=', false)
    .execute();
  const accessOf = new Map(sessions.map((session) => [session.id, session]));
  const hasLapsed = (viewer: Viewer): boolean => {
    const now = accessOf.get(viewer.sessionId);
    return (
      now?.role !== viewer.role || now.branchId !== viewer.branchId || now.canRefund !== viewer.canRefund
    );
  };
  return sockets
    .filter(({ data }) => data.viewer && hasLapsed(data.viewer))
    .map((socket) => socket.disconnect(true));
}

/** For each event that a socket sends: access holds from the very next one, as it does for a request. */
export async function requireAccess(context: Context, socket: ClientSocket): Promise<void> {
  if ((await closeLapsed(context, [socket])).length > 0) refuse('unauthorized');
}
