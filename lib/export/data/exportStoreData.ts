// Saves the store's products, customers and one year of records as .xlsx files.

import type { TFunction } from 'i18next'
import type { CommandContext } from '../../commands/context'
import { assertHistoryComplete, assertOwnerRole } from '../../commands/guards'
import { StorageWriteError } from '../../database/database'
import { readCustomerNames, readCustomers } from '../../database/queries/customers'
import { readProductsById, readRecordMonths } from '../../database/queries/dataExport'
import {
  readActiveProducts,
  readArchivedProducts,
  readStockLevels,
} from '../../database/queries/products'
import { readStore } from '../../database/queries/store'
import type { Reader } from '../../database/transaction'
import type { Files, SavedFile } from '../../device/types'
import { getYear } from '../../domain/businessDate'
import type { Formatter } from '../../i18n/formatter'
import { buildFileName } from '../fileName'
import { RECORD_SHEET_IDS, writeMonthRecords } from './monthRecords'
import { defineSheets } from './sheetDefinitions'
import { buildCustomerRow, buildProductRow, readLabels } from './sheetRows'
import { WorkbookWriter } from './workbookWriter'

/** A file ends with the month in which it reaches this size, which bounds memory and keeps it mailable. */
const ROWS_PER_FILE = 150_000

export type DataExportOptions = {
  year: number
  t: TFunction
  formatter: Formatter
  files: Pick<Files, 'saveExport'>
  rowsPerFile?: number
  onProgress?: (fraction: number) => void
  /** Rejects the export at the end of the day being written. */
  signal?: AbortSignal
}

async function readExportSource(reader: Reader) {
  await assertHistoryComplete(reader, 'exportStoreData')
  return {
    store: await readStore(reader),
    catalog: [...(await readActiveProducts(reader)), ...(await readArchivedProducts(reader))],
    getStock: await readStockLevels(reader),
    customers: await readCustomers(reader),
    products: await readProductsById(reader),
    customerNames: await readCustomerNames(reader),
    recordMonths: await readRecordMonths(reader),
  }
}

export async function exportStoreData(
  commandContext: CommandContext,
  { year, t, formatter, files, rowsPerFile = ROWS_PER_FILE, onProgress, signal }: DataExportOptions,
): Promise<SavedFile[]> {
  assertOwnerRole(commandContext, 'exportStoreData')
  const { database } = commandContext
  const { store, catalog, getStock, customers, products, customerNames, recordMonths } =
    await database.read(readExportSource)
  const context = {
    labels: readLabels(t),
    formatTime: formatter.formatTime,
    products,
    customerNames,
  }
  const savedFiles: SavedFile[] = []
  const saveFile = async (nameParts: string[], bytes: Uint8Array) => {
    const fileName = buildFileName([...nameParts, store.name], 'xlsx')
    const file = await files.saveExport(fileName, bytes).catch((cause: unknown) => {
      throw new StorageWriteError(cause)
    })
    savedFiles.push(file)
  }

  const productWorkbook = new WorkbookWriter(defineSheets(t, ['products']), store.currency)
  await productWorkbook.addRows(
    'products',
    catalog.map(({ product }) =>
      buildProductRow(context, product, getStock(product.id).onHandThousandths),
    ),
  )
  await saveFile(['products'], await productWorkbook.finish())

  const customerWorkbook = new WorkbookWriter(defineSheets(t, ['customers']), store.currency)
  await customerWorkbook.addRows('customers', customers.map(buildCustomerRow))
  await saveFile(['customers'], await customerWorkbook.finish())

  const months = recordMonths.filter((month) => getYear(month) === year)
  const createWorkbook = () => new WorkbookWriter(defineSheets(t, RECORD_SHEET_IDS), store.currency)
  let workbook = createWorkbook()
  let partNumber = 1
  for (const [index, month] of months.entries()) {
    if (workbook.rowCount >= rowsPerFile) {
      await saveFile(['records', `${year}-part${partNumber}`], await workbook.finish())
      workbook = createWorkbook()
      partNumber += 1
    }
    const reportProgress = (monthFraction: number) => {
      if (signal?.aborted) throw new Error(`export of ${year} was aborted in ${month}`)
      onProgress?.((index + monthFraction) / months.length)
    }
    await writeMonthRecords(workbook, { database, context, month, onProgress: reportProgress })
  }
  await saveFile(
    ['records', partNumber === 1 ? `${year}` : `${year}-part${partNumber}`],
    await workbook.finish(),
  )
  return savedFiles
}
