import type { ComponentType, ReactNode } from 'react';
import { OpenDiscrepanciesBadge } from '@/domain/reconciliation/OpenDiscrepanciesBadge';
import { ChatWatcher } from '@/domain/chat/ChatWatcher';
import { LiveUpdates } from '@/domain/live/LiveUpdates';
import { RefundWatcher } from '@/domain/refunds/RefundWatcher';
import { SessionKeeper } from '@/domain/accounts/SessionKeeper';

/** What runs for as long as someone is signed in, whichever screen shows. One line for each. */
const WATCHERS: ComponentType[] = [
  SessionKeeper,

  LiveUpdates,
  ChatWatcher,

  // reconciliation
  OpenDiscrepanciesBadge,

  // refunds
  RefundWatcher,
];

export function Background(): ReactNode {
  return WATCHERS.map((Watcher, index) => <Watcher key={index} />);
}
