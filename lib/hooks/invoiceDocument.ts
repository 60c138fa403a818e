// Builds the document of an invoice and shares it as a PDF.

import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { readCustomerNames } from '../database/queries/customers'
import type { InvoiceView } from '../domain/receivables'
import { buildFileName } from '../export/fileName'
import { buildInvoiceDocument, type InvoiceDocument } from '../export/invoiceDocument'
import { renderInvoiceHtml } from '../export/invoiceHtml'
import { useDevice } from '../services'
import { useFormatter, useStore, useStoreSession } from './storeSession'

export function useLoadInvoiceDocument(): (view: InvoiceView) => Promise<InvoiceDocument> {
  const { t } = useTranslation()
  const { database } = useStoreSession()
  const store = useStore()
  const formatter = useFormatter()
  return async (view) => {
    const { customerId } = view.invoice
    const customerName = customerId
      ? (await database.read(readCustomerNames)).get(customerId)
      : undefined
    return buildInvoiceDocument(view, customerName, { store, t, formatter })
  }
}

export function useShareInvoicePdf() {
  const { t } = useTranslation()
  const { language } = useFormatter()
  const { files, sharing } = useDevice()
  const loadInvoiceDocument = useLoadInvoiceDocument()
  return useMutation({
    mutationFn: async (view: InvoiceView) => {
      const document = await loadInvoiceDocument(view)
      const bytes = await files.renderPdf(renderInvoiceHtml(document, t, language))
      const file = await files.saveTemporary(buildFileName([document.number], 'pdf'), bytes)
      await sharing.shareFile(file)
    },
  })
}
