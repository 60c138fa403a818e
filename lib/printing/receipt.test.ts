import { buildSaleLine } from '../../testing/factories'
import { createInvoiceDocument, TEST_BANK_ACCOUNT } from '../../testing/invoiceDocuments'
import { printOnPaper, readQrCode, showsText } from '../../testing/printedPaper'
import { encodeReceipt } from './receipt'

async function printReceipt(options = {}, paperMm = 58) {
  return printOnPaper(encodeReceipt(await createInvoiceDocument(options), paperMm))
}

function printLine(line) {
  return printReceipt({ cart: { lines: [buildSaleLine(line)] } })
}

test.each([
  [58, 384],
  [80, 576],
])('fills %i mm paper with %i dots', async (paperMm, expectedWidth) => {
  expect((await printReceipt({}, paperMm)).width).toBe(expectedWidth)
})

test('prints in Vietnamese when the app is in Vietnamese', async () => {
  const paper = await printReceipt({ language: 'vi' })
  const expectedTexts = ['Tổng cộng', '22.000\u00a0₫', 'Tiền mặt', '11/01/2027']
  expect(expectedTexts.filter((text) => showsText(paper, text))).toEqual(expectedTexts)
})

test('prints a decomposed name with its accents', async () => {
  const paper = await printLine({ nameSnapshot: 'Trà sữa'.normalize('NFD') })
  expect(['Trà sữa', 'Trà sửa', 'Tra sua'].filter((text) => showsText(paper, text))).toEqual([
    'Trà sữa',
  ])
})

test.each(['nameSnapshot', 'note'])('prints the end of a long %s', async (field) => {
  const paper = await printLine({ [field]: `${'bánh tráng trộn '.repeat(5)}cuối` })
  expect(showsText(paper, 'cuối')).toBe(true)
})

test('prints the largest total in full on 58 mm paper', async () => {
  const paper = await printLine({ unitPrice: 999_999_999_999 })
  expect(showsText(paper, '999,999,999,999\u00a0₫')).toBe(true)
})

test('prints the control bytes in a name as spaces', async () => {
  const paper = await printLine({ nameSnapshot: 'Tea\x1bp\x00\x19\x1dVB' })
  expect(showsText(paper, 'Tea p VB')).toBe(true)
})

test('marks a void invoice', async () => {
  const paper = await printReceipt({ editRecords: () => ({ invoiceVoid: { reason: 'Mistake' } }) })
  expect(showsText(paper, '*** VOID ***')).toBe(true)
})

test.each([58, 80])('prints a VietQR code that scans on %i mm paper', async (paperMm) => {
  const document = await createInvoiceDocument({
    store: { bankAccount: TEST_BANK_ACCOUNT },
    cart: { paymentMethod: 'credit' },
  })
  expect(readQrCode(printOnPaper(encodeReceipt(document, paperMm)))).toBe(document.transfer.payload)
})
