import type { Refund } from '@merchant-payments/core/api';
import { create } from 'zustand';
import { call } from '@/lib/api/client';
import { isRefusal, isTransient, refusalOf } from '@/lib/api/errors';
import { useSession } from '@/lib/session';
import { changeKeptList } from '@/lib/user-storage';

const STORAGE_KEY = 'refund-requests';

export interface RefundValues {
  transactionId: string;
  orderId: string;
  amount: number;
  reason: string;
}

/** A request from the moment before it is sent until its result has been shown. Never the password. */
export interface StoredRequest extends RefundValues {
  key: string;
  sentAtMs: number;
  /** Known once the server has confirmed the request. */
  refundId?: string;
  /** The user gave it up. Its key is still used again, since the request may yet turn up. */
  discarded?: boolean;
}

interface RequestsState {
  /** Undefined until this user's have been read from the device. */
  requests: StoredRequest[] | undefined;
  /** By key: `sending` while the call is under way, and `unsent` once the server has said that it has none. */
  phases: Record<string, 'sending' | 'unsent' | undefined>;
  /** The payment whose lost request has just turned up, so that a form left open for it closes. */
  recoveredFor: string | undefined;
}

export const useRequests = create<RequestsState>(() => ({
  requests: undefined,
  phases: {},
  recoveredFor: undefined,
}));

export class NotStoredError extends Error {}

async function changeRequests(
  userId: string,
  change: (stored: StoredRequest[]) => StoredRequest[],
): Promise<void> {
  const requests = await changeKeptList(userId, STORAGE_KEY, change);
  if (useSession.getState().user?.id === userId) useRequests.setState({ requests });
}

/** Where storage fails the form still opens, and says so when it cannot store its key. */
export function loadRequests(userId: string): Promise<void> {
  return changeRequests(userId, (stored) => stored).catch(() => useRequests.setState({ requests: [] }));
}

export function updateRequest(userId: string, key: string, changes: Partial<StoredRequest>): Promise<void> {
  return changeRequests(userId, (stored) =>
    stored.map((one) => (one.key === key ? { ...one, ...changes } : one)),
  );
}

export function forgetRequest(userId: string, key: string): Promise<void> {
  return changeRequests(userId, (stored) => stored.filter((one) => one.key !== key));
}

export function setPhase(key: string, phase: RequestsState['phases'][string]): void {
  useRequests.setState(({ phases }) => ({ phases: { ...phases, [key]: phase } }));
}

export function unconfirmedFor(requests: StoredRequest[], transactionId: string): StoredRequest | undefined {
  return requests.find((one) => one.transactionId === transactionId && !one.refundId);
}

/**
 * Stores the key, then sends. While an earlier request for the payment is unconfirmed, its key is used
 * whatever the values are now, so that at most one of the two can become a refund.
 */
export async function sendRefund(
  userId: string,
  newKey: string,
  values: RefundValues,
  password: string,
): Promise<Refund> {
  const { transactionId, amount, reason } = values;
  let earlier: StoredRequest | undefined;
  let key = newKey;
  try {
    await changeRequests(userId, (stored) => {
      earlier = unconfirmedFor(stored, transactionId);
      key = earlier?.key ?? newKey;
      setPhase(key, 'sending');
      return [...stored.filter((one) => one.key !== key), { ...values, key, sentAtMs: Date.now() }];
    }).catch((cause: unknown) => {
      throw new NotStoredError('The refund key could not be stored', { cause });
    });
    const body = { transactionId, amount, reason, password };
    const refund = await call('POST /refunds', { headers: { 'idempotency-key': key }, body });
    await updateRequest(userId, key, { refundId: refund.id });
    return refund;
  } catch (error) {
    if (!earlier && isTurnedDown(error)) await forgetRequest(userId, key);
    throw error;
  } finally {
    setPhase(key, undefined);
  }
}

/** Only the server's own refusal proves that no refund was made. */
function isTurnedDown(error: unknown): boolean {
  return refusalOf(error) !== undefined && !isTransient(error) && !isRefusal(error, 'idempotency_key_reused');
}
