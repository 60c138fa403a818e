// Scans for printers while the calling component is mounted.

import { useEffect, useState } from 'react'
import type { BluetoothAvailability, DiscoveredPrinter } from '../device/printerTypes'
import { useDevice } from '../services'

export const SCAN_DURATION_MS = 10_000

export type ScanStatus =
  'scanning' | 'finished' | 'failed' | Exclude<BluetoothAvailability, 'ready'>

/** Remount the caller to scan again. */
export function usePrinterScan(): { status: ScanStatus; foundPrinters: DiscoveredPrinter[] } {
  const { printers } = useDevice()
  const [status, setStatus] = useState<ScanStatus>('scanning')
  const [foundPrinters, setFoundPrinters] = useState<DiscoveredPrinter[]>([])
  const [isReady, setIsReady] = useState(false)
  const isScanRunning = isReady && status === 'scanning'

  useEffect(() => {
    printers.requestAvailability().then(
      (availability) => (availability === 'ready' ? setIsReady(true) : setStatus(availability)),
      () => setStatus('failed'),
    )
  }, [printers])

  useEffect(() => {
    if (!isScanRunning) return
    const addPrinter = (printer: DiscoveredPrinter) =>
      setFoundPrinters((current) =>
        current.some(({ deviceId }) => deviceId === printer.deviceId)
          ? current
          : [...current, printer],
      )
    const stopScan = printers.startScan(addPrinter, () => setStatus('failed'))
    const timeout = setTimeout(() => setStatus('finished'), SCAN_DURATION_MS)
    return () => {
      clearTimeout(timeout)
      stopScan()
    }
  }, [printers, isScanRunning])

  return { status, foundPrinters }
}
