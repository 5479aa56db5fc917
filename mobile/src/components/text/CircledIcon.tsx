import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radius, type Tone, tones } from '@/themes';
import { Icon } from './Icon';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

// A list reuses its rows as it scrolls, and the next row's is often the same.
export const CircledIcon = memo(function CircledIcon({
  name,
  tone = 'positive',
  size = 40,
}: Props): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={size / 2} color={tones[tone].text} />
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
