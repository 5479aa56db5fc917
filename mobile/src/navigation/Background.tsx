import type { ComponentType, ReactNode } from 'react';
import { ChatWatcher } from '@/domain/chat/ChatWatcher';
import { LiveUpdates } from '@/domain/live/LiveUpdates';

/** What runs for as long as someone is signed in, whichever screen shows. One line for each. */
const WATCHERS: ComponentType[] = [
  // accounts

  LiveUpdates,
  ChatWatcher,

  // reconciliation

  // refunds
];

export function Background(): ReactNode {
  return WATCHERS.map((Watcher, index) => <Watcher key={index} />);
}
