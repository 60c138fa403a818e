// The check of the name that the Owner types to delete a store.

function normalizeStoreName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
}

/** Ignores what keyboards vary: case, spacing, curly quotes and the encoding of accents. */
export function isSameStoreName(typedName: string, storeName: string): boolean {
  return normalizeStoreName(typedName) === normalizeStoreName(storeName)
}
