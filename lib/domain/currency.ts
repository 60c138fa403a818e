// ISO 4217 currencies.

import { data as currencies } from 'currency-codes'

const digitsByCode = new Map(currencies.map(({ code, digits }) => [code, digits]))

export function isCurrencyCode(code: string): boolean {
  return digitsByCode.has(code)
}

export function getMinorUnitDigits(currency: string): number {
  const digits = digitsByCode.get(currency)
  if (digits === undefined) throw new RangeError(`currency is not an ISO 4217 code: ${currency}`)
  return digits
}

/** For display and spreadsheet cells only. Calculations stay in minor units. */
export function toMajorUnits(amount: number, currency: string): number {
  return amount / 10 ** getMinorUnitDigits(currency)
}

/** Omits the codes that belong to no country, such as gold, which ISO 4217 files under `ZZ`. */
export function listCurrencies(): { code: string; name: string }[] {
  return currencies
    .filter(({ countries }) => !countries.some((country) => /^zz\d/i.test(country)))
    .map(({ code, currency }) => ({ code, name: currency }))
}
