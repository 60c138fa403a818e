// A table of an exported report, which the PDF and the workbook each render in their own way.

import type { TFunction } from 'i18next'
import type { Formatter } from '../../i18n/formatter'

/** `longText` wraps, `money` is in minor units, `date` is a business date and `time` is `HH:mm`. */
export type ColumnType = 'text' | 'longText' | 'money' | 'count' | 'percent' | 'date' | 'time'
/** `width` is in characters. */
export type Column = { header: string; type: ColumnType; width: number }
export type Cell = string | number | null
export type TableRow = { cells: Cell[]; style?: 'total' | 'void' }
export type Table = { title: string; columns: Column[]; rows: TableRow[]; notes?: string[] }

export type ReportTables = {
  taxSummary: Table
  /** Null unless the period is a quarter for which a household business files. */
  declaration: Table | null
  salesLog: Table
  expenses: Table
}

export type Locale = { t: TFunction; formatter: Formatter }

/** `fraction` is from 0 to 1. Awaiting it lets the UI draw. */
export type ReportProgress = (fraction: number) => Promise<void>

export function isNumericColumn({ type }: Column): boolean {
  return type === 'money' || type === 'count' || type === 'percent'
}
