import { paginateRows } from './pagination'

/** Each row is its own line count. */
const countLines = (row) => row

test('fills the first page and later pages to their own capacities', () => {
  expect(paginateRows([1, 1, 1, 2, 1], countLines, { firstPage: 2, laterPages: 3 })).toEqual([
    [1, 1],
    [1, 2],
    [1],
  ])
})

test('moves the last row to a new page when the footer does not fit', () => {
  const capacity = { firstPage: 3, laterPages: 3, lastPageFooter: 2 }
  expect(paginateRows([1, 1], countLines, capacity)).toEqual([[1], [1]])
})

test('emits no empty page before a row that is taller than a page', () => {
  expect(paginateRows([9], countLines, { firstPage: 3, laterPages: 3 })).toEqual([[9]])
})
