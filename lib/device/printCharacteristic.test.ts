import { selectPrintCharacteristic } from './printCharacteristic'

function buildCharacteristic(serviceId: string, id: string, isWritable = true) {
  return {
    serviceUUID: `0000${serviceId}-0000-1000-8000-00805f9b34fb`,
    uuid: `0000${id}-0000-1000-8000-00805f9b34fb`,
    isWritableWithResponse: false,
    isWritableWithoutResponse: isWritable,
  }
}

test('prefers a known data characteristic', () => {
  const known = buildCharacteristic('18f0', '2af1')
  expect(selectPrintCharacteristic([buildCharacteristic('fee7', 'fec7'), known])).toBe(known)
})

test('otherwise takes the first writable characteristic', () => {
  const writable = buildCharacteristic('ffe0', 'ffe2')
  expect(selectPrintCharacteristic([buildCharacteristic('ffe0', 'ffe1', false), writable])).toBe(
    writable,
  )
})

test('never takes the writable device name', () => {
  expect(selectPrintCharacteristic([buildCharacteristic('1800', '2a00')])).toBeUndefined()
})
