// Generates the demo store's sales.

import type { SaleInput } from '../../lib/commands/sales'
import { createProductLine, createQuickSaleLine, type Cart } from '../../lib/domain/cart'
import type { SaleLine } from '../../lib/domain/invoice'
import { calculateSubtotal } from '../../lib/domain/invoiceTotals'
import type { Product } from '../../lib/domain/product'
import { buildCart } from '../../testing/factories'
import type { Random } from './random'

export type SalesSource = {
  random: Random
  /** Each product is repeated as many times as its `salesWeight`. */
  weightedProducts: Product[]
  customerIds: string[]
}

const PAYMENT_METHODS = ['cash', 'cash', 'cash', 'cash', 'transfer', 'transfer', 'card'] as const

function drawQuantity(random: Random, product: Product): number {
  if (product.unit === 'kg') return random.drawItem([500, 1000, 1500, 2000, 5000])
  const isInexpensive = (product.price ?? 0) < 20_000
  return 1000 * random.drawItem(isInexpensive ? [1, 2, 2, 3, 4, 6] : [1, 1, 1, 2])
}

export function drawProductLines({ random, weightedProducts }: SalesSource): SaleLine[] {
  const products = Array.from({ length: random.drawInteger(1, 5) }, () =>
    random.drawItem(weightedProducts),
  )
  return [...new Set(products)].map((product) => ({
    ...createProductLine(product, product.price ?? 0),
    qtyThousandths: drawQuantity(random, product),
  }))
}

export function drawSale(source: SalesSource): SaleInput {
  const { random, customerIds } = source
  if (random.drawBoolean(0.04)) {
    const unitPrice = 10_000 * random.drawInteger(1, 4)
    const line = createQuickSaleLine({ unitPrice, taxCategory: 'service', note: 'Giao hàng' })
    return { cart: buildCart({ lines: [line] }) }
  }
  const lines = drawProductLines(source)
  const isLargeSale = calculateSubtotal(lines) >= 100_000
  if (random.drawBoolean(0.08)) {
    const customerId = random.drawItem(customerIds)
    return {
      cart: buildCart({ lines, paymentMethod: 'credit', customerId }),
      partPayment: isLargeSale ? { amount: 50_000, method: 'cash' } : undefined,
    }
  }
  const discount: Cart['discount'] = {
    type: 'amount',
    value: isLargeSale && random.drawBoolean(0.2) ? 5000 : 0,
  }
  return { cart: buildCart({ lines, discount, paymentMethod: random.drawItem(PAYMENT_METHODS) }) }
}
