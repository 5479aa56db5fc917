import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { ConfirmSheet, CopyableValue, Note, Text } from '@/components';
import { profileTexts } from '@/constants/texts/profile';
import { termTexts } from '@/constants/texts/terms';
import { AppCodeField } from '@/domain/accounts/AppCodeField';
import { isRefusal, isTransient } from '@/lib/api/errors';
import { useAction } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { PasswordSheet } from './PasswordSheet';
import { RecoveryCodesSheet } from './RecoveryCodesSheet';

const QR_SIZE = 168;

/** The password, then the QR code with a first code, then the recovery codes. */
export function TwoStepSetup({ onClose }: { onClose(): void }): ReactElement {
  const t = useTexts(profileTexts);
  const terms = useTexts(termTexts);
  const format = useFormat();
  const setup = useAction('POST /me/two-step/setup');
  const enable = useAction('POST /me/two-step/enable', ['GET /me', 'GET /me/sessions']);
  const replace = useAction('POST /me/two-step/recovery-codes', ['GET /me']);
  const [code, setCode] = useState('');

  const busy = enable.isPending || replace.isPending;
  const made = enable.data ?? replace.data;
  const failure = isRefusal(enable.error, 'two_step_already_on') ? replace.error : enable.error;

  // If a reply was lost, two-step sign-in may be on with codes that nobody saw. The server makes new ones only if it is.
  const onError = (error: Error): void => {
    if (isTransient(error) || isRefusal(error, 'two_step_already_on')) replace.mutate({});
  };
  const finish = (typed: string): void => {
    if (!busy) enable.mutate({ body: { code: typed } }, { onError });
  };

  if (made) return <RecoveryCodesSheet codes={made.recoveryCodes} onClose={onClose} />;
  if (!setup.data) {
    return (
      <PasswordSheet
        title={terms.twoStep}
        intro={t.twoStepIntro}
        confirmLabel={t.next}
        action={setup}
        onConfirm={(password) => setup.mutate({ body: { password } })}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      open
      title={terms.twoStep}
      onClose={onClose}
      confirmLabel={t.turnOn}
      busy={busy}
      onConfirm={() => finish(code)}
    >
      <Text>{t.scan}</Text>
      <View style={styles.key}>
        <View role="img" aria-label={t.qrCode} style={styles.qr}>
          <QRCode value={setup.data.uri} size={QR_SIZE} color={colors.ink} ecl="L" />
        </View>
        <Note>{t.orTypeKey}</Note>
        <CopyableValue label={t.setupKey} value={setup.data.secret} />
      </View>
      <AppCodeField
        value={code}
        error={failure && !busy ? format.error(failure) : undefined}
        onChange={setCode}
        onSubmit={finish}
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  key: { alignItems: 'center' },
  qr: { marginBottom: space.lg },
});
