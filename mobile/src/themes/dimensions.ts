export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  x3: 40,
  x4: 48,
  x5: 64,
} as const;

export const radius = { secondary: 8, button: 10, input: 13, card: 16, sheet: 24, round: 999 } as const;

export const size = {
  touch: 44,
  /** A control or a table's row, for a mouse. */
  dense: 36,
  button: 48,
  input: 55,
  row: 64,
  tableRow: 52,
  dayHeading: 28,
  appBar: 52,
  tabBar: 60,
  rail: 72,
  railItem: 52,
  sidebar: 224,
  /** The narrowest phone that screens are drawn for. */
  phone: 360,
  form: 640,
  page: 1680,
} as const;

/** Window sizes at which the layout changes. */
export const breakpoints = {
  tablet: 600,
  split: 760,
  dense: 900,
  wide: 1100,
  sidebar: 1340,
  shortHeight: 500,
} as const;

export const shadows = {
  card: '0 1px 2px rgba(22, 26, 21, 0.05), 0 4px 16px rgba(22, 26, 21, 0.05)',
  floating: '0 2px 6px rgba(22, 26, 21, 0.08), 0 12px 32px rgba(22, 26, 21, 0.16)',
} as const;
