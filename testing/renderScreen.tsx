// Renders the real stack, opened at one screen above Home, on a test store.

import { render } from '@testing-library/react-native'
import { UiProviders } from '../components/UiProviders'
import { readStore } from '../lib/database/queries/store'
import { AccountActionsProvider } from '../lib/hooks/accountActions'
import { StoreSessionProvider } from '../lib/hooks/storeSession'
import { createI18n } from '../lib/i18n/createI18n'
import { ServicesProvider } from '../lib/services'
import { StoreStack } from '../navigation/StoreStack'
import { createMockServices, createMockSyncEngine } from './mockServices'

/** `context` comes from openTestStore. Returns the mocks that the screen can call. */
export async function renderScreen(
  context,
  name,
  { params, services = createMockServices(), syncStatus, language = 'en' } = {},
) {
  const store = await context.database.read(readStore)
  const syncEngine = createMockSyncEngine(syncStatus)
  const session = {
    ...context,
    storeId: store.id,
    email: `${context.userId}@example.com`,
    syncEngine,
  }
  const accountActions = {
    signIn: jest.fn(async () => {}),
    signOut: jest.fn(async () => {}),
    leaveStore: jest.fn(async () => {}),
    deleteStore: jest.fn(async () => {}),
    deleteAccount: jest.fn(async () => {}),
  }
  const routes = name === 'Home' ? [{ name }] : [{ name: 'Home' }, { name, params }]
  render(
    <ServicesProvider value={services}>
      <UiProviders i18n={createI18n(language)}>
        <AccountActionsProvider value={accountActions}>
          <StoreSessionProvider session={session} initialStore={store}>
            <StoreStack initialState={{ routes }} />
          </StoreSessionProvider>
        </AccountActionsProvider>
      </UiProviders>
    </ServicesProvider>,
  )
  return { services, device: services.device, syncEngine, accountActions }
}
