// Invoice numbers: prefix, device code and per-device sequence, such as INV-K7MX-000482.

/** Omits 0, 1, I, L and O, which are misread on paper. */
export const DEVICE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
export const DEVICE_CODE_LENGTH = 4
export const INVOICE_NUMBER_PATTERN = /^[A-Z0-9]{1,8}-[A-Z2-9]{4}-\d{6,9}$/

export function formatInvoiceNumber(prefix: string, deviceCode: string, sequence: number): string {
  return `${prefix}-${deviceCode}-${String(sequence).padStart(6, '0')}`
}

/** Splits a number that matches INVOICE_NUMBER_PATTERN. */
export function splitInvoiceNumber(number: string): { deviceCode: string; sequence: number } {
  const [, deviceCode = '', sequence] = number.split('-')
  return { deviceCode, sequence: Number(sequence) }
}
