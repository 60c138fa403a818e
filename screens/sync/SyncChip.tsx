// PLACEHOLDER
export function SyncChip() {
  return null
}
