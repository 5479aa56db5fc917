import type { MenuItem } from '@merchant-payments/core';
import type { SenderKind } from '@merchant-payments/core/api';
import type { JSONColumnType } from 'kysely';
import type { Instant } from './columns';

export interface ChatTables {
  chatThreads: {
    id: string;
    unitId: string;
    branchId: string | null;
    lastPosition: number;
    lastMessageAt: Instant;
  };
  chatAttachments: {
    id: string;
    threadId: string;
    name: string;
    contentType: string;
    sizeBytes: number;
    createdAt: Instant;
  };
  chatMessages: {
    id: string;
    threadId: string;
    position: number;
    senderKind: SenderKind;
    senderUserId: string | null;
    automatic: boolean;
    clientId: string;
    body: string;
    attachmentId: string | null;
    paymentId: string | null;
    sentAt: Instant;
    readAt: Instant | null;
  };
}

export interface MenuTables {
  menuPrefs: { userId: string; items: JSONColumnType<MenuItem[]> };
}
