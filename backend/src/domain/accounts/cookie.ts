import { fastifyCookie as cookies, type SerializeOptions } from '@fastify/cookie';
import type { Session } from '@merchant-payments/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '@/lib/config';
import { refuse } from '@/lib/errors';
import type { Tokens } from './sessions';

/** Has no expiry, so it also ends with the browser. Over https, its prefix binds it to this exact host. */
function sessionCookie({ PUBLIC_URL }: Config): { name: string; options: SerializeOptions } {
  const secure = PUBLIC_URL.startsWith('https:');
  return {
    name: secure ? '__Host-session' : 'session',
    options: { httpOnly: true, sameSite: 'strict', secure, path: secure ? '/' : '/api/auth' },
  };
}

/** A browser always names its origin in a POST, and no script can hide that to get at the refresh token. */
export function handOver(config: Config, reply: FastifyReply, tokens: Tokens): Session {
  const { name, options } = sessionCookie(config);
  reply.header('set-cookie', cookies.serialize(name, tokens.refreshToken, options));
  return reply.request.headers.origin ? { ...tokens, refreshToken: undefined } : tokens;
}

/** SameSite still lets in other hosts and ports of the same site, so the origin is checked too. */
export function tokenInCookie(config: Config, request: FastifyRequest): string {
  const { origin } = request.headers;
  const ownOrigins = [new URL(config.PUBLIC_URL).origin, `${request.protocol}://${request.host}`];
  if (origin && !ownOrigins.includes(origin)) refuse('forbidden');
  return readCookie(config, request) ?? refuse('unauthorized');
}

/** A browser holds one session, so a sign-in there would strand the one that it has. */
export function tokenBeingReplaced(config: Config, request: FastifyRequest): string | undefined {
  return request.headers.origin && readCookie(config, request);
}

function readCookie(config: Config, request: FastifyRequest): string | undefined {
  return cookies.parse(request.headers.cookie ?? '')[sessionCookie(config).name];
}

export function clearCookie(config: Config, reply: FastifyReply): void {
  const { name, options } = sessionCookie(config);
  reply.header('set-cookie', cookies.serialize(name, '', { ...options, maxAge: 0 }));
}
