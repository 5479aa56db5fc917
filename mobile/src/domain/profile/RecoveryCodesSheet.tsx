import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, Notice, Sheet, Text } from '@/components';
import { commonTexts } from '@/constants/texts/common';
import { profileTexts } from '@/constants/texts/profile';
import { useTexts } from '@/lib/texts';
import { colors, radius, space } from '@/themes';

interface Props {
  codes: string[];
  onClose(): void;
}

/** The codes are shown this once, so a stray press beside the sheet only brings a reminder. */
export function RecoveryCodesSheet({ codes, onClose }: Props): ReactElement {
  const t = useTexts(profileTexts);
  const common = useTexts(commonTexts);
  const [copied, setCopied] = useState(false);
  const [reminded, setReminded] = useState(false);
  const list = codes.join('\n');
  return (
    <Sheet
      open
      title={t.recoveryCodes}
      onClose={() => (reminded ? onClose() : setReminded(true))}
      footer={
        <>
          {reminded && <Notice tone="warning" text={t.saveCodesFirst} />}
          <Button
            kind="outline"
            icon={copied ? 'checkmark' : 'copy-outline'}
            label={copied ? common.copied : t.copyCodes}
            onPress={() => void setStringAsync(list).then(setCopied)}
          />
          <Button label={t.codesSaved} onPress={onClose} />
        </>
      }
    >
      <Text>{t.recoveryIntro}</Text>
      <View style={styles.codes}>
        <Text selectable variant="label" testID="recovery-codes" style={styles.list}>
          {list}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codes: {
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.input,
    backgroundColor: colors.greyTint,
  },
  list: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 24 },
});
