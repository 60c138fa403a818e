// Measures and draws text with the glyph atlas. `npm run generate:glyphs` writes atlas.json.

import { toByteArray } from 'base64-js'
import { setDot, type Bitmap } from '../bitmap'
import atlas from './atlas.json'

export type FontName = keyof typeof atlas

/** `bits` is base64, one bit per dot, in rows of `width` dots. Offsets are from the line's top. */
export type Glyph = [advance: number, left: number, top: number, width: number, bits: string]
type Font = { lineHeight: number; glyphs: Record<string, Glyph> }

const REPLACEMENT_CHARACTER = '?'

// TypeScript reads a JSON array as an array, not as a tuple.
const fonts = atlas as unknown as Record<FontName, Font>

function hasGlyph(character: string): boolean {
  return character in fonts.regular.glyphs
}

/** Returns the characters of the atlas that stand for `character`: `ǎ` gives `a`, `ﬁ` gives `fi`. */
function substituteCharacter(character: string): string {
  if (hasGlyph(character)) return character
  const substitute = [...character.normalize('NFKD')].filter(hasGlyph).join('')
  if (substitute !== '') return substitute
  return /[\p{L}\p{N}]/u.test(character) ? REPLACEMENT_CHARACTER : ''
}

/**
 * Returns `text` in characters that the atlas has. Control characters become spaces, letters of
 * other scripts become `?`, and emoji are omitted.
 */
export function toPrintableText(text: string): string {
  const composedText = text.normalize('NFC').replace(/\p{Cc}/gu, ' ')
  return [...composedText].map(substituteCharacter).join('').replace(/ +/g, ' ').trim()
}

function getGlyph(character: string, fontName: FontName): Glyph {
  const glyph = fonts[fontName].glyphs[character]
  if (!glyph) throw new RangeError(`font ${fontName} has no glyph for ${JSON.stringify(character)}`)
  return glyph
}

export function getLineHeight(fontName: FontName): number {
  return fonts[fontName].lineHeight
}

/** Returns the width of printable `text` in dots. */
export function measureText(text: string, fontName: FontName): number {
  return [...text].reduce((width, character) => width + getGlyph(character, fontName)[0], 0)
}

/** Draws printable `text` on the first line of `bitmap`, starting at column `textLeft`. */
export function drawText(bitmap: Bitmap, text: string, fontName: FontName, textLeft: number): void {
  let penX = textLeft
  for (const character of text) {
    const [advance, left, top, width, bits] = getGlyph(character, fontName)
    for (const [byteIndex, byte] of toByteArray(bits).entries()) {
      for (let bit = 0; bit < 8; bit += 1) {
        const index = byteIndex * 8 + bit
        if (byte & (0x80 >> bit)) {
          setDot(bitmap, penX + left + (index % width), top + Math.floor(index / width))
        }
      }
    }
    penX += advance
  }
}
