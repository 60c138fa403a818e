// PLACEHOLDER
import type { SyncEngine } from '../sync/types'

/** Syncs on mount, on foreground, on reconnect and every 60 s in the foreground. Needs only ServicesProvider. */
export function useSyncTriggers(_engine: SyncEngine): void {}
