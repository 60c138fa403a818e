import { buildSaleLine } from '../../testing/factories'
import { createInvoiceDocument } from '../../testing/invoiceDocuments'
import { createI18n } from '../i18n/createI18n'
import { renderInvoiceHtml } from './invoiceHtml'

async function renderHtml(options) {
  return renderInvoiceHtml(await createInvoiceDocument(options), createI18n('en').t, 'en')
}

test('states the store, number, line, total and balance due', async () => {
  const markup = await renderHtml({
    store: { name: 'Tạp hóa Mai' },
    cart: { paymentMethod: 'credit' },
  })
  const text = markup.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ')
  expect(text).toMatch(
    /Tạp hóa Mai .* INV-\w{4}-000001 .* Bánh mì thịt 1 22,000 22,000 .* Total 22,000 ₫ .* Balance due 22,000 ₫/,
  )
})

test('keeps markup in user text as text', async () => {
  const userText = '<img src=x>'
  const markup = await renderHtml({
    store: { name: userText, address: userText },
    cart: { lines: [buildSaleLine({ nameSnapshot: userText, note: userText, unit: userText })] },
    editRecords: () => ({ invoiceVoid: { reason: userText } }),
  })
  expect(markup).not.toContain('<img')
})
