import type { EventEmitter } from 'node:events';
import type { ChatMessage, SettledRefund, Topic } from '@merchant-payments/core/api';

export type { Topic };

/** Emitted in this process after a commit. The socket layer carries them to the apps on every server. */
export type Events = EventEmitter<{
  /** Open screens should read this topic again. A null `branchId` concerns the whole unit. */
  changed: [{ topic: Topic; unitId: string; branchId: string | null }];
  /** The user's sockets must close: all of them, or those of one session. */
  accessEnded: [{ userId: string; sessionId?: string }];
  refundSettled: [SettledRefund];
  chatMessageSent: [ChatMessage];
  mailBounced: [recipient: string];
  jobFailed: [jobName: string];
}>;
