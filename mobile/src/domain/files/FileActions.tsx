import type { ReconFile } from '@merchant-payments/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { fileTexts } from '@/constants/texts/recon-files';
import { call } from '@/lib/api/client';
import { useAction } from '@/lib/api/hooks';
import { invalidate } from '@/lib/api/query-client';
import { useOnline } from '@/lib/connection';
import { formatNow } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { textsNow, useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { deliverFile } from './deliver-file';

interface Props {
  file: ReconFile;
}

const showError = (error: unknown): void => toast.error(formatNow().error(error));

/** The list may be older than the file's expiry, so the server is asked first. */
async function openFile(id: string): Promise<void> {
  const { url, fileName, format } = await call('GET /recon-files/:id', { params: { id } });
  if (url) return deliverFile({ url, fileName, format });
  toast.error(textsNow(fileTexts).gone);
  await invalidate('GET /recon-files');
}

export function OpenFileButton({ file }: Props): ReactElement {
  const t = useTexts(fileTexts);
  const common = useTexts(commonTexts);
  const online = useOnline();
  const open = useMutation({ mutationFn: openFile, onError: showError });
  const isWeb = Platform.OS === 'web';
  return (
    <Button
      kind="outline"
      icon={isWeb ? 'download-outline' : 'share-outline'}
      label={isWeb ? t.download : common.share}
      disabled={!online}
      busy={open.isPending}
      onPress={() => open.mutate(file.id)}
    />
  );
}

export function RequestAgainButton({ file }: Props): ReactElement {
  const t = useTexts(fileTexts);
  const { retry } = useTexts(commonTexts);
  const online = useOnline();
  const request = useAction('POST /recon-files', ['GET /recon-files']);
  const language = useLanguage();
  const body = {
    scope: file.branchId ?? undefined,
    from: file.from,
    to: file.to,
    format: file.format,
    language,
  };
  return (
    <Button
      kind="outline"
      icon="refresh"
      label={file.status === 'failed' ? retry : t.requestAgain}
      disabled={!online}
      busy={request.isPending}
      onPress={() =>
        request.mutate({ body }, { onSuccess: () => toast.success(t.queuedAgain), onError: showError })
      }
    />
  );
}
