import type { ActivityAction, LinkPurpose, Role } from '@merchant-payments/core';
import type { ActivityDetails } from '@merchant-payments/core/api';
import type { ColumnType, Generated } from 'kysely';
import type { Instant } from './columns';

export interface AccountTables {
  users: {
    id: string;
    unitId: string;
    branchId: string | null;
    role: Role;
    email: string;
    name: string;
    canRefund: boolean;
    refundLimit: number | null;
    active: Generated<boolean>;
    passwordHash: string | null;
    createdAt: Instant;
  };
  formerNames: { userId: string; heldUntil: Instant; name: string | null; email: string | null };
  knownDevices: { userId: string; hash: string };
  failedAttempts: { nameHash: string; createdAt: Instant; locks: boolean };
  sessions: {
    id: string;
    userId: string;
    rotationKey: string;
    device: string | null;
    address: string;
    createdAt: Instant;
    lastActiveAt: Instant;
    passwordEnteredAt: Instant;
    replacedPasswordHash: string | null;
  };
  accessTokens: { hash: string; sessionId: string; expiresAt: Instant };
  refreshTokens: { hash: string; sessionId: string; spentAt: Instant | null };
  passwordLinks: {
    hash: string;
    userId: string;
    purpose: LinkPurpose;
    replaced: Generated<boolean>;
    createdAt: Instant;
    expiresAt: Instant;
  };
  authenticators: {
    userId: string;
    sealedSecret: string;
    enabled: boolean;
    lastStep: number;
    recoveryHashes: string[];
  };
  activity: {
    id: string;
    unitId: string;
    userId: string | null;
    action: ActivityAction;
    details: ColumnType<ActivityDetails, string, never>;
    createdAt: Instant;
  };
  mail: {
    id: string;
    recipient: string;
    subject: string;
    sealedText: string;
    attempts: Generated<number>;
    bounced: Generated<boolean>;
    dueAt: Instant | null;
    createdAt: Instant;
    expiresAt: Instant;
  };
}
