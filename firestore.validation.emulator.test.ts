// Which values the rules accept from a caller who may write the document.

import { doc, serverTimestamp, writeBatch } from 'firebase/firestore'
import { DAY_MS } from './lib/domain/businessDate'
import type { Invoice } from './lib/domain/invoice'
import * as limits from './lib/domain/limits'
import { recordSchemas } from './lib/domain/records'
import { buildRecord, CLIENT_ENTITIES, EDITABLE_ENTITIES } from './testing/emulatorRecords'
import type { ClientEntity } from './testing/emulatorRecords'
import { isAllowed, setUpRulesStore } from './testing/emulatorRules'
import { TEST_NOW } from './testing/factories'

const { store, storePath, getFirestore, getRecordPath, seedDocument, writeDocument } =
  setUpRulesStore()

const { MAX_AMOUNT, MAX_INVOICE_LINES, MAX_QTY_THOUSANDTHS } = limits
/** Each character takes two UTF-16 units and four bytes. */
const buildLongestText = (maxLength: number) => '🧋'.repeat(maxLength)
const LONGEST_NAME = buildLongestText(limits.MAX_NAME_LENGTH)
const LONGEST_NOTE = buildLongestText(limits.MAX_NOTE_LENGTH)
const LONGEST_CODE = buildLongestText(limits.MAX_CODE_LENGTH)
const LONGEST_PHONE = buildLongestText(limits.MAX_PHONE_LENGTH)
const [INVOICE_LINE] = (buildRecord('invoice', 'owner') as Invoice).lines

function canCreate(entity: ClientEntity, record: { id: string }): Promise<boolean> {
  return isAllowed(writeDocument('owner', getRecordPath(entity, record.id), record))
}

const EXTREME_VALUES: [ClientEntity, string, object][] = [
  ['product', 'the longest name', { name: LONGEST_NAME }],
  ['product', 'the longest codes', { sku: LONGEST_CODE, barcode: LONGEST_CODE }],
  ['product', 'the longest unit', { unit: buildLongestText(limits.MAX_UNIT_LENGTH) }],
  ['product', 'the largest amounts', { price: MAX_AMOUNT, cost: MAX_AMOUNT }],
  ['product', 'no price', { price: null }],
  ['product', 'a price of -0', { price: -0 }],
  ['product', 'the longest id', { id: `a${'-_'.repeat(63)}z` }],
  ['customer', 'the longest texts', { name: LONGEST_NAME, phone: LONGEST_PHONE }],
  ['expense', 'the longest note', { note: LONGEST_NOTE }],
  ['expense', 'a line break in the note', { note: 'Rent\nJanuary' }],
  ['draft', 'a tombstone without lines', { lines: [], deleted: true }],
  ['draft', 'an amount discount', { discount: { type: 'amount', value: MAX_AMOUNT } }],
  [
    'invoice',
    'an opening balance',
    { kind: 'openingBalance', lines: [], paymentMethod: 'credit', customerId: 'c' },
  ],
  [
    'invoice',
    'the most lines',
    {
      lines: Array(MAX_INVOICE_LINES).fill(INVOICE_LINE),
      subtotal: 22_000 * MAX_INVOICE_LINES,
      taxTotal: 2000 * MAX_INVOICE_LINES,
      total: 22_000 * MAX_INVOICE_LINES,
    },
  ],
  ['invoiceVoid', 'the longest reason', { reason: LONGEST_NOTE }],
  ['payment', 'the largest amount', { amount: MAX_AMOUNT }],
  ['stockMovement', 'the lowest count', { reason: 'count', qtyThousandths: -MAX_QTY_THOUSANDTHS }],
]

test.each(EXTREME_VALUES)('%s: accepts %s, as the schema does', async (entity, _, overrides) => {
  const record = buildRecord(entity, 'owner', overrides)
  recordSchemas[entity].parse(record)
  expect(await canCreate(entity, record)).toBe(true)
})

test.each<[ClientEntity, object]>([
  ['product', { name: '' }],
  ['product', { name: 'a'.repeat(241) }],
  ['product', { price: -1 }],
  ['product', { price: 1.5 }],
  ['product', { price: MAX_AMOUNT + 1 }],
  ['product', { taxCategory: 'exempt' }],
  ['expense', { amount: 0 }],
  ['expense', { date: '2027-13-01' }],
  ['draft', { discount: { type: 'percent', value: 101 } }],
  ['draft', { discount: { type: 'amount', value: 0, plan: 'pro' } }],
  ['invoice', { total: 21_999 }],
  ['invoice', { discount: 23_000, total: -1000 }],
  ['invoice', { paymentMethod: 'credit' }],
  ['invoice', { number: '1' }],
  ['invoice', { lines: [] }],
  ['invoice', { kind: 'openingBalance' }],
  ['invoiceVoid', { reason: '' }],
  ['payment', { amount: -10_000 }],
  ['payment', { method: 'credit' }],
  ['refund', { reason: 'other' }],
  ['stockMovement', { qtyThousandths: -1000 }],
  ['stockMovement', { reason: 'damage' }],
  ['stockMovement', { reason: 'sale' }],
])('%s: rejects %j', async (entity, overrides) => {
  expect(await canCreate(entity, buildRecord(entity, 'owner', overrides))).toBe(false)
})

