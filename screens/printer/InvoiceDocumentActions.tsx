// PLACEHOLDER
import type { InvoiceView } from '../../lib/domain/receivables'

/** The Print and Share PDF buttons with their notices. Prints by itself after a sale if that is set. */
export function InvoiceDocumentActions(_props: { view: InvoiceView; isJustCompleted: boolean }) {
  return null
}
