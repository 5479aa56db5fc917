import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, space, type Tone, tones } from '@/themes';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

// A list reuses its rows as it scrolls, and the next row's is often the same.
export const StatusBadge = memo(function StatusBadge({ label, tone, icon }: Props): ReactElement {
  const { text, tint } = tones[tone];
  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon ? (
          <Icon name={icon} size={14} color={text} />
        ) : (
          <View style={[styles.dot, { backgroundColor: text }]} />
        )}
        <Text variant="label" weight="medium" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.secondary,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  label: { flexShrink: 1 },
});
