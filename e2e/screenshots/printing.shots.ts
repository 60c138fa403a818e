// Printer Settings, receipts, print notices and the bank account.

import { completeSale } from '../../lib/commands/sales'
import { buildCart, buildSaleLine } from '../../testing/factories'
import { TEST_BANK_ACCOUNT } from '../../testing/invoiceDocuments'
import { addCustomer, addProduct } from '../../testing/testStore'
import { captureScreen, expect, test } from '../support'
import { pickPrinter, togglePrinterSwitch } from '../support/printer'
import { pressButton, selectOption } from '../support/steps'

test('Printer Settings', async ({ createStore, openDevice, t }) => {
  const device = await openDevice(await createStore())
  const { page } = device
  const captureOnText = async (text: string, name: string) => {
    await expect(page.getByText(text)).toBeVisible()
    await captureScreen(page, name)
  }
  await pressButton(page, t('home.destination.Settings'))
  await pressButton(page, t('settings.printer'))
  await captureOnText(t('printing.settings.noPrinter'), 'printer-none')

  await togglePrinterSwitch(device, 'Bluetooth permission')
  await pressButton(page, t('printing.scan.start'))
  await captureOnText(t('printing.scan.permissionDenied'), 'printer-scan-denied')
  await togglePrinterSwitch(device, 'Bluetooth permission')
  await togglePrinterSwitch(device, 'Bluetooth on')
  await pressButton(page, t('printing.scan.again'))
  await captureOnText(t('printing.scan.poweredOff'), 'printer-scan-bluetooth-off')
  await togglePrinterSwitch(device, 'Bluetooth on')
  await togglePrinterSwitch(device, 'Printer on')
  await pressButton(page, t('printing.scan.again'))
  await captureOnText(t('printing.scan.empty'), 'printer-scan-empty')
  await togglePrinterSwitch(device, 'Printer on')
  await pressButton(page, t('printing.scan.again'))
  await captureOnText('PT-210', 'printer-scan')

  await pressButton(page, /PT-210/)
  await pressButton(page, t('printing.settings.printTestPage'))
  await captureOnText(t('printing.sent'), 'printer-saved')
  await pressButton(page, t('printing.settings.forget'))
  await captureOnText(t('printing.settings.forgetMessage'), 'printer-forget')
})

test('a receipt', async ({ createStore, openDevice, t }) => {
  const store = await createStore({
    fields: {
      name: 'Tạp hóa Cô Mai',
      address: '12 Nguyễn Huệ, Quận 1',
      bankAccount: TEST_BANK_ACCOUNT,
    },
  })
  const lines = [
    buildSaleLine({
      nameSnapshot: 'Trà sữa trân châu',
      qtyThousandths: 2000,
      unitPrice: 35_000,
      note: 'Ít đá',
    }),
    buildSaleLine(),
  ]
  const customerId = await addCustomer(store.owner)
  await completeSale(store.owner, {
    cart: buildCart({ lines, paymentMethod: 'credit', customerId }),
  })
  const device = await openDevice(store)
  const { page } = device
  await pressButton(page, t('home.destination.SalesLog'))
  await pressButton(page, /INV-/)
  await pressButton(page, t('printing.print'))
  await pickPrinter(device, t)
  await pressButton(page, t('common.back'))

  await togglePrinterSwitch(device, 'Printer on')
  await pressButton(page, t('printing.print'))
  await expect(page.getByText(t('printing.failure.unreachable'))).toBeVisible()
  await captureScreen(page, 'print-skipped')

  await togglePrinterSwitch(device, 'Printer on')
  await pressButton(page, t('common.retry'))
  await expect(page.getByText(t('printing.sent'))).toBeVisible()
  await captureScreen(page, 'print-sent')
  await device.openDevPanel()
  await page.getByRole('img', { name: 'Printed receipt' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'print-receipt')
})

test('the bank account', async ({ createStore, openDevice, t }) => {
  const store = await createStore()
  await addProduct(store.owner, { name: 'Trà sữa', price: 35_000, tracksStock: false })
  const { page } = await openDevice(store)
  await pressButton(page, t('home.destination.Settings'))
  await pressButton(page, new RegExp(t('settings.bankAccount')))
  await pressButton(page, t('common.save'))
  await expect(page.getByText(t('validation.accountNumberInvalid'))).toBeVisible()
  await captureScreen(page, 'bank-errors')

  await pressButton(page, new RegExp(t('bankTransfer.account.chooseBank')))
  await expect(page.getByText('Agribank', { exact: true })).toBeVisible()
  await captureScreen(page, 'bank-picker')
  await pressButton(page, /^ACB/)
  await page.getByLabel(t('bankTransfer.account.accountNumber')).fill('257678859')
  await page.getByLabel(t('bankTransfer.account.accountName')).fill('NGUYEN THI MAI')
  await captureScreen(page, 'bank-filled')
  await pressButton(page, t('common.save'))
  await expect(page.getByRole('button', { name: /257678859/ })).toBeVisible()
  await pressButton(page, t('common.back'))

  await pressButton(page, t('home.newSale'))
  await pressButton(page, /^Trà sữa/)
  await selectOption(page, t('common.paymentMethod.transfer'))
  await pressButton(page, t('sales.complete'))
  await expect(page.getByText(t('bankTransfer.unconfirmed'))).toBeVisible()
  await captureScreen(page, 'bank-transfer-sale')
})
