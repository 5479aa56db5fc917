import { answerRefusal, chargebackStatus } from '@merchant-payments/core';
import type { ChargebackDetail } from '@merchant-payments/core/api';
import type { Selectable } from 'kysely';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import type { Tables } from '@/lib/database/tables';
import { found, Refusal, refuse } from '@/lib/errors';
import { type Viewer, type Visibility, within } from '@/lib/visibility';
import { readChargeback } from './read';
import { announceChargeback, logChargeback } from './tell';

type Row = Selectable<Tables['chargebacks']>;
type Answer = { response: 'accepted' } | { response: 'contested'; defence: string; attachmentIds: string[] };

/** An answer, an outcome and a change of files take turns at this lock. */
export async function lockChargeback(trx: Db, visible: Visibility, id: string): Promise<Row> {
  const row = await trx
    .selectFrom('chargebacks')
    .selectAll()
    .where(within(visible, 'chargebacks'))
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return found(row);
}

export function requireOpen({ clock }: Context, row: Parameters<typeof chargebackStatus>[0]): void {
  const refusal = answerRefusal(chargebackStatus(row, clock.today()));
  if (refusal) throw new Refusal(refusal);
}

/** The same person's same answer again changes nothing, so one whose reply was lost can be sent once more. */
export async function answerChargeback(
  context: Context,
  { viewer, visible }: { viewer: Viewer; visible: Visibility },
  id: string,
  answer: Answer,
): Promise<ChargebackDetail> {
  const { db, clock } = context;
  const { response } = answer;
  const defence = response === 'contested' ? answer.defence : null;
  const answered = await db.transaction().execute(async (trx) => {
    const read = () => readChargeback({ db: trx, clock }, visible, id);
    const row = await lockChargeback(trx, visible, id);
    if (row.respondedBy === viewer.id && row.response === response && row.defence === defence) return read();
    requireOpen(context, row);
    await trx
      .updateTable('chargebacks')
      .set({ response, defence, respondedBy: viewer.id, respondedAt: clock.now() })
      .where('id', '=', id)
      .execute();
    const chargeback = await read();
    if (response === 'contested' && !areSame(answer.attachmentIds, chargeback.attachments))
      refuse('evidence_changed');
    await logChargeback(context, trx, viewer.id, `chargeback_${response}`, chargeback);
    return chargeback;
  });
  announceChargeback(context, answered);
  return answered;
}

function areSame(seenIds: string[], files: { id: string }[]): boolean {
  const seen = new Set(seenIds);
  return seen.size === files.length && files.every(({ id }) => seen.has(id));
}
