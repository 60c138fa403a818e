import { fireEvent, render, screen } from '@testing-library/react-native'
import App from './App'
import { BackendError } from './lib/firebase/backendError'
import { createMockServices } from './testing/mockServices'

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }))
const fill = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)

async function openStoreSetup(currencyCode = 'VND') {
  const services = createMockServices()
  services.device.getLocale.mockReturnValue({
    languageCode: 'en',
    currencyCode,
    timeZone: 'Asia/Ho_Chi_Minh',
  })
  services.backend.auth.signInWithGoogle.mockResolvedValue({
    userId: 'user',
    email: 'mai@example.com',
  })
  services.backend.account.createStore.mockRejectedValue(new BackendError('unreachable', 'offline'))
  render(<App services={services} />)
  await press('Continue with Google')
  await screen.findByRole('heading', { name: 'Store Setup' })
  fill('Store name', 'Quán Mai')
  return services.backend.account
}

async function submitSetup({ createStore }) {
  await press('Create store')
  await screen.findByText(/No connection/)
  return createStore.mock.calls[0][0]
}

test('the app follows the language of the phone', async () => {
  const services = createMockServices()
  services.device.getLocale.mockReturnValue({
    languageCode: 'vi',
    currencyCode: 'VND',
    timeZone: 'UTC',
  })
  render(<App services={services} />)
  expect(await screen.findByRole('button', { name: 'Tiếp tục với Google' })).toBeOnTheScreen()
})

test('a refused sign-in shows an inline error', async () => {
  const services = createMockServices()
  services.backend.auth.signInWithGoogle.mockRejectedValue(
    new BackendError('signInRefused', 'disabled'),
  )
  render(<App services={services} />)
  await press('Continue with Google')
  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be signed in/)
})

test('a crash while rendering offers a restart', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const services = createMockServices()
  services.backend.auth.signInWithGoogle.mockResolvedValue({
    userId: 'user',
    email: 'mai@example.com',
  })
  services.device.getLocale.mockReturnValue({
    languageCode: 'en',
    currencyCode: 'VND',
    timeZone: 'Not/AZone',
  })
  render(<App services={services} />)
  await press('Continue with Google')
  await press('Restart')
  expect(services.device.restartApp).toHaveBeenCalled()
  consoleError.mockRestore()
})

test('a store that sells in VND must choose a tax method', async () => {
  await openStoreSetup()
  await press('Create store')
  expect(await screen.findByText('Choose how you pay tax')).toBeOnTheScreen()
})

test('a store in another currency has its tax included in its prices', async () => {
  const account = await openStoreSetup('USD')
  fill('Goods', '8,875')
  expect(await submitSetup(account)).toMatchObject({
    initialTaxMethod: 'includedInPrice',
    taxRates: { goods: 8.875 },
  })
})

test('a household business enters its earlier revenue under its category', async () => {
  const account = await openStoreSetup()
  await press('Food service', 'radio')
  await press(/Household business/, 'radio')
  fill(/^Q1/, '120.000.000')
  expect(Object.values((await submitSetup(account)).priorRevenue)).toEqual([
    { goods: 0, food: 120_000_000, service: 0 },
  ])
})
