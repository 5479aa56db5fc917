import type { ReactElement } from 'react';
import { Button, DetailPane, EmptyState, Loaded } from '@/components';
import { fileTexts } from '@/constants/texts/recon-files';
import { useOnline } from '@/lib/connection';
import { useTexts } from '@/lib/texts';
import { FileCard } from './FileCard';
import { useFiles } from './use-files';

interface Props {
  onRequest(): void;
}

export function FilesPane({ onRequest }: Props): ReactElement {
  const t = useTexts(fileTexts);
  const online = useOnline();
  const list = useFiles();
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