describe.each(CLIENT_ENTITIES)('%s', (entity) => {
  const fieldNames = Object.keys(buildRecord(entity, 'owner'))

  async function listAcceptedFields(changeField: (record: object, name: string) => object) {
    const acceptedFields = []
    for (const name of fieldNames) {
      const record = buildRecord(entity, 'owner')
      const path = getRecordPath(entity, record.id)
      if (await isAllowed(writeDocument('owner', path, changeField(record, name)))) {
        acceptedFields.push(name)
      }
    }
    return acceptedFields
  }

  test('requires every field', async () => {
    const optionalFields = await listAcceptedFields((record, name) =>
      Object.fromEntries(Object.entries(record).filter(([key]) => key !== name)),
    )
    expect(optionalFields).toEqual([])
  })

  test('checks the type of every field', async () => {
    const uncheckedFields = await listAcceptedFields((record, name) => ({
      ...record,
      [name]: new Date(0),
    }))
    expect(uncheckedFields).toEqual([])
  })

  test.each([{ plan: 'pro' }, { role: 'owner' }, { formatVersion: 2 }, { syncedAt: new Date(0) }])(
    'rejects %j',
    async (overrides) => {
      expect(await canCreate(entity, buildRecord(entity, 'owner', overrides))).toBe(false)
    },
  )

  test('rejects an id that is not the id of the document', async () => {
    const path = getRecordPath(entity, 'anotherId')
    expect(await isAllowed(writeDocument('owner', path, buildRecord(entity, 'owner')))).toBe(false)
  })
})

describe.each(EDITABLE_ENTITIES)('an update of a %s', (entity) => {
  test.each([
    ['a later updatedAt', true, { updatedAt: TEST_NOW + 1, deviceId: 'device-a' }],
    ['a tie and a greater deviceId', true, { deviceId: 'device-z' }],
    ['a tie and a lesser deviceId', false, { deviceId: 'device-a' }],
    ['the same version', false, {}],
    ['a stale updatedAt', false, { updatedAt: TEST_NOW - 1, deviceId: 'device-z' }],
    ['an unlisted field', false, { updatedAt: TEST_NOW + 1, plan: 'pro' }],
  ])('with %s is allowed: %s', async (_, expected, changes) => {
    const record = buildRecord(entity, 'owner')
    const path = getRecordPath(entity, record.id)
    await seedDocument(path, record)
    expect(await isAllowed(writeDocument('owner', path, { ...record, ...changes }))).toBe(expected)
  })
})

describe('an update of the store', () => {
  beforeEach(() => seedDocument(storePath, store))

  test('accepts every setting at its limit, as the schema does', async () => {
    const record = recordSchemas.store.parse({
      ...store,
      name: LONGEST_NAME,
      taxId: buildLongestText(limits.MAX_TAX_ID_LENGTH),
      address: LONGEST_NOTE,
      phone: LONGEST_PHONE,
      taxRates: { goods: 100, food: 0, service: 7.125 },
      taxYears: {
        2026: { taxMethod: 'vietnamHousehold', expectsRevenueAboveThreshold: false },
        2027: { taxMethod: 'includedInPrice', expectsRevenueAboveThreshold: true },
      },
      priorRevenue: { '2027-Q1': { goods: MAX_AMOUNT, food: 0, service: 0 } },
      bankAccount: { bankBin: '970436', accountNumber: '0123456789', accountName: LONGEST_NAME },
      updatedAt: TEST_NOW,
    })
    expect(await isAllowed(writeDocument('owner', storePath, record))).toBe(true)
  })

  test.each([
    { plan: 'pro' },
    { role: 'owner' },
    { ownerId: 'staff' },
    { id: 'other' },
    { currency: 'USD' },
    { initialTaxMethod: 'vietnamHousehold' },
    { createdAt: 2 },
    { updatedAt: 0 },
    { name: '' },
    { taxRates: { goods: 101, food: 0, service: 0 } },
    { taxYears: { plan: 'pro' } },
    { priorRevenue: { plan: 'pro' } },
    { bankAccount: { bankBin: '1', accountNumber: '1', accountName: '' } },
  ])('rejects %j', async (changes) => {
    const record = { ...store, updatedAt: TEST_NOW, ...changes }
    expect(await isAllowed(writeDocument('owner', storePath, record))).toBe(false)
  })
})

test('accepts a sale that staff made a month before it syncs', async () => {
  const record = buildRecord('invoice', 'staff', { createdAt: Date.now() - 30 * DAY_MS })
  const path = getRecordPath('invoice', record.id)
  expect(await isAllowed(writeDocument('staff', path, record))).toBe(true)
})

test.each(CLIENT_ENTITIES)('%s: accepts a batch of 50', async (entity) => {
  const firestore = getFirestore('owner')
  const batch = writeBatch(firestore)
  for (let count = 0; count < 50; count += 1) {
    const record = { ...buildRecord(entity, 'owner'), syncedAt: serverTimestamp() }
    batch.set(doc(firestore, getRecordPath(entity, record.id)), record)
  }
  expect(await isAllowed(batch.commit())).toBe(true)
})
