// Operates the stand-in printer and reads its paper.

import { expect, type Locator } from '@playwright/test'
import type { TFunction } from 'i18next'
import jsQR from 'jsqr'
import type { Bitmap } from '../../lib/printing/bitmap'
import type { TestDevice } from './testDevice'

type PrinterSwitch = 'Bluetooth on' | 'Bluetooth permission' | 'Printer on'

export async function togglePrinterSwitch(device: TestDevice, name: PrinterSwitch): Promise<void> {
  await device.openDevPanel()
  await device.page.getByRole('switch', { name }).last().click()
  await device.closeDevPanel()
}

/** Starts on Printer Settings, with no printer saved. */
export async function pickPrinter({ page }: TestDevice, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('printing.scan.start') }).click()
  await page.getByRole('button', { name: /PT-210/ }).click()
  await expect(page.getByText(t('printing.settings.savedOnDevice'))).toBeVisible()
}

/** Returns the dots of the latest receipt on the dev panel. */
export async function readLatestReceipt(device: TestDevice): Promise<Bitmap> {
  await device.openDevPanel()
  const paper = device.page.getByRole('img', { name: 'Printed receipt' }).first().locator('svg')
  const { width, height, dots } = await paper.evaluate((svg: SVGSVGElement) => {
    const size = svg.viewBox.baseVal
    const context = new OffscreenCanvas(size.width, size.height).getContext('2d')
    context.fill(new Path2D(svg.querySelector('path').getAttribute('d')))
    const { data } = context.getImageData(0, 0, size.width, size.height)
    const alphas = data.filter((_, index) => index % 4 === 3)
    return { width: size.width, height: size.height, dots: [...alphas].map(Math.sign).join('') }
  })
  await device.closeDevPanel()
  return { width, height, dots: Uint8Array.from(dots, Number) }
}

/** Decodes the QR code in a screenshot of `element`. */
export async function scanQrCode(element: Locator): Promise<string | undefined> {
  const screenshot = await element.screenshot()
  const { width, height, data } = await element.evaluate(
    async (_, pngBytes) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(pngBytes)]))
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')
      context.drawImage(image, 0, 0)
      const pixels = context.getImageData(0, 0, image.width, image.height).data
      return { width: image.width, height: image.height, data: new Uint8Array(pixels.buffer) }
    },
    [...screenshot],
  )
  return jsQR(new Uint8ClampedArray(data), width, height)?.data
}
