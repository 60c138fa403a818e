import { createBitmap } from '../bitmap'
import { drawText, getLineHeight, toPrintableText } from './glyphs'

const TONE_MARKS = ['', '\u0300', '\u0301', '\u0303', '\u0309', '\u0323']
const VIETNAMESE_LETTERS = [...'aăâeêioôơuưyAĂÂEÊIOÔƠUƯY']
  .flatMap((vowel) => TONE_MARKS.map((mark) => (vowel + mark).normalize('NFC')))
  .concat('d', 'đ', 'D', 'Đ')

test.each(['regular', 'bold', 'large'] as const)(
  'draws every Vietnamese letter differently in the %s font',
  (fontName) => {
    const images = VIETNAMESE_LETTERS.map((letter) => {
      const bitmap = createBitmap(48, getLineHeight(fontName))
      drawText(bitmap, letter, fontName, 8)
      return bitmap.dots.join('')
    })
    expect(new Set(images).size).toBe(VIETNAMESE_LETTERS.length)
  },
)

test.each([
  ['composes decomposed letters', 'Trà sữa'.normalize('NFD'), 'Trà sữa'],
  ['turns control characters into spaces', 'a\x1b\x00b\nc', 'a b c'],
  ['omits emoji', 'Trà 🧋 sữa ❤️', 'Trà sữa'],
  ['drops an accent that the atlas lacks', 'Hǎo', 'Hao'],
  ['replaces letters of other scripts', '奶茶 tea', '?? tea'],
])('%s', (_, text, expectedText) => {
  expect(toPrintableText(text)).toBe(expectedText)
})
