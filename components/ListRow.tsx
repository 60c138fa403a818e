// One row of a list: an icon, a title over a subtitle, and a value over a badge.

import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing, type Tone } from '../lib/theme/tokens'
import { AppText } from './AppText'
import { Icon, IconCircle, type IconName } from './Icon'
import { Touchable } from './Touchable'

type ListRowProps = {
  title: string
  subtitle?: string
  icon?: IconName
  tone?: Tone
  value?: string
  valueTone?: Tone
  isValueStruckOut?: boolean
  /** Shown under the value, or alone: a Badge, a check mark or other content. */
  trailing?: ReactNode
  hasChevron?: boolean
  onPress?: () => void
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  valueTone,
  isValueStruckOut,
  trailing,
  hasChevron,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconCircle name={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="row" tone={tone} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {(value !== undefined || trailing) && (
        <View style={styles.trailing}>
          {value !== undefined && (
            <AppText
              variant="rowStrong"
              tone={isValueStruckOut ? 'secondary' : valueTone}
              isNumeric
              style={isValueStruckOut && styles.struckOut}
            >
              {value}
            </AppText>
          )}
          {trailing}
        </View>
      )}
      {hasChevron && <Icon name="chevron-right" tone="secondary" />}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  trailing: { alignItems: 'flex-end', gap: 2 },
  struckOut: { textDecorationLine: 'line-through' },
})
