import { createHmac, timingSafeEqual } from 'node:crypto';
import type { ReconFile } from '@merchant-payments/core/api';
import type { Config } from '@/lib/config';
import type { Context } from '@/lib/context';
import type { Db } from '@/lib/database/connect';
import { refuse } from '@/lib/errors';
import { EVERY_UNIT } from '@/lib/visibility';
import { type FileRecord, fileRecords } from './records';

interface Reader {
  active: boolean;
  branchId: string | null;
}

function maySee({ active, branchId }: Reader, file: FileRecord): boolean {
  return active && (branchId === null || branchId === file.branchId);
}

export function whyUnavailable(file: FileRecord, now: Date): ReconFile['unavailable'] {
  if (file.expiresAt === null) return null;
  if (new Date(file.expiresAt) <= now) return 'expired';
  return maySee({ active: file.requesterActive, branchId: file.requesterBranchId }, file)
    ? null
    : 'access_ended';
}

function signatureOf(file: FileRecord, sessionId: string): string {
  return createHmac('sha256', file.linkKey).update(sessionId).digest('hex');
}

/** A link names the session that it was given to, so that it also ends with that person's access. */
export function signedLink(config: Config, file: FileRecord, sessionId: string): string {
  const query = new URLSearchParams({ session: sessionId, signature: signatureOf(file, sessionId) });
  return `${config.PUBLIC_URL}/api/recon-files/${file.id}/download?${query}`;
}

/** A session that timed out is still on record, so its links last their 24 hours. One that was ended is not. */
function holderOf(db: Db, sessionId: string): Promise<Reader | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.active', 'users.branchId'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
}

/** The file behind a link, if the link is genuine and still works. */
export async function linkedFile(
  { db, clock }: Context,
  id: string,
  { session, signature }: { session: string; signature: string },
): Promise<FileRecord> {
  const file = await fileRecords(db, EVERY_UNIT)
    .where('reconFiles.id', '=', id)
    .where('status', '=', 'ready')
    .executeTakeFirst();
  if (!file || !timingSafeEqual(Buffer.from(signature), Buffer.from(signatureOf(file, session))))
    refuse('not_found');
  const unavailable = whyUnavailable(file, clock.now());
  if (unavailable === 'expired') refuse('file_expired');
  const holder = await holderOf(db, session);
  return !unavailable && holder && maySee(holder, file) ? file : refuse('not_found');
}
