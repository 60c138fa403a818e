// Local notifications, through expo-notifications.

import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications'
import type { Notifications } from './types'

const CHANNEL_ID = 'low-stock'

export function createNotifications(): Notifications {
  // Without a handler nothing is shown in the foreground, and Android shows no banner without sound.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    async requestPermission(channelName) {
      // Android 13 and later prompt only once a channel exists.
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: AndroidImportance.HIGH,
      })
      // Android reports the status `denied` before the first prompt, so `canAskAgain` decides.
      const { granted, canAskAgain } = await getPermissionsAsync()
      if (granted || !canAskAgain) return granted
      const response = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      })
      return response.granted
    },
    async showNotification(content) {
      await scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL_ID } })
    },
  }
}
