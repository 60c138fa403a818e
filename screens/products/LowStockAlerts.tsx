// PLACEHOLDER
/** Mounted once per store session, outside the navigator. */
export function LowStockAlerts() {
  return null
}
