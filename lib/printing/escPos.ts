// Encodes bitmaps as ESC/POS commands. No text is sent, so user text cannot become a command.
// @point-of-sale/receipt-printer-encoder is not usable here: it needs the global ImageData.

import { PAPER_DOTS } from '../domain/printerSettings'
import { getRow, type Bitmap } from './bitmap'

const ESC = 0x1b
const GS = 0x1d
const INITIALIZE = [ESC, 0x40]
const PRINT_RASTER = [GS, 0x76, 0x30, 0x00]
const FEED_DOTS = [ESC, 0x4a]
/** Feeds to the cutter and cuts. A printer without a cutter ignores it. */
const FEED_AND_CUT = [GS, 0x56, 0x42, 0x00]

const TEAR_OFF_FEED_DOTS = 96
/** Keeps one command within the 4 KB receive buffer of a small printer. */
const MAX_RASTER_ROWS = 48

/**
 * NUL bytes that complete a raster command which a lost connection cut short. A printer that is
 * not inside a command ignores them.
 */
export function createRasterPadding(): Uint8Array {
  return new Uint8Array((PAPER_DOTS[80] / 8) * MAX_RASTER_ROWS)
}

/** The white columns to the right of the last black dot are not sent. */
function encodeRaster(rows: Uint8Array[]): number[] {
  const bytesPerRow = Math.ceil((Math.max(...rows.map((row) => row.lastIndexOf(1))) + 1) / 8)
  const command = [...PRINT_RASTER, bytesPerRow, 0, rows.length, 0]
  for (const row of rows) {
    for (let left = 0; left < bytesPerRow * 8; left += 8) {
      let byte = 0
      for (let bit = 0; bit < 8; bit += 1) byte = (byte << 1) | (row[left + bit] ?? 0)
      command.push(byte)
    }
  }
  return command
}

function encodeFeed(dotCount: number): number[] {
  return dotCount === 0 ? [] : [...FEED_DOTS, dotCount]
}

/** The white rows above and below the content, at most 255 of each, are fed and not sent. */
function encodeBitmap(bitmap: Bitmap): Uint8Array {
  const firstDotIndex = bitmap.dots.indexOf(1)
  if (firstDotIndex === -1) return Uint8Array.from(encodeFeed(bitmap.height))
  const top = Math.floor(firstDotIndex / bitmap.width)
  const bottom = Math.floor(bitmap.dots.lastIndexOf(1) / bitmap.width) + 1
  const rows = Array.from({ length: bottom - top }, (_, index) => getRow(bitmap, top + index))
  const commands = [encodeFeed(top)]
  for (let index = 0; index < rows.length; index += MAX_RASTER_ROWS) {
    commands.push(encodeRaster(rows.slice(index, index + MAX_RASTER_ROWS)))
  }
  commands.push(encodeFeed(bitmap.height - bottom))
  return Uint8Array.from(commands.flat())
}

/** Yields the bytes of one print job, one bitmap at a time. */
export function* encodePrintJob(bitmaps: Iterable<Bitmap>): Generator<Uint8Array> {
  yield Uint8Array.from(INITIALIZE)
  for (const bitmap of bitmaps) yield encodeBitmap(bitmap)
  yield Uint8Array.from([...encodeFeed(TEAR_OFF_FEED_DOTS), ...FEED_AND_CUT])
}
