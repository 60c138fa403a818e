// Opens Invoice Detail in screen tests, and reads what it stored.

import { screen } from '@testing-library/react-native'
import { completeSale } from '../lib/commands/sales'
import { readInvoice } from '../lib/database/queries/invoices'
import { buildCart, buildSaleLine } from './factories'
import { renderScreen } from './renderScreen'
import { openTestStore } from './testStore'

export function readInvoiceView(context, invoiceId) {
  return context.database.read((reader) => readInvoice(reader, invoiceId))
}

export async function renderInvoice(context, invoiceId, { completedFrom, ...options } = {}) {
  const { device } = await renderScreen(context, 'InvoiceDetail', {
    params: { invoiceId, completedFrom },
    ...options,
  })
  await screen.findByText(/^INV-/)
  return device
}

/** Completes a sale of 88,000 unless `cart` has other lines. */
export async function renderSale({ store, cart, businessDate, completedFrom } = {}) {
  const context = await openTestStore({ store })
  const invoiceId = await completeSale(context, {
    cart: buildCart({ lines: [buildSaleLine({ qtyThousandths: 4000 })], ...cart }),
    businessDate,
  })
  const device = await renderInvoice(context, invoiceId, { completedFrom })
  return { context, invoiceId, device }
}
