import { randomUUID } from 'node:crypto';
import { type Day, dayOf, lastClosableDay, sumMoney } from '@merchant-payments/core';
import type { RecordedResults, ResultRow } from '@merchant-payments/core/api';
import { sql } from 'kysely';
import { lockLedgers } from '@/domain/ledger/lock';
import { modeOnDay } from '@/domain/ledger/payout-of';
import { closeBooks } from '@/domain/payouts/close-day';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { arrayOf } from '@/lib/database/rows';
import { groupBy } from '@/lib/groups';
import { type Change, followTransfers } from './change';
import { bookDifference } from './differences';
import { type Memo, memoIn, MID_IN_MEMO } from './memo';
import { paidOnProblem, recordPaid } from './outcomes';
import { bareAccount, type Problem, RowProblems } from './row-problems';

/** A transfer that the bank has and a restored database does not. */
interface Lost {
  row: ResultRow;
  memo: Memo;
  payee: Payee;
}

interface Payee {
  id: string;
  unitId: string;
  mid: string;
  midInMemo: string;
  bankName: string | null;
  bankAccount: string;
  accountHolder: string | null;
}

/**
 * Makes again the transfers that the bank has and the database has lost, from their memos: a merchant ID, a payout mode
 * and days. No id is compared, since a branch that was added again, and so its payouts, have new ones.
 */
export async function restoreTransfers(
  context: Context,
  change: Change,
  rows: ResultRow[],
): Promise<RecordedResults['restored']> {
  // A lost transfer that failed moved no money, and its payouts are simply due.
  const sent = rows.filter(({ result }) => result.status !== 'returned');
  if (sent.length === 0) return [];
  const { trx, now } = change;
  const problems = new RowProblems();
  const lost = await identify(change, sent, problems);
  problems.refuseIfAny();

  const unitIds = [...new Set(lost.map(({ payee }) => payee.unitId))];
  await lockLedgers(trx, unitIds);
  await restoreModes(trx, lost);
  await closeBooks(context, trx, unitIds, lastClosableDay(now));
  const restored: RecordedResults['restored'] = [];
  for (const transfer of lost.toSorted(inOrderMade)) {
    const payouts = await payoutsOf(trx, transfer);
    if (!problems.check(transfer.row, await conflictOf(trx, transfer, payouts))) continue;
    const free = payouts.filter(({ transferId }) => !transferId);
    restored.push(await makeAgain(change, transfer, free));
  }
  problems.refuseIfAny();
  return restored;
}

async function identify({ trx, now }: Change, rows: ResultRow[], problems: RowProblems): Promise<Lost[]> {
  const read = rows.map((row) => ({ row, memo: memoIn(row.memo) }));
  const branches = await trx
    .selectFrom('branches')
    .select(['id', 'unitId', 'mid', MID_IN_MEMO.as('midInMemo'), 'bankName', 'bankAccount', 'accountHolder'])
    .where(
      sql<boolean>`${MID_IN_MEMO} = any(${arrayOf(
        'text',
        read.flatMap(({ memo }) => memo?.mid ?? []),
      )})`,
    )
    .execute();
  const byMid = groupBy(branches, ({ midInMemo }) => midInMemo);

  return read.flatMap(({ row, memo }) => {
    const named = byMid.get(memo?.mid ?? '') ?? [];
    // Merchant IDs that differ only in case or punctuation read alike in a memo.
    const [payee, rival] = named.length > 1 ? named.filter((branch) => hasAccountOf(branch, row)) : named;
    if (memo && payee && !rival)
      return problems.check(row, factsProblem(row, memo, now)) ? [{ row, memo, payee }] : [];
    const message = memo
      ? `No one branch has the merchant ID ${memo.mid} and this account. Add it again first.`
      : 'Its memo is cut short. It must say whom the transfer paid, and for which days.';
    problems.check(row, { code: 'unknown_payee', message });
    return [];
  });
}

const hasAccountOf = (payee: Payee, row: ResultRow): boolean =>
  bareAccount(payee.bankAccount) === bareAccount(row.bankAccount);

function factsProblem({ amount, result }: ResultRow, { lastDay }: Memo, now: Date): Problem | undefined {
  if (amount <= 0) return { code: 'invalid_request', message: 'The amount of a transfer is above zero.' };
  if (lastDay > lastClosableDay(now))
    return { code: 'invalid_request', message: `Its memo names ${lastDay}, a day that has not closed.` };
  return result.status === 'paid' ? paidOnProblem(result.paidOn, lastDay, dayOf(now)) : undefined;
}

