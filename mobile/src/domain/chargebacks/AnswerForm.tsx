import { MAX_DEFENCE_CHARACTERS, MAX_EVIDENCE_FILES } from '@merchant-payments/core';
import type { ChargebackDetail } from '@merchant-payments/core/api';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { Button, ButtonRow, Card, Note, Notice, Text, TextField } from '@/components';
import { chargebackTexts } from '@/constants/texts/chargebacks';
import { call } from '@/lib/api/client';
import { invalidate } from '@/lib/api/query-client';
import { type PickedFile, pickImage, pickPdf, upload, useUploadProblem } from '@/lib/attachments';
import { useOnline } from '@/lib/connection';
import { useTexts } from '@/lib/texts';
import { useDefenceDraft } from './drafts';
import { EvidenceList } from './EvidenceList';

interface Props {
  chargeback: ChargebackDetail;
  /** How often Contest was pressed with nothing written. */
  blankTries: number;
}

const DEFENCE_HEIGHT = 160;

/** The key of whatever is changing a chargeback's files. The answer waits for it. */
export const evidenceKey = (chargebackId: string): string[] => ['evidence', chargebackId];

/** A file is stored when it is chosen, so colleagues see it, and it is still there tomorrow. */
export function AnswerForm({ chargeback, blankTries }: Props): ReactElement {
  const t = useTexts(chargebackTexts);
  const online = useOnline();
  const { id, attachments } = chargeback;
  const [draft, setDraft] = useDefenceDraft(id);
  const field = useRef<TextInput>(null);
  useEffect(() => {
    if (blankTries > 0) field.current?.focus();
  }, [blankTries]);

  const change = useMutation({
    mutationKey: evidenceKey(id),
    mutationFn: (work: () => Promise<unknown>) => work(),
    onSettled: () => invalidate('GET /chargebacks/:id'),
  });
  const problem = useUploadProblem(change.error);
  const add = (pick: () => Promise<PickedFile | undefined>): void =>
    void pick().then(
      (file) => file && change.mutate(() => upload(`/chargebacks/${id}/attachments`, file)),
      (error: unknown) => change.mutate(() => Promise.reject(error)),
    );
  const remove = ({ id: fileId }: { id: string }): void =>
    change.mutate(() => call('DELETE /chargebacks/:id/attachments/:fileId', { params: { id, fileId } }));
  const adding = { kind: 'outline', disabled: !online, busy: change.isPending } as const;

  return (
    <Card title={t.yourAnswer}>
      <TextField
        ref={field}
        multiline
        height={DEFENCE_HEIGHT}
        label={t.defence}
        hint={t.defenceHint}
        error={blankTries > 0 && draft.trim() === '' ? t.defenceRequired : undefined}
        maxLength={MAX_DEFENCE_CHARACTERS}
        value={draft}
        onChangeText={setDraft}
      />
      <Text weight="medium">{t.files}</Text>
      <Note>{t.filesHint(MAX_EVIDENCE_FILES)}</Note>
      <EvidenceList chargeback={chargeback} onRemove={online ? remove : undefined} />
      {!!problem && <Notice tone="negative" text={problem} />}
      {attachments.length < MAX_EVIDENCE_FILES && (
        <ButtonRow>
          <Button {...adding} icon="image-outline" label={t.addImage} onPress={() => add(pickImage)} />
          <Button {...adding} icon="document-text-outline" label={t.addPdf} onPress={() => add(pickPdf)} />
        </ButtonRow>
      )}
    </Card>
  );
}
