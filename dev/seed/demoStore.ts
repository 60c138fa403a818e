// Creates the demo store: a grocery and drinks stall with a history of sales from two devices.

import { completeSale, voidInvoice } from '../../lib/commands/sales'
import { addDays, DAY_MS, getBusinessDate } from '../../lib/domain/businessDate'
import type { Product } from '../../lib/domain/product'
import type { Store } from '../../lib/domain/store'
import {
  addCatalog,
  addCustomers,
  addDraft,
  addMonthlyExpense,
  addMovement,
  countLowStock,
  receiveDelivery,
  takePartPayment,
} from './demoEvents'
import { drawSale, type SalesSource } from './demoSales'
import { createRandom, type Random } from './random'
import { createSeedStore, type SeedDevice, type SeedStore } from './seedStore'

const TIME_ZONE = 'Asia/Ho_Chi_Minh'
const UTC_OFFSET = '+07:00'
const OPENING_TIME = '06:00'
const OPEN_DURATION_MS = 15 * 3_600_000
const DELIVERY_INTERVAL_DAYS = 3
const VOID_INTERVAL_DAYS = 6
const VOID_REASONS = ['Khách đổi ý', 'Bấm nhầm món', 'Hàng bị lỗi']

const DEMO_FIELDS: Partial<Store> = {
  name: 'Tạp hóa Cô Mai',
  taxId: '0312345678',
  address: '128 Nguyễn Trãi, Phường Bến Thành, TP. Hồ Chí Minh',
  phone: '0908 555 128',
  timeZone: TIME_ZONE,
  bankAccount: { bankBin: '970436', accountNumber: '0000123456', accountName: 'NGUYEN THI MAI' },
}

type DemoStoreOptions = {
  ownerEmail: string
  staffEmail: string
  /** The number of days of sales before today. */
  dayCount: number
  fields?: Partial<Store>
  getNow: () => number
}

export type DemoStore = SeedStore & { staff: SeedDevice }

type Simulation = SalesSource & {
  store: DemoStore
  stockedProducts: Product[]
  /** The present, which no record may pass. */
  endTime: number
  setTime(epochMs: number): void
}

/** Before the store opens, today's history starts at midnight, so that today always has sales. */
function getOpenPeriod(date: string, endTime: number) {
  const openingTime = Date.parse(`${date}T${OPENING_TIME}${UTC_OFFSET}`)
  return {
    from: openingTime < endTime ? openingTime : Date.parse(`${date}T00:00${UTC_OFFSET}`),
    to: Math.min(openingTime + OPEN_DURATION_MS, endTime),
  }
}

function drawSaleTimes(random: Random, { from, to }: { from: number; to: number }): number[] {
  const saleCount = Math.ceil((random.drawInteger(16, 30) * (to - from)) / OPEN_DURATION_MS)
  return Array.from({ length: Math.max(saleCount, 3) }, () => random.drawInteger(from, to)).sort(
    (first, second) => first - second,
  )
}

async function simulateDay(simulation: Simulation, date: string, daysAgo: number): Promise<void> {
  const { store, random, stockedProducts } = simulation
  const { owner, staff } = store
  const openPeriod = getOpenPeriod(date, simulation.endTime)

  simulation.setTime(openPeriod.from)
  await addMonthlyExpense(owner, date)
  if (daysAgo % DELIVERY_INTERVAL_DAYS === 0) await receiveDelivery(owner, stockedProducts, date)

  const invoiceIds: string[] = []
  for (const saleTime of drawSaleTimes(random, openPeriod)) {
    simulation.setTime(saleTime)
    invoiceIds.push(await completeSale(random.drawItem([owner, staff]), drawSale(simulation)))
  }
  await store.exchangeRecords()

  if (daysAgo % VOID_INTERVAL_DAYS === 1) {
    const reason = random.drawItem(VOID_REASONS)
    await voidInvoice(owner, { invoiceId: random.drawItem(invoiceIds), reason })
    const damage = { reason: 'damage', qtyThousandths: -1000, note: 'Hết hạn' } as const
    await addMovement(owner, random.drawItem(stockedProducts), damage)
  }
  await takePartPayment(owner, random.drawItem(simulation.customerIds))
}

/** The records are not uploaded until `uploadRecords` is called. */
export async function createDemoStore(options: DemoStoreOptions): Promise<DemoStore> {
  const { ownerEmail, staffEmail, dayCount, fields } = options
  const endTime = options.getNow()
  const today = getBusinessDate(endTime, TIME_ZONE)
  let simulatedTime: number | null = endTime - (dayCount + 1) * DAY_MS

  const seedStore = await createSeedStore({
    ownerEmail,
    fields: { ...DEMO_FIELDS, ...fields },
    getNow: () => simulatedTime ?? options.getNow(),
  })
  const store = { ...seedStore, staff: await seedStore.addStaff(staffEmail) }
  const simulation: Simulation = {
    ...(await addCatalog(store.owner)),
    customerIds: await addCustomers(store.owner, addDays(today, -dayCount - 30)),
    random: createRandom(2027),
    store,
    endTime,
    setTime: (epochMs) => (simulatedTime = epochMs),
  }
  await store.exchangeRecords()

  for (let daysAgo = dayCount; daysAgo >= 0; daysAgo -= 1) {
    await simulateDay(simulation, addDays(today, -daysAgo), daysAgo)
  }
  simulatedTime = null
  await countLowStock(store.owner, simulation.stockedProducts)
  await addDraft(store.owner, simulation, 'Chị Hồng ghé lấy sau')
  await addDraft(store.staff, simulation, 'Bàn ngoài hiên')
  await store.exchangeRecords()
  return store
}
