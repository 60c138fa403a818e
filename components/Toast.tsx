// Short notices that appear over the app bar's title, clear of the dock and the keyboard.

import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../lib/theme/tokens'
import { AppText } from './AppText'

const TOAST_DURATION_MS = 4000
const APP_BAR_BUTTON_CLEARANCE = spacing.sm + MIN_TOUCH_SIZE

type ShowToast = (message: string) => void

const ToastContext = createContext<ShowToast | null>(null)

export function ToastProvider({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets()
  const [toast, setToast] = useState<{ message: string } | null>(null)
  const showToast = useCallback<ShowToast>((message) => setToast({ message }), [])

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [toast])

  return (
    <ToastContext.Provider value={showToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { top: top + spacing.xs }]}>
          <AppText variant="label" tone="onPrimary" align="center">
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext.Provider>
  )
}

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext)
  if (!showToast) throw new Error('useShowToast must be called inside ToastProvider')
  return showToast
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: APP_BAR_BUTTON_CLEARANCE,
    right: APP_BAR_BUTTON_CLEARANCE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
    pointerEvents: 'none',
  },
})
