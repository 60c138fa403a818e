// The design tokens. No other file holds a colour.

import type { TextStyle } from 'react-native'

export const colors = {
  page: '#f0f0f0',
  appBar: '#fafafa',
  card: '#ffffff',
  border: '#e0e0e0',
  controlBorder: '#cccccc',
  inset: '#f5f5f5',
  divider: '#f0f0f0',
  track: '#e4e4e4',
  bar: '#d6d6d6',
  primary: '#333333',
  onPrimary: '#ffffff',
  secondary: '#666666',
  success: '#256b29',
  successSurface: '#e8f3e9',
  warning: '#a84b00',
  warningSurface: '#fff1e0',
  error: '#b71c1c',
  errorSurface: '#fdeaea',
  pressed: 'rgba(0, 0, 0, 0.1)',
  pressedOnPrimary: 'rgba(255, 255, 255, 0.2)',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.12)',
  transparent: 'transparent',
} as const

export type Tone = 'primary' | 'secondary' | 'onPrimary' | 'success' | 'warning' | 'error'
export type StatusTone = 'neutral' | 'success' | 'warning' | 'error'

export const statusColors: Record<StatusTone, { text: Tone; surface: string }> = {
  neutral: { text: 'primary', surface: colors.inset },
  success: { text: 'success', surface: colors.successSurface },
  warning: { text: 'warning', surface: colors.warningSurface },
  error: { text: 'error', surface: colors.errorSurface },
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const
export const radius = { control: 8, card: 12, reportCard: 16, sheet: 20, round: 999 } as const
export const MIN_TOUCH_SIZE = 44

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const

export const textStyles = {
  hero: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  headline: { fontFamily: fonts.regular, fontSize: 20, lineHeight: 28 },
  total: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  rowStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  row: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  labelStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>
