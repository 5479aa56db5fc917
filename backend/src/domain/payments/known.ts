import type { Day, Method, PaymentStatus } from '@merchant-payments/core';
import type { PaymentReport } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { type PriceList, priceListOf } from '@/domain/fees/price-lists';
import type { Ledger } from '@/domain/ledger/lock';
import type { Context } from '@/lib/context';

export interface KnownBranch extends Ledger {
  branchId: string;
  mid: string;
  prices: PriceList;
}

export interface KnownPayment {
  id: string;
  gatewayRef: string;
  branchId: string;
  method: Method;
  amount: number;
  day: Day;
  status: PaymentStatus;
  cardMasked: string | null;
}

/** What is stored about some reports' branches, by MID, and payments, by reference. */
export interface Known {
  branches: Map<string, KnownBranch>;
  payments: Map<string, KnownPayment>;
}

export async function readKnown(context: Context, reports: readonly PaymentReport[]): Promise<Known> {
  const [branches, payments] = await Promise.all([
    readBranches(context, [...new Set(reports.map((report) => report.mid))]),
    readPayments(
      context,
      reports.map((report) => report.gatewayRef),
    ),
  ]);
  return {
    branches: new Map(branches.map((branch) => [branch.mid, branch])),
    payments: new Map(payments.map((payment) => [payment.gatewayRef, payment])),
  };
}

async function readBranches(context: Context, mids: string[]): Promise<KnownBranch[]> {
  const { rows } = await sql<Omit<KnownBranch, 'prices'>>`
    select branches.id as branch_id, mid, ledgers.* from branches join ledgers using (unit_id)
    where mid = any(${mids}::text[])`.execute(context.preparedDb);
  return Promise.all(rows.map(async (branch) => ({ ...branch, prices: await priceListOf(context, branch) })));
}

async function readPayments({ preparedDb }: Context, references: string[]): Promise<KnownPayment[]> {
  const { rows } = await sql<KnownPayment>`
    select id, gateway_ref, branch_id, method, amount, day, status, card_masked from payments
    where gateway_ref = any(${references}::text[])`.execute(preparedDb);
  return rows;
}
