// The providers that the shared components need.

import type { i18n } from 'i18next'
import type { ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { paperTheme } from '../lib/theme/libraryThemes'
import { TapShieldProvider } from './TapShield'
import { ToastProvider } from './Toast'

export function UiProviders({ i18n, children }: { i18n: i18n; children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <TapShieldProvider>
            <ToastProvider>
              <PaperProvider theme={paperTheme}>{children}</PaperProvider>
            </ToastProvider>
          </TapShieldProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  )
}
