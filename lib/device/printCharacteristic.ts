// Chooses the GATT characteristic that takes a printer's data.

type CharacteristicInfo = {
  uuid: string
  serviceUUID: string
  isWritableWithResponse: boolean
  isWritableWithoutResponse: boolean
}

/** The data characteristics of the Bluetooth modules that most receipt printers contain. */
const KNOWN_DATA_UUIDS = [
  '00002af1-0000-1000-8000-00805f9b34fb',
  '49535343-8841-43f4-a8d4-ecbe34729bb3',
  'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  '0000ff02-0000-1000-8000-00805f9b34fb',
]
/** Generic Access and Generic Attribute. A write to them can rename the device. */
const GENERIC_SERVICE_PATTERN = /^0000180[01]-/

export function selectPrintCharacteristic<Info extends CharacteristicInfo>(
  characteristics: readonly Info[],
): Info | undefined {
  const candidates = characteristics.filter(
    ({ serviceUUID, isWritableWithResponse, isWritableWithoutResponse }) =>
      (isWritableWithResponse || isWritableWithoutResponse) &&
      !GENERIC_SERVICE_PATTERN.test(serviceUUID),
  )
  return candidates.find(({ uuid }) => KNOWN_DATA_UUIDS.includes(uuid)) ?? candidates[0]
}
