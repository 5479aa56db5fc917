import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components';
import { fileTexts } from '@/constants/texts/recon-files';
import { useOnline } from '@/lib/connection';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';

interface Props {
  onRequest(): void;
  onShowFiles(): void;
}

/** The way to the files where their pane does not fit beside the list. */
export function FileButtons({ onRequest, onShowFiles }: Props): ReactElement {
  const t = useTexts(fileTexts);
  const online = useOnline();
  return (
    <View style={styles.line}>
      <Button
        kind="secondary"
        icon="add"
        label={t.request}
        disabled={!online}
        onPress={onRequest}
        style={styles.button}
      />
      <Button
        kind="outline"
        icon="folder-outline"
        label={t.files}
        onPress={onShowFiles}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
