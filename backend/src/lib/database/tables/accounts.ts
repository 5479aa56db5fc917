import type { Role } from '@merchant-payments/core';
import type { Generated } from 'kysely';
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
    active: Generated<boolean>;
    createdAt: Instant;
  };
}
