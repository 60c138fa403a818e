import { screen, waitFor } from '@testing-library/react-native'
import { renderSale } from '../../testing/invoiceScreens'
import { pressButton } from '../../testing/screenSteps'

test('shares a PDF that is named after the invoice number', async () => {
  const { device } = await renderSale()
  await pressButton('Share PDF')
  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled())
  expect(device.sharing.shareFile.mock.calls[0][0].name).toMatch(/^INV-\w{4}-000001\.pdf$/)
})

test('says so when the PDF cannot be rendered', async () => {
  const { device } = await renderSale()
  device.files.renderPdf.mockRejectedValue(new Error('disk full'))
  await pressButton('Share PDF')
  expect(await screen.findByText('The PDF could not be shared. Try again.')).toBeOnTheScreen()
})
