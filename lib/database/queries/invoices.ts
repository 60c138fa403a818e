// Reads invoices by id and by number.

import { deriveInvoiceView, type InvoiceView } from '../../domain/receivables'
import { deviceCodesKey, getInvoiceKey, getInvoiceNumberKey, type InvoiceEntry } from '../tables'
import type { Reader } from '../transaction'

export function toInvoiceView({
  invoice,
  invoiceVoid,
  payments,
  refunds,
}: InvoiceEntry): InvoiceView | null {
  return invoice && deriveInvoiceView({ invoice, invoiceVoid, payments, refunds })
}

export async function readInvoice(reader: Reader, invoiceId: string): Promise<InvoiceView | null> {
  return toInvoiceView(await reader.get(getInvoiceKey(invoiceId)))
}

export async function readInvoices(
  reader: Reader,
  invoiceIds: readonly string[],
): Promise<InvoiceView[]> {
  const entries = await reader.getMany(invoiceIds.map(getInvoiceKey))
  return entries.map(toInvoiceView).filter((view) => view !== null)
}

/** Finds invoices by a whole number or by its last digits: `482` matches on every device. */
export async function findInvoicesByNumber(reader: Reader, text: string): Promise<InvoiceView[]> {
  const [, leadingText, digits] = /^(.*?)(\d+)\s*$/.exec(text.toUpperCase()) ?? []
  if (leadingText === undefined) return []
  const sequence = Number(digits)
  const allCodes = Object.keys(await reader.get(deviceCodesKey))
  const namedCodes = allCodes.filter((code) => leadingText.includes(code))
  const codes = namedCodes.length > 0 ? namedCodes : allCodes
  const indexes = await reader.getMany(codes.map((code) => getInvoiceNumberKey(code, sequence)))
  const views = await readInvoices(
    reader,
    indexes.flatMap((idsBySequence) => idsBySequence[sequence] ?? []),
  )
  return views.sort((a, b) => b.invoice.createdAt - a.invoice.createdAt)
}
