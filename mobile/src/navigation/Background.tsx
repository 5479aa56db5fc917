import { useIsFetching } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { SessionKeeper } from '@/domain/accounts/SessionKeeper';
import { ChatWatcher } from '@/domain/chat/ChatWatcher';
import { LiveUpdates } from '@/domain/live/LiveUpdates';
import { OpenDiscrepanciesBadge } from '@/domain/reconciliation/OpenDiscrepanciesBadge';
import { RefundWatcher } from '@/domain/refunds/RefundWatcher';
import { useSecondTurn } from '@/lib/second-turn';
import { PasswordPrompt } from './account-steps';

function AfterFirstReplies({ children }: { children: ReactNode }): ReactNode {
  return useSecondTurn(useIsFetching() === 0) && children;
}

/** What runs for as long as someone is signed in, whichever screen shows. */
export function Background(): ReactElement {
  return (
    <>
      <SessionKeeper />
      <PasswordPrompt />
      <ChatWatcher />
      <RefundWatcher />
      <AfterFirstReplies>
        <LiveUpdates />
        <OpenDiscrepanciesBadge />
      </AfterFirstReplies>
    </>
  );
}
