// A short status label in its status colour.

import { StyleSheet, View } from 'react-native'
import { radius, spacing, statusColors, type StatusTone } from '../lib/theme/tokens'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string
  tone?: StatusTone
  icon?: IconName
}) {
  const { text, surface } = statusColors[tone]
  return (
    <View style={[styles.badge, { backgroundColor: surface }]}>
      {icon && <Icon name={icon} size={14} tone={text} />}
      <AppText variant="captionStrong" tone={text}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
})
