import { expected } from '@merchant-payments/core';
import type { PaymentReport, ReportResult } from '@merchant-payments/core/api';
import { busyLedgers } from '@/domain/ledger/lock';
import { Batcher } from '@/lib/batcher';
import type { Context } from '@/lib/context';
import { isLockTimeout, isOutage } from '@/lib/database/failures';
import { LOCK_TIMEOUT_MS } from '@/lib/database/postgres';
import { refuse } from '@/lib/errors';
import { groupBy } from '@/lib/groups';
import { Turns } from '@/lib/turns';
import { applyReports } from './apply';
import { rememberedUnitOf } from './known-branches';

const LIMITS = { groupItems: 1000, waitingItems: 100_000 };
/** The longest that one unit's ledger can hold up the reports of others, once. */
const SHARED_LOCK_WAIT_MS = 50;
/** This many reports of one unit in a call would make a shared group slow. */
const MANY = 100;
/** Each further round means that another unit of the same group was busy. */
const MAX_ROUNDS = 20;

/** Undefined for a report that was not taken, and must be queued again. */
type Queue = Batcher<PaymentReport, ReportResult | undefined>;

/**
 * Reports that arrive together share a statement and a commit, whatever their units. A unit that is blocked, that
 * sends in bulk or whose reports fail gets a queue of its own until that has emptied, so that it alone waits.
 */
export class ReportQueues {
  readonly #shared: Queue = new Batcher((reports) => this.#applyShared(reports), LIMITS);
  readonly #own = new Map<string, Queue>();
  /** Half of the connections stay free, however many units are blocked. */
  readonly #connections: Turns;

  constructor(private readonly context: Context) {
    const atOnce = Math.floor(context.config.DATABASE_POOL_SIZE / 2);
    this.#connections = new Turns({ atOnce, waiting: Infinity, waitMs: LOCK_TIMEOUT_MS }, 'unavailable');
  }

  /** The results are in the order of the reports. */
  add(reports: readonly PaymentReport[]): Promise<ReportResult[]> {
    return reports.length === 0 ? Promise.resolve([]) : this.#queue(reports, MAX_ROUNDS);
  }

  async #queue(reports: readonly PaymentReport[], roundsLeft: number): Promise<ReportResult[]> {
    if (roundsLeft === 0) refuse('unavailable');
    const isUsual = this.#own.size === 0 && reports.length < MANY;
    const results = await (isUsual ? this.#shared.add(reports) : this.#queueEach(reports));
    if (results.every((result) => result !== undefined)) return results;
    const again = (
      await this.#queue(
        reports.filter((_, index) => !results[index]),
        roundsLeft - 1,
      )
    ).values();
    return results.map((result) => result ?? expected(again.next().value, 'a result for each report'));
  }

  async #queueEach(reports: readonly PaymentReport[]): Promise<(ReportResult | undefined)[]> {
    const results = new Map<PaymentReport, ReportResult | undefined>();
    await Promise.all(
      [...this.#byQueue(reports)].map(async ([queue, queued]) => {
        const taken = await queue.add(queued);
        queued.forEach((report, index) => results.set(report, taken[index]));
      }),
    );
    return reports.map((report) => results.get(report));
  }

  #unitOf = ({ mid }: PaymentReport): string => rememberedUnitOf(this.context, mid) ?? '';

  #byQueue(reports: readonly PaymentReport[]): Map<Queue, PaymentReport[]> {
    for (const [unitId, ofUnit] of groupBy(reports, this.#unitOf))
      if (ofUnit.length >= MANY) this.#setApart(unitId);
    return groupBy(reports, (report) => this.#own.get(this.#unitOf(report)) ?? this.#shared);
  }

  async #applyShared(queued: PaymentReport[]): Promise<(ReportResult | undefined)[]> {
    const isShared = queued.map((report) => !this.#own.has(this.#unitOf(report)));
    const reports = queued.filter((_, index) => isShared[index]);
    try {
      const results = (await applyReports(this.context, reports, SHARED_LOCK_WAIT_MS)).values();
      return isShared.map((wasApplied) => (wasApplied ? results.next().value : undefined));
    } catch (error) {
      if (isOutage(error) && !isLockTimeout(error)) throw error;
      const unitIds = [...new Set(reports.map(this.#unitOf))];
      const busy = isLockTimeout(error) ? await busyLedgers(this.context.db, unitIds.filter(Boolean)) : [];
      for (const unitId of busy.length > 0 ? busy : unitIds) this.#setApart(unitId);
      return queued.map(() => undefined);
    }
  }

  #setApart(unitId: string): void {
    if (this.#own.has(unitId)) return;
    const apply = (reports: PaymentReport[]): Promise<ReportResult[]> =>
      this.#connections.take(unitId, () => applyReports(this.context, reports, LOCK_TIMEOUT_MS));
    const queue = new Batcher<PaymentReport, ReportResult | undefined>(apply, LIMITS, () =>
      this.#own.delete(unitId),
    );
    this.#own.set(unitId, queue);
  }
}
