import {
  type Day,
  dayOf,
  effectOfReport,
  type ErrorBody,
  errorBody,
  failureCodeKey,
  feeFor,
  type Method,
  payoutDayOfPayment,
  PENDING_LIMIT_MS,
  type Price,
  type ReportedStatus,
  ruleInForce,
  searchKey,
} from '@merchant-payments/core';
import type { PaymentReport, ReportResult } from '@merchant-payments/core/api';
import { v7 as timeOrderedId } from 'uuid';
import type { Ledger } from '@/domain/ledger/lock';
import { Postings } from '@/domain/ledger/postings';
import type { KnownBranch } from './known-branches';
import type { KnownPayment } from './known-payments';

const ID_COUNTER_DIGITS = 4;

/** The columns that a report's status decides. */
export interface Decision {
  id: string;
  status: ReportedStatus;
  method: Method;
  fee: number;
  ratePermille: number | null;
  fixedFee: number | null;
  vatPercent: number | null;
  payoutDay: Day | null;
  failureCode: string | null;
  cardMasked: string | null;
  cancelAfter: string | null;
  decidedAt: string | null;
}

export interface NewPayment extends Decision {
  unitId: string;
  branchId: string;
  gatewayRef: string;
  orderId: string;
  refKey: string;
  orderKey: string;
  amount: number;
  day: Day;
  createdAt: string;
  firstStatus: ReportedStatus;
}

export interface Conflict {
  paymentId: string;
  reportedStatus: ReportedStatus;
  failureCode: string | null;
}

export function rejection(gatewayRef: string | null, error: ErrorBody): ReportResult {
  return { gatewayRef, outcome: 'rejected', error };
}

/** Works out, in order and without touching the database, what some reports change. */
export class IntakePlan {
  readonly created = new Map<string, NewPayment>();
  /** Of payments that were stored as pending. */
  readonly decided: Decision[] = [];
  readonly conflicts = new Map<string, Conflict>();
  readonly postings = new Postings();
  /** By unit and version: branches of one unit may have been read at different times. */
  readonly ledgers = new Map<string, Ledger>();
  readonly #today: Day;
  /** A group's payments share one time-ordered id and count up in its last digits, which spares drawing more. */
  readonly #idPrefix = timeOrderedId().slice(0, -ID_COUNTER_DIGITS);

  constructor(
    private readonly known: {
      branches: ReadonlyMap<string, KnownBranch>;
      payments: Map<string, KnownPayment>;
    },
    readonly now: Date,
  ) {
    this.#today = dayOf(now);
  }

  take(report: PaymentReport): ReportResult {
    const { gatewayRef, mid } = report;
    const branch = this.known.branches.get(mid);
    if (!branch) return rejection(gatewayRef, errorBody('unknown_mid', { mid }));
    const payment = this.known.payments.get(gatewayRef);
    if (!payment) return this.#create(report, branch);
    const field = differingField(payment, report, branch);
    if (field) return rejection(gatewayRef, errorBody('conflicting_payment', { field }));

    const outcome = effectOn(payment, report);
    if (outcome === 'updated') return this.#decidePending(payment, report, branch);
    if (outcome === 'conflict') this.#noteConflict(payment, report, branch);
    return { gatewayRef, outcome, id: payment.id };
  }

  #create(report: PaymentReport, branch: KnownBranch): ReportResult {
    const { gatewayRef, mid, orderId, method, amount } = report;
    const createdAt = new Date(report.createdAt);
    const day = dayOf(createdAt);
    const price = ruleInForce(branch.rules[method] ?? [], day);
    if (!price) return rejection(gatewayRef, errorBody('no_fee_rule', { mid, method, day }));

