// One install of the app without its screens: a database in memory and a running sync engine.

import { randomBytes } from 'node:crypto'
import type { CommandContext } from '../lib/commands/context'
import { ensureDeviceIdentity } from '../lib/commands/deviceIdentity'
import { Database } from '../lib/database/database'
import type { Reader } from '../lib/database/transaction'
import type { Role } from '../lib/domain/store'
import { openSyncEngine, type SyncEngineOptions } from '../lib/sync/openSyncEngine'
import type { SyncEngine } from '../lib/sync/types'
import { OWNER_ID, STAFF_ID } from './factories'
import { createMemoryInstallMarkers, createMemorySecureStorage } from './memoryDevice'
import { createMemoryStorage } from './memoryStorage'
import { SyncLink } from './syncLink'
import { STORE_ID, type SyncServer } from './syncServer'

type DeviceOptions = Omit<SyncEngineOptions, 'database'> &
  Pick<CommandContext, 'role'> &
  Partial<Pick<CommandContext, 'getRandomBytes'>>

/** It can be passed to any command. */
export class SyncDevice implements CommandContext {
  database!: Database
  engine!: SyncEngine
  storage = createMemoryStorage()
  installMarkers = createMemoryInstallMarkers()
  readonly userId
  readonly role
  readonly getNow
  readonly getRandomBytes
  private readonly secureStorage = createMemorySecureStorage()

  protected constructor(private readonly options: DeviceOptions) {
    this.userId = options.userId
    this.role = options.role
    this.getNow = options.getNow
    this.getRandomBytes = options.getRandomBytes ?? randomBytes
  }

  /** Opens a new install and completes its first sync. */
  static async open(options: DeviceOptions): Promise<SyncDevice> {
    const device = new SyncDevice(options)
    await device.start()
    await device.engine.syncNow()
    return device
  }

  async start(): Promise<void> {
    const { installMarkers, secureStorage } = this
    this.database = await Database.open(this.storage)
    await ensureDeviceIdentity(this, { installMarkers, secureStorage })
    this.engine = await openSyncEngine({ ...this.options, database: this.database })
  }

  /** Ends the app in whatever it is doing and opens it again, without syncing. */
  async restart(): Promise<void> {
    await this.engine.stop()
    await this.start()
  }

  /** Replaces the storage as a reinstall or a restored backup does. Secure storage survives both. */
  async reinstall(backupEntries = new Map<string, string>()): Promise<void> {
    await this.engine.stop()
    this.storage = createMemoryStorage(new Map(backupEntries))
    this.installMarkers = createMemoryInstallMarkers()
    await this.start()
  }

  read<Result>(runQuery: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.database.read(runQuery)
  }
}

type LinkedDeviceOptions = Partial<Pick<CommandContext, 'getRandomBytes'>> & {
  role?: Role
  /** How far the wall clock is ahead of the server's. */
  clockOffsetMs?: number
}

/** A device that syncs with a SyncServer. */
export class LinkedDevice extends SyncDevice {
  private constructor(
    readonly link: SyncLink,
    options: DeviceOptions,
  ) {
    super(options)
  }

  /** Opens a new install that has not synced yet. */
  static async install(
    server: SyncServer,
    { role = 'owner', clockOffsetMs = 0, getRandomBytes }: LinkedDeviceOptions = {},
  ): Promise<LinkedDevice> {
    const userId = role === 'owner' ? OWNER_ID : STAFF_ID
    const link = new SyncLink(server, userId)
    const device = new LinkedDevice(link, {
      backend: link.createBackend(),
      storeId: STORE_ID,
      userId,
      role,
      getRandomBytes,
      getNow: () => server.nowMs + clockOffsetMs,
      getMonotonicMs: () => server.nowMs,
    })
    await device.start()
    return device
  }
}

export async function openSyncedDevice(
  server: SyncServer,
  options?: LinkedDeviceOptions,
): Promise<LinkedDevice> {
  const device = await LinkedDevice.install(server, options)
  await device.engine.syncNow()
  return device
}

/** Syncs the devices in turn, and then again so that the first have the changes of the last. */
export async function syncDevices(...devices: SyncDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.engine.syncNow()
}
