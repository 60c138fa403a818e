// Saves a report or a household book as a PDF or an Excel file.

import type { CommandContext } from '../commands/context'
import { assertHistoryComplete, assertOwnerRole } from '../commands/guards'
import { readReport } from '../database/queries/reports'
import type { Files, SavedFile } from '../device/types'
import type { BookForm } from '../domain/householdStatement'
import { getPeriodCode, type Period } from '../domain/period'
import type { Store } from '../domain/store'
import { yieldToEventLoop } from '../yieldToEventLoop'
import { buildBook } from './book/book'
import { renderBookHtml } from './book/bookHtml'
import { renderBookWorkbook } from './book/bookWorkbook'
import { buildFileName } from './fileName'
import { readReportRecords } from './report/readReportRecords'
import { renderReportHtml } from './report/reportHtml'
import { buildReportTables } from './report/reportTables'
import { renderReportWorkbook } from './report/reportWorkbook'
import type { Locale, ReportProgress } from './report/table'

export const EXPORT_FORMATS = ['pdf', 'xlsx'] as const

export type ExportFormat = (typeof EXPORT_FORMATS)[number]
export type DocumentType = 'report' | BookForm
/** A book needs a quarter or a year that has a household tax statement. */
export type ExportRequest = { documentType: DocumentType; format: ExportFormat; period: Period }

export type ExportContext = CommandContext &
  Locale & {
    files: Pick<Files, 'renderPdf' | 'saveExport'>
    /** `fraction` is from 0 to 1. */
    onProgress: (fraction: number) => void
  }

type RenderedDocument = { store: Store; bytes: Uint8Array }

/** The progress at the end of a report's first three stages. Writing the file takes the rest. */
const PROGRESS_AFTER_READING = 0.3
const PROGRESS_AFTER_ROWS = 0.5
const PROGRESS_AFTER_LAYOUT = 0.8

function createStageProgress(context: ExportContext, start: number, end: number): ReportProgress {
  return (fraction) => {
    context.onProgress(start + fraction * (end - start))
    return yieldToEventLoop()
  }
}

async function renderReport(
  context: ExportContext,
  { period, format }: ExportRequest,
): Promise<RenderedDocument> {
  const reportReading = createStageProgress(context, 0, PROGRESS_AFTER_READING)
  const reportRows = createStageProgress(context, PROGRESS_AFTER_READING, PROGRESS_AFTER_ROWS)
  const reportLayout = createStageProgress(context, PROGRESS_AFTER_ROWS, PROGRESS_AFTER_LAYOUT)
  const records = await readReportRecords(context.database, period, reportReading)
  const tables = await buildReportTables(records, context, reportRows)
  const { report } = records
  const bytes =
    format === 'pdf'
      ? await context.files.renderPdf(await renderReportHtml(report, tables, context, reportLayout))
      : await renderReportWorkbook(report, tables, context, reportLayout)
  return { store: report.store, bytes }
}

async function renderBook(
  context: ExportContext,
  form: BookForm,
  { period, format }: ExportRequest,
): Promise<RenderedDocument> {
  const report = await context.database.read((reader) => readReport(reader, period))
  const book = buildBook(form, report)
  context.onProgress(PROGRESS_AFTER_READING)
  await yieldToEventLoop()
  const bytes =
    format === 'pdf'
      ? await context.files.renderPdf(renderBookHtml(book))
      : await renderBookWorkbook(book)
  return { store: report.store, bytes }
}

/** Replaces an earlier export of the same document, period and format. */
export async function exportDocument(
  context: ExportContext,
  request: ExportRequest,
): Promise<SavedFile> {
  const { documentType, period, format } = request
  assertOwnerRole(context, 'exportDocument')
  await context.database.read((reader) => assertHistoryComplete(reader, 'exportDocument'))
  const { store, bytes } =
    documentType === 'report'
      ? await renderReport(context, request)
      : await renderBook(context, documentType, request)
  const fileName = buildFileName([documentType, getPeriodCode(period), store.name], format)
  return context.files.saveExport(fileName, bytes)
}
