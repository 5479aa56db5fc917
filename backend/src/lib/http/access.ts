import { RECENT_PASSWORD_MS } from '@merchant-payments/core';
import type { Call } from '@merchant-payments/core/api';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { refuse } from '../errors';
import type { Viewer } from '../visibility';
import { keyAllows } from './keys';
import { inShareOfToken } from './shares';

/** Finds the user of an access token, or refuses. `isActivity` is false for polling and sockets. */
export type Authenticate = (
  context: Context,
  token: string,
  options: { isActivity: boolean },
) => Promise<Viewer>;

function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? refuse('unauthorized');
}

export function requireRecentPassword({ clock }: Context, viewer: Viewer): void {
  if (viewer.passwordEnteredAt < clock.after(-RECENT_PASSWORD_MS).toISOString()) refuse('password_needed');
}

/** Applies a call's access rule, and gives the user where the rule needs one. */
export async function admit(
  context: Context,
  authenticate: Authenticate,
  { access, needsPassword, beforeTwoStep }: Call,
  request: FastifyRequest,
): Promise<Viewer | undefined> {
  if (access === 'public') return undefined;
  const token = bearerToken(request);
  if (access === 'user-or-support') {
    if (keyAllows(context, 'support', token)) return undefined;
  } else if (typeof access === 'string' && access !== 'user') {
    return keyAllows(context, access, token) ? undefined : refuse('unauthorized');
  }
  const isActivity = request.headers['x-background'] !== '1';
  const viewer = await inShareOfToken(context, token, () => authenticate(context, token, { isActivity }));
  if (typeof access !== 'string' && !access.includes(viewer.role)) refuse('forbidden');
  if (viewer.twoStepNeeded && !beforeTwoStep) refuse('two_step_needed');
  if (needsPassword) requireRecentPassword(context, viewer);
  return viewer;
}
