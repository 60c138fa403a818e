// A device that syncs through the emulators, with the real rules and functions.

import type { Role } from '../lib/domain/store'
import type { EmulatorUser } from './emulatorUsers'
import { SyncDevice } from './syncDevice'

type EmulatorDeviceOptions = { role?: Role; getNow?: () => number; getMonotonicMs?: () => number }

/** Opens a new install for `user` and completes its first sync. */
export function openEmulatorDevice(
  storeId: string,
  { backend, userId }: Pick<EmulatorUser, 'backend' | 'userId'>,
  { role = 'owner', getNow = Date.now, getMonotonicMs }: EmulatorDeviceOptions = {},
): Promise<SyncDevice> {
  return SyncDevice.open({ backend, storeId, userId, role, getNow, getMonotonicMs })
}
