// The parts of the device that opening a database needs, in memory.

import type { InstallMarkers, SecureStorage } from '../lib/device/types'

export function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>()
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  }
}

export function createMemoryInstallMarkers(): InstallMarkers {
  const names = new Set<string>()
  return {
    hasMarker: async (name) => names.has(name),
    createMarker: async (name) => void names.add(name),
  }
}
