// Splits a long table into one table for each page, because iOS prints a `thead` only once.

/** Heights are counted in rows of one text line. */
type PageCapacity = { firstPage: number; laterPages: number; lastPageFooter?: number }

/** Estimates the lines that `text` fills in a column that is `width` characters wide. */
export function countTextLines(text: string, width: number): number {
  return Math.max(1, Math.ceil(text.length / width))
}

/** Returns at least one page. The last row moves to a new page if the footer does not fit. */
export function paginateRows<Row>(
  rows: readonly Row[],
  countLines: (row: Row) => number,
  { firstPage, laterPages, lastPageFooter = 0 }: PageCapacity,
): Row[][] {
  let page: Row[] = []
  const pages = [page]
  let freeLineCount = firstPage
  for (const [index, row] of rows.entries()) {
    const lineCount = countLines(row) + (index === rows.length - 1 ? lastPageFooter : 0)
    if (lineCount > freeLineCount && page.length > 0) {
      page = []
      pages.push(page)
      freeLineCount = laterPages
    }
    page.push(row)
    freeLineCount -= lineCount
  }
  return pages
}
