import { colors } from './colors';

/** For the `theme` of each Paper control. */
export const paperTheme = {
  colors: { primary: colors.green, error: colors.red, onSurface: colors.ink, background: colors.field },
};
