import { LOCKOUT_MS, looksLikeEmail } from '@merchant-payments/core';
import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button, CentredCard, Notice, PasswordField, Text } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { commonTexts } from '@/constants/texts/common';
import { isRefusal, refusalOf } from '@/lib/api/errors';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { openGuide } from '@/lib/guide';
import { useTexts } from '@/lib/texts';
import { setArrival, useArrival } from './arrival';
import { CodeStep } from './CodeStep';
import { minutesAndSeconds, useCountdown } from './countdown';
import { deviceKey } from './device-key';
import { EmailField } from './EmailField';
import { signIn } from './session';
import { useSubmission } from './use-submission';

/** The last attempt that is allowed begins the lock, and any after it is told how much is left. */
function lockMsAfter(error: unknown): number {
  const refusal = refusalOf(error);
  if (refusal?.code === 'locked') return Number(refusal.secondsLeft) * 1000;
  return refusal?.attemptsLeft === 0 ? LOCKOUT_MS : 0;
}

export default function SignInScreen(): ReactElement {
  const t = useTexts(accountTexts);
  const { guide } = useTexts(commonTexts);
  const { email = '' } = useArrival();
  const [password, setPassword] = useState('');
  const [checked, setChecked] = useState(false);
  const [needsCode, setNeedsCode] = useState(false);
  const [lockMsLeft, startLock] = useCountdown();
  const submission = useSubmission();
  const passwordInput = useRef<TextInput>(null);

  const attempt = (code?: string): void =>
    submission.run(async () => {
      try {
        await signIn({ username: email, password, code, deviceKey: await deviceKey() });
      } catch (error) {
        const lockMs = lockMsAfter(error);
        const isAboutCode = isRefusal(error, 'code_required', 'wrong_code') || (!!code && !refusalOf(error));
        setNeedsCode(isAboutCode && lockMs === 0);
        startLock(lockMs);
        if (lockMs === 0 && !isRefusal(error, 'code_required')) throw error;
      }
    });
  const submit = (): void => {
    setChecked(true);
    if (looksLikeEmail(email) && password) attempt();
  };
  const backToPassword = (): void => {
    setNeedsCode(false);
    setPassword('');
    setChecked(false);
    submission.clear();
  };

  if (needsCode) return <CodeStep {...submission} onSubmit={attempt} onBack={backToPassword} />;
  return (
    <CentredCard
      title={t.signIn}
      subtitle={t.signInHint}
      footer={<Button kind="plain" icon="book-outline" label={guide} onPress={openGuide} />}
    >
      <EmailField
        value={email}
        error={checked && !looksLikeEmail(email) ? t.emailNeeded : undefined}
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(typed) => {
          useArrival.setState({ email: typed });
          // A lock is on one name, and the device may be shared.
          startLock(0);
        }}
        onSubmitEditing={() => (password ? submit() : passwordInput.current?.focus())}
      />
      <PasswordField
        ref={passwordInput}
        label={t.password}
        value={password}
        error={checked && !password ? t.passwordNeeded : undefined}
        enterKeyHint="go"
        blurOnSubmit={false}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      <SignInNotice lockMsLeft={lockMsLeft} error={submission.error} />
      <Button label={t.signIn} busy={submission.busy} onPress={submit} />
      <Button
        kind="plain"
        label={t.forgotPassword}
        to={{ screen: 'forgot-password' }}
        onPress={() => {
          setArrival({ email });
          startLock(0);
          backToPassword();
        }}
      />
    </CentredCard>
  );
}

/** The one thing that the person most needs to know. */
function SignInNotice({ lockMsLeft, error }: { lockMsLeft: number; error: unknown }): ReactElement | null {
  const t = useTexts(accountTexts);
  const format = useFormat();
  const { reason } = useArrival();
  if (!useOnline()) return <Notice tone="warning" icon="cloud-offline-outline" text={t.offline} />;
  if (lockMsLeft > 0) {
    return (
      <Notice tone="negative" icon="lock-closed" title={t.locked}>
        <Text role="timer" aria-live="off">
          {t.lockedFor(minutesAndSeconds(lockMsLeft))}
        </Text>
      </Notice>
    );
  }
  if (error) return <Notice tone="negative" text={format.error(error)} />;
  return reason ? (
    <Notice tone={reason === 'password_set' ? 'positive' : 'neutral'} text={t.arrivals[reason]} />
  ) : null;
}
