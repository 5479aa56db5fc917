import {
  ADJUSTMENT_KINDS,
  type Day,
  type OpenBook,
  payoutFigures,
  payoutIdOn,
  type PayoutLine,
} from '@merchant-payments/core';
import type { SettlementDetail } from '@merchant-payments/core/api';
import { maskAccount } from '@/domain/units/branches';
import type { Db } from '@/lib/database/connect';
import { matching } from '@/lib/database/filters';
import { inSnapshot } from '@/lib/database/snapshot';
import { found } from '@/lib/errors';
import { type Visibility, within } from '@/lib/visibility';
import { Arrivals } from './arrival';
import { type AnyPayout, finalPayouts } from './final-payouts';
import { fromRunningPayouts, readOpenBook } from './open-books';
import { payeeOf } from './payees';
import { isVisible, present, visibleLines } from './present';

type Carry = SettlementDetail['carriedTo'][number];

/** Running or final, with its unit's open book. */
export async function findPayout(
  snapshot: Db,
  visible: Visibility,
  id: string,
  today: Day,
): Promise<{ payout: AnyPayout; book: OpenBook }> {
  const book = await readOpenBook(snapshot, visible.unitId);
  const { taken } = await fromRunningPayouts(book, today, (payouts) =>
    payouts.filter((running) => running.id === id && isVisible(running, visible)),
  );
  const payout = taken[0] ?? (await finalPayouts(snapshot, visible).where('id', '=', id).executeTakeFirst());
  return { payout: found(payout), book };
}

export function readPayout(db: Db, visible: Visibility, id: string, today: Day): Promise<SettlementDetail> {
  return inSnapshot(db, async (snapshot) => {
    const { payout, book } = await findPayout(snapshot, visible, id, today);
    const settlement = present(payout, await Arrivals.read(snapshot, today), visible);
    const lines = visibleLines(payout, visible);
    const transfers = settlement.final ? await transfersOf(snapshot, id) : [];
    const payee =
      transfers.find((transfer) => transfer.id === payout.transferId) ?? (await payeeOf(snapshot, payout));
    // The head office's account is no part of a branch's view.
    const account = settlement.partOfAggregate ? null : payee?.bankAccount;
    const takers =
      settlement.status === 'held' ? await linesCarriedFrom(snapshot, visible, book, payout.day, today) : [];
    return {
      ...settlement,
      lines: lines.map((line) => ({ branchId: line.branchId, ...payoutFigures([line]) })),
      adjustmentsByKind: await adjustmentsByKind(snapshot, visible, payout),
      bankAccountMasked: account ? maskAccount(account) : null,
      returnedTransfers: transfers.flatMap(({ id, returnedAt, returnReason }) =>
        returnedAt && returnReason ? [{ id, returnedAt, returnReason }] : [],
      ),
      carriedFrom: lines.flatMap((line) =>
        line.carriedFromDay ? [carryOf(book, line.branchId, line.carriedFromDay, line.carriedIn)] : [],
      ),
      carriedTo: takers
        .filter((taker) => lines.some((line) => line.branchId === taker.branchId))
        .map((taker) => carryOf(book, taker.branchId, taker.day, taker.carriedIn)),
    };
  });
}

function transfersOf(db: Db, payoutId: string) {
  return db
    .selectFrom('transferPayouts')
    .innerJoin('transfers', 'transfers.id', 'transferId')
    .select(['id', 'bankAccount', 'returnedAt', 'returnReason'])
    .where('payoutId', '=', payoutId)
    .orderBy('createdAt')
    .execute();
}

async function adjustmentsByKind(
  db: Db,
  visible: Visibility,
  { day, branchId }: AnyPayout,
): Promise<SettlementDetail['adjustmentsByKind']> {
  const sums = await db
    .selectFrom('entries')
    .select(({ fn }) => ['kind', fn.sum<number>('amount').as('amount')])
    .where(within(visible, 'entries'))
    .where(matching({ payoutDay: day, branchId: branchId ?? undefined }))
    .groupBy('kind')
    .execute();
  return ADJUSTMENT_KINDS.flatMap((kind) =>
    sums.filter((sum) => sum.kind === kind).map(({ amount }) => ({ kind, amount })),
  );
}

export function carryOf(book: OpenBook, branchId: string, day: Day, amount: number): Carry {
  return { id: payoutIdOn(book, branchId, day), periodDate: day, branchId, amount };
}

async function linesCarriedFrom(
  db: Db,
  visible: Visibility,
  book: OpenBook,
  heldDay: Day,
  today: Day,
): Promise<(PayoutLine & { day: Day })[]> {
  const final = await db
    .selectFrom('payoutLines')
    .selectAll()
    .where(within(visible, 'payoutLines'))
    .where('day', '>', heldDay)
    .where('carriedFromDay', '=', heldDay)
    .execute();
  const { taken } = await fromRunningPayouts(book, today, (payouts) =>
    payouts.flatMap(({ day, lines }) =>
      lines.filter((line) => line.carriedFromDay === heldDay).map((line) => ({ ...line, day })),
    ),
  );
  return [...final, ...taken];
}
