// The layout of every screen: a header, the content, and a dock that stays above the keyboard.

import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, spacing } from '../lib/theme/tokens'

export type ScreenFrameProps = {
  header: ReactNode
  /** The main action, docked at the bottom. */
  footer?: ReactNode
  /** `scroll` pads and scrolls the children. `fill` leaves that to a child such as a list. */
  layout?: 'scroll' | 'fill'
  children: ReactNode
}

/** The content style of a list that fills a screen. */
export const listContentStyle = { padding: spacing.lg }

export function ScreenFrame({ header, footer, layout = 'scroll', children }: ScreenFrameProps) {
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <View style={[styles.screen, !footer && { paddingBottom: bottom }]}>
      {header}
      {layout === 'scroll' ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
})
