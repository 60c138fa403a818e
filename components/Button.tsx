// Buttons with a label or an icon.

import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { colors, MIN_TOUCH_SIZE, radius, spacing, type Tone } from '../lib/theme/tokens'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

const VARIANTS = {
  primary: { tone: 'onPrimary', backgroundColor: colors.primary, borderColor: colors.primary },
  outlined: { tone: 'primary', backgroundColor: colors.card, borderColor: colors.controlBorder },
  text: { tone: 'primary', backgroundColor: colors.transparent, borderColor: colors.transparent },
  danger: { tone: 'onPrimary', backgroundColor: colors.error, borderColor: colors.error },
  dangerOutlined: {
    tone: 'error',
    backgroundColor: colors.card,
    borderColor: colors.controlBorder,
  },
} as const

export type ButtonProps = {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isLoading?: boolean
  disabled?: boolean
  /** Shares a ButtonRow with the other buttons in this proportion. */
  flex?: number
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  flex,
  style,
}: ButtonProps) {
  const { tone, ...surface } = VARIANTS[variant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, surface, { flex }, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <AppText variant="title" tone={tone} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>
}

type IconButtonProps = {
  icon: IconName
  label: string
  onPress: () => void
  tone?: Tone
  /** A dark square, as beside a search field. */
  isFilled?: boolean
  disabled?: boolean
}

export function IconButton({ icon, label, onPress, tone, isFilled, disabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, isFilled && styles.filled]}
    >
      <Icon name={icon} size={24} tone={isFilled ? 'onPrimary' : tone} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { width: 48, height: 48, borderRadius: radius.card, backgroundColor: colors.primary },
})
