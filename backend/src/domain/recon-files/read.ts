import { access } from 'node:fs/promises';
import type { Page, ReconFile } from '@merchant-payments/core/api';
import type { Config } from '@/lib/config';
import type { Context } from '@/lib/context';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { found } from '@/lib/errors';
import type { Viewer, Visibility } from '@/lib/visibility';
import { signedLink, whyUnavailable } from './links';
import { fileNameOf, type FileRecord, fileRecords } from './records';
import { storedPath } from './storage';

/** Without a `linksFor`, the files come without their links. */
export async function listFiles(
  context: Context,
  visible: Visibility,
  paging: Paging,
  linksFor: Viewer | undefined,
): Promise<Page<ReconFile>> {
  const files = fileRecords(context.db, visible);
  const page = await newestFirst(files, paging, 'reconFiles');
  return {
    ...page,
    items: await Promise.all(page.items.map((file) => toReconFile(context, file, linksFor))),
  };
}

export async function readFile(
  context: Context,
  visible: Visibility,
  viewer: Viewer,
  id: string,
): Promise<ReconFile> {
  const file = await fileRecords(context.db, visible).where('reconFiles.id', '=', id).executeTakeFirst();
  return toReconFile(context, found(file), viewer);
}

/** A database that was restored from a backup can name files that are gone. */
async function whetherMissing(config: Config, file: FileRecord): Promise<'missing' | null> {
  if (file.status !== 'ready') return null;
  return access(storedPath(config, file.id)).then(
    () => null,
    () => 'missing',
  );
}

async function toReconFile(
  { clock, config }: Context,
  file: FileRecord,
  linksFor: Viewer | undefined,
): Promise<ReconFile> {
  const unavailable = whyUnavailable(file, clock.now()) ?? (await whetherMissing(config, file));
  const hasLink = linksFor && file.status === 'ready' && !unavailable;
  return {
    ...file,
    from: file.fromDay,
    to: file.toDay,
    list: file.listing?.list ?? null,
    fileName: fileNameOf(file),
    unavailable,
    url: hasLink ? signedLink(config, file, linksFor.sessionId) : null,
  };
}
