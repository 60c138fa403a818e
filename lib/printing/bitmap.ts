// Monochrome images, the form in which receipts are printed.

/** `dots` has one byte per dot, row by row: 1 is black and 0 is white. */
export type Bitmap = { width: number; height: number; dots: Uint8Array }

export function createBitmap(width: number, height: number): Bitmap {
  return { width, height, dots: new Uint8Array(width * height) }
}

/** Blackens the dot at (`x`, `y`). Coordinates outside `bitmap` are clipped. */
export function setDot(bitmap: Bitmap, x: number, y: number): void {
  if (x >= 0 && x < bitmap.width && y >= 0 && y < bitmap.height) {
    bitmap.dots[y * bitmap.width + x] = 1
  }
}

export function fillRectangle(
  bitmap: Bitmap,
  { left, top, width, height }: { left: number; top: number; width: number; height: number },
): void {
  for (let y = top; y < top + height; y += 1) {
    for (let x = left; x < left + width; x += 1) setDot(bitmap, x, y)
  }
}

export function getRow({ width, dots }: Bitmap, y: number): Uint8Array {
  return dots.subarray(y * width, (y + 1) * width)
}

/** Returns SVG path data with one rectangle for each horizontal run of black dots. */
export function toSvgPathData(bitmap: Bitmap): string {
  let pathData = ''
  for (let y = 0; y < bitmap.height; y += 1) {
    for (const run of getRow(bitmap, y).join('').matchAll(/1+/g)) {
      pathData += `M${run.index} ${y}h${run[0].length}v1H${run.index}z`
    }
  }
  return pathData
}
