import type { ReactElement } from 'react';
import { ConfirmSheet, PasswordField, Text } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { profileTexts } from '@/constants/texts/profile';
import { useAction } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { useCurrentPassword } from './use-current-password';

export function TwoStepOffSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useTexts(profileTexts);
  const { twoStep } = useTexts(accountTexts);
  const disable = useAction('POST /me/two-step/disable', ['GET /me']);
  const password = useCurrentPassword(disable);

  const onSuccess = (): void => {
    onClose();
    toast.success(t.turnedOff);
  };
  const submit = (): void => {
    if (password.check() && !disable.isPending)
      disable.mutate({ body: { password: password.value } }, { onSuccess });
  };

  return (
    <ConfirmSheet
      open
      danger
      title={twoStep}
      confirmLabel={t.turnOff}
      busy={disable.isPending}
      error={password.otherError}
      onConfirm={submit}
      onClose={onClose}
    >
      <Text>{t.turnOffIntro}</Text>
      <PasswordField {...password.field} onSubmitEditing={submit} />
    </ConfirmSheet>
  );
}
