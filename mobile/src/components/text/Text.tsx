import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import {
  ACCENT_ROOM_EM,
  BASELINE_LIFT_EM,
  colors,
  fonts,
  type TextVariant,
  typeScale,
  type Weight,
} from '@/themes';

export interface Props extends TextProps {
  variant?: TextVariant;
  weight?: Weight;
  /** A value from `colors`. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Figures of equal width, for columns, references and codes. */
  tabular?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  /** Instead of the variant's size, for a figure that must fit a width. */
  fontSize?: number;
}

type Look = Required<Pick<Props, 'variant' | 'weight' | 'color'>> & Pick<Props, 'align' | 'tabular'>;

/** Padding gives the accents room and margins take it back, so space texts with their parent's `gap`. */
function sized(fontSize: number): TextStyle {
  return {
    fontSize,
    paddingTop: fontSize * ACCENT_ROOM_EM,
    marginTop: fontSize * (BASELINE_LIFT_EM - ACCENT_ROOM_EM),
    marginBottom: -fontSize * BASELINE_LIFT_EM,
  };
}

const styles = new Map<string, TextStyle>();

/** Made once for each look. A browser then needs only class names, which keeps a list's rows cheap to draw. */
function styleOf({ variant, weight, color, align, tabular }: Look): TextStyle {
  const key = `${variant} ${weight} ${color} ${align} ${tabular}`;
  const { fontSize, lineHeight } = typeScale[variant];
  const style =
    styles.get(key) ??
    StyleSheet.create({
      look: {
        ...sized(fontSize),
        fontFamily: fonts[weight],
        lineHeight,
        color,
        ...(align && { textAlign: align }),
        ...(tabular && { fontVariant: ['tabular-nums'] }),
      },
    }).look;
  styles.set(key, style);
  return style;
}

export function Text({
  variant = 'body',
  weight = typeScale[variant].weight,
  fontSize,
  color = colors.ink,
  align,
  tabular,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[styleOf({ variant, weight, color, align, tabular }), !!fontSize && sized(fontSize), style]}
    />
  );
}
