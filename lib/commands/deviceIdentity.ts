// This device's id, its code in invoice numbers, and its invoice sequence.

import { deviceCodesKey, deviceIdentityKey, type DeviceIdentity } from '../database/tables'
import type { Reader, Transaction } from '../database/transaction'
import type { InstallMarkers, SecureStorage } from '../device/types'
import {
  DEVICE_CODE_ALPHABET,
  DEVICE_CODE_LENGTH,
  formatInvoiceNumber,
} from '../domain/invoiceNumber'
import { createRandomId, createRandomText, type GetRandomBytes } from '../domain/randomText'
import type { CommandContext } from './context'

export async function readDeviceIdentity(reader: Reader): Promise<DeviceIdentity> {
  const identity = await reader.get(deviceIdentityKey)
  if (!identity) throw new Error('ensureDeviceIdentity must run before any command')
  return identity
}

async function createUnusedDeviceCode(
  reader: Reader,
  getRandomBytes: GetRandomBytes,
): Promise<string> {
  const usedCodes = await reader.get(deviceCodesKey)
  let code
  do code = createRandomText(getRandomBytes, DEVICE_CODE_ALPHABET, DEVICE_CODE_LENGTH)
  while (code in usedCodes)
  return code
}

/**
 * Keeps the stored identity only if secure storage and the install marker confirm it. Otherwise the
 * database may come from a backup, whose sequence is behind the invoices already numbered with its code.
 */
export async function ensureDeviceIdentity(
  { database, getRandomBytes }: Pick<CommandContext, 'database' | 'getRandomBytes'>,
  {
    secureStorage,
    installMarkers,
  }: { secureStorage: SecureStorage; installMarkers: InstallMarkers },
): Promise<void> {
  const getSecureKey = (deviceId: string) => `deviceCode.${deviceId}`
  const stored = await database.read((reader) => reader.get(deviceIdentityKey))
  if (stored) {
    const securedCode = await secureStorage.getItem(getSecureKey(stored.deviceId))
    if (securedCode === stored.deviceCode && (await installMarkers.hasMarker(stored.deviceId)))
      return
    await secureStorage.removeItem(getSecureKey(stored.deviceId))
  }
  const deviceId = createRandomId(getRandomBytes)
  const deviceCode = await database.read((reader) => createUnusedDeviceCode(reader, getRandomBytes))
  await secureStorage.setItem(getSecureKey(deviceId), deviceCode)
  await installMarkers.createMarker(deviceId)
  await database.commit(async (transaction) =>
    transaction.set(deviceIdentityKey, { deviceId, deviceCode, nextInvoiceNo: 1 }),
  )
}

/** Takes the next number. Changes the code first if downloaded invoices show another device using it. */
export async function takeInvoiceNumber(
  transaction: Transaction,
  prefix: string,
  getRandomBytes: GetRandomBytes,
): Promise<string> {
  const { deviceId, deviceCode: currentCode, nextInvoiceNo } = await readDeviceIdentity(transaction)
  const deviceIds = (await transaction.get(deviceCodesKey))[currentCode] ?? []
  const isCodeShared = deviceIds.some((id) => id !== deviceId)
  const deviceCode = isCodeShared
    ? await createUnusedDeviceCode(transaction, getRandomBytes)
    : currentCode
  transaction.set(deviceIdentityKey, { deviceId, deviceCode, nextInvoiceNo: nextInvoiceNo + 1 })
  return formatInvoiceNumber(prefix, deviceCode, nextInvoiceNo)
}
