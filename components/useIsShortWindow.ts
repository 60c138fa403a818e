// Tells a screen when to use its compact layout.

import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WINDOW_HEIGHT = 720

/** Larger text counts as a shorter window. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < MIN_REGULAR_WINDOW_HEIGHT
}
