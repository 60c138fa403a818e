// Text in one of the theme's styles.

import { StyleSheet, Text, type TextProps } from 'react-native'
import { colors, textStyles, type Tone } from '../lib/theme/tokens'

export type AppTextProps = TextProps & {
  variant?: keyof typeof textStyles
  tone?: Tone
  align?: 'left' | 'center' | 'right'
  /** Gives digits equal widths, so that amounts line up in a column. */
  isNumeric?: boolean
}

export const MAX_FONT_SCALE = 1.6

export function AppText({
  variant = 'body',
  tone = 'primary',
  align,
  isNumeric,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[tone], textAlign: align },
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
})
