// A lower bound of the server's time that does not depend on the device's wall clock.

/** `syncedAt` is the time of a write's request. The write is assumed to commit within this long. */
export const OVERLAP_MS = 5 * 60_000

const MICROS_PER_MS = 1000

export class ServerClock {
  private latest: { serverMicros: number; monotonicMs: number } | null = null

  constructor(private readonly getMonotonicMs: () => number) {}

  /** Records that the server's clock has passed `serverMicros`. */
  observeTime(serverMicros: number): void {
    if (this.latest && serverMicros <= this.latest.serverMicros) return
    this.latest = { serverMicros, monotonicMs: this.getMonotonicMs() }
  }

  /** Every write whose `syncedAt` is at or before the returned time has committed by now. */
  getSettledMicros(): number {
    if (!this.latest) return 0
    const elapsedMs = Math.floor(this.getMonotonicMs() - this.latest.monotonicMs)
    return this.latest.serverMicros + (elapsedMs - OVERLAP_MS) * MICROS_PER_MS
  }
}
