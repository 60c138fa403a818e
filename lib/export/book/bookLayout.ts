// The columns and header rows of each book, shared by its PDF and its workbook.

import type { BookForm } from '../../domain/householdStatement'

/** `width` is in characters. Entries are per day, so `documentNumber` stays empty. */
export type BookColumn = {
  field: 'documentNumber' | 'date' | 'description' | 'amount'
  letter: string
  width: number
}

/** `column` is the index of the cell's first column. */
type HeaderCell = { text: string; column: number; columnSpan?: number; rowSpan?: number }

export type BookLayout = { columns: BookColumn[]; headerRows: HeaderCell[][] }

export const DESCRIPTION_WIDTH = 48

export const BOOK_LAYOUTS: Record<BookForm, BookLayout> = {
  'S1a-HKD': {
    columns: [
      { field: 'date', letter: 'A', width: 17 },
      { field: 'description', letter: 'B', width: DESCRIPTION_WIDTH },
      { field: 'amount', letter: '1', width: 34 },
    ],
    headerRows: [
      [
        { text: 'Ngày tháng', column: 0 },
        { text: 'Diễn giải', column: 1 },
        { text: 'Số tiền', column: 2 },
      ],
    ],
  },
  'S2a-HKD': {
    columns: [
      { field: 'documentNumber', letter: 'A', width: 10 },
      { field: 'date', letter: 'B', width: 14 },
      { field: 'description', letter: 'C', width: DESCRIPTION_WIDTH },
      { field: 'amount', letter: '1', width: 34 },
    ],
    headerRows: [
      [
        { text: 'Chứng từ', column: 0, columnSpan: 2 },
        { text: 'Diễn giải', column: 2, rowSpan: 2 },
        { text: 'Số tiền', column: 3, rowSpan: 2 },
      ],
      [
        { text: 'Số hiệu', column: 0 },
        { text: 'Ngày, tháng', column: 1 },
      ],
    ],
  },
}
