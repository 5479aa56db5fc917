export const colors = {
  ground: '#F8F9FB',
  card: '#FFFFFF',
  field: '#E6E6E6',
  line: '#E8EAED',
  lineStrong: '#D2D6DB',
  band: '#F3F5F6',
  hover: '#F1F3F4',
  scrim: 'rgba(16, 22, 14, 0.4)',

  ink: '#161A15',
  grey: '#616161',
  white: '#FFFFFF',
  green: '#446E37',
  deepGreen: '#335627',
  red: '#B83232',
  amber: '#8A5A00',

  /** For fills and the chart only: they are too light to carry text. */
  leaf: '#81B96D',
  amberFill: '#E3A82B',
  greenTint: '#EBF4E7',
  redTint: '#FBECEC',
  amberTint: '#FCF2DC',
  greyTint: '#EFF0F2',

  /** Quiet text and surfaces on the green gradient. */
  onGreen: '#F0F8EC',
  onGreenFill: 'rgba(12, 28, 6, 0.26)',
} as const;

export const gradient = {
  colors: ['#4A7D3B', colors.deepGreen],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
} as const;

/** What a colour means: a text colour, and the tint that it can be read on. */
export const tones = {
  positive: { text: colors.green, tint: colors.greenTint },
  negative: { text: colors.red, tint: colors.redTint },
  warning: { text: colors.amber, tint: colors.amberTint },
  neutral: { text: colors.grey, tint: colors.greyTint },
} as const;
export type Tone = keyof typeof tones;
