// The frame of a form field: its label above, and its error or hint below.

import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { colors, radius, spacing } from '../../lib/theme/tokens'
import { AppText } from '../AppText'

export type FieldProps = {
  label: string
  isOptional?: boolean
  hint?: string
  errorMessage?: string
}

export function FieldFrame({
  label,
  isOptional,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation()
  return (
    <View style={styles.frame}>
      <AppText variant="label">{isOptional ? t('common.optionalLabel', { label }) : label}</AppText>
      {children}
      {errorMessage ? (
        <AppText variant="caption" tone="error" role="alert">
          {errorMessage}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  )
}

/** Two fields side by side. */
export function FieldRow({ left, right }: { left: ReactNode; right: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.column}>{left}</View>
      <View style={styles.column}>{right}</View>
    </View>
  )
}

export const insetStyles = StyleSheet.create({
  inset: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
})

const styles = StyleSheet.create({
  frame: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
})
