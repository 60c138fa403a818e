// Opens a store on a database in memory, and fills it through the app's commands.

import { randomBytes } from 'node:crypto'
import type { CommandContext } from '../lib/commands/context'
import { saveCustomer } from '../lib/commands/customers'
import { ensureDeviceIdentity } from '../lib/commands/deviceIdentity'
import { saveProduct } from '../lib/commands/products'
import { completeSale } from '../lib/commands/sales'
import { applyRecords } from '../lib/database/apply/applyRecords'
import { Database } from '../lib/database/database'
import { readProduct } from '../lib/database/queries/products'
import type { KeyValueStorage } from '../lib/database/storage'
import { isHistoryCompleteKey } from '../lib/database/tables'
import { createProductLine, type Cart } from '../lib/domain/cart'
import type { CustomerInput } from '../lib/domain/customer'
import type { Product, ProductInput } from '../lib/domain/product'
import type { Role, Store } from '../lib/domain/store'
import {
  buildCart,
  buildProductInput,
  buildSaleLine,
  buildStore,
  createTestId,
  OWNER_ID,
  STAFF_ID,
  TEST_NOW,
} from './factories'
import { createMemoryInstallMarkers, createMemorySecureStorage } from './memoryDevice'
import { createMemoryStorage } from './memoryStorage'

type TestStoreOptions = {
  store?: Partial<Store>
  role?: Role
  storage?: KeyValueStorage
  getNow?: () => number
  isHistoryComplete?: boolean
}

export async function openTestStore({
  store,
  role = 'owner',
  storage = createMemoryStorage(),
  getNow = () => TEST_NOW,
  isHistoryComplete = true,
}: TestStoreOptions = {}): Promise<CommandContext> {
  const database = await Database.open(storage)
  const context = {
    database,
    role,
    userId: role === 'owner' ? OWNER_ID : STAFF_ID,
    getNow,
    getRandomBytes: randomBytes,
  }
  await ensureDeviceIdentity(context, {
    secureStorage: createMemorySecureStorage(),
    installMarkers: createMemoryInstallMarkers(),
  })
  await database.commit(async (transaction) => {
    await applyRecords(transaction, [{ entity: 'store', record: buildStore(store) }])
    transaction.set(isHistoryCompleteKey, isHistoryComplete)
  })
  return context
}

/** The same database, used by a staff member. */
export function actAsStaff(context: CommandContext): CommandContext {
  return { ...context, role: 'staff', userId: STAFF_ID }
}

export async function addProduct(
  context: CommandContext,
  { onHandThousandths, ...input }: Partial<ProductInput> & { onHandThousandths?: number } = {},
): Promise<Product> {
  const id = createTestId()
  await saveProduct(context, { id, input: buildProductInput(input), onHandThousandths })
  const view = await context.database.read((reader) => readProduct(reader, id))
  if (!view) throw new Error(`product ${id} was not stored`)
  return view.product
}

/** Returns the customer id. */
export async function addCustomer(
  context: CommandContext,
  input: Partial<CustomerInput> = {},
): Promise<string> {
  const id = createTestId()
  await saveCustomer(context, { id, input: { name: 'Cô Lan', phone: '', ...input } })
  return id
}

/** Returns the invoice id. */
export function sellProduct(
  context: CommandContext,
  product: Product,
  qtyThousandths = 1000,
  cart: Partial<Cart> = {},
): Promise<string> {
  const line = { ...createProductLine(product, product.price ?? 0), qtyThousandths }
  return completeSale(context, { cart: buildCart({ lines: [line], ...cart }) })
}

/** Returns the invoice id. */
export function sellOnCredit(
  context: CommandContext,
  customerId: string,
  total: number,
  businessDate?: string,
): Promise<string> {
  const cart = buildCart({
    lines: [buildSaleLine({ unitPrice: total })],
    paymentMethod: 'credit',
    customerId,
  })
  return completeSale(context, { cart, businessDate })
}
