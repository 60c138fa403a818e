// The Playwright fixtures: isolated stores, devices, the clock and the project's language.

import { test as base, expect, type BrowserContext } from '@playwright/test'
import type { TFunction } from 'i18next'
import type { DemoStore } from '../../dev/seed/demoStore'
import type { SeedDevice, SeedStore } from '../../dev/seed/seedStore'
import { SETTINGS_STORAGE_KEY, type StandInSettings } from '../../dev/standIns/types'
import { createI18n, type Language } from '../../lib/i18n/createI18n'
import { createFormatter, type Formatter } from '../../lib/i18n/formatter'
import { TestDevice } from './testDevice'
import {
  createDemoTestStore,
  createEmptyTestStore,
  type DemoStoreOptions,
  type StoreOptions,
} from './testStores'

export type ProjectOptions = {
  language: Language
  /** The epoch milliseconds at which the test's clock starts. Null uses the real clock. */
  startTime: number | null
}

type DeviceOptions = { settings?: Partial<StandInSettings> }

type Fixtures = {
  t: TFunction
  /** For VND in Ho Chi Minh City, as in the default store. */
  formatter: Formatter
  getNow: () => number
  createStore(options?: StoreOptions): Promise<SeedStore>
  createDemoStore(options?: DemoStoreOptions): Promise<DemoStore>
  /** Opens a new device on Sign-in. */
  openSignedOutDevice(options?: DeviceOptions): Promise<TestDevice>
  /** Uploads the store's new records, signs `member` in on a new device and waits until it has synced. */
  openDevice(
    store: SeedStore,
    options?: DeviceOptions & { member?: SeedDevice },
  ): Promise<TestDevice>
}

/**
 * react-native-web reports a layout from a timer, and FlashList throws there if a search has removed
 * the row in between. Nothing is affected. The same error during rendering shows the failure screen.
 */
function isStaleLayoutError({ message }: Error): boolean {
  return message === 'index out of bounds, not enough layouts'
}

export const test = base.extend<ProjectOptions & Fixtures>({
  language: ['en', { option: true }],
  startTime: [null, { option: true }],

  t: ({ language }, provide) => provide(createI18n(language).t),
  formatter: ({ language }, provide) =>
    provide(createFormatter(language, { currency: 'VND', timeZone: 'Asia/Ho_Chi_Minh' })),
  getNow: ({ startTime }, provide) => {
    const offsetMs = startTime === null ? 0 : startTime - Date.now()
    return provide(() => Date.now() + offsetMs)
  },

  createStore: ({ getNow }, provide) => provide((options) => createEmptyTestStore(getNow, options)),
  createDemoStore: ({ getNow }, provide) =>
    provide((options) => createDemoTestStore(getNow, options)),

  openSignedOutDevice: async ({ browser, baseURL, language, startTime, getNow, t }, provide) => {
    const contexts: BrowserContext[] = []
    const pageErrors: Error[] = []
    await provide(async ({ settings } = {}) => {
      const value = JSON.stringify({ isPanelHidden: true, languageCode: language, ...settings })
      const origin = new URL(baseURL ?? '').origin
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin, localStorage: [{ name: SETTINGS_STORAGE_KEY, value }] }],
        },
      })
      contexts.push(context)
      context.on('weberror', (webError) => pageErrors.push(webError.error()))
      // A development server would reload the page whenever a source file changes.
      await context.routeWebSocket(/\/(hot|message)\b/, () => {})
      if (startTime !== null) await context.clock.install({ time: getNow() })
      const device = new TestDevice(await context.newPage(), t)
      await device.restart()
      return device
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(
      pageErrors
        .filter((error) => !isStaleLayoutError(error))
        .map((error) => error.stack ?? error.message),
      'uncaught page errors',
    ).toEqual([])
  },

  openDevice: ({ openSignedOutDevice }, provide) =>
    provide(async (store, { member = store.owner, ...options } = {}) => {
      const [device] = await Promise.all([openSignedOutDevice(options), store.uploadRecords()])
      await device.signIn(member.email)
      await device.waitUntilSynced()
      return device
    }),
})
