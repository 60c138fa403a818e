// Reads the figures on Home.

import { addDays } from '../../domain/businessDate'
import type { Reader } from '../transaction'
import { readStoreTotals } from './store'
import { readDaySummaries } from './summaries'

export type HomeFigures = Awaited<ReturnType<typeof readHomeFigures>>

export async function readHomeFigures(reader: Reader, today: string) {
  const week = await readDaySummaries(reader, { from: addDays(today, -6), to: today })
  const { revenue = 0, invoiceCount = 0 } = week.at(-1) ?? {}
  return { ...(await readStoreTotals(reader)), week, revenue, invoiceCount }
}
