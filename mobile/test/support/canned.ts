import { addDays, dayOf, type Totals } from '@merchant-payments/core';
import type {
  Account,
  Branch,
  Recon,
  Settlement,
  Transaction,
  TransactionDetail,
  Unit,
} from '@merchant-payments/core/api';

export const NOW = new Date().toISOString();
export const TODAY = dayOf(NOW);

const ROWS = 120;
const numbered = <Row>(make: (index: number) => Row): Row[] =>
  Array.from({ length: ROWS }, (_, index) => make(index));

export const ADMIN: Account = {
  id: 'user-1',
  authId: 'user-1',
  unitId: 'unit-1',
  branchId: null,
  role: 'hq_admin',
  name: 'Quản trị viên',
  email: 'admin@example.com',
  canRefund: true,
  refundLimit: null,
  active: true,
  failedLogins: 0,
  lockedUntil: null,
  invitationPending: false,
  invitation: null,
  invitationExpiresAt: null,
  twoStepEnabled: false,
  twoStepRequired: false,
  twoStepNeeded: false,
  recoveryCodesLeft: 0,
  createdAt: NOW,
};

export const UNIT: Unit = {
  id: 'unit-1',
  name: 'Cửa hàng mẫu',
  taxCode: '0312345678',
  payoutMode: 'per_branch',
  payoutModePending: null,
  payoutModePendingFrom: null,
  payoutsFrom: '2020-01-01',
  payoutDelayDays: 1,
  createdAt: NOW,
};

export const BRANCH: Branch = {
  id: 'branch-1',
  unitId: UNIT.id,
  mid: 'MID00001',
  name: 'Quận 1',
  isHeadOffice: true,
  active: true,
  bankName: 'Vietcombank',
  bankAccountMasked: '******7650',
  accountHolder: 'CUA HANG MAU',
};

export const TRANSACTIONS = numbered<Transaction>((index) => ({
  id: `payment-${index + 1}`,
  branchId: BRANCH.id,
  orderId: `DH-${index + 1}`,
  gatewayRef: `REF-${index + 1}`,
  method: 'qr',
  amount: 250_000,
  fee: 6100,
  feeVat: null,
  net: 243_900,
  refundedAmount: 0,
  status: 'success',
  failureCode: null,
  cardMasked: null,
  createdAt: NOW,
  settledAt: null,
  settlementId: null,
  checkStatus: 'unchecked',
}));

export const DETAIL: Omit<TransactionDetail, keyof Transaction> = {
  ratePermille: 20,
  fixedFee: 1100,
  vatPercent: null,
  history: false,
  late: false,
  payoutDate: null,
  payoutBankRef: null,
  failure: null,
  awaitsCancellation: false,
  reversalOrderedAt: null,
  refundable: 250_000,
  canRefund: true,
  refundObstacle: null,
  timeline: [{ status: 'success', at: NOW }],
  refunds: [],
  corrections: [],
  feeChanges: [],
  chargebacks: [],
  discrepancies: [],
  otherAttempts: [],
};

export const TOTALS: Totals = {
  gross: 30_000_000,
  fees: 732_000,
  feeVat: 0,
  refunds: 0,
  net: 29_268_000,
  successCount: ROWS,
  failedCount: 0,
  cancelledCount: 0,
  pendingCount: 0,
};

export const SETTLEMENTS = numbered<Settlement>((index) => ({
  id: `payout-${index + 1}`,
  unitId: UNIT.id,
  scope: 'branch',
  branchId: BRANCH.id,
  periodDate: addDays(TODAY, -index),
  grossSuccess: TOTALS.gross,
  feeTotal: TOTALS.fees,
  refundTotal: 0,
  netPayable: TOTALS.net,
  adjustments: 0,
  carriedIn: 0,
  amountDue: TOTALS.net,
  status: 'expected',
  final: index > 0,
  partOfAggregate: false,
  expectedOn: null,
  overdue: false,
  transferId: null,
  paidAt: null,
  paidOn: null,
  bankRef: null,
}));

const NONE = { count: 0, amount: 0 };
const NO_TALLY = { matched: NONE, mismatched: NONE, missing: NONE, accepted: NONE, unchecked: NONE };

export const RECON: Recon = {
  matched: 0,
  accepted: 0,
  refunds: { matched: 0, mismatched: 0, unchecked: 0 },
  tally: {
    payments: { ...NO_TALLY, unchecked: { count: ROWS, amount: TOTALS.gross } },
    refunds: NO_TALLY,
    bankOnly: NONE,
  },
  unchecked: ROWS,
  matchedAmount: 0,
  uncheckedAmount: TOTALS.gross,
  mismatched: 0,
  missing: 0,
  mismatchedAmount: 0,
  missingAmount: 0,
  openByKind: { amount_mismatch: 0, status_mismatch: 0, missing_in_bank: 0, missing_in_unit: 0 },
  resolved: 0,
  pending: 0,
  checkedThrough: null,
  lastRunAt: null,
  byDay: [],
  discrepancies: { items: [], nextCursor: null },
};
