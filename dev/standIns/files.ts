// The app's directories, kept in IndexedDB, and the browser's file chooser.

import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { strFromU8, strToU8 } from 'fflate'
import type { Files, PickedFile, SavedFile } from '../../lib/device/types'

type StoredFile = { file: SavedFile; base64: string }

const EXPORTS_DIRECTORY = 'exports/'
const CACHE_DIRECTORY = 'cache/'

const storage = createAsyncStorage('dev.files')

async function saveFile(directory: string, name: string, bytes: Uint8Array): Promise<SavedFile> {
  const file = { uri: directory + name, name, byteCount: bytes.length, modifiedAt: Date.now() }
  const storedFile: StoredFile = { file, base64: btoa(strFromU8(bytes, true)) }
  await storage.setItem(file.uri, JSON.stringify(storedFile))
  return file
}

async function listStoredFiles(): Promise<StoredFile[]> {
  const entries = await storage.getMany(await storage.getAllKeys())
  return Object.values(entries).flatMap((json) => (json ? [JSON.parse(json) as StoredFile] : []))
}

/** Reads the most recently saved file called `fileName`, from either directory. */
export async function readFileAsBase64(fileName: string): Promise<string> {
  const [storedFile] = (await listStoredFiles())
    .filter(({ file }) => file.name === fileName)
    .sort((first, second) => second.file.modifiedAt - first.file.modifiedAt)
  if (!storedFile) throw new Error(`no saved file has fileName "${fileName}"`)
  return storedFile.base64
}

/** Opens the HTML that stands in for a PDF in a new tab, and downloads any other file. */
export async function openFile(fileName: string): Promise<void> {
  const bytes = Uint8Array.from(strToU8(atob(await readFileAsBase64(fileName)), true))
  const isPdf = fileName.endsWith('.pdf')
  const link = document.createElement('a')
  link.href = URL.createObjectURL(
    new Blob([bytes], { type: isPdf ? 'text/html;charset=utf-8' : 'application/octet-stream' }),
  )
  if (isPdf) link.target = '_blank'
  else link.download = fileName
  link.click()
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  }
}

function pickSpreadsheet(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.oncancel = () => resolve(null)
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null)
    input.click()
  })
}

export const files: Files = {
  saveExport: (name, bytes) => saveFile(EXPORTS_DIRECTORY, name, bytes),
  saveTemporary: (name, bytes) => saveFile(CACHE_DIRECTORY, name, bytes),
  listExports: async () =>
    (await listStoredFiles())
      .map(({ file }) => file)
      .filter(({ uri }) => uri.startsWith(EXPORTS_DIRECTORY)),
  deleteExport: ({ uri }) => storage.removeItem(uri),
  pickSpreadsheet,
  // A web page has no API that renders a PDF, so the file holds the HTML.
  renderPdf: async (html) => strToU8(html),
}
