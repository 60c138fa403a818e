// What the app needs from Bluetooth to print.

export type BluetoothAvailability = 'ready' | 'poweredOff' | 'permissionDenied' | 'unsupported'
export type DiscoveredPrinter = { deviceId: string; name: string }

export type PrinterConnection = {
  /** The largest number of bytes that one write may carry. */
  maxWriteSize: number
  write(bytes: Uint8Array): Promise<void>
  disconnect(): Promise<void>
}

export type BluetoothPrinters = {
  /** Shows the system's prompts for the permission and for switching Bluetooth on. */
  requestAvailability(): Promise<BluetoothAvailability>
  /** Returns the function that stops the scan. */
  startScan(
    onFound: (printer: DiscoveredPrinter) => void,
    onError: (error: unknown) => void,
  ): () => void
  /** Rejects, leaving no connection open, if the printer is not ready within `timeoutMs`. */
  connect(deviceId: string, timeoutMs: number): Promise<PrinterConnection>
}
