// A count on the top right corner of its parent, whose label must include the count.

import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { colors, radius, spacing } from '../../lib/theme/tokens'

export function CountBadge({ text }: { text: string }) {
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="captionStrong" tone="onPrimary" align="center" isNumeric>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
})
