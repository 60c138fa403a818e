// Rasterises Inter with Chromium and writes the glyph atlas that receipts are drawn from.

import { chromium } from '@playwright/test'
import { copyFile, readFile, writeFile } from 'node:fs/promises'
import { format } from 'prettier'

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts/inter'
const OUTPUT_DIRECTORY = 'lib/printing/font'

/** Sizes are in printer dots, 8 to the millimetre. `baseline` leaves room for stacked accents. */
const FONTS = {
  regular: { file: '500Medium/Inter_500Medium.ttf', size: 23, baseline: 25, lineHeight: 32 },
  bold: { file: '700Bold/Inter_700Bold.ttf', size: 23, baseline: 25, lineHeight: 32 },
  large: { file: '700Bold/Inter_700Bold.ttf', size: 31, baseline: 34, lineHeight: 43 },
}

const CODE_POINT_RANGES = [
  [0x0020, 0x007e], // ASCII
  [0x00a0, 0x00ac], // Latin-1, up to the soft hyphen
  [0x00ae, 0x0148], // Latin-1 and Latin Extended-A, up to the deprecated U+0149
  [0x014a, 0x017e],
  [0x01a0, 0x01a1], // Ơ ơ
  [0x01af, 0x01b0], // Ư ư
  [0x0400, 0x045f], // Cyrillic
  [0x1ea0, 0x1ef9], // Vietnamese
]
const SYMBOLS = '–—‘’“”•…−€₫₹₩₪₱₦₴₺₽฿№™'

function listCharacters() {
  const codePoints = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  )
  return [...String.fromCodePoint(...codePoints), ...SYMBOLS]
}

/** Runs in the page. Returns `[character, advance, dots]`; each dot is `[x, y]` from the pen position. */
async function rasterizeCharacters({ fontBase64, size, baseline, lineHeight, characters }) {
  const source = `url(data:font/ttf;base64,${fontBase64})`
  const tabularDigits = { unicodeRange: 'U+30-39', featureSettings: '"tnum"' }
  document.fonts.add(await new FontFace('Atlas', source).load())
  document.fonts.add(await new FontFace('Atlas', source, tabularDigits).load())
  const width = size * 3
  const context = new OffscreenCanvas(width, lineHeight).getContext('2d')
  context.font = `${size}px Atlas`
  return characters.map((character) => {
    context.clearRect(0, 0, width, lineHeight)
    context.fillText(character, size, baseline)
    const { data } = context.getImageData(0, 0, width, lineHeight)
    const dots = []
    for (let index = 0; index < width * lineHeight; index += 1) {
      if (data[index * 4 + 3] >= 128) dots.push([(index % width) - size, Math.floor(index / width)])
    }
    return [character, Math.round(context.measureText(character).width), dots]
  })
}

/** Returns a `Glyph` of lib/printing/font/glyphs.ts. */
function packGlyph(advance, dots) {
  if (dots.length === 0) return [advance, 0, 0, 0, '']
  const columns = dots.map(([x]) => x)
  const left = Math.min(...columns)
  const width = Math.max(...columns) - left + 1
  const top = dots[0][1]
  const height = dots.at(-1)[1] - top + 1
  const bits = Buffer.alloc(Math.ceil((width * height) / 8))
  for (const [x, y] of dots) {
    const index = (y - top) * width + x - left
    bits[index >> 3] |= 0x80 >> (index & 7)
  }
  return [advance, left, top, width, bits.toString('base64')]
}

async function buildFont(browser, { file, ...metrics }) {
  const page = await browser.newPage()
  const rasterized = await page.evaluate(rasterizeCharacters, {
    ...metrics,
    fontBase64: await readFile(`${FONT_DIRECTORY}/${file}`, 'base64'),
    characters: listCharacters(),
  })
  const glyphs = rasterized.map(([character, advance, dots]) => [
    character,
    packGlyph(advance, dots),
  ])
  return { lineHeight: metrics.lineHeight, glyphs: Object.fromEntries(glyphs) }
}

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
})
const atlas = {}
for (const [name, font] of Object.entries(FONTS)) atlas[name] = await buildFont(browser, font)
await browser.close()

const atlasText = await format(JSON.stringify(atlas), { parser: 'json', printWidth: 100 })
await writeFile(`${OUTPUT_DIRECTORY}/atlas.json`, atlasText)
await copyFile(`${FONT_DIRECTORY}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/OFL.txt`)
