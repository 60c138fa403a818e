// End-to-end tests and screenshots of the dev entry. Both need running emulators.

import { defineConfig } from '@playwright/test'
import { findChromium } from './e2e/support/chromium'
import type { ProjectOptions } from './e2e/support/fixtures'

const STATIC_SERVER_PORT = 8082
const LARGE_SCREEN = { width: 390, height: 844 }
const SMALL_SCREEN = { width: 360, height: 640 }
/** A weekday afternoon, so that the demo store has sales today whenever the screenshots are taken. */
const SCREENSHOT_TIME = Date.parse('2027-01-11T15:30+07:00')

/** A server that already serves the dev entry, such as that of `npm run dev`. */
const runningServerUrl = process.env.E2E_BASE_URL

const screenshotProjects = (['en', 'vi'] as const).flatMap((language) =>
  [LARGE_SCREEN, SMALL_SCREEN].map((viewport) => ({
    name: `shots-${language}-${viewport.width}`,
    testMatch: '*.shots.ts',
    use: { language, viewport, deviceScaleFactor: 2, startTime: SCREENSHOT_TIME },
  })),
)

export default defineConfig<ProjectOptions>({
  testDir: 'e2e',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: runningServerUrl ?? `http://localhost:${STATIC_SERVER_PORT}`,
    actionTimeout: 30_000,
    timezoneId: 'Asia/Ho_Chi_Minh',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', use: { viewport: LARGE_SCREEN } },
    ...screenshotProjects,
  ],
  webServer: runningServerUrl
    ? undefined
    : {
        command: `npx expo export --platform web && npx expo serve --port ${STATIC_SERVER_PORT}`,
        cwd: 'dev',
        port: STATIC_SERVER_PORT,
        timeout: 900_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
})
