// The app's language: the user's choice in Settings, or else the phone's.

import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { toLanguage, type Language } from '../i18n/createI18n'
import { APP_STORAGE_NAME, useServices, type Services } from '../services'

const LANGUAGE_KEY = 'language'

export async function readChosenLanguage({ openStorage }: Services): Promise<Language | null> {
  const languageCode = (await openStorage(APP_STORAGE_NAME).getMany([LANGUAGE_KEY]))[LANGUAGE_KEY]
  return languageCode ? toLanguage(languageCode) : null
}

export function useChooseLanguage() {
  const { openStorage } = useServices()
  const { i18n } = useTranslation()
  return useMutation({
    mutationFn: async (language: Language) => {
      await openStorage(APP_STORAGE_NAME).setMany({ [LANGUAGE_KEY]: language })
      await i18n.changeLanguage(language)
    },
  })
}
