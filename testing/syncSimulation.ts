// Runs a random schedule of user actions and faults on three devices, and checks that they converge.

import * as fc from 'fast-check'
import { createHash } from 'node:crypto'
import { retrySyncOps } from '../lib/commands/syncIssues'
import { DAY_MS, getBusinessDate } from '../lib/domain/businessDate'
import { RuleError } from '../lib/domain/ruleError'
import { TEST_NOW } from './factories'
import { USER_ACTIONS, type ActionInput } from './syncActions'
import { assertConverged } from './syncAssertions'
import { openSyncedDevice, syncDevices, type LinkedDevice } from './syncDevice'
import { SyncModel } from './syncModel'
import { SyncServer } from './syncServer'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
/** A late write commits within this long, which is inside the overlap. */
const MAX_COMMIT_DELAY_MS = 4 * MINUTE_MS

type World = { server: SyncServer; devices: LinkedDevice[]; lastCommitMs: number }
type FaultInput = { world: World; device: LinkedDevice; size: number }

function commitLateWrites(world: World): void {
  for (const { link } of world.devices) link.commitLateWrites()
  world.lastCommitMs = world.server.nowMs
}

function advanceTime(world: World, durationMs: number): void {
  const delayMs = world.server.nowMs + durationMs - world.lastCommitMs
  if (delayMs > MAX_COMMIT_DELAY_MS) commitLateWrites(world)
  world.server.advanceTime(durationMs)
}

/** Lets `requestCount` requests through and then disconnects, in the middle of a run. */
function disconnectAfter({ link }: LinkedDevice, requestCount: number): void {
  let remainingCount = requestCount
  link.beforeRequest = () => {
    if (remainingCount-- === 0) link.isOnline = false
  }
}

const FAULTS = {
  goOffline: ({ device }) => (device.link.isOnline = false),
  goOnline: ({ device }) => (device.link.isOnline = true),
  disconnectMidRun: ({ device, size }) => disconnectAfter(device, size * 2),
  loseResponse: ({ device }) => device.link.writeFaults.push('lostResponse'),
  dropWrite: ({ device }) => device.link.writeFaults.push('unreachable'),
  overloadServer: ({ device }) => device.link.writeFaults.push('overloaded'),
  delayWrite: ({ device }) => device.link.writeFaults.push('lateCommit'),
  commitLateWrites: ({ world }) => commitLateWrites(world),
  restart: ({ device }) => device.restart(),
  waitMinutes: ({ world, size }) => advanceTime(world, size * MINUTE_MS),
  sync: ({ device }) => void device.engine.syncNow(),
  syncAll: ({ world }) => syncDevices(...world.devices),
} satisfies Record<string, (input: FaultInput) => unknown>

type ActionName = keyof typeof USER_ACTIONS
type FaultName = keyof typeof FAULTS

const FREQUENT_ACTIONS: ActionName[] = ['sellOnCredit', 'sellOnCredit', 'payDebt', 'payDebt']
const FREQUENT_FAULTS: FaultName[] = ['goOnline', 'syncAll', 'waitMinutes']

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom(...(Object.keys(USER_ACTIONS) as ActionName[]), ...FREQUENT_ACTIONS),
  fault: fc.constantFrom(...(Object.keys(FAULTS) as FaultName[]), ...FREQUENT_FAULTS),
  choice: fc.nat(30),
  size: fc.integer({ min: 1, max: 9 }),
  /** Otherwise the next step runs while this device is still syncing. */
  waitsForSync: fc.boolean(),
})

export const scheduleArbitrary = fc.record({
  seed: fc.nat(),
  clockOffsetHours: fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 3, maxLength: 3 }),
  maxPageSize: fc.constantFrom(1, 3, 50),
  steps: fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
})

/** Returns the same steps on every call. */
export function sampleSteps(stepCount: number) {
  return fc.sample(stepArbitrary, { numRuns: stepCount, seed: 1, unbiased: true })
}

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never

function createSeededBytes(seed: number) {
  let callCount = 0
  return (byteCount: number) =>
    createHash('sha256').update(`${seed}/${callCount++}`).digest().subarray(0, byteCount)
}

/** Ignores an action that the rules do not allow on that device at that moment. */
export async function tryUserAction(action: ActionName, input: ActionInput): Promise<void> {
  await USER_ACTIONS[action](input).catch((error: unknown) => {
    if (!(error instanceof RuleError)) throw error
  })
}

async function removeFaults(world: World): Promise<void> {
  for (const { link } of world.devices) {
    link.beforeRequest = () => {}
    link.isOnline = true
    link.writeFaults.length = 0
  }
  await syncDevices(...world.devices)
  advanceTime(world, HOUR_MS)
  for (const device of world.devices) await retrySyncOps(device, 'all')
  await syncDevices(...world.devices)
}

export async function runSchedule(schedule: ValueOf<typeof scheduleArbitrary>): Promise<void> {
  const server = new SyncServer()
  server.maxPageSize = schedule.maxPageSize
  const model = new SyncModel()
  const getRandomBytes = createSeededBytes(schedule.seed)
  const world: World = { server, devices: [], lastCommitMs: server.nowMs }
  for (const [index, hours] of schedule.clockOffsetHours.entries()) {
    const role = index === 2 ? 'staff' : 'owner'
    const options = { role, clockOffsetMs: hours * HOUR_MS, getRandomBytes } as const
    const device = await openSyncedDevice(server, options)
    await USER_ACTIONS.saveProduct({ device, model, choice: index, size: 1 })
    world.devices.push(device)
  }
  await syncDevices(...world.devices)

  for (const { deviceIndex, action, fault, choice, size, waitsForSync } of schedule.steps) {
    const device = world.devices[deviceIndex] as LinkedDevice
    await FAULTS[fault]({ world, device, size })
    await tryUserAction(action, { device, model, choice, size })
    if (waitsForSync) await device.engine.syncNow()
    advanceTime(world, 1000)
  }

  await removeFaults(world)
  const newDevice = await openSyncedDevice(server, { getRandomBytes })
  await assertConverged([newDevice, ...world.devices], model, {
    from: getBusinessDate(TEST_NOW - DAY_MS, 'UTC'),
    to: getBusinessDate(server.nowMs + DAY_MS, 'UTC'),
  })
}
