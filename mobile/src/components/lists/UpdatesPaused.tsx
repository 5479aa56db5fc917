import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useTexts } from '@/lib/texts';
import { colors, space } from '@/themes';
import { Button } from '../buttons/Button';
import { Text } from '../text/Text';

/** Says that a deep list does not reload. It stands under the rows, so that it moves none of them. */
export function UpdatesPaused({ onToTop }: { onToTop(): void }): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <View role="status" style={styles.line}>
      <Text variant="label" weight="medium" color={colors.amber} style={styles.words}>
        {t.updatesPaused}
      </Text>
      <Button slim kind="plain" label={t.toTop} onPress={onToTop} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.amberTint,
  },
  words: { flex: 1 },
});
