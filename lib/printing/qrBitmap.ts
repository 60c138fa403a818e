// Draws a QR code as a bitmap.

import { create } from 'qrcode'
import { createBitmap, fillRectangle, type Bitmap } from './bitmap'

/** Returns the code without its quiet zone. Each module is a square of `moduleSize` dots. */
export function createQrBitmap(payload: string, moduleSize: number): Bitmap {
  const { modules } = create(payload, { errorCorrectionLevel: 'M' })
  const bitmap = createBitmap(modules.size * moduleSize, modules.size * moduleSize)
  const square = { width: moduleSize, height: moduleSize }
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) {
        fillRectangle(bitmap, { left: column * moduleSize, top: row * moduleSize, ...square })
      }
    }
  }
  return bitmap
}
