import * as fc from 'fast-check'
import { runSchedule, scheduleArbitrary } from '../../testing/syncSimulation'

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 20)
const SEED = Number(process.env.SYNC_SEED ?? 1)
const TIMEOUT_PER_SCHEDULE_MS = 10_000

test(
  'three devices converge on the reference model under any schedule of faults',
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
    }),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
)
