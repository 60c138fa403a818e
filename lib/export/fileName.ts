// File names that every file system, mail app and chat app accepts.

const MAX_PART_LENGTH = 60

/** Returns ASCII letters, digits and single hyphens. Accents are removed and case is kept. */
function toSafePart(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/đ/g, 'd')
    .replace(/Đ/g, 'D')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_PART_LENGTH)
    .replace(/^-|-$/g, '')
}

/**
 * Joins `parts` with underscores: `report_2027-01_Tap-hoa-Mai.pdf`. A part without a Latin letter
 * or a digit is omitted.
 */
export function buildFileName(parts: readonly string[], extension: string): string {
  return `${parts.map(toSafePart).filter(Boolean).join('_')}.${extension}`
}
