import { type ErrorBody, errorBody, ERRORS, LOCKOUT_MS } from '@merchant-payments/core';
import type { CallName, ChatMessage } from '@merchant-payments/core/api';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/lib/api/client';
import { memoryCalls } from './memory-calls';

const FAILURES = {
  401: errorBody('unauthorized'),
  423: errorBody('locked', {
    lockedUntil: new Date(Date.now() + LOCKOUT_MS).toISOString(),
    secondsLeft: LOCKOUT_MS / 1000,
  }),
  500: errorBody('internal'),
};

/** Answers the app's axios instance from memory. For component tests only: it says nothing about the real server. */
export class MemoryApi {
  /** While set, every call fails with this status. */
  failWith: keyof typeof FAILURES | undefined;
  delayMs = 0;
  readonly requests: { name: CallName; isBackground: boolean }[] = [];
  /** The chat thread, newest first. */
  readonly messages: ChatMessage[] = [];
  readonly handlers = memoryCalls(this.messages);

  constructor() {
    http.defaults.adapter = (request) => this.answer(request);
  }

  private async answer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    const respond = (status: number, data: unknown) => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(data),
    });
    const refuse = (error: ErrorBody): never => {
      throw new AxiosError(
        error.message,
        undefined,
        config,
        undefined,
        respond(ERRORS[error.code].status, { error }),
      );
    };
    if (this.failWith) refuse(FAILURES[this.failWith]);
    return respond(200, this.route(config) ?? refuse(errorBody('not_found')));
  }

  private route({ method, url, params, headers, data }: InternalAxiosRequestConfig): unknown {
    for (const [name, handler] of Object.entries(this.handlers)) {
      const match = new RegExp(`^${name.replace(':id', '([^/]+)')}$`, 'i').exec(`${method} ${url}`);
      if (!match) continue;
      this.requests.push({ name: name as CallName, isBackground: headers.has('X-Background') });
      return handler({
        params: { id: match[1] },
        query: params ?? {},
        headers,
        body: data && JSON.parse(data),
      } as never);
    }
    return undefined;
  }
}
