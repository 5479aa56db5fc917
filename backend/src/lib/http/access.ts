import { timingSafeEqual } from 'node:crypto';
import type { Access } from '@merchant-payments/core/api';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import type { Context } from '../context';
import { refuse } from '../errors';
import type { Viewer } from '../visibility';

/** Finds the user of an access token, or refuses. `isActivity` is false for polling and sockets. */
export type Authenticate = (
  context: Context,
  token: string,
  options: { isActivity: boolean },
) => Promise<Viewer>;

export type KeyAccess = 'provider' | 'gateway' | 'support' | 'sandbox';

function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? refuse('unauthorized');
}

export function keyAllows(config: Config, access: KeyAccess, token: string): boolean {
  const narrower =
    access === 'gateway' ? config.GATEWAY_KEY : access === 'support' ? config.SUPPORT_KEY : undefined;
  return isKey(token, config.PROVIDER_KEY) || isKey(token, narrower);
}

function isKey(token: string, key: string | undefined): boolean {
  if (key === undefined) return false;
  const [given, wanted] = [Buffer.from(token), Buffer.from(key)];
  return given.length === wanted.length && timingSafeEqual(given, wanted);
}

/** Applies a call's access rule, and gives the user where the rule needs one. */
export async function admit(
  context: Context,
  authenticate: Authenticate,
  access: Access,
  request: FastifyRequest,
): Promise<Viewer | undefined> {
  if (access === 'public') return undefined;
  const token = bearerToken(request);
  if (access === 'user-or-support') {
    return admit(
      context,
      authenticate,
      keyAllows(context.config, 'support', token) ? 'support' : 'user',
      request,
    );
  }
  if (typeof access === 'string' && access !== 'user') {
    return keyAllows(context.config, access, token) ? undefined : refuse('unauthorized');
  }
  const viewer = await authenticate(context, token, { isActivity: request.headers['x-background'] !== '1' });
  return access === 'user' || access.includes(viewer.role) ? viewer : refuse('forbidden');
}
