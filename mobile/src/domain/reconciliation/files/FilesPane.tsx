import type { Page, ReconFile } from '@merchant-payments/core/api';
import type { ReactElement } from 'react';
import { Button, DetailPane, EmptyState, Loaded } from '@/components';
import { fileTexts } from '@/constants/texts/recon-files';
import { usePagedCall } from '@/lib/api/hooks';
import { useOnline } from '@/lib/connection';
import { useTexts } from '@/lib/texts';
import { FileCard } from './FileCard';

interface Props {
  onRequest(): void;
}

// A link is a secret, so it stays out of the cached list and is asked for when a file is opened.
const LIST = { query: { links: 'false', limit: 10 } };
const POLL_MS = { queued: 1500, idle: 60_000 };

const pollMs = (page: Page<ReconFile> | undefined): number =>
  page?.items.some((file) => file.status === 'queued') ? POLL_MS.queued : POLL_MS.idle;

export function FilesPane({ onRequest }: Props): ReactElement {
  const t = useTexts(fileTexts);
  const online = useOnline();
  const list = usePagedCall('GET /recon-files', LIST, { pollMs });
  return (
    <DetailPane
      title={t.files}
      query={list}
      footer={<Button icon="add" label={t.request} disabled={!online} onPress={onRequest} />}
    >
      <Loaded query={list}>
        {() =>
          list.items.length === 0 ? (
            <EmptyState icon="document-text-outline" title={t.none} hint={t.noneHint} />
          ) : (
            list.items.map((file) => <FileCard key={file.id} file={file} />)
          )
        }
      </Loaded>
      {list.hasNextPage && (
        <Button
          kind="plain"
          label={t.more}
          disabled={!online}
          busy={list.isFetchingNextPage}
          onPress={() => list.fetchNextPage()}
        />
      )}
    </DetailPane>
  );
}
