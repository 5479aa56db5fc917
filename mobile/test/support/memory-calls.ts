import {
  changeMenu,
  completeMenu,
  daysOf,
  HOUR_MS,
  type MenuItem,
  METHODS,
  NO_TOTALS,
} from '@merchant-payments/core';
import type {
  CallInput,
  CallName,
  CallReply,
  ChatMessage,
  Page,
  ReconFile,
  Refund,
} from '@merchant-payments/core/api';
import { ADMIN, BRANCH, DETAIL, NOW, RECON, SETTLEMENTS, TODAY, TOTALS, TRANSACTIONS, UNIT } from './canned';

/** Undefined is a 404. */
export type Handlers = { [Name in CallName]?: (input: CallInput<Name>) => CallReply<Name> | undefined };

const PAGE_SIZE = 50;

function pageOf<Item>(items: Item[], { cursor }: { cursor?: string }): Page<Item> {
  const end = Number(cursor ?? 0) + PAGE_SIZE;
  return { items: items.slice(end - PAGE_SIZE, end), nextCursor: end < items.length ? String(end) : null };
}

const byId = <Row extends { id: string }>(rows: Row[], id: string) => rows.find((row) => row.id === id);

function changeIn<Row extends { id: string }>(rows: Row[], id: string, change: Partial<Row>) {
  const row = byId(rows, id);
  return row && Object.assign(row, change);
}

const byMethod = METHODS.map((method) => ({ ...(method === 'qr' ? TOTALS : NO_TOTALS), method }));
const requester = { requestedBy: ADMIN.id, requestedByName: ADMIN.name, createdAt: NOW };

/** The spec's calls, over canned rows and whatever a test has written. They apply none of the server's rules. */
export function memoryCalls(messages: ChatMessage[]): Handlers {
  const users = [{ ...ADMIN }];
  const branches = [{ ...BRANCH }];
  const refunds: Refund[] = [];
  const files: ReconFile[] = [];
  let menu: MenuItem[] = [];
  const expiresAt = new Date(Date.now() + HOUR_MS).toISOString();
  const session = {
    accessToken: 'access',
    refreshToken: 'refresh',
    sessionId: 'session-1',
    expiresAt,
    user: ADMIN,
  };

  return {
    'POST /auth/login': () => session,
    'POST /auth/refresh': () => session,
    'POST /auth/forgot': () => ({ ok: true }),
    'GET /me': () => ADMIN,
    'GET /unit': () => UNIT,

    'GET /dashboard': ({ query }) => ({
      totals: TOTALS,
      previous: NO_TOTALS,
      previousLastDay: NO_TOTALS,
      byDay: daysOf(query).map((date) => ({ ...(date === query.to ? TOTALS : NO_TOTALS), date })),
      byMethod,
      byBranch: [{ ...TOTALS, branchId: BRANCH.id }],
    }),
    'GET /daily-summary': () => ({ items: [{ ...TOTALS, date: TODAY, byMethod }] }),
    'GET /transactions': ({ query }) => pageOf(TRANSACTIONS, query),
    'GET /transactions/:id': ({ params }) => {
      const payment = byId(TRANSACTIONS, params.id);
      return payment && { ...payment, ...DETAIL };
    },

    'POST /refunds': ({ headers, body: { transactionId, amount, reason } }) => {
      const id = headers['idempotency-key'];
      const payment = byId(TRANSACTIONS, transactionId);
      if (payment && !byId(refunds, id)) {
        const outcome = {
          status: 'requested',
          bankRef: null,
          failureCode: null,
          failureReason: null,
          payoutDate: null,
          sentAt: null,
          approvedBy: null,
          approvedByName: null,
          checkStatus: 'unchecked',
          returnedAt: null,
          returnSettlementId: null,
          returnPayoutDate: null,
        } as const;
        refunds.unshift({
          ...payment,
          ...requester,
          ...outcome,
          id,
          transactionId,
          amount,
          reason,
          date: TODAY,
          updatedAt: NOW,
        });
      }
      return byId(refunds, id);
    },
    'GET /refunds/:id': ({ params }) =>
      changeIn(refunds, params.id, { status: 'succeeded', bankRef: 'BANK-1' }),

    'GET /statements': ({ query }) => pageOf([], query),
    'GET /settlements': ({ query }) => pageOf(SETTLEMENTS, query),
    'GET /settlements/:id': ({ params }) => {
      const payout = byId(SETTLEMENTS, params.id);
      const rest = {
        bankAccountMasked: BRANCH.bankAccountMasked,
        returnedTransfers: [],
        carriedFrom: [],
        carriedTo: [],
        adjustmentsByKind: [],
      };
      return payout && { ...payout, ...rest, lines: [{ ...payout, branchId: BRANCH.id }] };
    },

    'GET /recon': () => RECON,
    'GET /recon-files': ({ query }) => pageOf(files, query),
    'POST /recon-files': ({ body }) => {
      const id = `file-${files.length + 1}`;
      const notReady = {
        status: 'queued',
        list: null,
        url: null,
        expiresAt: null,
        unavailable: null,
        failure: null,
        sizeBytes: null,
      } as const;
      files.unshift({
        ...body,
        ...requester,
        ...notReady,
        id,
        unitId: UNIT.id,
        branchId: null,
        fileName: `${id}.${body.format}`,
      });
      return files[0];
    },

    'GET /branches': ({ query }) => pageOf(branches, query),
    'PATCH /branches/:id': ({ params, body }) => changeIn(branches, params.id, body),
    'GET /users': ({ query }) => pageOf(users, query),
    'POST /users': ({ body }) => {
      users.unshift({ ...ADMIN, ...body, id: `user-${users.length + 1}`, invitationPending: true });
      return users[0];
    },
    'PATCH /users/:id': ({ params, body }) => changeIn(users, params.id, body),
    'GET /menu-prefs': () => ({ items: menu }),
    'PATCH /menu-prefs': ({ body }) => ({ items: (menu = changeMenu(completeMenu(menu, ADMIN.role), body)) }),

    'GET /chat/messages': ({ query }) => pageOf(messages, query),
    'GET /chat/unread': () => ({
      count: messages.filter(({ senderKind, readAt }) => senderKind === 'provider' && !readAt).length,
    }),
  };
}
