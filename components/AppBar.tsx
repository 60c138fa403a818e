// The bar at the top of a screen: an uppercase title under the store's name.

import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, MIN_TOUCH_SIZE, spacing } from '../lib/theme/tokens'
import { AppText } from './AppText'

type AppBarProps = { title: string; caption: string; leading?: ReactNode; actions?: ReactNode }

export function AppBar({ title, caption, leading, actions }: AppBarProps) {
  const { top } = useSafeAreaInsets()
  // Both sides are as wide as the actions, which keeps the title centred.
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE)
  return (
    <View style={[styles.bar, { paddingTop: top + spacing.xs }]}>
      <View style={[styles.side, { minWidth: actionsWidth }]}>{leading}</View>
      <View style={styles.titles}>
        <AppText variant="caption" tone="secondary" align="center" numberOfLines={1}>
          {caption}
        </AppText>
        <AppText
          variant="title"
          role="heading"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <View
        onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
        style={styles.side}
      >
        {actions}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.appBar,
  },
  side: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row' },
  titles: { flex: 1 },
  // Native text clips at its line box, and Vietnamese capitals such as Ẩ need this height.
  title: { textTransform: 'uppercase', lineHeight: 24 },
})
