import {
  type ActivityAction,
  DAY_MS,
  periodOfMonth,
  type RemarkKind,
  writtenDay,
} from '@merchant-payments/core';
import type { StatementDetail } from '@merchant-payments/core/api';
import { v7 as uuid } from 'uuid';
import { recordActivity } from '@/domain/accounts/activity';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import { type Mail, paragraphs, queueMail } from '@/lib/mail/queue';
import { type ProviderVisibility, type Viewer, wholeUnit, within } from '@/lib/visibility';
import { isPart, readStatement } from './read';

interface NewRemark {
  kind: RemarkKind;
  /** None for the provider. */
  author?: Viewer;
  note?: string | undefined;
  remarksSeen?: number | undefined;
}

const ACTIONS: Record<RemarkKind, ActivityAction> = {
  confirmation: 'statement_confirmed',
  dispute: 'statement_disputed',
  reply: 'statement_answered',
};

/** Adds to a statement's record. The same remark again is harmless, so a lost reply can be repeated. */
export async function addRemark(
  context: Context,
  visible: ProviderVisibility,
  id: string,
  remark: NewRemark,
): Promise<StatementDetail> {
  if (isPart(visible)) refuse('forbidden');
  const statement = await context.db.transaction().execute(async (trx) => {
    const read = (): Promise<StatementDetail> => readStatement({ ...context, db: trx }, visible, id);
    await trx.selectFrom('statements').select('id').where('id', '=', id).forNoKeyUpdate().execute();
    const before = await read();
    if (isRepeat(before, remark)) return before;
    requireOpenTo(before, remark);
    await record(context, trx, before, remark);
    return read();
  });
  context.events.emit('changed', { topic: 'payouts', unitId: statement.unitId, branchId: null });
  return statement;
}

function isRepeat({ remarks }: StatementDetail, { kind, author, note }: NewRemark): boolean {
  const last = remarks.at(-1);
  return last?.kind === kind && last.authorEmail === (author?.email ?? null) && last.note === (note ?? null);
}

function requireOpenTo({ status, remarks }: StatementDetail, { kind, remarksSeen }: NewRemark): void {
  if (status === 'confirmed') refuse('statement_confirmed');
  if (kind === 'reply' && status === 'issued') refuse('statement_not_disputed');
  if (remarksSeen !== undefined && remarksSeen !== remarks.length) refuse('statement_record_changed');
}

async function record(
  context: Context,
  trx: Db,
  statement: StatementDetail,
  { kind, author, note }: NewRemark,
): Promise<void> {
  const { id, unitId, month, remarks } = statement;
  await trx
    .insertInto('statementRemarks')
    .values({
      ...{
        id: uuid(),
        statementId: id,
        number: remarks.length + 1,
        kind,
        note,
        createdAt: context.clock.now(),
      },
      ...{ authorId: author?.id, authorName: author?.name, authorEmail: author?.email },
    })
    .execute();
  await recordActivity(trx, context, author ?? { id: null, unitId }, {
    action: ACTIONS[kind],
    details: { ...periodOfMonth(month), note },
  });
  if (kind !== 'reply') return;
  const disputers = await trx
    .selectFrom('users')
    .select('email')
    .where(within(wholeUnit(unitId), 'users'))
    .where('active', '=', true)
    .where('id', 'in', trx.selectFrom('statementRemarks').select('authorId').where('statementId', '=', id))
    .execute();
  for (const { email } of disputers) await queueMail(context, trx, email, replyMail(context, statement));
}

function replyMail({ config }: Context, { id, month }: StatementDetail): Mail {
  const written = writtenDay(month);
  const vi = `Nhà cung cấp đã trả lời về biên bản đối soát tháng ${written}`;
  const en = `The provider has replied about the statement for ${written}`;
  return {
    subject: `${vi} / ${en}`,
    text: paragraphs(`${vi}.\n${en}.`, `${config.PUBLIC_URL}/payouts/statement-${id}`),
    usefulForMs: 7 * DAY_MS,
  };
}
