// Printing receipts, sharing the invoice PDF, and VietQR.

import { QRPay } from 'vietnam-qr-pay'
import { TEST_BANK_ACCOUNT } from '../testing/invoiceDocuments'
import { readQrCode, showsText } from '../testing/printedPaper'
import { addCustomer, addProduct, sellOnCredit } from '../testing/testStore'
import { expect, test } from './support'
import { pickPrinter, readLatestReceipt, scanQrCode, togglePrinterSwitch } from './support/printer'
import { fillField, pressButton, pressRow, selectOption } from './support/steps'

const MILK_TEA = { name: 'Trà sữa trân châu', price: 35_000, tracksStock: false }

function parseVietQr(payload: string | undefined) {
  const { isValid, consumer, amount } = new QRPay(payload)
  return { isValid, bankBin: consumer.bankBin, accountNumber: consumer.bankNumber, amount }
}

test('with Bluetooth off, Print is skipped and the invoice remains saved', async ({
  createStore,
  openDevice,
}) => {
  const store = await createStore()
  await addProduct(store.owner, MILK_TEA)
  const device = await openDevice(store)
  const { page } = device
  await togglePrinterSwitch(device, 'Bluetooth on')
  await pressButton(page, 'New Sale')
  await pressRow(page, MILK_TEA.name)
  await pressButton(page, 'Complete')

  await pressButton(page, 'Print')

  await expect(page.getByRole('dialog', { name: 'Print skipped' })).toContainText(
    'Bluetooth is off',
  )
  await device.restart()
  await pressButton(page, 'Sales Log')
  await expect(page.getByRole('button', { name: /INV-.*35,000/ })).toBeVisible()
})

test.describe('in Vietnamese', () => {
  test.use({ language: 'vi' })

  test('a picked printer prints the receipt of an offline sale by itself', async ({
    createStore,
    openDevice,
    t,
  }) => {
    const store = await createStore({ fields: { name: 'Tạp hóa Cô Mai' } })
    await addProduct(store.owner, MILK_TEA)
    const device = await openDevice(store)
    const { page } = device
    await pressRow(page, t('home.destination.Settings'))
    await pressButton(page, t('settings.printer'))
    await pickPrinter(device, t)
    const automaticPrint = page
      .getByRole('switch', { name: t('printing.settings.printAfterSale') })
      .last()
    await automaticPrint.click()
    await expect(automaticPrint).toBeChecked()
    await device.goOffline()
    await device.restart()

    await pressButton(page, t('home.newSale'))
    await pressRow(page, MILK_TEA.name)
    await pressButton(page, t('sales.complete'))

    const paper = await readLatestReceipt(device)
    const expectedTexts = ['Tạp hóa Cô Mai', 'Trà sữa trân châu', 'Tổng cộng', '35.000\u00a0₫']
    expect(expectedTexts.filter((text) => showsText(paper, text))).toEqual(expectedTexts)
  })
})

test('a transfer sale shows a code for the account that the Owner saved', async ({
  createStore,
  openDevice,
  t,
}) => {
  const store = await createStore()
  await addProduct(store.owner, MILK_TEA)
  const { page } = await openDevice(store)
  await pressRow(page, 'Settings')
  await pressRow(page, t('settings.bankAccount'))
  await pressButton(page, 'Bank: Choose a bank')
  await page.getByRole('searchbox').fill('vcb')
  await pressRow(page, 'Vietcombank')
  await fillField(page, 'Account number', '0123 456 789')
  await pressButton(page, 'Save')
  await expect(page.getByRole('button', { name: /0123456789/ })).toBeVisible()
  await pressButton(page, 'Back')

  await pressButton(page, 'New Sale')
  await pressRow(page, MILK_TEA.name)
  await selectOption(page, 'Transfer')
  await pressButton(page, 'Complete')

  const payload = await scanQrCode(page.getByRole('img', { name: 'VietQR code' }))
  expect(parseVietQr(payload)).toEqual({
    isValid: true,
    bankBin: '970436',
    accountNumber: '0123456789',
    amount: '35000',
  })
})

test.describe('an unpaid invoice', () => {
  const expectedTransfer = {
    isValid: true,
    bankBin: '970416',
    accountNumber: '257678859',
    amount: '100000',
  }
  let device

  test.beforeEach(async ({ createStore, openDevice }) => {
    const store = await createStore({ fields: { bankAccount: TEST_BANK_ACCOUNT } })
    await sellOnCredit(store.owner, await addCustomer(store.owner), 100_000)
    device = await openDevice(store)
    await pressButton(device.page, 'Sales Log')
    await pressRow(device.page, 'INV-')
  })

  test('has a code for its balance on the receipt', async ({ t }) => {
    await pressButton(device.page, 'Print')
    await pickPrinter(device, t)
    await pressButton(device.page, 'Back')
    await pressButton(device.page, 'Print')

    expect(parseVietQr(readQrCode(await readLatestReceipt(device)))).toEqual(expectedTransfer)
  })

  test('has a code for its balance in the shared PDF', async () => {
    await pressButton(device.page, 'Share PDF')
    const { fileName } = await device.waitForRecord('shareFile')

    const pdfPage = await device.page.context().newPage()
    await pdfPage.setContent((await device.readFile(fileName)).toString())
    expect(parseVietQr(await scanQrCode(pdfPage.locator('.transfer')))).toEqual(expectedTransfer)
  })
})
