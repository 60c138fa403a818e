// Changes the printer settings of this device. They queue no SyncOp.

import {
  lastAutoPrintedIdKey,
  printerSettingsKey,
  readPrinterSettings,
} from '../database/queries/printerSettings'
import type { PrinterSettings } from '../domain/printerSettings'
import type { CommandContext } from './context'

export function updatePrinterSettings(
  { database }: CommandContext,
  changes: Partial<PrinterSettings>,
): Promise<void> {
  return database.commit(async (transaction) => {
    transaction.set(printerSettingsKey, { ...(await readPrinterSettings(transaction)), ...changes })
  })
}

/** Resolves to whether the sale `invoiceId` is to be printed now. A repeated call resolves to false. */
export function claimAutomaticPrint(
  { database }: CommandContext,
  invoiceId: string,
): Promise<boolean> {
  return database.commit(async (transaction) => {
    const { printer, printsAfterSale } = await readPrinterSettings(transaction)
    if (!printer || !printsAfterSale) return false
    if ((await transaction.get(lastAutoPrintedIdKey)) === invoiceId) return false
    transaction.set(lastAutoPrintedIdKey, invoiceId)
    return true
  })
}
