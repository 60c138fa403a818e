// The root component. The entry point hands it the services of the phone, or their stand-ins.

import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { hideAsync as hideSplashScreen } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, useSyncExternalStore } from 'react'
import { UiProviders } from './components/UiProviders'
import { AccountActionsProvider } from './lib/hooks/accountActions'
import { createQueryClient } from './lib/hooks/createQueryClient'
import { readChosenLanguage } from './lib/hooks/language'
import { createI18n, toLanguage } from './lib/i18n/createI18n'
import { ServicesProvider, type Services } from './lib/services'
import { SessionController } from './lib/session/sessionController'
import { fontAssets } from './lib/theme/fontAssets'
import { SessionSwitch } from './navigation/SessionSwitch'
import { ErrorBoundary } from './screens/session/ErrorBoundary'

function createAppState(services: Services) {
  return {
    controller: new SessionController(services),
    i18n: createI18n(toLanguage(services.device.getLocale().languageCode)),
    queryClient: createQueryClient(),
  }
}

export default function App({ services }: { services: Services }) {
  const [{ controller, i18n, queryClient }] = useState(() => createAppState(services))
  const state = useSyncExternalStore(controller.subscribe, controller.getState)
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const isReady = (areFontsLoaded || fontError !== null) && state.phase !== 'starting'

  useEffect(() => {
    // If storage cannot be read, the session's start fails too and shows that error.
    void readChosenLanguage(services)
      .then((language) => language && i18n.changeLanguage(language))
      .then(controller.start, controller.start)
  }, [services, i18n, controller])

  useEffect(() => {
    if (isReady) void hideSplashScreen()
  }, [isReady])

  if (!isReady) return null
  return (
    <ServicesProvider value={services}>
      <QueryClientProvider client={queryClient}>
        <UiProviders i18n={i18n}>
          <StatusBar style="dark" />
          <ErrorBoundary>
            <AccountActionsProvider value={controller}>
              <SessionSwitch state={state} controller={controller} />
            </AccountActionsProvider>
          </ErrorBoundary>
        </UiProviders>
      </QueryClientProvider>
    </ServicesProvider>
  )
}
