// Saved, picked and rendered files, through expo-file-system, expo-document-picker and expo-print.

import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import type { Files, SavedFile } from './types'

/** Lengths are in points. iOS applies `margins`, and Android the `@page` rule of the HTML. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } }

function openDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name)
  directory.create({ idempotent: true })
  return directory
}

/** iOS shows the document directory in the Files app. */
function openExportsDirectory(): Directory {
  return openDirectory(Paths.document, 'Exports')
}

function toSavedFile({ uri, name, size, lastModified }: File): SavedFile {
  return { uri, name, byteCount: size, modifiedAt: lastModified ?? 0 }
}

function saveFile(directory: Directory, name: string, bytes: Uint8Array): SavedFile {
  const file = new File(directory, name)
  file.write(bytes)
  return toSavedFile(file)
}

export const files: Files = {
  saveExport: async (name, bytes) => saveFile(openExportsDirectory(), name, bytes),
  saveTemporary: async (name, bytes) => saveFile(openDirectory(Paths.cache, 'Shared'), name, bytes),

  async listExports() {
    return openExportsDirectory()
      .list()
      .filter((entry) => entry instanceof File)
      .filter(({ name }) => !name.startsWith('.'))
      .map(toSavedFile)
  },

  deleteExport: async ({ uri }) => new File(uri).delete(),

  async pickSpreadsheet() {
    // Any type can be picked, because chat apps save spreadsheets with arbitrary MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    const asset = assets?.[0]
    if (!asset) return null
    const file = new File(asset.uri)
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() }
  },

  async renderPdf(html) {
    // Without `textZoom`, Android scales the text by the system's font size.
    const { uri } = await printToFileAsync({ html, ...A4_PAGE, textZoom: 100 })
    const file = new File(uri)
    const bytes = await file.bytes()
    file.delete()
    return bytes
  },
}
