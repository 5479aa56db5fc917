import type { ChargebackDetail } from '@merchant-payments/core/api';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Button, ButtonRow, ConfirmSheet } from '@/components';
import { chargebackTexts } from '@/constants/texts/chargebacks';
import { call } from '@/lib/api/client';
import { invalidate } from '@/lib/api/query-client';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { evidenceKey } from './AnswerForm';
import { useDefenceDraft } from './drafts';

interface Props {
  chargeback: ChargebackDetail;
  /** Contest was pressed with nothing written. */
  onBlank(): void;
}

/** To contest, the files that were on screen when it was asked for. */
type Intent = 'accept' | { attachmentIds: string[] };

export function AnswerButtons({ chargeback, onBlank }: Props): ReactElement {
  const t = useTexts(chargebackTexts);
  const format = useFormat();
  const online = useOnline();
  const params = { id: chargeback.id };
  const [defence, setDraft] = useDefenceDraft(chargeback.id);
  const [intent, setIntent] = useState<Intent>();
  const isUploading = useIsMutating({ mutationKey: evidenceKey(chargeback.id) }) > 0;
  const answer = useMutation({
    mutationFn: (sent: Intent) =>
      sent === 'accept'
        ? call('POST /chargebacks/:id/accept', { params })
        : call('POST /chargebacks/:id/contest', { params, body: { defence, ...sent } }),
    onSuccess: (_reply, sent) => {
      setDraft('');
      toast.success(sent === 'accept' ? t.wasAccepted : t.wasContested);
    },
    // Also after a failure: a colleague may have answered, or only the reply was lost.
    onSettled: () => invalidate('GET /chargebacks', 'GET /chargebacks/:id', 'GET /chargebacks/summary'),
  });
  const ask = (next: Intent): void => {
    answer.reset();
    setIntent(next);
  };
  const contest = (): void =>
    defence.trim() === '' ? onBlank() : ask({ attachmentIds: chargeback.attachments.map(({ id }) => id) });
  const accepts = intent === 'accept';
  return (
    <>
      <ButtonRow>
        <Button kind="outline" label={t.accept} disabled={!online} onPress={() => ask('accept')} />
        <Button label={t.contest} disabled={!online || isUploading} onPress={contest} />
      </ButtonRow>
      {intent && (
        <ConfirmSheet
          open
          danger={accepts}
          title={accepts ? t.acceptTitle : t.contestTitle}
          confirmLabel={accepts ? t.acceptConfirm : t.contestConfirm}
          busy={answer.isPending}
          disabled={!online}
          error={answer.error ? format.error(answer.error) : undefined}
          onConfirm={() => answer.mutate(intent)}
          onClose={() => setIntent(undefined)}
        >
          {accepts
            ? t.acceptText(format.money(chargeback.amount))
            : t.contestText(intent.attachmentIds.length)}
        </ConfirmSheet>
      )}
    </>
  );
}
