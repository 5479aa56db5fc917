import type { ReactElement } from 'react';
import { SessionKeeper } from '@/domain/accounts/SessionKeeper';
import { ChatWatcher } from '@/domain/chat/ChatWatcher';
import { LiveUpdates } from '@/domain/live/LiveUpdates';
import { OpenDiscrepanciesBadge } from '@/domain/reconciliation/OpenDiscrepanciesBadge';
import { RefundWatcher } from '@/domain/refunds/RefundWatcher';
import { PasswordPrompt } from './account-steps';

/** What runs for as long as someone is signed in, whichever screen shows. */
export function Background(): ReactElement {
  return (
    <>
      <SessionKeeper />
      <PasswordPrompt />
      <LiveUpdates />
      <ChatWatcher />
      <OpenDiscrepanciesBadge />
      <RefundWatcher />
    </>
  );
}
