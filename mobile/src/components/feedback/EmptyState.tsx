import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { colors, space, type Tone } from '@/themes';
import { CircledIcon } from '../text/CircledIcon';
import { Text } from '../text/Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, hint, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <CircledIcon name={icon} tone={tone} size={56} />
      <View style={styles.words}>
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {!!hint && (
          <Text color={colors.grey} align="center">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  words: { gap: space.xs, maxWidth: 340 },
});
