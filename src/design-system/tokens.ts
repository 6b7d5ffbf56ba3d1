import type { TextStyle } from 'react-native';

export const colors = {
  background: '#101214',
  card: '#181B1F',
  raised: '#22262B',
  selected: '#2A2F35',
  disabled: '#2B3036',
  text: '#FAFAFB',
  textSecondary: '#D9DDE3',
  textCaption: '#B5BDC8',
  textDisabled: '#8C949F',
  divider: '#2A2F35',
  barBorder: '#343A41',
  controlBorder: '#737D89',
  scrim: 'rgba(0, 0, 0, 0.68)',
  transparent: 'transparent',
  // For content on a status panel or a gradient.
  onColor: '#FFFFFF',
  onColorMuted: 'rgba(255, 255, 255, 0.84)',
  onColorBorder: 'rgba(255, 255, 255, 0.6)',
  onColorFaint: 'rgba(255, 255, 255, 0.24)',
  onColorWell: 'rgba(0, 0, 0, 0.24)',
} as const;

export const tones = {
  good: { accent: '#58D9BC', tint: '#123D36', panel: '#0E4B43' },
  warning: { accent: '#F0C36A', tint: '#3E311A', panel: '#4A3518' },
  danger: { accent: '#FF879F', tint: '#421F2A', panel: '#A3152F' },
  info: { accent: '#89CEFF', tint: '#173650', panel: '#112B46' },
  neutral: { accent: '#B5BDC8', tint: '#22262B', panel: '#2A2F35' },
} as const;

export type Tone = keyof typeof tones;

/** Colour stops, top to bottom. */
export const gradients = {
  good: ['#123D36', '#101816', '#101214'],
  warning: ['#7A5212', '#4A3518', '#17130C'],
  danger: ['#C21A38', '#7A0E22', '#2A0C13'],
  info: ['#1765A8', '#112B46', '#0E1620'],
  neutral: ['#343A41', '#22262B', '#101214'],
} as const satisfies Record<Tone, readonly string[]>;

const fonts = {
  medium: 'WantedSans-Medium',
  bold: 'WantedSans-Bold',
  extraBold: 'WantedSans-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 41, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 33, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 27, letterSpacing: -0.35 },
  action: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

/** iOS scales text up to 3.6 times, at which a single word no longer fits the screen's width. */
export const MAX_FONT_SCALE = 2;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 4, panel: 6, dialog: 8, sheet: 10, round: 999 } as const;

export const sizes = {
  touchTarget: 48,
  field: 52,
  button: 56,
  listRow: 64,
  tabBar: 68,
  iconSmall: 18,
  icon: 22,
  iconDisc: 40,
  iconStroke: 1.9,
  accentRule: 3,
  contentMaxWidth: 600,
} as const;

export const durations = { fast: 140, standard: 220, screen: 280 } as const;

export const pressedStyle = { opacity: 0.72 } as const;

/** Centres content at a readable width on tablets. */
export const contentColumnStyle = {
  width: '100%',
  maxWidth: sizes.contentMaxWidth,
  alignSelf: 'center',
} as const;
