import type { ReactElement, ReactNode, Ref } from 'react';
import {
  type TextInput as NativeInput,
  StyleSheet,
  type TextInputProps,
  useWindowDimensions,
  View,
} from 'react-native';
import { TextInput, type TextInputProps as PaperProps } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { activity } from '@/lib/activity';
import { colors, fonts, radius, size, space, typeScale } from '@/themes';
import { paperTheme } from '@/themes/paper';
import { Icon } from '../text/Icon';
import { useEcho } from './use-echo';

export interface Props extends Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** At the right, in a square of the touch size. */
  trailing?: ReactNode;
  invalid?: boolean;
  /** White with a line around it, like the chips that a search box stands among. */
  outlined?: boolean;
  height?: number;
  ref?: Ref<NativeInput>;
}

const LINE_HEIGHT = 28;

/** The box of every text input. Give it an `aria-label`, or use `TextField`. */
export function InputBox({
  icon,
  trailing,
  invalid,
  outlined,
  height: least = size.input,
  ...rest
}: Props): ReactElement {
  const height = Math.max(least, LINE_HEIGHT * Math.min(useWindowDimensions().fontScale, 2) + space.sm);
  const echo = useEcho(rest);
  return (
    <View>
      <TextInput
        // An on-screen keyboard's taps never reach the app's views.
        onChange={activity.note}
        {...(rest as PaperProps)}
        {...echo}
        aria-invalid={invalid}
        mode="outlined"
        theme={paperTheme}
        error={invalid}
        outlineColor={outlined ? colors.lineStrong : 'transparent'}
        placeholderTextColor={colors.grey}
        maxFontSizeMultiplier={2}
        outlineStyle={outlined ? styles.outlined : styles.outline}
        style={[styles.box, outlined && styles.outlined, !rest.multiline && { height }]}
        contentStyle={[
          styles.text,
          rest.multiline && [styles.lines, { minHeight: height }],
          icon && styles.afterIcon,
          outlined && styles.compact,
          !!trailing && styles.beforeTrailing,
        ]}
      />
      {icon && (
        <View style={[styles.side, styles.leading, { height: Math.min(height, size.input) }]}>
          <Icon name={icon} size={18} />
        </View>
      )}
      {!!trailing && <View style={[styles.side, styles.trailing, { height }]}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: colors.field, borderRadius: radius.input, fontSize: typeScale.body.fontSize + 1 },
  outline: { borderRadius: radius.input },
  outlined: { backgroundColor: colors.card, borderRadius: radius.button },
  compact: { fontSize: typeScale.body.fontSize, paddingLeft: space.x3, paddingRight: space.xs },
  // Tall lines leave room for stacked accents.
  text: {
    fontFamily: fonts.regular,
    lineHeight: LINE_HEIGHT,
    paddingTop: space.xxs,
    paddingBottom: 0,
    paddingHorizontal: space.lg,
    minWidth: 0,
  },
  lines: { paddingTop: space.md, paddingBottom: space.md },
  afterIcon: { paddingLeft: size.touch },
  beforeTrailing: { paddingRight: size.button },
  side: {
    position: 'absolute',
    top: 0,
    zIndex: 2,
    width: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leading: { left: space.xxs, pointerEvents: 'none' },
  trailing: { right: space.xs },
});
