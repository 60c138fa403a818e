// Absorbs the second tap of a double tap when the control under the finger has just been replaced.

import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const DOUBLE_TAP_INTERVAL_MS = 300

const TapShieldContext = createContext<(() => void) | null>(null)

export function TapShieldProvider({ children }: { children: ReactNode }) {
  // A new object restarts the timeout while the shield is already up.
  const [request, setRequest] = useState<object | null>(null)
  const blockTaps = useCallback(() => setRequest({}), [])

  useEffect(() => {
    if (!request) return
    const timeout = setTimeout(() => setRequest(null), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timeout)
  }, [request])

  return (
    <TapShieldContext.Provider value={blockTaps}>
      {children}
      {request && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </TapShieldContext.Provider>
  )
}

/** Blocks taps briefly when the calling component mounts and when it unmounts. */
export function useTapShield(): void {
  const blockTaps = useContext(TapShieldContext)
  if (!blockTaps) throw new Error('useTapShield must be called inside TapShieldProvider')
  useEffect(() => {
    blockTaps()
    return blockTaps
  }, [blockTaps])
}
