import type { ReactElement } from 'react';
import { ConfirmSheet, PasswordField, Text } from '@/components';
import { useCurrentPassword } from './use-current-password';

interface Props {
  title: string;
  intro: string;
  confirmLabel: string;
  danger?: boolean;
  /** From `useAction`. */
  action: { isPending: boolean; error: Error | null; reset(): void };
  onConfirm(password: string): void;
  onClose(): void;
}

/** Asks for the password again before a change to the account. */
export function PasswordSheet({ intro, action, onConfirm, ...sheet }: Props): ReactElement {
  const password = useCurrentPassword(action);
  const submit = (): void => {
    if (password.check() && !action.isPending) onConfirm(password.value);
  };
  return (
    <ConfirmSheet {...sheet} open busy={action.isPending} error={password.otherError} onConfirm={submit}>
      <Text>{intro}</Text>
      <PasswordField {...password.field} onSubmitEditing={submit} />
    </ConfirmSheet>
  );
}
