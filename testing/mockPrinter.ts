// A printer connection made of Jest mocks.

export function createMockConnection(maxWriteSize = 182) {
  const chunks: Uint8Array[] = []
  return {
    /** The bytes of the writes that succeeded. */
    chunks,
    maxWriteSize,
    write: jest.fn(async (bytes: Uint8Array) => void chunks.push(bytes)),
    disconnect: jest.fn(async () => {}),
  }
}
