import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Note } from '@/components';
import { chatTexts } from '@/constants/texts/chat';
import { useOnline } from '@/lib/connection';
import { useTexts } from '@/lib/texts';
import { space } from '@/themes';

export type AttachKind = 'image' | 'pdf' | 'payment';

interface Props {
  hasFile: boolean;
  hasPayment: boolean;
  onChoose(kind: AttachKind): void;
}

export function AttachTray({ hasFile, hasPayment, onChoose }: Props): ReactElement {
  const t = useTexts(chatTexts);
  if (!useOnline()) {
    return <Note>{t.needsConnection}</Note>;
  }
  return (
    <View style={styles.tray}>
      {!hasFile && (
        <>
          <Chip icon="image-outline" label={t.image} onPress={() => onChoose('image')} />
          <Chip icon="document-text-outline" label={t.pdf} onPress={() => onChoose('pdf')} />
        </>
      )}
      {!hasPayment && <Chip icon="receipt-outline" label={t.payment} onPress={() => onChoose('payment')} />}
      {(hasFile || hasPayment) && <Note style={styles.note}>{t.oneOfEach}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  note: { width: '100%' },
});
