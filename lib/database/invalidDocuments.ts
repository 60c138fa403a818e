// Storage of the list of pulled documents that failed validation.

import type { Entity } from '../domain/records'
import { defineKey } from './storage'
import { getInvoiceKey } from './tables'
import type { Reader } from './transaction'

export type InvalidDocument = {
  entity: Entity
  id: string
  /** The invoice number or the name, where the document has a readable one. */
  label: string | null
  businessDate: string | null
  /** `rereadRequested` makes the next pull read the document again. */
  state: 'listed' | 'rereadRequested' | 'dismissed'
}

/** Keyed by getRecordPath. */
export const invalidDocumentsKey = defineKey<Record<string, InvalidDocument>>(
  'invalidDocuments',
  () => ({}),
)

export function getRecordPath(entity: Entity, id: string): string {
  return `${entity}/${id}`
}

/** Omits the documents that were dismissed and the invoices that were voided. */
export async function readInvalidDocuments(reader: Reader): Promise<InvalidDocument[]> {
  const documents = []
  for (const document of Object.values(await reader.get(invalidDocumentsKey))) {
    const isVoid =
      document.entity === 'invoice' &&
      (await reader.get(getInvoiceKey(document.id))).invoiceVoid !== null
    if (!isVoid && document.state !== 'dismissed') documents.push(document)
  }
  return documents
}
