// Decodes UTF-8 a chunk at a time, so that a large file does not block the UI.

import { yieldToEventLoop } from '../yieldToEventLoop'

const CHUNK_BYTES = 128 * 1024

/** Drops a byte-order mark. Rejects when `bytes` is not valid UTF-8. */
export async function decodeInChunks(
  bytes: Uint8Array,
  onChunk: (text: string) => void,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES
    const hasMoreBytes = end < bytes.length
    onChunk(decoder.decode(bytes.subarray(start, end), { stream: hasMoreBytes }))
    if (hasMoreBytes) await yieldToEventLoop()
  }
}
