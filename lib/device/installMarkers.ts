// Empty files in the cache directory, through expo-file-system.

import { File, Paths } from 'expo-file-system'
import type { InstallMarkers } from './types'

function getMarkerFile(name: string): File {
  return new File(Paths.cache, `${name}.marker`)
}

export const installMarkers: InstallMarkers = {
  hasMarker: async (name) => getMarkerFile(name).exists,
  createMarker: async (name) => getMarkerFile(name).create({ overwrite: true }),
}