/** A memo proves the payout mode of its first and last day. Days that are still open take it, and pass it on. */
async function restoreModes(trx: Db, lost: Lost[]): Promise<void> {
  const proofs = new Map(
    lost.flatMap(({ memo, payee: { unitId } }) =>
      [memo.firstDay, memo.lastDay].map(
        (day) => [`${unitId} ${day}`, { unitId, day, mode: memo.mode }] as const,
      ),
    ),
  );
  for (const [, { unitId, day, mode }] of [...proofs].sort(([a], [b]) => (a < b ? -1 : 1))) {
    await sql`
      insert into payout_modes (unit_id, from_day, mode)
      select unit_id, ${day}, ${mode} from ledgers
      where unit_id = ${unitId} and coalesce(closed_through < ${day}, true)
        and ${modeOnDay(sql.val(unitId), sql.val(day))} <> ${mode}
      on conflict (unit_id, from_day) do update set mode = excluded.mode`.execute(trx);
  }
}

/** A later transfer can span an earlier one's days, when it pays again what was returned. */
function inOrderMade({ memo: one }: Lost, { memo: other }: Lost): number {
  return one.lastDay.localeCompare(other.lastDay) || other.firstDay.localeCompare(one.firstDay);
}

interface Covered {
  id: string;
  day: Day;
  amountDue: number;
  transferId: string | null;
}

const ownerOf = ({ memo, payee }: Lost): string | null => (memo.mode === 'per_branch' ? payee.id : null);

function payoutsOf(db: Db, lost: Lost): Promise<Covered[]> {
  return db
    .selectFrom('payouts')
    .select(['id', 'day', 'amountDue', 'transferId'])
    .where('unitId', '=', lost.payee.unitId)
    .where('branchId', 'is not distinct from', ownerOf(lost))
    .where((where) => where.between('day', lost.memo.firstDay, lost.memo.lastDay))
    .where('amountDue', '>', 0)
    .execute();
}

async function conflictOf(db: Db, { memo, payee }: Lost, payouts: Covered[]): Promise<Problem | undefined> {
  const ends = [memo.firstDay, memo.lastDay];
  const taken = payouts.find(({ day, transferId }) => transferId && ends.includes(day));
  if (taken) {
    const message = `The payout of ${taken.day} is in transfer ${taken.transferId} too. If that one came back, record it as returned first.`;
    return { code: 'paid_twice', message };
  }
  const { rows } = await sql<{ day: Day }>`
    select day from unnest(${arrayOf('date', ends)}) as ends (day)
    where ${modeOnDay(sql.val(payee.unitId), sql.ref('ends.day'))} <> ${memo.mode}`.execute(db);
  return (
    rows[0] && {
      code: 'mode_differs',
      message: `${rows[0].day} was closed under another payout mode. Restore again, and load this file before any day is closed.`,
    }
  );
}

async function makeAgain(
  change: Change,
  lost: Lost,
  payouts: Covered[],
): Promise<RecordedResults['restored'][number]> {
  const { trx, now } = change;
  const { row, memo, payee } = lost;
  const { unitId } = payee;
  const id = randomUUID();
  const [sent, ofPayouts] = [row.amount, sumMoney(payouts.map(({ amountDue }) => amountDue))];
  const { bankName = null, accountHolder = null } = hasAccountOf(payee, row) ? payee : {};
  await trx
    .insertInto('transfers')
    .values({
      ...{
        id,
        unitId,
        branchId: ownerOf(lost),
        amount: ofPayouts,
        sentAmount: sent === ofPayouts ? null : sent,
      },
      ...{ bankName, bankAccount: row.bankAccount, accountHolder, memo: memo.text, createdAt: now },
    })
    .execute();
  const payoutIds = arrayOf(
    'uuid',
    payouts.map((payout) => payout.id),
  );
  await sql`insert into transfer_payouts select ${id}::uuid, unnest(${payoutIds})`.execute(trx);
  if (row.result.status === 'paid') await recordPaid(change, [{ id, ...row.result }]);
  else await followTransfers(change, [id]);
  if (sent !== ofPayouts)
    await bookDifference(change, {
      transferId: id,
      unitId,
      branchId: payee.id,
      code: memo.code,
      sent,
      ofPayouts,
    });
  return { row: row.row, mid: payee.mid, amount: sent, difference: ofPayouts - sent };
}
