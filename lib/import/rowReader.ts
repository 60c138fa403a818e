// Reads the typed values of one row. An empty cell gives undefined, and a faulty one a RowError.

import { MAX_AMOUNT, MAX_QTY_THOUSANDTHS } from '../domain/limits'
import { toHeaderKey, type ColumnField, type ColumnMapping } from './columns'
import { isAmbiguousNumber, parseAmountCell, parseQuantityCell } from './numberCells'
import type { NumberConventions } from './numberConventions'
import { RowError, type RejectionReason } from './rowRejection'
import { getCellText, type Cell } from './sheet'

export type RowFormat = NumberConventions & {
  mapping: ColumnMapping
  currency: string
  /** True for the app's own export, whose text is not tidied. */
  isVerbatim: boolean
}

/** What people and spreadsheets write in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^(?:[-–—]+|#?n\/?a|null|none|nan)$/i
const MISSING_CODE_PATTERN = /^(?:0|không(?: có)?|chưa có)$/i
/** A product has one barcode, so the first of a list is kept. */
const BARCODE_LIST_PATTERN = /^(\d{8,14})(?: ?[,;|/] ?\d{8,14})+$/
const SCIENTIFIC_PATTERN = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i
/** A spreadsheet keeps 15 digits, and a code saved once as `8.93E+12` ends in zeros. */
const ROUNDED_CODE_PATTERN = /^\d{16,}$|^(?=\d{12})[1-9]\d{0,5}0+$/
/** A number format has grouped the digits, or they were copied as printed under the bars. */
const GROUPED_CODE_PATTERN = /^\d{1,3}(?:[.,']\d{3}){2,}$|^\d+(?: \d+)+$/
const UPC_LENGTH = 12

function hasValidCheckDigit(code: string): boolean {
  const digits = [...code].reverse().map(Number)
  return digits.reduce((sum, digit, index) => sum + digit * (index % 2 ? 3 : 1), 0) % 10 === 0
}

export class RowReader {
  constructor(
    private readonly cells: readonly Cell[],
    private readonly format: RowFormat,
  ) {}

  /** Returns the text of each filled column of `field`. */
  readTexts(field: ColumnField): string[] {
    return this.listCells(field).map((cell) => this.cleanText(cell))
  }

  readText(field: ColumnField): string | undefined {
    return this.readTexts(field)[0]
  }

  readCode(field: 'sku' | 'barcode'): string | undefined {
    const [cell] = this.listCells(field)
    if (cell === undefined) return undefined
    if (typeof cell === 'string' && this.format.isVerbatim) return this.cleanText(cell)
    // `'0123` and `="0123"` are how people keep a spreadsheet from dropping zeros.
    const code = this.cleanText(cell).replace(/^'|^="(.*)"$|^(\d+)[.,]0$/, '$1$2')
    if (MISSING_CODE_PATTERN.test(code)) return undefined
    const isNumeric = typeof cell === 'number'
    if (SCIENTIFIC_PATTERN.test(code) || (isNumeric && ROUNDED_CODE_PATTERN.test(code))) {
      throw this.createError('damagedCode', field)
    }
    if (field === 'sku') return code
    if (GROUPED_CODE_PATTERN.test(code)) return code.replace(/\D/g, '')
    // A numeric cell cannot hold the leading zeros of a UPC-A.
    const isShortenedUpc = isNumeric && /^\d{10,11}$/.test(code) && hasValidCheckDigit(code)
    return isShortenedUpc
      ? code.padStart(UPC_LENGTH, '0')
      : code.replace(BARCODE_LIST_PATTERN, '$1')
  }

  /** A cost is often an average and is rounded. A price must be exact. */
  readAmount(field: 'price' | 'cost'): number | undefined {
    const [cell] = this.listCells(field)
    if (cell === undefined) return undefined
    const { currency, amountSeparator, multipliers } = this.format
    const amount = parseAmountCell(cell, {
      currency,
      decimalSeparator: amountSeparator,
      multiplier: multipliers[field],
    })
    if (amount === null) throw this.createError('invalidAmount', field)
    if (amount > MAX_AMOUNT) throw this.createError('numberTooLarge', field)
    if (field === 'price' && !Number.isInteger(amount)) {
      throw this.createError('excessDecimals', field)
    }
    return Math.round(amount)
  }

  readQuantity(field: 'onHand' | 'lowStockAt'): number | undefined {
    const [cell] = this.listCells(field)
    if (cell === undefined) return undefined
    const { quantitySeparator } = this.format
    if (quantitySeparator === null && isAmbiguousNumber(cell)) {
      throw this.createError('ambiguousQuantity', field)
    }
    const thousandths = parseQuantityCell(cell, quantitySeparator)
    if (thousandths === null || (field === 'lowStockAt' && thousandths < 0)) {
      throw this.createError('invalidQuantity', field)
    }
    if (Math.abs(thousandths) > MAX_QTY_THOUSANDTHS) throw this.createError('numberTooLarge', field)
    return thousandths
  }

  readBoolean(field: ColumnField): boolean | undefined {
    const text = this.readText(field)
    if (text === undefined) return undefined
    const key = /^[01]$/.test(text) ? text : toHeaderKey(text)
    if (/^(?:y|yes|t|true|1|x|co|si|oui)$/.test(key)) return true
    if (/^(?:n|no|f|false|0|khong|non)$/.test(key)) return false
    throw this.createError('invalidChoice', field)
  }

  private createError(reason: RejectionReason, field: ColumnField): RowError {
    return new RowError({ reason, field, value: this.readText(field) })
  }

  private listCells(field: ColumnField): Cell[] {
    const allowsPlaceholder = !this.format.isVerbatim && field !== 'name' && field !== 'variant'
    return (this.format.mapping[field] ?? [])
      .map((column) => this.cells[column] ?? '')
      .filter((cell) => {
        const text = this.cleanText(cell)
        return text !== '' && !(allowsPlaceholder && PLACEHOLDER_PATTERN.test(text))
      })
  }

  private cleanText(cell: Cell): string {
    const text = getCellText(cell)
    if (this.format.isVerbatim) return text
    return text
      .normalize('NFC')
      .replace(/[\u200b\ufeff]/g, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
  }
}
