// Stops long work when the screen that started it is left.

import { useEffect, useRef } from 'react'

/** Returns a getter of a signal that aborts when the component unmounts. */
export function useUnmountSignal(): () => AbortSignal | undefined {
  const signalRef = useRef<AbortSignal>(undefined)
  useEffect(() => {
    const controller = new AbortController()
    signalRef.current = controller.signal
    return () => controller.abort()
  }, [])
  return () => signalRef.current
}
