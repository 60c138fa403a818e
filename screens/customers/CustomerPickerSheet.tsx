// PLACEHOLDER
/** Calls onPick and then onClose. */
export function CustomerPickerSheet(_props: {
  canCreate?: boolean
  onPick: (customerId: string) => void
  onClose: () => void
}) {
  return null
}
