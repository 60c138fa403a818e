// Creates the i18next instance. Translation keys are checked against the English text.

import { createInstance, type i18n } from 'i18next'
import { en } from './en'
import { vi } from './vi'

export const LANGUAGES = ['en', 'vi'] as const

export type Language = (typeof LANGUAGES)[number]

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export function toLanguage(languageCode: string): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en'
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    resources: { en: { translation: en }, vi: { translation: vi } },
    initAsync: false,
    showSupportNotice: false,
    // React Native renders text, not markup. Documents escape their own HTML.
    interpolation: { escapeValue: false },
  })
  void instance.init()
  return instance
}
