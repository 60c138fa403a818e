import * as fc from 'fast-check'
import { measureText, toPrintableText } from './glyphs'
import { wrapText } from './wrapText'

const anyText = fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' })

test('breaks between words', () => {
  expect(wrapText('Trà sữa trân châu đường đen', 'regular', 200)).toEqual([
    'Trà sữa trân châu',
    'đường đen',
  ])
})

test('gives blank text no lines', () => {
  expect(wrapText(' ', 'regular', 384)).toEqual([])
})

test('keeps every line within the width', () => {
  fc.assert(
    fc.property(anyText, (text) =>
      wrapText(text, 'large', 384).every((line) => measureText(line, 'large') <= 384),
    ),
  )
})

test('loses no printable character', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(wrapText(text, 'large', 384).join('').replaceAll(' ', '')).toBe(
        toPrintableText(text).replaceAll(' ', ''),
      )
    }),
  )
})
