// Sends print jobs to a Bluetooth printer, one at a time.

import { Mutex } from 'async-mutex'
import pTimeout from 'p-timeout'
import type { BluetoothPrinters, PrinterConnection } from '../device/printerTypes'
import { createRasterPadding } from './escPos'
import { PrintError } from './printError'

const CONNECT_ATTEMPT_COUNT = 2
const CONNECT_TIMEOUT_MS = 8_000
export const WRITE_TIMEOUT_MS = 10_000

export type PrintJob = {
  /** A job whose `id` is already queued or printing is not printed again. */
  id: string
  deviceId: string
  data: Iterable<Uint8Array>
}

/** The outcome of a job does not depend on how its connection closes. */
async function closeConnection(connection: PrinterConnection): Promise<void> {
  await pTimeout(connection.disconnect(), { milliseconds: WRITE_TIMEOUT_MS }).catch(() => {})
}

async function writeInChunks(connection: PrinterConnection, bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += connection.maxWriteSize) {
    const chunk = bytes.subarray(offset, offset + connection.maxWriteSize)
    await pTimeout(connection.write(chunk), { milliseconds: WRITE_TIMEOUT_MS })
  }
}

/** Each job has its own connection, so that several devices can share one printer. */
export class PrintQueue {
  private readonly mutex = new Mutex()
  private readonly pendingJobs = new Map<string, Promise<void>>()
  private wasLastJobInterrupted = false

  constructor(private readonly printers: BluetoothPrinters) {}

  /** Rejects with a PrintError. */
  printJob(job: PrintJob): Promise<void> {
    const pendingJob =
      this.pendingJobs.get(job.id) ??
      this.mutex
        .runExclusive(() => this.sendJob(job))
        .finally(() => this.pendingJobs.delete(job.id))
    this.pendingJobs.set(job.id, pendingJob)
    return pendingJob
  }

  /** A failed write is not retried: part of the receipt may be on paper already. */
  private async sendJob({ deviceId, data }: PrintJob): Promise<void> {
    const connection = await this.openConnection(deviceId)
    try {
      if (this.wasLastJobInterrupted) await writeInChunks(connection, createRasterPadding())
      for (const bytes of data) await writeInChunks(connection, bytes)
      this.wasLastJobInterrupted = false
    } catch (cause) {
      this.wasLastJobInterrupted = true
      throw new PrintError('interrupted', { cause })
    } finally {
      await closeConnection(connection)
    }
  }

  private async openConnection(deviceId: string): Promise<PrinterConnection> {
    let cause: unknown
    for (let attempt = 0; attempt < CONNECT_ATTEMPT_COUNT; attempt += 1) {
      try {
        return await this.printers.connect(deviceId, CONNECT_TIMEOUT_MS)
      } catch (error) {
        cause = error
      }
    }
    throw new PrintError('unreachable', { cause })
  }
}

const queues = new WeakMap<BluetoothPrinters, PrintQueue>()

/** Returns the one queue of `printers`, which outlives every screen. */
export function getPrintQueue(printers: BluetoothPrinters): PrintQueue {
  const queue = queues.get(printers) ?? new PrintQueue(printers)
  queues.set(printers, queue)
  return queue
}
