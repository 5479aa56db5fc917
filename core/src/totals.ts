import { netOf, sumMoney } from './money';

export interface Sums {
  gross: number;
  fees: number;
  /** The VAT within the fees. */
  feeVat: number;
  refunds: number;
  /** Captured payments, refunded ones included. */
  successCount: number;
  failedCount: number;
  cancelledCount: number;
  pendingCount: number;
}

export interface Totals extends Sums {
  net: number;
}

export function totalsOf(sums: Sums): Totals {
  const { gross, fees, feeVat, refunds, successCount, failedCount, cancelledCount, pendingCount } = sums;
  const net = netOf(gross, fees, refunds);
  return { gross, fees, feeVat, refunds, net, successCount, failedCount, cancelledCount, pendingCount };
}

export function sumTotals(parts: readonly Sums[]): Totals {
  const sum = (figure: keyof Sums): number => sumMoney(parts.map((part) => part[figure]));
  return totalsOf({
    gross: sum('gross'),
    fees: sum('fees'),
    feeVat: sum('feeVat'),
    refunds: sum('refunds'),
    successCount: sum('successCount'),
    failedCount: sum('failedCount'),
    cancelledCount: sum('cancelledCount'),
    pendingCount: sum('pendingCount'),
  });
}

export const NO_TOTALS: Readonly<Totals> = sumTotals([]);

export function paymentCount(sums: Sums): number {
  return sums.successCount + sums.failedCount + sums.cancelledCount + sums.pendingCount;
}

export function hasActivity(sums: Sums): boolean {
  return paymentCount(sums) > 0 || sums.refunds > 0;
}

/** From 0 to 1, among payments that have ended. Undefined with nothing to divide by. */
export function successRate({ successCount, failedCount, cancelledCount }: Sums): number | undefined {
  const ended = successCount + failedCount + cancelledCount;
  return ended === 0 ? undefined : successCount / ended;
}
