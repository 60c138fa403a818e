// Gives the cells of a column one width, since React Native has no table layout.

import { MAX_FONT_SCALE } from '../../components/AppText'

/** The widths of a tabular digit and of a separator in the 14-point styles. */
const CHARACTER_WIDTH = 9.2
const SEPARATOR_WIDTH = 4.5

function estimateTextWidth(text: string): number {
  const characterCount = text.replace(/[.,\s]/g, '').length
  return characterCount * CHARACTER_WIDTH + (text.length - characterCount) * SEPARATOR_WIDTH
}

export function estimateColumnWidth(texts: string[], fontScale: number): number {
  return Math.ceil(
    Math.max(0, ...texts.map(estimateTextWidth)) * Math.min(fontScale, MAX_FONT_SCALE),
  )
}
