// Reads printed receipts: their text, by comparing dots, and their QR code.

import jsQR from 'jsqr'
import { decodeEscPos } from '../dev/standIns/printerDecoder'
import { createBitmap, getRow, type Bitmap } from '../lib/printing/bitmap'
import { drawText, getLineHeight, measureText, type FontName } from '../lib/printing/font/glyphs'

const FONT_NAMES: FontName[] = ['regular', 'bold', 'large']

export function printOnPaper(data: Iterable<Uint8Array>): Bitmap {
  return decodeEscPos(Buffer.concat([...data]))
}

function containsBitmap(paper: Bitmap, part: Bitmap): boolean {
  const paperDots = Buffer.from(paper.dots)
  const anchorY = Math.floor(part.height / 2)
  const anchorRow = getRow(part, anchorY)
  const matchesAt = (anchorIndex: number) =>
    Array.from({ length: part.height }).every((_, y) => {
      const start = anchorIndex + (y - anchorY) * paper.width
      return paperDots.subarray(start, start + part.width).equals(getRow(part, y))
    })
  let index = paperDots.indexOf(anchorRow)
  while (index !== -1 && !matchesAt(index)) index = paperDots.indexOf(anchorRow, index + 1)
  return index !== -1
}

/** Whether one line of `paper` shows `text`, dot for dot, in any font. */
export function showsText(paper: Bitmap, text: string): boolean {
  return FONT_NAMES.some((fontName) => {
    const line = createBitmap(measureText(text, fontName), getLineHeight(fontName))
    drawText(line, text, fontName, 0)
    return containsBitmap(paper, line)
  })
}

export function readQrCode({ width, height, dots }: Bitmap): string | undefined {
  const pixels = new Uint8ClampedArray(dots.length * 4).map((_, index) =>
    dots[index >> 2] ? 0 : 255,
  )
  return jsQR(pixels, width, height)?.data
}
