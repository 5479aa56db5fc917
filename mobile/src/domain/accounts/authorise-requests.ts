import type { User } from '@merchant-payments/core/api';
import { type AxiosError, type AxiosResponse, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/lib/api/client';
import { isRefusal, isUnauthorized } from '@/lib/api/errors';
import { tokens } from '@/lib/api/tokens';
import { useSession } from '@/lib/session';
import { askForPassword } from './password-request';
import { currentEpoch, endSession, renewSession, updateUser } from './session';

type Request = InternalAxiosRequestConfig & { epoch?: number; isRepeat?: boolean; hasAsked?: boolean };

const OUTSIDE_A_SESSION = /^\/auth\/(?!password|confirm)/;

/** A request is sent as the user for whom it was made, or not at all. */
async function authorise(request: Request): Promise<Request> {
  if (OUTSIDE_A_SESSION.test(request.url ?? '')) return request;
  request.epoch ??= currentEpoch();
  if (useSession.getState().user && tokens.needRenewal()) {
    await renewSession().catch((error: unknown) => {
      // Renewal is ahead of time, so the token in hand may still be good.
      if (!tokens.access()) throw error;
    });
  }
  if (request.epoch !== currentEpoch()) throw new CanceledError();
  if (tokens.access()) request.headers.Authorization = `Bearer ${tokens.access()}`;
  return request;
}

/** Whoever asked, as the socket does when the server closes it. */
function noticeOwnUser(response: AxiosResponse): AxiosResponse {
  if (response.config.url === '/me') void updateUser(response.data as User);
  return response;
}

/** A 401 comes before the server has done anything, so even a refund can be sent again with a new token. */
async function renewOrEnd(error: AxiosError): Promise<unknown> {
  const request: Request | undefined = error.config;
  if (!isUnauthorized(error) || request?.epoch !== currentEpoch() || !useSession.getState().user) throw error;
  await (request.isRepeat ? endSession('ended') : renewSession());
  if (request.epoch !== currentEpoch()) throw error;
  return http.request({ ...request, isRepeat: true } as Request);
}

/** The form that made the request just goes on waiting, so it keeps what was typed. */
async function repeatWithPassword(error: AxiosError): Promise<unknown> {
  const request: Request | undefined = error.config;
  if (!isRefusal(error, 'password_needed') || request?.epoch !== currentEpoch() || request.hasAsked)
    throw error;
  request.hasAsked = true;
  if (!(await askForPassword())) throw error;
  return http.request(request);
}

export function authoriseRequests(): void {
  http.interceptors.request.use(authorise);
  http.interceptors.response.use(noticeOwnUser, renewOrEnd);
  http.interceptors.response.use(undefined, repeatWithPassword);
}
