import {
  ACTIVITY_TERMS,
  byTerm,
  type Day,
  type Entry,
  ENTRY_RULES,
  feeVatOf,
  isCaptured,
  type Method,
  type PaymentStatus,
  sumMoney,
  type Sums,
  withSignOf,
} from '@merchant-payments/core';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '@/lib/database/connect';
import { columnName, type RowSource, rowSource } from '@/lib/database/rows';
import type { Tables } from '@/lib/database/tables';

type DailyTotal = Omit<Tables['dailyTotals'], 'revision' | 'needsCheck' | 'needsPacking'>;
type OpenLine = Tables['openLines'];

interface InBranch {
  unitId: string;
  branchId: string;
}

interface OnDay extends InBranch {
  day: Day;
  method: Method;
}

interface Priced extends OnDay {
  status: PaymentStatus;
  amount: number;
  fee: number;
  vatPercent: number | null;
  payoutDay: Day | null;
}

/** What some changes add to the daily totals and the open payout lines. The only way that either is written. */
export class Postings {
  readonly totals = new Map<string, DailyTotal>();
  readonly lines = new Map<string, OpenLine>();

  /** A payment that is new, or that had the status `before` and counts for no money. */
  addPayment(payment: Priced, before?: PaymentStatus): this {
    const total = this.#total(payment);
    if (before) total[counterOf(before)] -= 1;
    total[counterOf(payment.status)] += 1;
    if (!isCaptured(payment.status)) return this;
    total.gross = sumMoney([total.gross, payment.amount]);
    total.fees = sumMoney([total.fees, payment.fee]);
    const feeVat = feeVatOf(payment.fee, payment.vatPercent);
    if (feeVat > 0) total.feeVat = sumMoney([total.feeVat, feeVat]);
    if (payment.payoutDay === null) return this;
    this.#addToLine(payment, payment.payoutDay, 'grossSuccess', payment.amount);
    this.#addToLine(payment, payment.payoutDay, 'feeTotal', payment.fee);
    if (feeVat > 0) this.#addToLine(payment, payment.payoutDay, 'feeVat', feeVat);
    return this;
  }

  /** For a pending payment that is about to be added again as decided, perhaps under another method. */
  removePending(payment: OnDay): this {
    this.#total(payment).pendingCount -= 1;
    return this;
  }

  /** What reports show of a corrected payment. Its payout stays as it is, and an entry books the difference. */
  restatePayment(before: Priced, after: Priced): this {
    const total = this.#total(before);
    if (isCaptured(before.status)) {
      total.gross = sumMoney([total.gross, -before.amount]);
      this.changeFees(before, -before.fee, -feeVatOf(before.fee, before.vatPercent));
    }
    return this.addPayment({ ...after, payoutDay: null }, before.status);
  }

  /** What reports show of a day's fees rising, and the VAT within them. */
  changeFees(place: OnDay, fees: number, feeVat: number): this {
    const total = this.#total(place);
    total.fees = sumMoney([total.fees, fees]);
    total.feeVat = sumMoney([total.feeVat, feeVat]);
    return this;
  }

  /** What reports show of a refund that has succeeded on `day`, or below zero of its return. An entry moves the money. */
  addRefund(refund: OnDay & { amount: number }): this {
    const total = this.#total(refund);
    total.refunds = sumMoney([total.refunds, refund.amount]);
    return this;
  }

  /** For `book`, which also stores the entry. */
  addEntry(entry: Entry): this {
    const { term } = ENTRY_RULES[entry.kind];
    this.#addToLine(entry, entry.payoutDay, term, withSignOf(term, entry.amount));
    return this;
  }

  #total({ unitId, branchId, day, method }: OnDay): DailyTotal {
    return getOrAdd(this.totals, branchId + day + method, () => ({
      unitId,
      branchId,
      day,
      method,
      ...NO_SUMS,
    }));
  }

  #addToLine({ unitId, branchId }: InBranch, day: Day, term: keyof typeof NO_ACTIVITY, amount: number): void {
    const line = getOrAdd(this.lines, branchId + day, () => ({ unitId, branchId, day, ...NO_ACTIVITY }));
    line[term] = sumMoney([line[term], amount]);
  }
}

const NO_SUMS: Sums = {
  gross: 0,
  fees: 0,
  feeVat: 0,
  refunds: 0,
  successCount: 0,
  failedCount: 0,
  cancelledCount: 0,
  pendingCount: 0,
};
const NO_ACTIVITY = { ...byTerm(ACTIVITY_TERMS, () => 0), feeVat: 0 };

function counterOf(status: PaymentStatus): keyof Sums & `${string}Count` {
  return isCaptured(status) ? 'successCount' : `${status as 'pending' | 'failed' | 'cancelled'}Count`;
}

function getOrAdd<Value>(map: Map<string, Value>, key: string, create: () => Value): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

const place = { unitId: 'uuid', day: 'date', branchId: 'uuid' } as const;

function bigints<Figures extends object>(figures: Figures): Record<keyof Figures, 'bigint'> {
  return Object.fromEntries(Object.keys(figures).map((name) => [name, 'bigint'])) as Record<
    keyof Figures,
    'bigint'
  >;
}

const totalRows: RowSource<DailyTotal> = rowSource({ ...place, method: 'text', ...bigints(NO_SUMS) });
const lineRows: RowSource<OpenLine> = rowSource({ ...place, ...bigints(NO_ACTIVITY) });

export const TOTAL_COLUMNS = Object.keys(NO_SUMS).map(columnName);

function addingUp(columns: string[]): string {
  return columns.map((column) => `${column} = stored.${column} + excluded.${column}`).join();
}

function rollUp(table: string, by: string): string {
  return `
    insert into ${table} as stored (unit_id, day, ${by}, ${TOTAL_COLUMNS.join()})
    select unit_id, day, ${by}, ${TOTAL_COLUMNS.map((column) => `sum(${column})`).join()} from posted group by 1, 2, 3
    on conflict (unit_id, day, ${by}) do update set ${addingUp(TOTAL_COLUMNS)}`;
}

const TOTAL_STEPS = sql.raw(`
  totals as (
    insert into daily_totals as stored (unit_id, day, branch_id, method, ${TOTAL_COLUMNS.join()}, revision, needs_check)
    select *, true from posted on conflict (unit_id, day, branch_id, method)
    do update set ${addingUp(TOTAL_COLUMNS)}, revision = excluded.revision, needs_check = true, needs_packing = true
  ),
  by_method as (${rollUp('method_totals', 'method')}),
  by_branch as (${rollUp('branch_totals', 'branch_id')})`);
const ADD_TO_LINE = sql.raw(addingUp(Object.keys(NO_ACTIVITY).map(columnName)));

/** The steps of a `with` that write the postings. An earlier step named `locked` gives the revision. */
export function postingSteps(postings: Postings): RawBuilder<unknown> {
  return sql`
    posted as (select given.*, locked.revision from locked, ${totalRows.table([...postings.totals.values()])}),
    ${TOTAL_STEPS},
    lines as (
      insert into open_lines as stored (${lineRows.columns})
      select given.* from locked, ${lineRows.table([...postings.lines.values()])}
      on conflict (unit_id, day, branch_id) do update set ${ADD_TO_LINE}
    )`;
}

/** Writes the postings in a transaction that holds their ledgers' locks. */
export async function post(trx: Db, postings: Postings): Promise<void> {
  await sql`with locked as (select nextval('revisions') as revision), ${postingSteps(postings)} select`.execute(
    trx,
  );
}
