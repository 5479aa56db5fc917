import { type LinkPurpose, passwordLengthProblem } from '@merchant-payments/core';
import type { CallReply } from '@merchant-payments/core/api';
import { type ReactElement, useState } from 'react';
import { Button, CentredCard, Notice } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { call } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { setArrival, showSignIn } from './arrival';
import { EmailField } from './EmailField';
import { NewPasswordField } from './NewPasswordField';
import { useSubmission } from './use-submission';

export type Owner = CallReply<'POST /auth/link'>;

interface Props {
  purpose: LinkPurpose;
  token: string;
  owner: Owner;
  onDeadLink(error: unknown): void;
}

export function SetPasswordForm({ purpose, token, owner, onDeadLink }: Props): ReactElement {
  const t = useTexts(accountTexts);
  const format = useFormat();
  const [password, setPassword] = useState('');
  const [checked, setChecked] = useState(false);
  const { busy, error, run, clear } = useSubmission();

  const save = async (): Promise<void> => {
    try {
      await call('POST /auth/reset', { body: { token, password } });
    } catch (failure) {
      if (isRefusal(failure, 'invalid_link')) return onDeadLink(failure);
      throw failure;
    }
    setArrival({ reason: 'password_set', email: owner.email });
    showSignIn();
  };
  const submit = (): void => {
    setChecked(true);
    if (!passwordLengthProblem(password)) run(save);
  };

  return (
    <CentredCard title={t.links[purpose].title} subtitle={t.links[purpose].hint(owner.unitName)}>
      <EmailField value={owner.email} readOnly />
      <NewPasswordField
        value={password}
        checked={checked}
        failure={error}
        onChangeText={(typed) => {
          setPassword(typed);
          clear();
        }}
        onSubmitEditing={submit}
      />
      {!!error && !isRefusal(error, 'weak_password') && <Notice tone="negative" text={format.error(error)} />}
      <Button label={t.savePassword} busy={busy} onPress={submit} />
    </CentredCard>
  );
}
