import { isAxiosError } from 'axios';
import { useEffect } from 'react';
import { http } from '@/lib/api/client';
import { useCall } from '@/lib/api/hooks';
import { useOnline } from '@/lib/connection';
import { useLive, useLiveEvent } from '@/lib/live/events';
import { stayConnected } from './connection';
import { reloadAfter } from './reload';

/** Some networks pass requests but no socket. */
const POLL_WITHOUT_SOCKET_MS = 10_000;

const CHANGES_NO_REPLY = /^\/(?:auth\/refresh|chat\/attachments)/;

/** Also after a refusal, which often means that the screen is behind, and after no answer, when it may have been made. */
function reloadAfterOwnChanges(): () => void {
  const notice = ({ method, url = '' }: { method?: string; url?: string } = {}): void => {
    if (method && method !== 'get' && !CHANGES_NO_REPLY.test(url)) reloadAfter();
  };
  const interceptor = http.interceptors.response.use(
    (response) => {
      notice(response.config);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error)) notice(error.config);
      throw error;
    },
  );
  return () => http.interceptors.response.eject(interceptor);
}

/** Reloads what has changed: as the socket tells, after each change that the user sends, and by the clock without a socket. */
export function LiveUpdates(): null {
  const connected = useLive((live) => live.connected);
  const online = useOnline();
  // Its reply brings a change of the user's name or rights to the whole app.
  useCall('GET /me', {}, { background: true });
  useEffect(() => stayConnected(), []);
  useEffect(() => reloadAfterOwnChanges(), []);
  useEffect(() => {
    // Whatever changed while the socket was closed was announced to nobody.
    if (connected) return reloadAfter();
    const timer = online ? setInterval(() => reloadAfter(), POLL_WITHOUT_SOCKET_MS) : undefined;
    return () => clearInterval(timer);
  }, [connected, online]);
  useLiveEvent('resync', () => reloadAfter());
  useLiveEvent('changed', ({ topic }) => reloadAfter(topic));
  return null;
}
