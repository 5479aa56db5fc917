import type { z } from 'zod';
import type { Role } from '../roles';

/**
 * Who may make a call. A list of roles and `user` (any role) need a session. `provider` needs the provider's key;
 * `gateway` and `support` also accept their narrower keys. `sandbox` is `provider`, and absent outside a sandbox.
 * `user-or-support` takes either a session or a key that `support` takes.
 */
export type Access =
  'public' | 'user' | 'user-or-support' | readonly Role[] | 'provider' | 'gateway' | 'support' | 'sandbox';

export interface Call {
  summary: string;
  access: Access;
  /** Refused with `password_needed` unless the password was entered in this session in the last 5 minutes. */
  needsPassword?: true;
  /** Open to a user who has yet to set up the two-step sign-in that their unit requires. */
  beforeTwoStep?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** For a JSON body that may be larger than the server's usual limit. */
  maxBodyBytes?: number;
  /** The body is not JSON: a file as it is, or a multipart form. The handler reads it as a stream. */
  upload?: 'file' | 'multipart';
  /** Absent where the reply is not JSON, such as a download. */
  reply?: z.ZodType;
}

type CallName = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/** Calls keyed by method and path under /api. They give validation, access, the app's types and OpenAPI. */
export function defineCalls<const Calls extends Record<CallName, Call>>(calls: Calls): Calls {
  return calls;
}
