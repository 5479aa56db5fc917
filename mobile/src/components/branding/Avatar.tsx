import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/themes';
import { Text } from '../text/Text';

interface Props {
  name: string;
  size?: number;
}

function initialsOf(name: string): string {
  const [first = '', ...others] = name.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  return [first, others.at(-1) ?? ''].map((word) => [...word][0]?.toUpperCase() ?? '').join('');
}

export function Avatar({ name, size = 36 }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant={size > 44 ? 'subheading' : 'label'}
        weight="bold"
        color={colors.deepGreen}
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.leaf,
    backgroundColor: colors.greenTint,
  },
});
