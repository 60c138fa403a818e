// The key-value databases, through AsyncStorage 3.

import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { KeyValueStorage } from '../database/storage'
import { createJournaledStorage } from './journaledStorage'

export function openStorage(name: string): KeyValueStorage {
  return createJournaledStorage(createAsyncStorage(name))
}
