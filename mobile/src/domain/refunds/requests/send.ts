import { isRefundOpen } from '@merchant-payments/core';
import type { Refund, RefundApproval } from '@merchant-payments/core/api';
import { isAxiosError } from 'axios';
import { refundNewsTexts } from '@/constants/texts/refund-news';
import { call } from '@/lib/api/client';
import { isTransient, refusalOf } from '@/lib/api/errors';
import { formatNow } from '@/lib/format';
import { textsNow } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { followApproval } from '../approvals/news';
import { announceRequest, showsPayment } from '../results';
import { forgetDraft } from './drafts';
import { PATIENCE_MS, type RefundRequest, type RequestValues, type Stage } from './life';
import { begin, move } from './store';

/** A broken connection carries nothing more, so only a request that the server is already working on is waited for. */
const AFTER_BREAK_MS = 2000;

/** Stores the request, sends it, and moves it on by the reply. Rejects only if it could not be stored. */
export async function sendRequest(values: RequestValues, password: string): Promise<void> {
  const request = await begin(values);
  if (!request) return;
  const { key, transactionId, amount, reason, refundedAmountSeen } = request;
  const body = { transactionId, amount, reason, refundedAmountSeen, password };
  const input = { headers: { 'idempotency-key': key }, body };
  const sentAtMs = Date.now();
  const sending = request.forApproval
    ? call('POST /refund-approvals', input).then((approval) => reachedApprover(key, approval))
    : call('POST /refunds', input).then((refund) => becameRefund(key, refund, announceRequest));
  await sending.catch((error: unknown) => moveAndTell(key, stageAfter(error, sentAtMs)));
}

function stageAfter(error: unknown, sentAtMs: number): Stage {
  const refusal = isTransient(error) ? undefined : refusalOf(error);
  if (refusal)
    return refusal.code === 'request_withdrawn' ? { state: 'not_made' } : { state: 'refused', refusal };
  const isSlow = isAxiosError(error) && error.code === 'ECONNABORTED';
  return { state: 'unknown', giveUpAtMs: isSlow ? sentAtMs + PATIENCE_MS : Date.now() + AFTER_BREAK_MS };
}

/** Asks the server what a request without a reply has become, and withdraws its key once it is given up. */
export async function lookUp({ key, stage, forApproval }: RefundRequest): Promise<void> {
  if (stage.state !== 'unknown') return;
  const [byKey, quietly] = [{ query: { idempotencyKey: key } }, { background: true }];
  if (forApproval) {
    const [approval] = (await call('GET /refund-approvals', byKey, quietly)).items;
    if (approval) return reachedApprover(key, approval);
  } else {
    const [refund] = (await call('GET /refunds', byKey, quietly)).items;
    if (refund) return becameRefund(key, refund, announceTurnedUp);
  }
  if (Date.now() < stage.giveUpAtMs) return;
  const { refund } = await call('DELETE /refund-keys/:key', { params: { key } }, quietly);
  if (refund) becameRefund(key, refund, announceTurnedUp);
  else moveAndTell(key, { state: 'not_made' });
}

function becameRefund(key: string, refund: Refund, announce: (refund: Refund) => void): void {
  if (!move(key, { state: 'made', refundId: refund.id })) return;
  forgetDraft(refund.transactionId);
  announce(refund);
}

/** One that has ended by now is told of with its result. */
function announceTurnedUp(refund: Refund): void {
  if (isRefundOpen(refund)) toast.info(textsNow(refundNewsTexts).turnedUp(formatNow().money(refund.amount)));
}

function reachedApprover(key: string, approval: RefundApproval): void {
  if (approval.status === 'withdrawn') return moveAndTell(key, { state: 'not_made' });
  if (!move(key, { state: 'with_approver' })) return;
  forgetDraft(approval.transactionId);
  followApproval(approval);
  move(key, { state: 'told' });
}

/** The payment's own pane shows every stage. A user who has gone elsewhere is told of one that made nothing. */
function moveAndTell(key: string, stage: Stage): void {
  const request = move(key, stage);
  if (!request || showsPayment(request.transactionId)) return;
  if (stage.state !== 'refused' && stage.state !== 'not_made') return;
  toast.error(textsNow(refundNewsTexts).stages[stage.state](formatNow().money(request.amount)));
}
