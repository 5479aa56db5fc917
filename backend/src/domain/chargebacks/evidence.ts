import { addDays, MAX_EVIDENCE_FILES } from '@merchant-payments/core';
import type { ChargebackDetail, EvidenceFile } from '@merchant-payments/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { AttachmentFolder } from '@/lib/attachments';
import type { Context } from '@/lib/context';
import { found, Refusal, refuse } from '@/lib/errors';
import type { Visibility } from '@/lib/visibility';
import { lockChargeback, requireOpen } from './answer';
import { hasStatus, readChargeback } from './read';
import { announceChargeback } from './tell';

const folderOf = ({ config }: Context): AttachmentFolder => new AttachmentFolder(config, 'evidence');

export async function addEvidence(
  context: Context,
  visible: Visibility,
  chargebackId: string,
  request: FastifyRequest,
): Promise<EvidenceFile> {
  const { db, clock } = context;
  const chargeback = await readChargeback(context, visible, chargebackId);
  requireOpen(context, chargeback);
  const file = await folderOf(context).receive(request);
  try {
    await db.transaction().execute(async (trx) => {
      requireOpen(context, await lockChargeback(trx, visible, chargebackId));
      const { attachments } = await readChargeback({ db: trx, clock }, visible, chargebackId);
      if (attachments.length >= MAX_EVIDENCE_FILES) refuse('too_much_evidence', { most: MAX_EVIDENCE_FILES });
      await trx
        .insertInto('evidenceFiles')
        .values({ ...file, chargebackId, createdAt: clock.now() })
        .execute();
    });
  } catch (error) {
    // After any other failure the row may have been stored all the same.
    if (error instanceof Refusal) await folderOf(context).remove(file.id);
    throw error;
  }
  announceChargeback(context, chargeback);
  return file;
}

export async function removeEvidence(
  context: Context,
  visible: Visibility,
  chargebackId: string,
  id: string,
): Promise<void> {
  const removed = await context.db.transaction().execute(async (trx) => {
    requireOpen(context, await lockChargeback(trx, visible, chargebackId));
    return trx
      .deleteFrom('evidenceFiles')
      .where((where) => where.and({ id, chargebackId }))
      .returning('id')
      .executeTakeFirst();
  });
  if (removed) await folderOf(context).remove(id);
  announceChargeback(context, await readChargeback(context, visible, chargebackId));
}

/** Only a file that the caller's view of the chargeback lists. */
export function sendEvidence(
  context: Context,
  { attachments }: ChargebackDetail,
  id: string,
  reply: FastifyReply,
): FastifyReply {
  return folderOf(context).send(found(attachments.find((file) => file.id === id)), reply);
}

/** Deletes the files of chargebacks that can no longer be contested. A day's grace allows for a server's slow clock. */
export async function deleteUnsentEvidence(context: Context): Promise<void> {
  const { db, clock } = context;
  const unsent = db
    .selectFrom('chargebacks')
    .select('id')
    .where('response', 'is distinct from', 'contested')
    .where((where) => where.not(hasStatus('open', addDays(clock.today(), -1))));
  const deleted = await db
    .deleteFrom('evidenceFiles')
    .where('chargebackId', 'in', unsent)
    .returning('id')
    .execute();
  for (const { id } of deleted) await folderOf(context).remove(id);
}
