// Gives the cells of a column one width, since React Native has no table layout.

import { MAX_FONT_SCALE } from '../../components/AppText'
import { sumBy } from '../../lib/domain/arithmetic'

/** The widths of a tabular digit, a separator and a percent sign in the 14-point styles. */
const CHARACTER_WIDTH = 9.2
const SEPARATOR_WIDTH = 4.5
const PERCENT_SIGN_WIDTH = 14

function estimateCharacterWidth(character: string): number {
  if (character === '%') return PERCENT_SIGN_WIDTH
  return /[.,\s]/.test(character) ? SEPARATOR_WIDTH : CHARACTER_WIDTH
}

function estimateTextWidth(text: string): number {
  return sumBy([...text], estimateCharacterWidth)
}

export function estimateColumnWidth(texts: string[], fontScale: number): number {
  return Math.ceil(
    Math.max(0, ...texts.map(estimateTextWidth)) * Math.min(fontScale, MAX_FONT_SCALE),
  )
}
