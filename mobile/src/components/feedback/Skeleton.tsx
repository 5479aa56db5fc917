import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useTexts } from '@/lib/texts';
import { colors, radius, size, space } from '@/themes';

interface Props {
  height: number;
  width?: DimensionValue;
  round?: boolean;
  color?: string;
}

/** Holds the place of something that is loading. Give it that thing's height, so nothing jumps. */
export function Skeleton({ height, width = '100%', round, color = colors.greyTint }: Props): ReactElement {
  return (
    <View
      style={{ height, width, backgroundColor: color, borderRadius: round ? radius.round : radius.secondary }}
    />
  );
}

export function SkeletonRows({ count = 6 }: { count?: number }): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <View role="progressbar" aria-label={t.loading}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton height={40} width={40} round />
          <View style={styles.words}>
            <Skeleton height={14} width="55%" />
            <Skeleton height={12} width="35%" />
          </View>
          <Skeleton height={14} width={72} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    height: size.row,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1, gap: space.sm },
});
