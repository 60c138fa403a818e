// Breaks text into lines that fit the paper.

import { measureText, toPrintableText, type FontName } from './glyphs'

/** Splits a word that is wider than `maxWidth` between characters. */
function splitWord(word: string, fontName: FontName, maxWidth: number): string[] {
  const parts = []
  let part = ''
  for (const character of word) {
    if (measureText(part + character, fontName) > maxWidth) {
      parts.push(part)
      part = ''
    }
    part += character
  }
  return [...parts, part]
}

/** Returns printable lines of at most `maxWidth` dots, or no lines for blank `text`. */
export function wrapText(text: string, fontName: FontName, maxWidth: number): string[] {
  const words = toPrintableText(text)
    .split(' ')
    .flatMap((word) => splitWord(word, fontName, maxWidth))
  const lines = []
  let line = ''
  for (const word of words) {
    const extendedLine = line === '' ? word : `${line} ${word}`
    if (measureText(extendedLine, fontName) <= maxWidth) {
      line = extendedLine
    } else {
      lines.push(line)
      line = word
    }
  }
  return line === '' ? lines : [...lines, line]
}
