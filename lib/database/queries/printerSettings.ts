// Reads the printer settings of this device.

import type { PrinterSettings } from '../../domain/printerSettings'
import { defineKey } from '../storage'
import type { Reader } from '../transaction'

export const printerSettingsKey = defineKey<PrinterSettings>('printerSettings', () => ({
  printer: null,
  paperMm: 58,
  printsAfterSale: false,
}))
export const lastAutoPrintedIdKey = defineKey<string | null>('lastAutoPrintedId', () => null)

export function readPrinterSettings(reader: Reader): Promise<PrinterSettings> {
  return reader.get(printerSettingsKey)
}
