import { onlineManager } from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { useLive } from '@/lib/live/events';
import { createSocket, type LiveSocket } from '@/lib/live/socket';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

/** Keeps the app's socket connected whenever the device is online, until the returned function is called. */
export function stayConnected(): () => void {
  let socket: LiveSocket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let isStopped = false;

  const retryLater = (): void => {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(followNetwork, retryMs);
    retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
  };

  // Socket.IO reconnects by itself after a lost connection, but not after the server has turned it away.
  const turnedAway = async (): Promise<void> => {
    // A call renews the token, or finds that the session has ended and returns to Sign-in.
    await call('GET /me', {}, { background: true }).catch(() => undefined);
    retryLater();
  };

  const adopt = (created: LiveSocket): void => {
    if (isStopped || socket) return;
    socket = created;
    created.on('connect', () => {
      retryMs = FIRST_RETRY_MS;
      useLive.setState({ connected: true });
    });
    created.on('disconnect', (reason) => {
      useLive.setState({ connected: false });
      if (reason === 'io server disconnect') void turnedAway();
    });
    created.on('connect_error', () => created.active || turnedAway());
    useLive.setState({ socket });
    followNetwork();
  };

  function followNetwork(): void {
    if (isStopped) return;
    if (!onlineManager.isOnline()) socket?.disconnect();
    else if (!socket) createSocket().then(adopt, retryLater);
    else if (!socket.active) socket.connect();
  }

  const unsubscribe = onlineManager.subscribe(followNetwork);
  followNetwork();
  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(retryTimer);
    socket?.disconnect();
    useLive.setState({ socket: undefined, connected: false });
  };
}
