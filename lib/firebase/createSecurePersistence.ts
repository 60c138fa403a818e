// Keeps the Firebase sign-in in secure storage. Only React Native's build of Auth can run this.

import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth'
import type { SecureStorage } from '../device/types'
import { createTokenStorage } from './createTokenStorage'

// The published types omit this export of the React Native build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence
}

export function createSecurePersistence(secureStorage: SecureStorage): Persistence {
  return getReactNativePersistence(createTokenStorage(secureStorage))
}
