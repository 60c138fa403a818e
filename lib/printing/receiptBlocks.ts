// The parts that a receipt is made of, and how each is drawn.

import { createBitmap, fillRectangle, getRow, type Bitmap } from './bitmap'
import { drawText, getLineHeight, measureText, toPrintableText, type FontName } from './font/glyphs'
import { wrapText } from './font/wrapText'
import { createQrBitmap } from './qrBitmap'

type TextBlock = { type: 'text'; text: string; font?: FontName; isCentered?: boolean }
/** A label on the left and a value on the right. */
type RowBlock = { type: 'row'; label: string; value: string; font?: FontName }

export type ReceiptBlock =
  | TextBlock
  | RowBlock
  | { type: 'rule'; isDashed?: boolean }
  | { type: 'gap' }
  | { type: 'qrCode'; payload: string }

const GAP_HEIGHT = 8
const COLUMN_GAP = 16
const RULE = { height: 18, thickness: 2, dashWidth: 8, dashPeriod: 12 }
const QR_MODULE_SIZE = 6
const QR_QUIET_ZONE = 4 * QR_MODULE_SIZE

function drawTextLine(line: string, font: FontName, left: number, width: number): Bitmap {
  const bitmap = createBitmap(width, getLineHeight(font))
  drawText(bitmap, line, font, left)
  return bitmap
}

function drawTextBlock({ text, font = 'regular', isCentered }: TextBlock, width: number): Bitmap[] {
  return wrapText(text, font, width).map((line) => {
    const left = isCentered ? Math.floor((width - measureText(line, font)) / 2) : 0
    return drawTextLine(line, font, left, width)
  })
}

/** A value that does not fit beside its label goes under it. */
function drawRow({ label, value, font = 'regular' }: RowBlock, width: number): Bitmap[] {
  const labelText = toPrintableText(label)
  const valueText = toPrintableText(value)
  const valueLeft = width - measureText(valueText, font)
  if (measureText(labelText, font) + COLUMN_GAP <= valueLeft) {
    const bitmap = drawTextLine(labelText, font, 0, width)
    drawText(bitmap, valueText, font, valueLeft)
    return [bitmap]
  }
  const valueLines = wrapText(value, font, width).map((line) =>
    drawTextLine(line, font, width - measureText(line, font), width),
  )
  return [...drawTextBlock({ type: 'text', text: label, font }, width), ...valueLines]
}

function drawRule(isDashed: boolean, width: number): Bitmap {
  const bitmap = createBitmap(width, RULE.height)
  const top = (RULE.height - RULE.thickness) / 2
  const dashWidth = isDashed ? RULE.dashWidth : RULE.dashPeriod
  for (let left = 0; left < width; left += RULE.dashPeriod) {
    fillRectangle(bitmap, { left, top, width: dashWidth, height: RULE.thickness })
  }
  return bitmap
}

function drawQrCode(payload: string, width: number): Bitmap {
  const code = createQrBitmap(payload, QR_MODULE_SIZE)
  const bitmap = createBitmap(width, code.height + 2 * QR_QUIET_ZONE)
  const left = Math.floor((width - code.width) / 2)
  for (let y = 0; y < code.height; y += 1) {
    getRow(bitmap, QR_QUIET_ZONE + y).set(getRow(code, y), left)
  }
  return bitmap
}

function drawBlock(block: ReceiptBlock, width: number): Bitmap[] {
  switch (block.type) {
    case 'text':
      return drawTextBlock(block, width)
    case 'row':
      return drawRow(block, width)
    case 'rule':
      return [drawRule(block.isDashed ?? false, width)]
    case 'gap':
      return [createBitmap(width, GAP_HEIGHT)]
    case 'qrCode':
      return [drawQrCode(block.payload, width)]
  }
}

/** Draws each block on demand, so that a long receipt is drawn between writes to the printer. */
export function* drawBlocks(blocks: readonly ReceiptBlock[], width: number): Generator<Bitmap> {
  for (const block of blocks) yield* drawBlock(block, width)
}
