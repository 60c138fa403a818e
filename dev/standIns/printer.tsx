// A Bluetooth printer for the browser. It draws the bytes that it receives as a paper receipt.

import { useSyncExternalStore, type ComponentType } from 'react'
import type { BluetoothPrinters, PrinterConnection } from '../../lib/device/printerTypes'
import { decodeEscPos } from './printerDecoder'
import { PrinterControls, type PrinterState } from './printerPanel'

const PRINTER = { deviceId: '66:22:4F:0A:91:C3', name: 'PT-210' }
/** The payload of one write at the MTU that iOS commonly negotiates. */
const MAX_WRITE_SIZE = 182

export function createPrinterStandIn(): {
  printers: BluetoothPrinters
  PrinterPanel: ComponentType
} {
  const listeners = new Set<() => void>()
  let state: PrinterState = {
    isBluetoothOn: true,
    isPermissionGranted: true,
    isPrinterOn: true,
    receipts: [],
  }

  function updateState(changes: Partial<PrinterState>): void {
    state = { ...state, ...changes }
    for (const listener of listeners) listener()
  }

  function subscribeToState(listener: () => void): () => void {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  function assertReachable(): void {
    if (!state.isBluetoothOn || !state.isPrinterOn) {
      throw new Error(`device ${PRINTER.deviceId} is unreachable`)
    }
  }

  function openConnection(): PrinterConnection {
    const receivedBytes: number[] = []
    return {
      maxWriteSize: MAX_WRITE_SIZE,
      async write(bytes) {
        assertReachable()
        if (bytes.length > MAX_WRITE_SIZE) {
          throw new RangeError(`bytes.length ${bytes.length} exceeds ${MAX_WRITE_SIZE}`)
        }
        receivedBytes.push(...bytes)
      },
      async disconnect() {
        if (receivedBytes.length === 0) return
        updateState({ receipts: [decodeEscPos(Uint8Array.from(receivedBytes)), ...state.receipts] })
      },
    }
  }

  const printers: BluetoothPrinters = {
    async requestAvailability() {
      if (!state.isPermissionGranted) return 'permissionDenied'
      return state.isBluetoothOn ? 'ready' : 'poweredOff'
    },
    startScan(onFound) {
      const reportPrinter = () => {
        if (state.isBluetoothOn && state.isPrinterOn) onFound(PRINTER)
      }
      reportPrinter()
      return subscribeToState(reportPrinter)
    },
    async connect() {
      assertReachable()
      return openConnection()
    },
  }

  function PrinterPanel() {
    const currentState = useSyncExternalStore(subscribeToState, () => state)
    return <PrinterControls state={currentState} onChange={updateState} />
  }

  return { printers, PrinterPanel }
}
