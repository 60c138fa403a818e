// Reduces the camera's repeated detections of a code to one scan.

import { normalizeBarcode } from './barcode'

/** A code counts again after being out of view for this long. Shorter gaps are missed frames. */
export const CODE_RELEASE_TIMEOUT_MS = 1200

/** Returns a function that takes the codes of one frame and returns those that are new in view. */
export function createHeldCodeFilter(): (codes: string[], nowMs: number) => string[] {
  const lastSeenMsByCode = new Map<string, number>()
  return (codes, nowMs) =>
    codes.filter((code) => {
      const normalizedCode = normalizeBarcode(code)
      const lastSeenMs = lastSeenMsByCode.get(normalizedCode) ?? -Infinity
      lastSeenMsByCode.set(normalizedCode, nowMs)
      return normalizedCode !== '' && nowMs - lastSeenMs >= CODE_RELEASE_TIMEOUT_MS
    })
}
