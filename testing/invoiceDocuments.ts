// Builds invoice documents from sales in a test store.

import { completeSale } from '../lib/commands/sales'
import { readInvoice } from '../lib/database/queries/invoices'
import type { Cart } from '../lib/domain/cart'
import { deriveInvoiceView, type InvoiceRecords } from '../lib/domain/receivables'
import type { BankAccount, Store } from '../lib/domain/store'
import { buildInvoiceDocument } from '../lib/export/invoiceDocument'
import { createI18n, type Language } from '../lib/i18n/createI18n'
import { createFormatter } from '../lib/i18n/formatter'
import { buildCart, buildStore } from './factories'
import { addCustomer, openTestStore } from './testStore'

export const TEST_BANK_ACCOUNT: BankAccount = {
  bankBin: '970416',
  accountNumber: '257678859',
  accountName: 'NGUYEN THI MAI',
}

type DocumentOptions = {
  store?: Partial<Store>
  cart?: Partial<Cart>
  /** Returns the records that replace those of the sale. */
  editRecords?: (records: InvoiceRecords) => object
  language?: Language
}

/** The document of one sale to Cô Lan. By default she pays 22,000 in cash. */
export async function createInvoiceDocument({
  store: storeOverrides,
  cart,
  editRecords,
  language = 'en',
}: DocumentOptions = {}) {
  const store = buildStore(storeOverrides)
  const context = await openTestStore({ store })
  const customerId = await addCustomer(context)
  const invoiceId = await completeSale(context, { cart: buildCart({ customerId, ...cart }) })
  const records = await context.database.read((reader) => readInvoice(reader, invoiceId))
  const view = deriveInvoiceView({ ...records, ...editRecords?.(records) })
  const { t } = createI18n(language)
  return buildInvoiceDocument(view, 'Cô Lan', {
    store,
    t,
    formatter: createFormatter(language, store),
  })
}
