// Rasterises Noto Sans with Chromium and writes the glyph atlas that receipts are drawn from.
// Inter, the app's font, is not used: its Vietnamese tone marks look alike at 203 dpi.

import { chromium, type Browser } from '@playwright/test'
import { copyFile, readFile, writeFile } from 'node:fs/promises'
import { format } from 'prettier'
import { findChromium } from '../e2e/support/chromium'
import type { Glyph } from '../lib/printing/font/glyphs'

type FontSpec = { file: string; size: number; baseline: number; lineHeight: number }
/** `x` is measured from the pen position and `y` from the top of the line. */
type Dot = { x: number; y: number }
type RasterizedCharacter = { character: string; advance: number; dots: Dot[] }

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts/noto-sans'
const OUTPUT_DIRECTORY = 'lib/printing/font'

/** Sizes are in printer dots, 8 to the millimetre. `baseline` leaves room for stacked accents. */
const FONTS: Record<string, FontSpec> = {
  regular: { file: '400Regular/NotoSans_400Regular.ttf', size: 24, baseline: 26, lineHeight: 33 },
  bold: { file: '600SemiBold/NotoSans_600SemiBold.ttf', size: 24, baseline: 26, lineHeight: 33 },
  large: { file: '700Bold/NotoSans_700Bold.ttf', size: 31, baseline: 34, lineHeight: 43 },
}

const CODE_POINT_RANGES = [
  [0x0020, 0x007e], // ASCII
  [0x00a0, 0x00ac], // Latin-1, up to the soft hyphen
  [0x00ae, 0x017f], // Latin-1 and Latin Extended-A
  [0x01a0, 0x01a1], // Ơ ơ
  [0x01af, 0x01b0], // Ư ư
  [0x0391, 0x03a1], // Greek
  [0x03a3, 0x03ce],
  [0x0400, 0x045f], // Cyrillic
  [0x1ea0, 0x1ef9], // Vietnamese
] as const
const SYMBOLS = '–—‘’“”•…−€₫₹₩₪₱₦₴₺₽№™'

function listCharacters(): string[] {
  const codePoints = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  )
  return [...String.fromCodePoint(...codePoints), ...SYMBOLS]
}

/** Runs in the page. A dot is black when the glyph covers at least half of it. */
async function rasterizeCharacters(
  input: FontSpec & { fontBase64: string; characters: string[] },
): Promise<RasterizedCharacter[]> {
  const { fontBase64, characters, size, baseline, lineHeight } = input
  document.fonts.add(await new FontFace('Atlas', `url(data:font/ttf;base64,${fontBase64})`).load())
  const width = size * 3
  const context = new OffscreenCanvas(width, lineHeight).getContext('2d')
  if (!context) throw new Error('OffscreenCanvas has no 2d context')
  context.font = `${size}px Atlas`
  return characters.map((character) => {
    context.clearRect(0, 0, width, lineHeight)
    context.fillText(character, size, baseline)
    const { data } = context.getImageData(0, 0, width, lineHeight)
    const alphas = [...data].filter((_, index) => index % 4 === 3)
    const dots = alphas.flatMap((alpha, index) =>
      alpha < 128 ? [] : { x: (index % width) - size, y: Math.floor(index / width) },
    )
    return { character, advance: Math.round(context.measureText(character).width), dots }
  })
}

function packGlyph({ advance, dots }: RasterizedCharacter): Glyph {
  if (dots.length === 0) return [advance, 0, 0, 0, '']
  const left = Math.min(...dots.map(({ x }) => x))
  const top = Math.min(...dots.map(({ y }) => y))
  const width = Math.max(...dots.map(({ x }) => x)) - left + 1
  const indexes = dots.map(({ x, y }) => (y - top) * width + x - left)
  const bits = Buffer.alloc((Math.max(...indexes) >> 3) + 1)
  for (const index of indexes) bits[index >> 3] = bits.readUint8(index >> 3) | (0x80 >> (index & 7))
  return [advance, left, top, width, bits.toString('base64')]
}

async function buildFont(browser: Browser, spec: FontSpec) {
  const page = await browser.newPage()
  const results = await page.evaluate(rasterizeCharacters, {
    ...spec,
    fontBase64: await readFile(`${FONT_DIRECTORY}/${spec.file}`, 'base64'),
    characters: listCharacters(),
  })
  const glyphs = Object.fromEntries(results.map((result) => [result.character, packGlyph(result)]))
  return { lineHeight: spec.lineHeight, glyphs }
}

async function writeAtlas(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const atlas: Record<string, unknown> = {}
  for (const [name, spec] of Object.entries(FONTS)) atlas[name] = await buildFont(browser, spec)
  await browser.close()

  const atlasText = await format(JSON.stringify(atlas), { parser: 'json', printWidth: 100 })
  await writeFile(`${OUTPUT_DIRECTORY}/atlas.json`, atlasText)
  await copyFile(`${FONT_DIRECTORY}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/OFL.txt`)
}

void writeAtlas()
