import type { FileFormat } from '@merchant-payments/core';
import type { ListingInput, ReconFile } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { Button, Note, Sheet, Text } from '@/components';
import { fileTexts } from '@/constants/texts/recon-files';
import { useAction } from '@/lib/api/hooks';
import { useOnline } from '@/lib/connection';
import { useLanguage } from '@/lib/language';
import { useTexts } from '@/lib/texts';
import { FileCard } from './FileCard';
import { FormatField } from './FormatField';
import { RequestProblem } from './RequestProblem';
import { useFiles } from './use-files';

export interface Props {
  listing: ListingInput;
  scope: string | undefined;
  /** The list's count and sums, as its screen states them. */
  summary: string | undefined;
  onClose(): void;
}

function QueuedFile({ file }: { file: ReconFile }): ReactElement {
  return <FileCard file={useFiles().items.find(({ id }) => id === file.id) ?? file} />;
}

/** Asks for the format, and then shows the file until it can be saved. */
export function ExportSheet({ listing, scope, summary, onClose }: Props): ReactElement {
  const t = useTexts(fileTexts);
  const language = useLanguage();
  const online = useOnline();
  const [format, setFormat] = useState<FileFormat>('xlsx');
  const request = useAction('POST /exports', ['GET /recon-files']);
  const footer = !request.data && (
    <>
      <RequestProblem error={request.error} />
      <Button
        label={t.makeFile}
        disabled={!online}
        busy={request.isPending}
        onPress={() => request.mutate({ body: { listing, scope, format, language } })}
      />
    </>
  );
  return (
    <Sheet open title={t.exportTitles[listing.list]} onClose={onClose} footer={footer}>
      {request.data ? (
        <QueuedFile file={request.data} />
      ) : (
        <>
          {!!summary && <Text weight="medium">{summary}</Text>}
          <FormatField value={format} hints={t.exportHints} onChange={setFormat} />
        </>
      )}
      <Note>{request.data ? t.whereExportsAre : t.exportNote}</Note>
    </Sheet>
  );
}
