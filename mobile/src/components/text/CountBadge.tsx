import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '@/themes';
import { Text } from './Text';

interface Props {
  count: number | undefined;
  color?: string;
  /** Over the corner of the button beside it. */
  onCorner?: boolean;
  style?: ViewProps['style'];
}

const MAX_SHOWN = 99;

export function CountBadge({ count, color = colors.red, onCorner, style }: Props): ReactElement | null {
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: color }, onCorner && styles.corner, style]}>
      <Text variant="caption" weight="bold" tabular color={colors.white} maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: -space.xs, right: -space.xs, pointerEvents: 'none' },
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: space.xs + 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
