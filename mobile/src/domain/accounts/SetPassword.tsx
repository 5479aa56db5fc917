import { type LinkPurpose, passwordLengthProblem } from '@merchant-payments/core';
import type { CallReply } from '@merchant-payments/core/api';
import { type ReactElement, useEffect, useState } from 'react';
import { Button, CentredCard, Notice, SkeletonRows } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { commonTexts } from '@/constants/texts/common';
import { useAddress } from '@/lib/address';
import { call } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { setArrival, showSignIn } from './arrival';
import { EmailField } from './EmailField';
import { NewPasswordField } from './NewPasswordField';
import { useSubmission } from './use-submission';

type Owner = CallReply<'POST /auth/link'>;

/** Where an invitation or a reset link leads. The link is checked first, so that nobody types into a dead one. */
export function SetPassword({ purpose }: { purpose: LinkPurpose }): ReactElement {
  const t = useTexts(accountTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const [{ token = '' }] = useAddress();
  const [link, setLink] = useState<{ owner?: Owner; error?: unknown }>();

  useEffect(() => {
    if (link) return;
    call('POST /auth/link', { body: { token } }).then(
      (owner) => setLink({ owner }),
      (error: unknown) => setLink({ error }),
    );
  }, [link, token]);

  if (link?.owner)
    return (
      <PasswordForm
        purpose={purpose}
        token={token}
        owner={link.owner}
        onDeadLink={(error) => setLink({ error })}
      />
    );
  if (isRefusal(link?.error, 'invalid_link', 'invalid_request')) {
    return (
      <CentredCard title={t.linkExpired} subtitle={t.links[purpose].expiredHint}>
        <Button label={t.getNewLink} to={{ screen: 'forgot-password' }} />
        <Button kind="plain" label={t.backToSignIn} onPress={showSignIn} />
      </CentredCard>
    );
  }
  return (
    <CentredCard title={t.links[purpose].title}>
      {link ? (
        <>
          <Notice tone="negative" text={format.error(link.error)} />
          <Button kind="secondary" icon="refresh" label={common.retry} onPress={() => setLink(undefined)} />
        </>
      ) : (
        <SkeletonRows count={2} />
      )}
    </CentredCard>
  );
}

interface FormProps {
  purpose: LinkPurpose;
  token: string;
  owner: Owner;
  onDeadLink(error: unknown): void;
}

function PasswordForm({ purpose, token, owner, onDeadLink }: FormProps): ReactElement {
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
