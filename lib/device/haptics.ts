// Haptic feedback, through expo-haptics.

import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics'
import type { Haptics } from './types'

export const haptics: Haptics = {
  playTap: () => void impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
}
