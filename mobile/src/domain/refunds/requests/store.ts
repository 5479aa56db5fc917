import type { RefundApproval } from '@merchant-payments/core/api';
import { create } from 'zustand';
import { randomKey } from '@/lib/random-key';
import { changeKeptList } from '@/lib/user-storage';
import {
  cameToNothing,
  fromStored,
  isUndecided,
  mayMove,
  type RefundRequest,
  type RequestValues,
  type Stage,
  type StoredRequest,
  toStored,
} from './life';

const STORAGE_KEY = 'refund-requests';

interface Requests {
  /** Whose they are. Undefined until theirs have been read from the device. */
  userId: string | undefined;
  requests: RefundRequest[];
}

/** Changed only by the functions of this file. */
export const useRequests = create<Requests>(() => ({ userId: undefined, requests: [] }));

/** Holds the user's requests until the returned function is called. */
export function openRequests(userId: string): () => void {
  let isOpen = true;
  void changeKeptList<StoredRequest>(userId, STORAGE_KEY, (stored) => stored)
    // Where storage fails the form still opens, and says so when it cannot store its key.
    .catch(() => [])
    .then((stored) => isOpen && useRequests.setState({ userId, requests: stored.map(fromStored) }));
  return () => {
    isOpen = false;
    useRequests.setState(useRequests.getInitialState());
  };
}

/** The payment's request that is still undecided, or else one that came to nothing. */
export function requestFor(requests: RefundRequest[], transactionId: string): RefundRequest | undefined {
  const ofPayment = requests.filter((request) => request.transactionId === transactionId);
  return ofPayment.find(isUndecided) ?? ofPayment.find(cameToNothing);
}

function withRequest(stored: StoredRequest[], request: RefundRequest): StoredRequest[] {
  const kept = toStored(request, Date.now());
  return [...stored.filter(({ key }) => key !== request.key), ...(kept ? [kept] : [])];
}

function show(request: RefundRequest): void {
  useRequests.setState(({ requests }) => {
    const others = requests.filter(({ key }) => key !== request.key);
    return { requests: request.stage.state === 'told' ? others : [...others, request] };
  });
}

function keep(userId: string, request: RefundRequest): void {
  show(request);
  // If this write is lost, a restart finds an earlier stage and asks the server again.
  changeKeptList<StoredRequest>(userId, STORAGE_KEY, (stored) => withRequest(stored, request)).catch(
    () => undefined,
  );
}

/** The request as it now is. Undefined if its life allows no such move, or its user has left. */
export function move(key: string, stage: Stage): RefundRequest | undefined {
  const { userId, requests } = useRequests.getState();
  const before = requests.find((request) => request.key === key);
  if (!userId || !before || !mayMove(before.stage, stage)) return undefined;
  const after = { ...before, stage };
  keep(userId, after);
  return after;
}

/** Follows the refund that an approval has made of the user's request, as if they had just made it. */
export function followApproved(approval: RefundApproval, refundId: string): void {
  const { id: key, transactionId, orderId, amount, reason, refundedAmountSeen, requestedBy } = approval;
  const values = { transactionId, orderId, amount, reason, refundedAmountSeen, forApproval: true };
  if (useRequests.getState().userId === requestedBy)
    keep(requestedBy, { ...values, key, stage: { state: 'made', refundId } });
}

/** A new request, once it is safely on the device. Undefined while another for its payment is undecided, in any tab. */
export async function begin(values: RequestValues): Promise<RefundRequest | undefined> {
  const { userId, requests } = useRequests.getState();
  const earlier = requestFor(requests, values.transactionId);
  if (!userId || (earlier && isUndecided(earlier))) return undefined;
  if (earlier) move(earlier.key, { state: 'told' });
  const request: RefundRequest = { ...values, key: randomKey(), stage: { state: 'sending' } };
  // At once, so that the second of two taps finds it.
  show(request);
  let inOtherTab: RefundRequest | undefined;
  try {
    await changeKeptList<StoredRequest>(userId, STORAGE_KEY, (stored) => {
      const other = requestFor(stored.map(fromStored), values.transactionId);
      if (other && isUndecided(other)) inOtherTab = other;
      return inOtherTab
        ? stored
        : withRequest(
            stored.filter(({ key }) => key !== other?.key),
            request,
          );
    });
  } catch (error) {
    show({ ...request, stage: { state: 'told' } });
    throw error;
  }
  if (!inOtherTab) return request;
  show({ ...request, stage: { state: 'told' } });
  show(inOtherTab);
  return undefined;
}