    const facts = {
      id: this.#idPrefix + this.created.size.toString(16).padStart(ID_COUNTER_DIGITS, '0'),
      unitId: branch.unitId,
      branchId: branch.branchId,
      gatewayRef,
      orderId,
      refKey: searchKey(gatewayRef),
      orderKey: searchKey(orderId),
      amount,
      day,
      createdAt: createdAt.toISOString(),
      firstStatus: report.status,
      decidedAt: null,
      cardMasked: report.card ?? null,
    };
    const payment: NewPayment = Object.assign(facts, this.#consequences(report, branch, day, price));
    if (report.status === 'pending')
      payment.cancelAfter = new Date(createdAt.getTime() + PENDING_LIMIT_MS).toISOString();
    this.created.set(payment.id, payment);
    this.known.payments.set(gatewayRef, payment);
    this.postings.addPayment(payment);
    this.#relyOn(branch);
    return { gatewayRef, outcome: 'created', id: payment.id };
  }

  /** The customer chooses the method after the order starts, so the final report's method stands. */
  #decidePending(payment: KnownPayment, report: PaymentReport, branch: KnownBranch): ReportResult {
    const { gatewayRef, mid, method } = report;
    const price = ruleInForce(branch.rules[method] ?? [], payment.day);
    if (!price) return rejection(gatewayRef, errorBody('no_fee_rule', { mid, method, day: payment.day }));
    this.postings.removePending({ ...payment, unitId: branch.unitId });
    const decided = Object.assign(payment, this.#consequences(report, branch, payment.day, price), {
      decidedAt: this.now.toISOString(),
      cardMasked: payment.cardMasked ?? report.card ?? null,
    });
    if (!this.created.has(payment.id)) this.decided.push(decided);
    this.postings.addPayment({ ...decided, unitId: branch.unitId });
    this.#relyOn(branch);
    return { gatewayRef, outcome: 'updated', id: payment.id };
  }

  #noteConflict(payment: KnownPayment, report: PaymentReport, branch: KnownBranch): void {
    if (this.conflicts.has(payment.id)) return;
    this.conflicts.set(payment.id, {
      paymentId: payment.id,
      reportedStatus: report.status,
      failureCode: failureCodeOf(report),
    });
    this.#relyOn(branch);
  }

  #relyOn(ledger: Ledger): void {
    this.ledgers.set(ledger.unitId + ledger.version, ledger);
  }

  #consequences(
    report: PaymentReport,
    branch: KnownBranch,
    day: Day,
    price: Price,
  ): Omit<Decision, 'id' | 'cardMasked' | 'decidedAt'> {
    const captured = report.status === 'success';
    const failureCode = failureCodeOf(report);
    const isLineFailure =
      failureCode !== null && branch.lineFailureCodes.includes(failureCodeKey(failureCode));
    return {
      status: report.status,
      method: report.method,
      fee: captured ? feeFor(report.amount, price) : 0,
      ratePermille: captured ? price.ratePermille : null,
      fixedFee: captured ? price.fixedFee : null,
      vatPercent: captured ? price.vatPercent : null,
      payoutDay: captured ? payoutDayOfPayment(branch, day, this.#today) : null,
      failureCode,
      // A line failure is due for cancelling at once, by whichever server's clock.
      cancelAfter: isLineFailure ? new Date(0).toISOString() : null,
    };
  }
}

/** A report that a correction has overruled may come again, and is no news. */
function effectOn(
  { status, uncorrected }: KnownPayment,
  report: PaymentReport,
): ReturnType<typeof effectOfReport> {
  const isOverruled = !!uncorrected && effectOfReport(uncorrected.status, report.status) === 'duplicate';
  return isOverruled ? 'duplicate' : effectOfReport(status, report.status);
}

function differingField(
  payment: KnownPayment,
  report: PaymentReport,
  branch: KnownBranch,
): string | undefined {
  if (payment.branchId !== branch.branchId) return 'mid';
  // A pending report knows nothing certain of the method, whether it came first or is repeated after the final one.
  const isMethodFixed = payment.status !== 'pending' && report.status !== 'pending';
  if (isMethodFixed && payment.method !== report.method) return 'method';
  return payment.amount === report.amount || payment.uncorrected?.amount === report.amount
    ? undefined
    : 'amount';
}

function failureCodeOf(report: PaymentReport): string | null {
  return (report.status === 'failed' && report.failureCode?.trim()) || null;
}
