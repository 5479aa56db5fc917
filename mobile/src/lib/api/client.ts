import type { CallInput, CallName, CallReply } from '@merchant-payments/core/api';
import { create } from 'axios';
import { API_URL } from './server';

const TIMEOUT_MS = 10_000;

/** The one axios instance, to which domain/accounts adds the token. Use `call`, unless the body or the reply is a file. */
export const http = create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  // Keeps the browser's cookie out of a phone's cookie jar, which is not secure storage.
  withCredentials: false,
});

/** A part that has no required field may be left out. */
export type Input<Name extends CallName, Parts = CallInput<Name>> = {
  [Part in keyof Parts as object extends Parts[Part] ? never : Part]: Parts[Part];
} & Partial<Parts>;

/** The input itself may be left out if all its parts may. */
export type InputAnd<Name extends CallName, Options> =
  object extends Input<Name>
    ? [input?: Input<Name>, options?: Options]
    : [input: Input<Name>, options?: Options];

export interface CallOptions {
  /** Not the person's own activity, so it does not keep the session alive. */
  background?: boolean;
  signal?: AbortSignal;
}

export interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  headers?: Record<string, string>;
  body?: unknown;
}

export async function send<Reply>(name: CallName, parts: RequestParts, options: CallOptions): Promise<Reply> {
  const [method, path = ''] = name.split(' ');
  const { data } = await http.request<Reply>({
    method,
    url: path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(parts.params?.[key] ?? '')),
    params: parts.query,
    data: parts.body ?? (method === 'GET' ? undefined : {}),
    headers: { ...parts.headers, ...(options.background && { 'X-Background': '1' }) },
    signal: options.signal,
  });
  return data;
}

/** Makes a call of the API's contract: `call('GET /transactions/:id', { params: { id } })`. */
export function call<Name extends CallName>(
  name: Name,
  ...[input, options]: InputAnd<Name, CallOptions>
): Promise<CallReply<Name>> {
  return send(name, (input ?? {}) as RequestParts, options ?? {});
}
