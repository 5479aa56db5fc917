import type { Page, ReconFile } from '@merchant-payments/core/api';
import type { Context } from '@/lib/context';
import { newestFirst, type Paging } from '@/lib/database/paging';
import { found } from '@/lib/errors';
import { type Viewer, type Visibility, within } from '@/lib/visibility';
import { signedLink, whyUnavailable } from './links';
import { fileNameOf, type FileRecord, fileRecords } from './records';

/** Without a `linksFor`, the files come without their links. */
export async function listFiles(
  context: Context,
  visible: Visibility,
  paging: Paging,
  linksFor: Viewer | undefined,
): Promise<Page<ReconFile>> {
  const files = fileRecords(context.db).where(within(visible, 'reconFiles'));
  const page = await newestFirst(files, paging, 'reconFiles');
  return { ...page, items: page.items.map((file) => toReconFile(context, file, linksFor)) };
}

export async function readFile(
  context: Context,
  visible: Visibility,
  viewer: Viewer,
  id: string,
): Promise<ReconFile> {
  const file = await fileRecords(context.db)
    .where(within(visible, 'reconFiles'))
    .where('reconFiles.id', '=', id)
    .executeTakeFirst();
  return toReconFile(context, found(file), viewer);
}

function toReconFile({ clock, config }: Context, file: FileRecord, linksFor: Viewer | undefined): ReconFile {
  const unavailable = whyUnavailable(file, clock.now());
  const hasLink = linksFor && file.status === 'ready' && !unavailable;
  return {
    ...file,
    from: file.fromDay,
    to: file.toDay,
    fileName: fileNameOf(file),
    unavailable,
    url: hasLink ? signedLink(config, file, linksFor.sessionId) : null,
  };
}
