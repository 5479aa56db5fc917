import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, CentredCard, TextField } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { termTexts } from '@/constants/texts/terms';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { AppCodeField } from './AppCodeField';

interface Props {
  busy: boolean;
  error: unknown;
  clear(): void;
  onSubmit(code: string): void;
  onBack(): void;
}

/** The second step of sign-in. */
export function CodeStep({ busy, error, clear, onSubmit, onBack }: Props): ReactElement {
  const t = useTexts(accountTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const [code, setCode] = useState('');
  const [recovering, setRecovering] = useState(false);
  const [isMissing, setMissing] = useState(false);
  const field = {
    value: code,
    autoFocus: true,
    error: error ? format.error(error) : isMissing ? t.codeNeeded : undefined,
  };
  const submit = (typed: string): void => {
    setMissing(!typed.trim());
    if (typed.trim()) onSubmit(typed);
  };
  const switchKind = (): void => {
    setRecovering(!recovering);
    setCode('');
    setMissing(false);
    clear();
  };
  return (
    <CentredCard title={terms.twoStep} subtitle={recovering ? t.recoveryHint : t.codeHint}>
      {recovering ? (
        <TextField
          {...field}
          label={t.recoveryCode}
          icon="key-outline"
          autoComplete="off"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={40}
          onChangeText={setCode}
          onSubmitEditing={() => submit(code)}
        />
      ) : (
        <AppCodeField {...field} onChange={setCode} onSubmit={submit} />
      )}
      <Button label={t.signIn} busy={busy} onPress={() => submit(code)} />
      <View>
        <Button kind="plain" label={recovering ? t.useAppCode : t.useRecoveryCode} onPress={switchKind} />
        <Button kind="plain" label={t.backToSignIn} onPress={onBack} />
      </View>
    </CentredCard>
  );
}
