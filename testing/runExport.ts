// Exports a report or a book from a test store, in English.

import { readStore } from '../lib/database/queries/store'
import { getPeriod } from '../lib/domain/period'
import { exportDocument } from '../lib/export/exportDocument'
import { createI18n } from '../lib/i18n/createI18n'
import { createFormatter } from '../lib/i18n/formatter'
import { loadWorkbook } from './exportedWorkbook'
import { TEST_TODAY } from './factories'
import { createMockDevice } from './mockServices'

/** `request` overrides the default: the report workbook of the current month. */
export async function runExport(context, request = {}, onProgress = jest.fn()) {
  const { files } = createMockDevice()
  const formatter = createFormatter('en', await context.database.read(readStore))
  const { name } = await exportDocument(
    { ...context, files, onProgress, formatter, t: createI18n('en').t },
    { documentType: 'report', format: 'xlsx', period: getPeriod('month', TEST_TODAY), ...request },
  )
  return { name, bytes: files.saveExport.mock.calls[0][1], onProgress }
}

export async function exportWorkbook(context, request, onProgress) {
  return loadWorkbook((await runExport(context, request, onProgress)).bytes)
}

export async function exportHtml(context, request) {
  return (await runExport(context, { ...request, format: 'pdf' })).bytes.toString()
}

/** Returns the text of each table row's non-empty cells. */
export function listHtmlRows(markup) {
  return [...markup.matchAll(/<tr[^>]*>(.*?)<\/tr>/gs)].map(([, row]) =>
    row
      .split(/<[^>]+>/)
      .map((text) => text.trim())
      .filter(Boolean),
  )
}
