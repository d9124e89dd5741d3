import type { TextStyle } from 'react-native'

export const spacing = {
  xxs: 4,
  xs: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const

export const radii = { badge: 8, control: 12, card: 16, full: 999 } as const

export const sizes = {
  minTouchTarget: 44,
  largeControl: 52,
  minRowHeight: 56,
  cardPadding: 14,
  maxContentWidth: 640,
} as const

export const iconSizes = { xs: 14, sm: 18, md: 22, lg: 24 } as const

export const MAX_FONT_SCALE = 2

export const ANIMATION_DURATION_MS = 200

/** Each weight is a separate font file, so styles must not set `fontWeight`. */
export const fontFamilies = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const

const { regular, medium, semiBold, bold } = fontFamilies

export const typography = {
  display: {
    fontFamily: bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.4,
  },
  title: { fontFamily: bold, fontSize: 21, lineHeight: 27 },
  speech: { fontFamily: medium, fontSize: 19, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: semiBold, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  callout: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  timer: {
    fontFamily: bold,
    fontSize: 64,
    lineHeight: 72,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
