// Text comparison that ignores case, accents and spacing.

/** The accents of Latin, Greek and Cyrillic letters. `\p{M}` is four times slower without a JIT. */
const ACCENT_PATTERN = /[\u0300-\u036f]+/g

export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/\s+/g, ' ')
    .trim()
}

/** Returns the items whose normalized `searchText` contains every word of `query`. */
export function filterBySearchText<Item extends { searchText: string }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  let matches = items
  for (const word of normalizeSearchText(query).split(' ')) {
    if (word !== '') matches = matches.filter((item) => item.searchText.includes(word))
  }
  return matches
}

/** Orders by code unit, which is the same on every device. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0
  return a < b ? -1 : 1
}
