import { normalizeBarcode } from './barcode'

test('a UPC-A equals the same code scanned as EAN-13', () => {
  expect(normalizeBarcode('0042563008123')).toBe(normalizeBarcode('042563008123'))
})

test('spaces typed between the digits are ignored', () => {
  expect(normalizeBarcode(' 8 934563 138165 ')).toBe(normalizeBarcode('8934563138165'))
})

test('short codes that differ by a leading zero stay different', () => {
  expect(normalizeBarcode('012')).not.toBe(normalizeBarcode('12'))
})
