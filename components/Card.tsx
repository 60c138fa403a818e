// White cards, and the heading above one.

import { Children, Fragment, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { colors, radius, spacing } from '../lib/theme/tokens'
import { AppText } from './AppText'

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> }

export function Card({
  children,
  variant = 'form',
  style,
}: CardProps & { variant?: 'form' | 'report' }) {
  return <View style={[styles.surface, styles[variant], style]}>{children}</View>
}

export function Divider() {
  return <View style={styles.divider} />
}

/** A card of rows with dividers between them. */
export function RowCard({ children, style }: CardProps) {
  return (
    <View style={[styles.surface, styles.clipped, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  )
}

/** One row of a virtualised list. Consecutive segments look like a RowCard. */
export function CardSegment({
  children,
  isFirst,
  isLast,
}: {
  children: ReactNode
  isFirst: boolean
  isLast: boolean
}) {
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}

export function SectionHeader({ title, trailingText }: { title: string; trailingText?: string }) {
  return (
    <View style={styles.sectionHeader}>
      <AppText variant="label" tone="secondary" role="heading" style={styles.sectionTitle}>
        {title}
      </AppText>
      {trailingText !== undefined && (
        <AppText variant="label" tone="secondary" isNumeric>
          {trailingText}
        </AppText>
      )}
    </View>
  )
}

export function Section({
  children,
  ...header
}: {
  title: string
  trailingText?: string
  children: ReactNode
}) {
  return (
    <View>
      <SectionHeader {...header} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  form: { padding: spacing.lg, gap: spacing.lg },
  report: { padding: spacing.xl, gap: spacing.md, borderRadius: radius.reportCard },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.divider },
  segment: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  sectionHeader: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  sectionTitle: { flex: 1 },
})
