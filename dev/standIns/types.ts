// What the dev panel and the end-to-end tests can set and read on the browser's stand-ins.

export const SETTINGS_STORAGE_KEY = 'dev.settings'

export type StandInSettings = {
  isOffline: boolean
  isCameraDenied: boolean
  areNotificationsDenied: boolean
  hasMailApp: boolean
  /** Hides every control that a real device would not show. */
  isPanelHidden: boolean
  /** Null follows the browser's language. */
  languageCode: string | null
}

/** One request that the app made of the device. */
export type StandInRecord =
  | { type: 'shareFile'; fileName: string }
  | { type: 'shareText'; text: string }
  | { type: 'mail'; subject: string; body: string; fileNames: string[] }
  | { type: 'call'; phoneNumber: string }
  | { type: 'notification'; title: string; body: string }
  | { type: 'appSettings' }
  | { type: 'haptic'; effect: 'tap' | 'success' | 'warning' }

export type StandInControls = {
  updateSettings(changes: Partial<StandInSettings>): void
  /** Null takes the code out of the camera's view. */
  holdCode(code: string | null): void
  listRecords(): StandInRecord[]
  readFileAsBase64(fileName: string): Promise<string>
}

declare global {
  interface Window {
    standIns: StandInControls
  }
}
