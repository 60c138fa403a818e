// Interprets ESC/POS bytes as a thermal printer does, for the commands that the app sends.

import { createBitmap, setDot, type Bitmap } from '../../lib/printing/bitmap'

const NUL = 0x00
const NARROW_PAPER_DOTS = 384
const WIDE_PAPER_DOTS = 576
const RASTER_HEADER_LENGTH = 8

type Raster = { top: number; bytesPerRow: number; data: Uint8Array }

function drawRasters(rasters: Raster[], height: number): Bitmap {
  const isWide = rasters.some(({ bytesPerRow }) => bytesPerRow * 8 > NARROW_PAPER_DOTS)
  const paper = createBitmap(isWide ? WIDE_PAPER_DOTS : NARROW_PAPER_DOTS, height)
  for (const { top, bytesPerRow, data } of rasters) {
    data.forEach((byte, index) => {
      const left = (index % bytesPerRow) * 8
      const y = top + Math.floor(index / bytesPerRow)
      for (let bit = 0; bit < 8; bit += 1) {
        if (byte & (0x80 >> bit)) setDot(paper, left + bit, y)
      }
    })
  }
  return paper
}

/** Returns the printed paper. `bytes` may end inside a command. Throws on an unknown command. */
export function decodeEscPos(bytes: Uint8Array): Bitmap {
  const readUint16 = (index: number) => (bytes[index] ?? 0) + (bytes[index + 1] ?? 0) * 256
  const rasters: Raster[] = []
  let height = 0
  let offset = 0
  while (offset + 1 < bytes.length) {
    const command = String.fromCharCode(...bytes.subarray(offset, offset + 2))
    if (bytes[offset] === NUL) {
      offset += 1
    } else if (command === '\x1b@') {
      offset += 2
    } else if (command === '\x1bJ') {
      height += bytes[offset + 2] ?? 0
      offset += 3
    } else if (command === '\x1dV') {
      offset += 4
    } else if (command === '\x1dv') {
      const bytesPerRow = readUint16(offset + 4)
      const rowCount = readUint16(offset + 6)
      const dataOffset = offset + RASTER_HEADER_LENGTH
      offset = dataOffset + bytesPerRow * rowCount
      rasters.push({ top: height, bytesPerRow, data: bytes.subarray(dataOffset, offset) })
      height += rowCount
    } else {
      throw new Error(`unknown ESC/POS command ${JSON.stringify(command)} at offset ${offset}`)
    }
  }
  return drawRasters(rasters, height)
}
