// PLACEHOLDER
/** The first download's progress. Renders nothing once it has ended. */
export function DownloadProgress() {
  return null
}
