import { looksLikeEmail, MAX_RESET_MAILS_AN_HOUR } from '@merchant-payments/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, CentredCard, Notice } from '@/components';
import { accountTexts } from '@/constants/texts/accounts';
import { call } from '@/lib/api/client';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { setArrival, showSignIn, useArrival } from './arrival';
import { minutesAndSeconds, useCountdown } from './countdown';
import { EmailField } from './EmailField';
import { useSubmission } from './use-submission';

/** A new link replaces the last, so the first is given time to arrive. */
const RESEND_AFTER_MS = 30_000;

export default function ForgotPasswordScreen(): ReactElement {
  const t = useTexts(accountTexts);
  const format = useFormat();
  const { email = '' } = useArrival();
  const [checked, setChecked] = useState(false);
  const [sentTo, setSentTo] = useState<string>();
  const [waitMs, startWait] = useCountdown();
  const { busy, error, run } = useSubmission();
  const isSent = sentTo === email;

  const submit = (): void => {
    setChecked(true);
    if (!looksLikeEmail(email)) return;
    run(async () => {
      await call('POST /auth/forgot', { body: { username: email } });
      setSentTo(email);
      startWait(RESEND_AFTER_MS);
    });
  };

  return (
    <CentredCard
      title={isSent ? t.checkMail : t.forgotPassword}
      subtitle={isSent ? t.checkMailHint(MAX_RESET_MAILS_AN_HOUR) : t.forgotHint}
    >
      {isSent ? (
        <Notice tone="positive" icon="mail-unread" text={t.linkSent(email.trim())} />
      ) : (
        <EmailField
          value={email}
          error={checked && !looksLikeEmail(email) ? t.emailNeeded : undefined}
          enterKeyHint="send"
          onChangeText={(typed) => setArrival({ email: typed })}
          onSubmitEditing={submit}
        />
      )}
      {!!error && <Notice tone="negative" text={format.error(error)} />}
      {isSent ? (
        <Button
          kind="outline"
          label={waitMs > 0 ? t.sendAgainIn(minutesAndSeconds(waitMs)) : t.sendAgain}
          disabled={waitMs > 0}
          busy={busy}
          onPress={submit}
        />
      ) : (
        <Button label={t.sendLink} busy={busy} onPress={submit} />
      )}
      <View>
        {isSent && <Button kind="plain" label={t.correctEmail} onPress={() => setSentTo(undefined)} />}
        <Button kind="plain" label={t.backToSignIn} onPress={showSignIn} />
      </View>
    </CentredCard>
  );
}
