import type { Account } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { Button, ConfirmSheet, Notice } from '@/components';
import { userTexts } from '@/constants/texts/users';
import { useAction } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';

interface Props {
  user: Account;
}

/** Inviting again, resetting two-step sign-in, and deactivating or reactivating: those that apply to this user. */
export function UserActions({ user }: Props): ReactElement {
  const t = useTexts(userTexts);
  const format = useFormat();
  const isSelf = useUser().id === user.id;
  const [confirming, setConfirming] = useState<'deactivate' | 'two-step'>();
  const change = useAction('PATCH /users/:id', ['GET /users']);
  const invite = useAction('POST /users/:id/invitation', ['GET /users']);
  const reset = useAction('DELETE /users/:id/two-step', ['GET /users']);
  const params = { id: user.id };
  const failure = change.error ?? invite.error ?? reset.error;
  const error = failure ? format.error(failure) : undefined;

  const ask = (question: typeof confirming): void => {
    for (const action of [change, invite, reset]) action.reset();
    setConfirming(question);
  };
  const finish = (message: string) => ({
    onSuccess(): void {
      ask(undefined);
      toast.success(message);
    },
  });
  const setActive = (active: boolean): void => change.mutate({ params, body: { active } }, finish(t.saved));
  const sheet = { danger: true, error, onClose: () => ask(undefined) };

  return (
    <>
      {!confirming && !!error && <Notice tone="negative" text={error} />}
      {user.active && user.invitationPending && (
        <Button
          icon="mail-outline"
          label={t.inviteAgain}
          busy={invite.isPending}
          onPress={() => invite.mutate({ params }, finish(t.invitationSent(user.email)))}
        />
      )}
      {user.twoStepEnabled && !isSelf && (
        <Button kind="outline" label={t.resetTwoStep} onPress={() => ask('two-step')} />
      )}
      {user.active ? (
        <Button kind="danger" label={t.deactivate} onPress={() => ask('deactivate')} />
      ) : (
        <Button
          icon="person-add-outline"
          label={t.reactivate}
          busy={change.isPending}
          onPress={() => setActive(true)}
        />
      )}
      <ConfirmSheet
        {...sheet}
        open={confirming === 'deactivate'}
        title={t.deactivateTitle}
        confirmLabel={t.deactivate}
        busy={change.isPending}
        onConfirm={() => setActive(false)}
      >
        {t.deactivateNote(user.name)}
      </ConfirmSheet>
      <ConfirmSheet
        {...sheet}
        open={confirming === 'two-step'}
        title={t.resetTwoStepTitle}
        confirmLabel={t.resetTwoStep}
        busy={reset.isPending}
        onConfirm={() => reset.mutate({ params }, finish(t.twoStepWasReset))}
      >
        {t.resetTwoStepNote(user.name, user.twoStepRequired)}
      </ConfirmSheet>
    </>
  );
}
