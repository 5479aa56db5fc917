import { z } from 'zod';
import { ROLES } from '../roles';
import { defineCalls } from './contract';
import { done, id, time } from './fields';

export const user = z.object({
  id,
  authId: z.string(),
  unitId: id,
  branchId: id.nullable(),
  role: z.enum(ROLES),
  email: z.string(),
  name: z.string(),
  canRefund: z.boolean(),
  active: z.boolean(),
});
export type User = z.infer<typeof user>;

export const session = z.object({ accessToken: z.string(), refreshToken: z.string(), expiresAt: time, user });
export type Session = z.infer<typeof session>;

export const accountsCalls = defineCalls({
  'POST /auth/login': {
    summary: 'Sign in',
    access: 'public',
    body: z.object({ username: z.string(), password: z.string(), code: z.string().optional() }),
    reply: session,
  },
  'POST /auth/refresh': {
    summary: 'Renew a session, from a refresh token or the cookie',
    access: 'public',
    body: z.object({ refreshToken: z.string().optional() }).nullish(),
    reply: session,
  },
  'POST /auth/logout': { summary: 'Sign out', access: 'user', reply: done },
  'GET /me': { summary: 'The signed-in user', access: 'user', reply: user },
});
