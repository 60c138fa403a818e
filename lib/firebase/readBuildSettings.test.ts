import { readBuildSettings } from './readBuildSettings'

beforeEach(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'api-key'
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project'
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'app'
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client'
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client'
})

test('returns the settings of the environment', () => {
  expect(readBuildSettings()).toEqual({
    firebaseConfig: { apiKey: 'api-key', projectId: 'project', appId: 'app' },
    googleClientIds: { webClientId: 'web-client', iosClientId: 'ios-client' },
  })
})

test('names each variable that is unset or empty', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = ''
  expect(readBuildSettings).toThrow(
    'variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.',
  )
})
