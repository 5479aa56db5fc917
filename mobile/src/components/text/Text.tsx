import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import {
  ACCENT_ROOM_EM,
  BASELINE_LIFT_EM,
  colors,
  fonts,
  TABULAR_SCALE,
  tabularFigures,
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

const SYSTEM_WEIGHTS = { regular: '400', medium: '500', bold: '600' } as const;

/** Padding gives the accents room and margins take it back, so space texts with their parent's `gap`. */
function spartan(fontSize: number, weight: Weight): TextStyle {
  return {
    fontFamily: fonts[weight],
    fontSize,
    paddingTop: fontSize * ACCENT_ROOM_EM,
    marginTop: fontSize * (BASELINE_LIFT_EM - ACCENT_ROOM_EM),
    marginBottom: -fontSize * BASELINE_LIFT_EM,
  };
}

function system(fontSize: number, weight: Weight): TextStyle {
  return { ...tabularFigures, fontSize: fontSize * TABULAR_SCALE, fontWeight: SYSTEM_WEIGHTS[weight] };
}

export function Text({
  variant = 'body',
  weight = typeScale[variant].weight,
  fontSize = typeScale[variant].fontSize,
  color = colors.ink,
  align,
  tabular,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const face = (tabular ? system : spartan)(fontSize, weight);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[face, { color, textAlign: align, lineHeight: typeScale[variant].lineHeight }, style]}
    />
  );
}
