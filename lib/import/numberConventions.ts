// Decides from the whole file how its ambiguous numbers, such as `1.200`, are read.

import { getMinorUnitDigits } from '../domain/currency'
import { findAmountMultiplier } from './amountShorthand'
import type { CatalogTable } from './catalogTable'
import type { ColumnField } from './columns'
import {
  findDecimalSeparator,
  inferSeparatorFromAmounts,
  type DecimalSeparator,
} from './numberCells'
import { getCellText, type Cell } from './sheet'

/** A separator is null where the file does not show it. */
export type NumberConventions = {
  amountSeparator: DecimalSeparator | null
  quantitySeparator: DecimalSeparator | null
  multipliers: Record<'price' | 'cost', number>
}

function listFilledCells({ rows, mapping }: CatalogTable, fields: ColumnField[]): Cell[] {
  return fields
    .flatMap((field) => mapping[field] ?? [])
    .flatMap((column) => rows.map(({ cells }) => cells[column] ?? ''))
    .filter((cell) => getCellText(cell) !== '')
}

/** Returns the separator if every cell has it before three final digits, as in `50.000`. */
function findFixedSeparator(cells: Cell[], candidates: DecimalSeparator[]) {
  return candidates.find((separator) =>
    cells.every((cell) => getCellText(cell).at(-4) === separator),
  )
}

function findMultiplier({ headers, titles, mapping }: CatalogTable, field: ColumnField): number {
  const [column = -1] = mapping[field] ?? []
  return findAmountMultiplier(headers[column] ?? '', titles)
}

export function findNumberConventions(table: CatalogTable, currency: string): NumberConventions {
  const amountCells = listFilledCells(table, ['price', 'cost'])
  const onHandCells = listFilledCells(table, ['onHand'])
  const digits = getMinorUnitDigits(currency)
  const amountSeparator = findDecimalSeparator(amountCells)
  const impliedSeparator = digits < 3 ? inferSeparatorFromAmounts(amountCells) : null
  const loyverseSeparator =
    table.layout === 'loyverse' ? (findFixedSeparator(onHandCells, ['.', ',']) ?? '.') : null
  return {
    // In a currency without decimals, `38.000` is always thirty-eight thousand.
    amountSeparator: digits === 0 ? null : amountSeparator,
    quantitySeparator:
      findDecimalSeparator(listFilledCells(table, ['onHand', 'lowStockAt'])) ??
      loyverseSeparator ??
      // One mistyped price, such as `38.5` in đồng, must not outweigh the prices that group digits.
      (digits === 0 ? impliedSeparator : null) ??
      amountSeparator ??
      impliedSeparator ??
      findFixedSeparator(onHandCells, ['.']) ??
      null,
    multipliers: { price: findMultiplier(table, 'price'), cost: findMultiplier(table, 'cost') },
  }
}
