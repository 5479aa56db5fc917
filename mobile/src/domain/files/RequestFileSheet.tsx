import type { FileFormat, Period } from '@merchant-payments/core';
import { type ReactElement, useState } from 'react';
import { Button, Note, PeriodField, ScopePicker, Sheet } from '@/components';
import { fileTexts } from '@/constants/texts/recon-files';
import { useAction } from '@/lib/api/hooks';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { useTexts } from '@/lib/texts';
import { FormatField } from './FormatField';
import { RequestProblem } from './RequestProblem';

/** The form starts from the screen's period and scope. */
interface Props extends Period {
  scope: string | undefined;
  onClose(): void;
  onQueued?(): void;
}

export function RequestFileSheet({ onClose, onQueued, ...start }: Props): ReactElement {
  const t = useTexts(fileTexts);
  const format = useFormat();
  const language = useLanguage();
  const online = useOnline();
  const [body, setBody] = useState({ ...start, format: 'xlsx' as FileFormat });
  const request = useAction('POST /recon-files', ['GET /recon-files']);
  const set = (changes: Partial<typeof body> | undefined): void => setBody({ ...body, ...changes });
  const onSuccess = (): void => {
    onClose();
    onQueued?.();
  };
  const footer = (
    <>
      <RequestProblem error={request.error} />
      <Button
        label={t.requestFor(format.period(body))}
        disabled={!online}
        busy={request.isPending}
        onPress={() => request.mutate({ body: { ...body, language } }, { onSuccess })}
      />
    </>
  );
  return (
    <Sheet open title={t.request} onClose={onClose} footer={footer}>
      <FormatField value={body.format} hints={t.formatHints} onChange={(chosen) => set({ format: chosen })} />
      <ScopePicker asField value={body.scope} onChange={(scope) => set({ scope })} />
      <PeriodField value={{ from: body.from, to: body.to }} onChange={set} />
      <Note>{t.limits}</Note>
    </Sheet>
  );
}
