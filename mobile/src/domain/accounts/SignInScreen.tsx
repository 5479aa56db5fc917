import { type ReactElement, useState } from 'react';
import { Button, CentredCard, Notice, PasswordField, TextField } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { signIn } from './session';

export default function SignInScreen(): ReactElement {
  const t = useTexts(accountTexts);
  const format = useFormat();
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});
  const submit = (): void => {
    setAttempt({ busy: true });
    signIn(username, password).catch((error: unknown) => setAttempt({ error }));
  };
  return (
    <CentredCard title={t.signIn} subtitle={t.signInHint}>
      <TextField
        label={t.email}
        icon="mail-outline"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        value={username}
        onChangeText={setUsername}
      />
      <PasswordField
        label={t.password}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      {attempt.error !== undefined && <Notice tone="negative" text={format.error(attempt.error)} />}
      <Button label={t.signIn} busy={attempt.busy} onPress={submit} />
      <Button kind="plain" label={t.forgotPassword} to={{ screen: 'forgot-password' }} />
    </CentredCard>
  );
}
