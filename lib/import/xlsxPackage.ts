// Reads the XML parts of an .xlsx file, which is a zip archive.

import { unzipSync } from 'fflate'
import { SaxesParser } from 'saxes'
import { CatalogFileError, MAX_UNPACKED_BYTES } from './sheet'
import { decodeInChunks } from './textChunks'

/** Element names are given without their namespace prefix. */
export type XmlHandlers = {
  onOpen?(name: string, attributes: Record<string, string>): void
  onText?(text: string): void
  onClose?(name: string): void
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1)
}

/** Returns the paths of the archive's files. Unpacks nothing. */
export function listPartPaths(fileBytes: Uint8Array): string[] {
  const paths: string[] = []
  let unpackedByteCount = 0
  unzipSync(fileBytes, {
    filter: ({ name, originalSize }) => {
      paths.push(name)
      unpackedByteCount += originalSize
      return false
    },
  })
  if (unpackedByteCount > MAX_UNPACKED_BYTES) {
    throw new CatalogFileError(
      'unpackedTooLarge',
      `workbook is too large unpacked: ${unpackedByteCount} bytes, limit 50 MB`,
    )
  }
  return paths
}

export async function parseXmlPart(
  fileBytes: Uint8Array,
  path: string,
  { onOpen, onText, onClose }: XmlHandlers,
): Promise<void> {
  const partBytes = unzipSync(fileBytes, { filter: ({ name }) => name === path })[path]
  if (!partBytes) throw new Error(`workbook has no part ${path}`)
  const parser = new SaxesParser({ position: false, xmlns: false } as const)
  parser.on('opentag', ({ name, attributes }) => onOpen?.(removePrefix(name), attributes))
  parser.on('text', (text) => onText?.(text))
  parser.on('cdata', (text) => onText?.(text))
  parser.on('closetag', ({ name }) => onClose?.(removePrefix(name)))
  await decodeInChunks(partBytes, (text) => parser.write(text))
  parser.close()
}

/** Returns the attributes of every element called `elementName`, without their prefixes. */
export async function readXmlElements(
  fileBytes: Uint8Array,
  path: string,
  elementName: string,
): Promise<Record<string, string | undefined>[]> {
  const elements: Record<string, string>[] = []
  await parseXmlPart(fileBytes, path, {
    onOpen: (name, attributes) => {
      if (name !== elementName) return
      const entries = Object.entries(attributes).map(([key, value]) => [removePrefix(key), value])
      elements.push(Object.fromEntries(entries))
    },
  })
  return elements
}
