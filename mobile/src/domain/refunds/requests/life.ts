import type { ErrorBody } from '@merchant-payments/core';

/** What the user confirmed. Each sending has a key of its own, which is never used for anything else. */
export interface RequestValues {
  transactionId: string;
  orderId: string;
  amount: number;
  reason: string;
  refundedAmountSeen: number;
  /** It asks a second person, in place of making the refund. */
  forApproval: boolean;
}

/** All that this device can know of a request. The screens say nothing that is not one of these. */
export type Stage =
  /** This tab's call is under way. */
  | { state: 'sending' }
  /** No reply came. The server is asked about the key, which at `giveUpAtMs` is withdrawn if it has made nothing. */
  | { state: 'unknown'; giveUpAtMs: number }
  /** The server turned it down. */
  | { state: 'refused'; refusal: ErrorBody }
  /** The server has withdrawn the key, so it has made no refund and never will. */
  | { state: 'not_made' }
  /** It is a refund, which is followed until the bank has answered. */
  | { state: 'made'; refundId: string }
  /** It is a request for approval, which any of the user's devices follows from here. */
  | { state: 'with_approver' }
  /** The user has been told how it ended. */
  | { state: 'told' };

export type RequestState = Stage['state'];
export type RefundRequest = RequestValues & { key: string; stage: Stage };

const NEXT: Record<RequestState, readonly RequestState[]> = {
  sending: ['made', 'with_approver', 'refused', 'not_made', 'unknown'],
  unknown: ['made', 'with_approver', 'not_made', 'unknown'],
  refused: ['told'],
  not_made: ['told'],
  made: ['told'],
  with_approver: ['told'],
  told: [],
};

/** A late reply, or a press on a screen that is behind, moves nothing. */
export function mayMove(from: Stage, to: Stage): boolean {
  return NEXT[from.state].includes(to.state);
}

/** It may yet become a refund, so no other is sent for its payment. */
export function isUndecided({ stage }: RefundRequest): boolean {
  return stage.state === 'sending' || stage.state === 'unknown';
}

/** The server has it. */
export function hasArrived({ stage }: RefundRequest): boolean {
  return stage.state === 'made' || stage.state === 'with_approver';
}

/** It made nothing, and the user has yet to put that news away. */
export function cameToNothing({ stage }: RefundRequest): boolean {
  return stage.state === 'refused' || stage.state === 'not_made';
}

export function isPasswordWrong({ stage }: RefundRequest): boolean {
  return stage.state === 'refused' && stage.refusal.code === 'wrong_password';
}

/** How long a request that may still be on its way is waited for. */
export const PATIENCE_MS = 30_000;

/** What outlasts a restart. Never the password. */
export type StoredRequest = RequestValues & {
  key: string;
  refundId?: string;
  isWithdrawn?: true;
  giveUpAtMs?: number;
};

/** Undefined where a restart has nothing to find out. */
export function toStored({ stage, ...request }: RefundRequest, nowMs: number): StoredRequest | undefined {
  switch (stage.state) {
    case 'sending':
      return { ...request, giveUpAtMs: nowMs + PATIENCE_MS };
    case 'unknown':
      return { ...request, giveUpAtMs: stage.giveUpAtMs };
    case 'not_made':
      return { ...request, isWithdrawn: true };
    case 'made':
      return { ...request, refundId: stage.refundId };
    case 'refused':
    case 'with_approver':
    case 'told':
      return undefined;
  }
}

/** After a restart, or in another tab, only what the server has said for good counts as known. */
export function fromStored({
  refundId,
  isWithdrawn,
  giveUpAtMs = 0,
  ...request
}: StoredRequest): RefundRequest {
  if (refundId) return { ...request, stage: { state: 'made', refundId } };
  return { ...request, stage: isWithdrawn ? { state: 'not_made' } : { state: 'unknown', giveUpAtMs } };
}
