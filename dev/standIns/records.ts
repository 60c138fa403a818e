// The log of what the app asked of the device since the page loaded.

import { createObservable } from '../observable'
import type { StandInRecord } from './types'

export const records = createObservable<StandInRecord[]>([])

export function addRecord(record: StandInRecord): void {
  records.setValue([...records.getValue(), record])
}
