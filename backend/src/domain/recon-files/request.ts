import { MAX_QUEUED_FILES } from '@merchant-payments/core';
import type { Listing, NewReconFile, ReconFile } from '@merchant-payments/core/api';
import { v7 as uuid } from 'uuid';
import { recordActivity } from '@/domain/accounts/activity';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import { randomToken } from '@/lib/secrets';
import { type Viewer, type Visibility, wholeUnit, within } from '@/lib/visibility';
import { reconFilesJob } from './job';
import { readFile } from './read';

export async function requestFile(
  context: Context,
  visible: Visibility,
  viewer: Viewer,
  { from, to, format, language, listing }: NewReconFile & { listing?: Listing },
): Promise<ReconFile> {
  const { unitId, branchId } = visible;
  const id = uuid();
  const file = await context.db.transaction().execute(async (trx) => {
    await requireRoomInQueue(trx, wholeUnit(unitId));
    await trx
      .insertInto('reconFiles')
      .values({
        id,
        unitId,
        branchId,
        fromDay: from,
        toDay: to,
        format,
        language,
        listing: listing ? JSON.stringify(listing) : null,
        status: 'queued',
        linkKey: randomToken(),
        requestedBy: viewer.id,
        createdAt: context.clock.now(),
      })
      .execute();
    await recordActivity(trx, context, viewer, { action: 'file_requested', details: { from, to, format } });
    return readFile({ ...context, db: trx }, visible, viewer, id);
  });
  context.events.emit('changed', { topic: 'recon-files', unitId, branchId });
  context.jobs.wake(reconFilesJob.name);
  return file;
}

/** Locks the unit, so that parallel requests count one after another. Payments do not wait for this lock. */
async function requireRoomInQueue(trx: Db, visible: Visibility): Promise<void> {
  await trx.selectFrom('units').select('id').where('id', '=', visible.unitId).forNoKeyUpdate().execute();
  const queued = await trx
    .selectFrom('reconFiles')
    .select('id')
    .where(within(visible, 'reconFiles'))
    .where('status', '=', 'queued')
    .execute();
  if (queued.length >= MAX_QUEUED_FILES) refuse('too_many_queued_files');
}
