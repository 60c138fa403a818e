// Random identifiers.

export type GetRandomBytes = (byteCount: number) => Uint8Array

const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz'
const ID_LENGTH = 16

export function createRandomText(
  getRandomBytes: GetRandomBytes,
  alphabet: string,
  length: number,
): string {
  return Array.from(getRandomBytes(length), (byte) => alphabet[byte % alphabet.length]).join('')
}

/** About 95 random bits, in less than half the size of a UUID, because every index repeats ids. */
export function createRandomId(getRandomBytes: GetRandomBytes): string {
  return createRandomText(getRandomBytes, ID_ALPHABET, ID_LENGTH)
}
