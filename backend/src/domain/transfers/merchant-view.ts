import type { Day, TransferStatus } from '@merchant-payments/core';
import type { CallReply, Page, Transfer, TransferDetail } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { LINE_AMOUNT_DUE } from '@/domain/ledger/terms';
import { Arrivals } from '@/domain/payouts/arrival';
import { finalPayouts } from '@/domain/payouts/final-payouts';
import { present } from '@/domain/payouts/present';
import { maskAccount } from '@/domain/units/branches';
import type { Db } from '@/lib/database/connect';
import { inSnapshot } from '@/lib/database/snapshot';
import { found } from '@/lib/errors';
import { type Visibility, wholeUnit, within } from '@/lib/visibility';
import {
  BANK_AMOUNT,
  CORRECTIONS,
  HAS_TRANSFER_STATUS,
  isChosen,
  pageOfTransfers,
  selectTransfers,
  type TransferChoice,
  type TransferFilter,
  withStatus,
} from './select';

/** Null where the reader has no part in the transfer. A branch sees only its own lines of an aggregate. */
function visibleAmount(visible: Visibility): RawBuilder<number> {
  if (visible.branchId === null) return BANK_AMOUNT;
  return sql`case
    when transfers.branch_id = ${visible.branchId} then ${BANK_AMOUNT}
    when transfers.branch_id is null then (
      select sum(${LINE_AMOUNT_DUE}) from transfer_payouts join payout_lines using (payout_id)
      where transfer_id = transfers.id and ${within(visible, 'payout_lines')}) end`;
}

function visibleTransfers(db: Db, visible: Visibility) {
  // A branch also sees its part of the head office's transfers, which `visibleAmount` gives.
  return selectTransfers(db, wholeUnit(visible.unitId))
    .select(visibleAmount(visible).as('amount'))
    .where(visibleAmount(visible), 'is not', null);
}

type TransferRow = Awaited<ReturnType<ReturnType<typeof visibleTransfers>['executeTakeFirstOrThrow']>>;

function presentTransfer({ bankAccount, ...row }: TransferRow, visible: Visibility): Transfer {
  const partOfAggregate = row.branchId === null && visible.branchId !== null;
  // The head office's account is no part of a branch's view.
  const account = partOfAggregate
    ? { bankName: null, bankAccountMasked: null, accountHolder: null }
    : { bankAccountMasked: bankAccount && maskAccount(bankAccount) };
  return { ...withStatus(row), ...account, partOfAggregate };
}

/** A payout of zero could once be marked paid, and no bank statement shows that. */
function listedTransfers(db: Db, visible: Visibility): ReturnType<typeof visibleTransfers> {
  return visibleTransfers(db, visible).where(BANK_AMOUNT, '>', 0);
}

export async function listTransfers(
  db: Db,
  visible: Visibility,
  filter: TransferFilter,
): Promise<Page<Transfer>> {
  const page = await pageOfTransfers(listedTransfers(db, visible), visibleAmount(visible), filter);
  return { ...page, items: page.items.map((row) => presentTransfer(row, visible)) };
}

export function totalTransfers(
  db: Db,
  visible: Visibility,
  choice: TransferChoice,
): Promise<CallReply<'GET /transfers/totals'>> {
  const sumOf = (status: TransferStatus): RawBuilder<number> =>
    sql`coalesce(sum(${visibleAmount(visible)}) filter (where ${HAS_TRANSFER_STATUS[status]}), 0)`;
  return listedTransfers(db, visible)
    .clearSelect()
    .select([sql<number>`count(*)`.as('count'), sumOf('paid').as('paid')])
    .select([sumOf('in_transit').as('inTransit'), sumOf('returned').as('returned')])
    .where(isChosen(choice, visibleAmount(visible)))
    .executeTakeFirstOrThrow();
}

export function readTransfer(db: Db, visible: Visibility, id: string, today: Day): Promise<TransferDetail> {
  return inSnapshot(db, async (snapshot) => {
    const { correctedReferences, correctedPaidOn, ...row } = found(
      await visibleTransfers(snapshot, visible).select(CORRECTIONS).where('id', '=', id).executeTakeFirst(),
    );
    const payouts = await finalPayouts(snapshot, visible)
      .where(
        'id',
        'in',
        snapshot.selectFrom('transferPayouts').select('payoutId').where('transferId', '=', id),
      )
      .orderBy('day')
      .execute();
    const arrivals = await Arrivals.read(snapshot, today);
    return {
      ...presentTransfer(row, visible),
      correctedReferences,
      correctedPaidOn,
      settlements: payouts.map((payout) => present(payout, arrivals, visible)),
    };
  });
}
