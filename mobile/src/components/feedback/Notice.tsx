import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { colors, radius, space, type Tone, tones } from '@/themes';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  /** Under the text, such as a button. */
  children?: ReactNode;
}

const ICONS: Record<Tone, IconName> = {
  positive: 'checkmark-circle',
  negative: 'alert-circle',
  warning: 'warning',
  neutral: 'information-circle',
};

/** A message in the flow of a screen. A negative one is read out when it appears. */
export function Notice({ tone = 'neutral', icon = ICONS[tone], title, text, children }: Props): ReactElement {
  return (
    <View
      role={tone === 'negative' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} color={tones[tone].text} />
      <View style={styles.words}>
        {!!title && (
          <Text weight="bold" color={tone === 'neutral' ? colors.ink : tones[tone].text}>
            {title}
          </Text>
        )}
        {!!text && <Text>{text}</Text>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.input },
  words: { flex: 1, gap: space.xs },
});
