// Feeds the design tokens to Paper and React Navigation.

import { DefaultTheme, type Theme } from '@react-navigation/native'
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper'
import { colors, fonts } from './tokens'

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.inset,
    secondary: colors.secondary,
    secondaryContainer: colors.inset,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.primary,
    surfaceVariant: colors.track,
    onSurfaceVariant: colors.secondary,
    inverseSurface: colors.primary,
    inverseOnSurface: colors.onPrimary,
    inversePrimary: colors.onPrimary,
    outline: colors.controlBorder,
    outlineVariant: colors.border,
    error: colors.error,
    backdrop: colors.backdrop,
  },
}

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.appBar,
    text: colors.primary,
    border: colors.border,
  },
}
