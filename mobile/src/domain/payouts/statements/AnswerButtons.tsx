import { MAX_REMARK_LENGTH, SIGNING_ROLES } from '@merchant-payments/core';
import type { StatementDetail } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { Button, ButtonRow, ConfirmSheet, Text, TextField } from '@/components';
import { statementTexts } from '@/constants/texts/statements';
import { useAction } from '@/lib/api/hooks';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';

const NOTE_HEIGHT = 110;

export function useMayAnswer(): boolean {
  return SIGNING_ROLES.includes(useUser().role);
}

/** The notes live here and not in their sheets, so that closing a sheet loses nothing. */
export function AnswerButtons({ statement }: { statement: StatementDetail }): ReactElement {
  const t = useTexts(statementTexts);
  const format = useFormat();
  const online = useOnline();
  // The record as it was when the sheet covered it. If a colleague adds to it meanwhile, the server refuses.
  const [asked, setAsked] = useState<{ sheet: 'confirm' | 'dispute'; remarksSeen: number }>();
  const [note, setNote] = useState('');
  const [remark, setRemark] = useState('');
  const [tried, setTried] = useState(false);
  const confirm = useAction('POST /statements/:id/confirm', ['GET /statements/:id']);
  const dispute = useAction('POST /statements/:id/dispute', ['GET /statements/:id']);
  const [params, month, remarksSeen] = [{ id: statement.id }, t.month(statement.month), asked?.remarksSeen];
  const isBlank = note.trim() === '';

  const open = (sheet: 'confirm' | 'dispute') => (): void => {
    confirm.reset();
    dispute.reset();
    setTried(false);
    setAsked({ sheet, remarksSeen: statement.remarks.length });
  };
  const close = (): void => setAsked(undefined);
  // These buttons may be gone by the time the call settles, and `mutate` would then drop its callbacks.
  const whenDone = (sent: Promise<unknown>, message: string): void =>
    void sent.then(
      () => {
        close();
        setNote('');
        toast.success(message);
      },
      () => undefined,
    );
  const sendConfirmation = (): void =>
    whenDone(
      confirm.mutateAsync({ params, body: { note: remark.trim() || undefined, remarksSeen } }),
      t.confirmed,
    );
  const sendDispute = (): void => {
    setTried(true);
    if (!isBlank) whenDone(dispute.mutateAsync({ params, body: { note, remarksSeen } }), t.disputed);
  };

  return (
    <>
      <ButtonRow>
        <Button kind="outline" label={t.dispute} disabled={!online} onPress={open('dispute')} />
        <Button label={t.confirm} disabled={!online} onPress={open('confirm')} />
      </ButtonRow>
      <ConfirmSheet
        open={asked?.sheet === 'confirm'}
        title={t.confirmTitle(month)}
        confirmLabel={t.confirmIt}
        busy={confirm.isPending}
        error={confirm.error ? format.error(confirm.error) : undefined}
        onConfirm={sendConfirmation}
        onClose={close}
      >
        <Text>{t.confirmText(format.money(statement.closingBalance))}</Text>
        <TextField
          multiline
          height={NOTE_HEIGHT}
          label={t.remark}
          hint={t.remarkHint}
          maxLength={MAX_REMARK_LENGTH}
          value={remark}
          onChangeText={setRemark}
        />
      </ConfirmSheet>
      <ConfirmSheet
        open={asked?.sheet === 'dispute'}
        title={t.disputeTitle(month)}
        confirmLabel={t.disputeIt}
        busy={dispute.isPending}
        error={dispute.error ? format.error(dispute.error) : undefined}
        onConfirm={sendDispute}
        onClose={close}
      >
        <TextField
          multiline
          autoFocus
          height={NOTE_HEIGHT}
          label={t.whatIsWrong}
          hint={t.disputeHint}
          error={tried && isBlank ? t.disputeRequired : undefined}
          maxLength={MAX_REMARK_LENGTH}
          value={note}
          onChangeText={setNote}
        />
      </ConfirmSheet>
    </>
  );
}
