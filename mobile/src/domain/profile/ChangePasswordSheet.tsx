import { passwordLengthProblem } from '@merchant-payments/core';
import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { ConfirmSheet, PasswordField } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { profileTexts } from '@/constants/texts/profile';
import { NewPasswordField } from '@/domain/accounts/NewPasswordField';
import { useAction } from '@/lib/api/hooks';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { useCurrentPassword } from './use-current-password';

export function ChangePasswordSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useTexts(profileTexts);
  const { savePassword } = useTexts(accountTexts);
  const change = useAction('POST /auth/password', ['GET /me/sessions']);
  const current = useCurrentPassword(change);
  const [newPassword, setNewPassword] = useState('');
  const newInput = useRef<TextInput>(null);

  const onSuccess = (): void => {
    onClose();
    toast.success(t.passwordChanged);
  };
  const submit = (): void => {
    if (!current.check() || passwordLengthProblem(newPassword) || change.isPending) return;
    change.mutate({ body: { currentPassword: current.value, newPassword } }, { onSuccess });
  };

  return (
    <ConfirmSheet
      open
      title={t.changePassword}
      confirmLabel={savePassword}
      busy={change.isPending}
      error={current.otherError}
      onConfirm={submit}
      onClose={onClose}
    >
      <PasswordField
        {...current.field}
        enterKeyHint="next"
        onSubmitEditing={() => newInput.current?.focus()}
      />
      <NewPasswordField
        ref={newInput}
        value={newPassword}
        checked={current.checked}
        failure={change.error}
        onChangeText={(typed) => {
          setNewPassword(typed);
          if (change.error) change.reset();
        }}
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
