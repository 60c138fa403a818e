import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications'
import { createNotifications } from './notifications'

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

beforeEach(() => jest.clearAllMocks())

test('prompts on Android, which reports denied before the first prompt', async () => {
  const permissions = { status: 'denied', granted: false, canAskAgain: true }
  ;(getPermissionsAsync as jest.Mock).mockResolvedValue(permissions)
  expect(await createNotifications().requestPermission('Low stock')).toBe(true)
})

test('does not prompt after a final denial', async () => {
  const permissions = { status: 'denied', granted: false, canAskAgain: false }
  ;(getPermissionsAsync as jest.Mock).mockResolvedValue(permissions)
  expect(await createNotifications().requestPermission('Low stock')).toBe(false)
  expect(requestPermissionsAsync).not.toHaveBeenCalled()
})
