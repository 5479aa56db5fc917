import { useEffect } from 'react';
import { useLive, useLiveEvent } from '@/lib/live/events';
import { stayConnected } from './connection';
import { reloadAfter } from './reload';

/** Holds the socket open, and reloads what the server says has changed. */
export function LiveUpdates(): null {
  const connected = useLive((live) => live.connected);
  useEffect(() => stayConnected(), []);
  // Whatever changed while the socket was closed was announced to nobody.
  useEffect(() => {
    if (connected) reloadAfter();
  }, [connected]);
  useLiveEvent('resync', () => reloadAfter());
  useLiveEvent('changed', ({ topic }) => reloadAfter(topic));
  return null;
}
