import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useOnline } from '@/lib/connection';
import { useFormat } from '@/lib/format';
import { useTexts } from '@/lib/texts';
import { colors, radius, space } from '@/themes';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface Props {
  /** When the data on screen was fetched. 0 if there is none. */
  asOfMs?: number;
}

export function OfflineBanner({ asOfMs }: Props): ReactElement | null {
  const t = useTexts(commonTexts);
  const format = useFormat();
  if (useOnline()) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color={colors.amber} />
      <Text weight="medium" color={colors.amber} style={styles.text}>
        {asOfMs ? t.offlineAsOf(format.when(asOfMs)) : t.offline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.amberTint,
  },
  text: { flex: 1 },
});
