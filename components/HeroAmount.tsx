// A screen's main amount, on one line. A long amount is set smaller.

import { textStyles } from '../lib/theme/tokens'
import { AppText, type AppTextProps } from './AppText'

const FULL_SIZE_LENGTH = 13

export function HeroAmount({ children, style, ...textProps }: AppTextProps & { children: string }) {
  const fontSize = textStyles.hero.fontSize * Math.min(1, FULL_SIZE_LENGTH / children.length)
  return (
    <AppText
      variant="hero"
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[{ fontSize }, style]}
      {...textProps}
    >
      {children}
    </AppText>
  )
}
