import { printOnPaper } from '../../testing/printedPaper'
import { createBitmap, setDot } from './bitmap'
import { createRasterPadding, encodePrintJob } from './escPos'

test('encodes a bitmap as a raster between feeds, then cuts', () => {
  const bitmap = createBitmap(384, 6)
  setDot(bitmap, 0, 2)
  setDot(bitmap, 9, 2)
  expect([...Buffer.concat([...encodePrintJob([bitmap])])]).toEqual(
    [
      [0x1b, 0x40],
      [0x1b, 0x4a, 2],
      [0x1d, 0x76, 0x30, 0, 2, 0, 1, 0, 0b1000_0000, 0b0100_0000],
      [0x1b, 0x4a, 3],
      [0x1b, 0x4a, 96],
      [0x1d, 0x56, 0x42, 0],
    ].flat(),
  )
})

test('prints the next job whole after padding a raster that was cut short', () => {
  const blackBitmap = createBitmap(576, 100)
  blackBitmap.dots.fill(1)
  const job = Buffer.concat([...encodePrintJob([blackBitmap])])
  const firstRasterDataOffset = 10
  const paper = printOnPaper([job.subarray(0, firstRasterDataOffset), createRasterPadding(), job])
  expect(paper.dots.filter(Boolean).length).toBe(blackBitmap.dots.length)
})
