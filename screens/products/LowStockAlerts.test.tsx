import { act, render, screen } from '@testing-library/react-native'
import { UiProviders } from '../../components/UiProviders'
import { adjustStock } from '../../lib/commands/stock'
import { StoreSessionProvider } from '../../lib/hooks/storeSession'
import { createI18n } from '../../lib/i18n/createI18n'
import { ServicesProvider } from '../../lib/services'
import { buildStore, createTestId } from '../../testing/factories'
import { createMockServices } from '../../testing/mockServices'
import { addProduct, openTestStore, sellProduct } from '../../testing/testStore'
import { LowStockAlerts } from './LowStockAlerts'

async function renderAlerts() {
  const context = await openTestStore()
  const product = await addProduct(context, {
    name: 'Soap',
    onHandThousandths: 4000,
    lowStockAtThousandths: 3000,
  })
  const services = createMockServices()
  render(
    <ServicesProvider value={services}>
      <UiProviders i18n={createI18n('en')}>
        <StoreSessionProvider session={context} initialStore={buildStore()}>
          <LowStockAlerts />
        </StoreSessionProvider>
      </UiProviders>
    </ServicesProvider>,
  )
  return { context, product, notifications: services.device.notifications }
}

test('alerts again only after a restock', async () => {
  const { context, product, notifications } = await renderAlerts()
  await act(async () => {
    await sellProduct(context, product)
    await sellProduct(context, product)
    await adjustStock(context, {
      id: createTestId(),
      productId: product.id,
      reason: 'receive',
      qtyThousandths: 5000,
      note: '',
    })
    await sellProduct(context, product, 6000)
  })
  expect(notifications.showNotification.mock.calls.map(([{ body }]) => body)).toEqual([
    'Soap: 3 left',
    'Soap: 1 left',
  ])
})

test('alerts inside the app when notifications are denied', async () => {
  const { context, product, notifications } = await renderAlerts()
  notifications.requestPermission.mockResolvedValue(false)
  await act(() => sellProduct(context, product))
  expect(await screen.findByText(/Soap: 3 left/)).toBeOnTheScreen()
})
