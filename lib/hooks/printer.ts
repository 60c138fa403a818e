// Reads the printer settings and prints. A job goes on after its screen has closed.

import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { readPrinterSettings } from '../database/queries/printerSettings'
import type { PaperWidth } from '../domain/printerSettings'
import type { InvoiceView } from '../domain/receivables'
import { PrintError } from '../printing/printError'
import { getPrintQueue } from '../printing/printQueue'
import type * as Receipt from '../printing/receipt'
import { useDevice } from '../services'
import { useLoadInvoiceDocument } from './invoiceDocument'
import { useStore, useStoreSession } from './storeSession'
import { useDatabaseQuery } from './useDatabaseQuery'

type EncodeJob = (paperMm: PaperWidth) => Promise<Iterable<Uint8Array>>

/** Evaluates the glyph atlas at the first print and not at start-up. */
function loadReceiptModule(): typeof Receipt {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('../printing/receipt') as typeof Receipt
}

export function usePrinterSettings() {
  return useDatabaseQuery(['printerSettings'], readPrinterSettings)
}

function useRunPrintJob(): (id: string, encodeJob: EncodeJob) => Promise<void> {
  const { database } = useStoreSession()
  const { printers } = useDevice()
  return async (id, encodeJob) => {
    const availability = await printers.requestAvailability()
    if (availability !== 'ready') throw new PrintError(availability)
    const { printer, paperMm } = await database.read(readPrinterSettings)
    if (!printer) throw new PrintError('noPrinter')
    const data = await encodeJob(paperMm)
    await getPrintQueue(printers).printJob({ id, deviceId: printer.deviceId, data })
  }
}

export function usePrintReceipt() {
  const runPrintJob = useRunPrintJob()
  const loadInvoiceDocument = useLoadInvoiceDocument()
  return useMutation({
    mutationFn: (view: InvoiceView) =>
      runPrintJob(view.invoice.id, async (paperMm) =>
        loadReceiptModule().encodeReceipt(await loadInvoiceDocument(view), paperMm),
      ),
  })
}

export function usePrintTestPage() {
  const { t } = useTranslation()
  const { name } = useStore()
  const runPrintJob = useRunPrintJob()
  return useMutation({
    mutationFn: () =>
      runPrintJob('testPage', async (paperMm) =>
        loadReceiptModule().encodeTestPage(t, name, paperMm),
      ),
  })
}
