import type { z } from 'zod';
import type { ErrorBody } from '../errors';
import type { ChatMessage, messageDraft, readMark, SenderKind, ThreadAddress } from './chat';

/** What an app sends on its socket. The provider's console adds a `ThreadAddress` to each. */
export interface EventsToServer {
  'message:send': (draft: z.input<typeof messageDraft>) => void;
  typing: () => void;
  read: (mark: z.input<typeof readMark>) => void;
}

export type Topic = 'payments' | 'refunds' | 'payouts' | 'checks' | 'recon-files' | 'unit' | 'menu';

export interface SettledRefund {
  id: string;
  unitId: string;
  branchId: string;
  transactionId: string;
  requestedBy: string;
  amount: number;
  status: 'succeeded' | 'failed';
}

export interface EventsFromServer {
  'message:new': (message: ChatMessage) => void;
  'message:ack': (ack: { clientId: string; id: string }) => void;
  'message:error': (refusal: { clientId: string | null; error: ErrorBody }) => void;
  typing: (who: ThreadAddress & { senderKind: SenderKind }) => void;
  /** That side has read the other side's messages, up to and including `position`. */
  read: (mark: ThreadAddress & { readerKind: SenderKind; position: number; readAt: string }) => void;
  /** What the app shows of this topic is out of date. */
  changed: (change: { topic: Topic }) => void;
  'refund:settled': (refund: SettledRefund) => void;
  /** The server may have missed events: read everything again. */
  resync: () => void;
}
