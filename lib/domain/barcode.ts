// Barcode comparison.

const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/

/**
 * Returns equal strings for the same product. EAN-8, UPC-A and EAN-13 are a GTIN-14 without its
 * leading zeros, and iOS reports a UPC-A as EAN-13. Other codes keep their zeros.
 */
export function normalizeBarcode(text: string): string {
  const code = text.normalize('NFKC').replace(/\s/g, '').toUpperCase()
  return GTIN_PATTERN.test(code) ? code.padStart(14, '0') : code
}
