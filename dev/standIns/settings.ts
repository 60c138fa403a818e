// The simulated state of the device. It is kept across reloads.

import { createObservable } from '../observable'
import { SETTINGS_STORAGE_KEY, type StandInSettings } from './types'

const DEFAULT_SETTINGS: StandInSettings = {
  isOffline: false,
  isCameraDenied: false,
  areNotificationsDenied: false,
  hasMailApp: true,
  isPanelHidden: false,
  languageCode: null,
}

export const settings = createObservable<StandInSettings>({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'),
})

export function updateSettings(changes: Partial<StandInSettings>): void {
  settings.setValue({ ...settings.getValue(), ...changes })
  localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings.getValue()))
}
