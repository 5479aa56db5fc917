import { type CommentKind, MAX_COMMENTS_OF_CASE, type Side } from '@merchant-payments/core';
import type { ClosingResult, DiscrepancyCase } from '@merchant-payments/core/api';
import { type RawBuilder, sql } from 'kysely';
import { recordActivity } from '@/domain/accounts/activity';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import { type ProviderVisibility, within } from '@/lib/visibility';
import { COMMENT_COUNT, getCase, IS_OPEN_FOR } from './discrepancies';

// What people do with discrepancies: comment on them, and close their side.

/** A merchant's user or, with a null `userId`, the provider. */
export interface Author {
  userId: string | null;
  visible: ProviderVisibility;
}

interface LockedCase {
  id: string;
  unitId: string | null;
  branchId: string | null;
  gatewayRef: string;
  isOpenForAuthor: boolean;
  commentCount: number;
}

interface Remark {
  kind: CommentKind;
  body: string;
  turn: Side;
  idempotencyKey?: string;
}

const sideOf = ({ userId }: Author): Side => (userId === null ? 'provider' : 'merchant');
const idsOf = (cases: LockedCase[]): string[] => cases.map(({ id }) => id);
const isAmong = (ids: string[], column = 'id'): RawBuilder<boolean> =>
  sql`${sql.ref(column)} = any (${ids}::uuid[])`;

/** All of them or none. They are locked in the order of their ids, as the check locks them. */
async function changeCases<Result>(
  context: Context,
  author: Author,
  ids: string[],
  change: (trx: Db, cases: LockedCase[]) => Promise<Result>,
): Promise<Result> {
  const { cases, result } = await context.db.transaction().execute(async (trx) => {
    const locked = await trx
      .selectFrom('discrepancies')
      .select(['id', 'unitId', 'branchId', 'gatewayRef'])
      .select([IS_OPEN_FOR[sideOf(author)].as('isOpenForAuthor'), COMMENT_COUNT.as('commentCount')])
      .where(within(author.visible, 'discrepancies'))
      .where(isAmong(ids))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    if (locked.length < new Set(ids).size) refuse('not_found');
    return { cases: locked, result: await change(trx, locked) };
  });
  for (const { unitId, branchId } of cases)
    if (unitId) context.events.emit('changed', { topic: 'checks', unitId, branchId });
  return result;
}

async function addRemark(
  trx: Db,
  { clock }: Context,
  { userId }: Author,
  cases: LockedCase[],
  remark: Remark,
): Promise<void> {
  if (cases.length === 0) return;
  const shared = { ...remark, authorId: userId, createdAt: clock.now() };
  await trx
    .insertInto('discrepancyComments')
    .values(cases.map(({ id }) => ({ ...shared, discrepancyId: id })))
    .execute();
}

function earlierRemarks(trx: Db, { userId }: Author, cases: LockedCase[]) {
  return trx
    .selectFrom('discrepancyComments')
    .select(['discrepancyId', 'body'])
    .where(isAmong(idsOf(cases), 'discrepancyId'))
    .where('authorId', 'is not distinct from', userId);
}

/**
 * A comment on a standing discrepancy undoes the provider's closing. One that hands the turn to the merchant undoes
 * the merchant's too, so that a question never goes to a list that nobody reads.
 */
export function comment(
  context: Context,
  author: Author,
  ids: string[],
  { body, turn, idempotencyKey }: Required<Omit<Remark, 'kind'>>,
): Promise<{ commented: string[] }> {
  return changeCases(context, author, ids, async (trx, cases) => {
    const repeats = await earlierRemarks(trx, author, cases)
      .where('idempotencyKey', '=', idempotencyKey)
      .execute();
    if (repeats.some((earlier) => earlier.body !== body)) refuse('idempotency_key_reused');
    const repeated = new Set(repeats.map(({ discrepancyId }) => discrepancyId));
    const fresh = cases.filter(({ id }) => !repeated.has(id));
    if (fresh.some(({ commentCount }) => commentCount >= MAX_COMMENTS_OF_CASE)) refuse('too_many_comments');
    await addRemark(trx, context, author, fresh, { kind: 'comment', body, turn, idempotencyKey });

    const standing = trx
      .updateTable('discrepancies')
      .where(isAmong(idsOf(fresh)))
      .where('endedAt', 'is', null);
    await standing
      .set({ resolution: null, resolvedAt: null, resolvedBy: null, note: null, closedAt: null })
      .where('resolution', 'in', turn === 'merchant' ? ['note', 'provider_note'] : ['provider_note'])
      .execute();
    await standing.set({ closedAt: null }).where('closedAt', 'is not', null).execute();
    return { commented: idsOf(cases) };
  });
}

/** The merchant closes its own side, and the provider both. The same note again counts as closed, for a lost reply. */
export function close(context: Context, author: Author, ids: string[], note: string): Promise<ClosingResult> {
  return changeCases(context, author, ids, async (trx, cases) => {
    const repeats = await earlierRemarks(trx, author, cases)
      .where('kind', '=', 'closing')
      .where('body', '=', note)
      .execute();
    const open = cases.filter(({ isOpenForAuthor }) => isOpenForAuthor);
    const [now, isProvider] = [context.clock.now(), sideOf(author) === 'provider'];
    const opened = trx.updateTable('discrepancies').where(isAmong(idsOf(open)));
    if (isProvider) await opened.set({ closedAt: now }).where('resolvedAt', 'is not', null).execute();
    await opened
      .set({ resolvedAt: now, resolvedBy: author.userId, note })
      .set(isProvider ? { resolution: 'provider_note', closedAt: now } : { resolution: 'note' })
      .where(IS_OPEN_FOR.merchant)
      .execute();
    await addRemark(trx, context, author, open, { kind: 'closing', body: note, turn: 'provider' });
    for (const { unitId, gatewayRef } of open) {
      const entry = { action: 'discrepancy_resolved', details: { gatewayRef, note } } as const;
      if (unitId) await recordActivity(trx, context, { id: author.userId, unitId }, entry);
    }
    const closed = new Set([...idsOf(open), ...repeats.map(({ discrepancyId }) => discrepancyId)]);
    return { closed: [...closed], skipped: idsOf(cases).filter((id) => !closed.has(id)) };
  });
}

export async function resolveOne(
  context: Context,
  author: Author,
  id: string,
  note: string,
): Promise<DiscrepancyCase> {
  const { skipped } = await close(context, author, [id], note);
  if (skipped.length > 0) refuse('already_resolved');
  return getCase(context.db, author.visible, id);
}
