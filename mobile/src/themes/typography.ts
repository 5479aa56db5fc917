/** The files in assets/fonts, which add tabular figures to the typeface. */
export const fonts = {
  regular: 'LeagueSpartan_400Regular',
  medium: 'LeagueSpartan_500Medium',
  bold: 'LeagueSpartan_600SemiBold',
} as const;
export type Weight = keyof typeof fonts;

export const typeScale = {
  hero: { fontSize: 40, lineHeight: 48, weight: 'bold' },
  title: { fontSize: 32, lineHeight: 38, weight: 'bold' },
  heading: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  subheading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 19, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'medium' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: Weight }>;
export type TextVariant = keyof typeof typeScale;

/** League Spartan's stacked Vietnamese accents rise this far above its line, in em, and are cut off without it. */
export const ACCENT_ROOM_EM = 0.42;

/** Its letters also sit this much higher than the middle of the line, in em. */
export const BASELINE_LIFT_EM = 0.08;
