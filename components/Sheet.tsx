// A bottom sheet. It is open while it is mounted, so its state starts fresh each time.

import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Animated,
  BackHandler,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radius, spacing } from '../lib/theme/tokens'
import { AppText } from './AppText'
import { IconButton } from './Button'
import { useTapShield } from './TapShield'

const ENTER_DURATION_MS = 160
const ENTER_DISTANCE = 48

type SheetProps = {
  title: string
  onClose: () => void
  footer?: ReactNode
  /** `form` pads and scrolls the children, `rows` only scrolls them, `fill` gives a list the full height. */
  layout?: 'form' | 'rows' | 'fill'
  children: ReactNode
}

function useEnterProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0))
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTER_DURATION_MS,
      useNativeDriver: true,
    })
    animation.start()
    return animation.stop
  }, [progress])
  return progress
}

export function Sheet({ title, onClose, footer, layout = 'form', children }: SheetProps) {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  const progress = useEnterProgress()
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [ENTER_DISTANCE, 0] })

  useTapShield()

  // A field of the screen underneath must not keep the keyboard. The portal mounts its fields later.
  useLayoutEffect(() => Keyboard.dismiss(), [])

  // Subscribed once, so that the sheet that opened last stays the newest listener.
  const handleBackPress = useEffectEvent(onClose)
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress()
      return true
    })
    return () => subscription.remove()
  }, [])

  // A tap that is meant to hide the keyboard must not discard what was typed.
  const handleBackdropPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())

  return (
    <Portal>
      <Animated.View style={[styles.backdrop, { opacity: progress }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={handleBackdropPress} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.container, { paddingTop: top + spacing.xxl }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          accessibilityViewIsModal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            layout === 'fill' && styles.fill,
            { paddingBottom: bottom + spacing.md, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <AppText variant="total" role="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={onClose} />
          </View>
          {layout === 'fill' ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={layout === 'form' && styles.formContent}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  scroll: { flexGrow: 0 },
  formContent: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
})
