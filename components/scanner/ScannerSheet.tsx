// PLACEHOLDER
import type { ReactNode } from 'react'

/** Stays open until the caller unmounts it. A held code is reported once. */
export function ScannerSheet(_props: {
  onCode: (code: string) => void
  onClose: () => void
  footer?: ReactNode
}) {
  return null
}
