// Keeps each user's exports from the other users of the device, who share one exports directory.

import type { KeyValueStorage } from '../database/storage'
import type { Files } from '../device/types'

function getOwnerKey(fileName: string): string {
  return `exportOwner/${fileName}`
}

/** Returns `files` with a `listExports` that has only the files that `userId` saved last. */
export function createUserFiles(files: Files, storage: KeyValueStorage, userId: string): Files {
  return {
    ...files,

    async saveExport(name, bytes) {
      const file = await files.saveExport(name, bytes)
      await storage.setMany({ [getOwnerKey(file.name)]: userId })
      return file
    },

    async listExports() {
      const allFiles = await files.listExports()
      const ownerIds = await storage.getMany(allFiles.map(({ name }) => getOwnerKey(name)))
      return allFiles.filter(({ name }) => ownerIds[getOwnerKey(name)] === userId)
    },
  }
}
