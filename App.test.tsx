import { render, screen } from '@testing-library/react-native'
import App from './App'
import { BackendError } from './lib/firebase/backendError'
import { createMockServices } from './testing/mockServices'
import { enterText, pressButton, selectOption } from './testing/screenSteps'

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
  await pressButton('Continue with Google')
  await screen.findByRole('heading', { name: 'Store Setup' })
  await enterText('Store name', 'Quán Mai')
  return services.backend.account
}

async function submitSetup({ createStore }) {
  await pressButton('Create store')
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
  await pressButton('Continue with Google')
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
  await pressButton('Continue with Google')
  await pressButton('Restart')
  expect(services.device.restartApp).toHaveBeenCalled()
  consoleError.mockRestore()
})

test('a store that sells in VND must choose a tax method', async () => {
  await openStoreSetup()
  await pressButton('Create store')
  expect(await screen.findByText('Choose how you pay tax')).toBeOnTheScreen()
})

test('a store in another currency has its tax included in its prices', async () => {
  const account = await openStoreSetup('USD')
  await enterText('Goods', '8,875')
  expect(await submitSetup(account)).toMatchObject({
    initialTaxMethod: 'includedInPrice',
    taxRates: { goods: 8.875 },
  })
})

test('a household business enters its earlier revenue under its category', async () => {
  const account = await openStoreSetup()
  await selectOption('Food service')
  await selectOption(/Household business/)
  await enterText(/^Q1/, '120.000.000')
  expect(Object.values((await submitSetup(account)).priorRevenue)).toEqual([
    { goods: 0, food: 120_000_000, service: 0 },
  ])
})

test('an invalid rate does not block the setup of a household business', async () => {
  const account = await openStoreSetup()
  await selectOption(/Tax is included/)
  await enterText('Goods', '101')
  await selectOption(/Household business/)
  expect((await submitSetup(account)).initialTaxMethod).toBe('vietnamHousehold')
})

test('invalid earlier revenue does not block the setup of another tax method', async () => {
  const account = await openStoreSetup()
  await selectOption(/Household business/)
  await enterText(/^Q1/, '11.5')
  await selectOption(/Tax is included/)
  expect((await submitSetup(account)).priorRevenue).toEqual({})
})

test('a failed start can be left by signing out', async () => {
  const services = createMockServices()
  await services.openStorage('app').setMany({ session: '{' })
  render(<App services={services} />)
  await pressButton('Sign out')
  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen()
})
