import { addDays, type Day, type Period } from './days';
import { sumMoney } from './money';
import { ACTIVITY_TERMS, type ActivityTerms, byTerm, NET_PAYABLE_TERMS, sumOfTerms } from './payout-terms';
import { FILE_TYPES } from './recon-files';
import type { Role } from './roles';

/** A calendar month in Vietnam, written 2027-03. */
export type Month = string;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function periodOfMonth(month: Month): Period {
  const from = `${month}-01`;
  return { from, to: addDays(`${monthOf(addDays(from, 31))}-01`, -1) };
}

/** The last day of the latest month that has ended by the end of this day. */
export function lastMonthEnd(day: Day): Day {
  return addDays(`${monthOf(addDays(day, 1))}-01`, -1);
}

/** What moves a balance, which is what the provider owes. `paid` is transfers, less those that came back. */
export interface Movements extends ActivityTerms {
  openingBalance: number;
  paid: number;
}

export interface Balances extends Movements {
  netPayable: number;
  closingBalance: number;
}

/** One branch's figures, or the sum of several. */
export function balancesOf(parts: readonly Movements[]): Balances {
  const sum = (figure: keyof Movements): number => sumMoney(parts.map((part) => part[figure]));
  const [terms, openingBalance, paid] = [byTerm(ACTIVITY_TERMS, sum), sum('openingBalance'), sum('paid')];
  return {
    ...{ openingBalance, ...terms, netPayable: sumOfTerms(terms, NET_PAYABLE_TERMS), paid },
    closingBalance: sumMoney([openingBalance, sumOfTerms(terms, ACTIVITY_TERMS), 0 - paid]),
  };
}

export type ClosingPart = 'inTransit' | 'notTransferred' | 'held';

/** What adds up to a closing balance. None where all of it is payouts that wait for their transfer, as is usual. */
export function partsOfClosing({
  closingBalance,
  inTransit,
  held,
}: Record<'closingBalance' | 'inTransit' | 'held', number>): { part: ClosingPart; amount: number }[] {
  if (inTransit === 0 && held === 0) return [];
  const parts = [
    { part: 'inTransit', amount: inTransit },
    { part: 'notTransferred', amount: sumMoney([closingBalance, 0 - inTransit, 0 - held]) },
    { part: 'held', amount: held },
  ] as const;
  return parts.filter(({ amount }) => amount !== 0);
}

type FeeFigures = Record<'feeTotal' | 'feeVat' | 'restatedFees' | 'restatedVat', number>;

export function statesVat({ feeVat, restatedVat }: FeeFigures): boolean {
  return feeVat !== 0 || restatedVat !== 0;
}

/** The month's fees as they are invoiced: those of its payouts, and what its corrections and repricings changed. */
export function feesToInvoice(figures: FeeFigures): {
  fees: number;
  vat: number;
  beforeVat: number;
} {
  const fees = sumMoney([figures.feeTotal, figures.restatedFees]);
  const vat = sumMoney([figures.feeVat, figures.restatedVat]);
  return { fees, vat, beforeVat: sumMoney([fees, 0 - vat]) };
}

/**
 * What a statement says of a transfer. `offset` is an aggregate payout of zero, in which one branch's credit paid
 * another's debit with no transfer. `in_transit` moves no balance.
 */
export const TRANSFER_MOVEMENTS = ['paid', 'returned', 'offset', 'in_transit'] as const;
export type TransferMovement = (typeof TRANSFER_MOVEMENTS)[number];

/** What can be put on a statement's record, and the status that it leaves. A confirmation is the last. */
export const STATUS_AFTER_REMARK = {
  confirmation: 'confirmed',
  dispute: 'disputed',
  reply: 'answered',
} as const;
export type RemarkKind = keyof typeof STATUS_AFTER_REMARK;
export const REMARK_KINDS = Object.keys(STATUS_AFTER_REMARK) as RemarkKind[];

export const STATEMENT_STATUSES = ['issued', ...Object.values(STATUS_AFTER_REMARK)] as const;
export type StatementStatus = (typeof STATEMENT_STATUSES)[number];

export const SIGNING_ROLES: readonly Role[] = ['hq_admin', 'accountant'];
export const MAX_REMARK_LENGTH = 2000;
/** A statement counts every open discrepancy, and lists this many of each branch's, the largest first. */
export const MAX_LISTED_DISCREPANCIES = 100;

export const STATEMENT_FORMATS = ['pdf', 'xlsx'] as const;
export type StatementFormat = (typeof STATEMENT_FORMATS)[number];
export const STATEMENT_TYPES: Record<StatementFormat, string> = {
  pdf: 'application/pdf',
  xlsx: FILE_TYPES.xlsx,
};

/** A branch's part is named by its merchant ID as well. */
export function statementFileName(
  { month, reference, partOf }: { month: Month; reference: string; partOf: string | null },
  language: string,
  format: StatementFormat,
): string {
  const parts = ['statement', month, reference, ...(partOf ? [partOf] : []), language];
  return `${parts.join('_').replace(/[^\w-]/g, '-')}.${format}`;
}
