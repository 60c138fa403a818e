// The reference model of the sync simulation. It shares no rule with the app.

export type ModelSale = {
  id: string
  productId: string
  qty: number
  total: number
  /** Null for a cash sale. */
  customerId: string | null
}
export type ModelPayment = { id: string; invoiceId: string; amount: number }
export type ModelRefund = { id: string; paymentId: string; amount: number }
export type ModelVersion = { id: string; ownerId: string; deviceId: string; updatedAt: number }

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0)

/** Lists what the users did, on whichever device, and computes the books from that list. */
export class SyncModel {
  readonly sales: ModelSale[] = []
  readonly voidedIds = new Set<string>()
  readonly payments: ModelPayment[] = []
  /** Two devices can record a refund of the same id. The server keeps one of them. */
  readonly refundCandidates: ModelRefund[] = []
  readonly stockAdjustments: { productId: string; qty: number }[] = []
  /** Every saved version of a product, customer or expense. */
  readonly versions: ModelVersion[] = []

  getRevenue(): number {
    return sum(this.listStandingSales().map(({ total }) => total))
  }

  getOnHand(productId: string): number {
    const sumQty = (rows: { productId: string; qty: number }[]) =>
      sum(rows.filter((row) => row.productId === productId).map(({ qty }) => qty))
    return sumQty(this.stockAdjustments) - sumQty(this.listStandingSales())
  }

  getBalance(customerId: string, refunds: ModelRefund[]) {
    const getKeptAmount = ({ id, amount }: ModelPayment) => {
      const paymentRefunds = refunds.filter(({ paymentId }) => paymentId === id)
      return Math.max(0, amount - sum(paymentRefunds.map((refund) => refund.amount)))
    }
    const differences = this.sales
      .filter((sale) => sale.customerId === customerId)
      .map(({ id, total }) => {
        const payments = this.payments.filter(({ invoiceId }) => invoiceId === id)
        return (this.voidedIds.has(id) ? 0 : total) - sum(payments.map(getKeptAmount))
      })
    return {
      balanceDue: sum(differences.map((difference) => Math.max(0, difference))),
      refundDue: sum(differences.map((difference) => Math.max(0, -difference))),
    }
  }

  /**
   * The Owner's newest version wins. A newer one by staff wins only if it reached the server before
   * the Owner took the record over, so either outcome is correct.
   */
  listPossibleWinners(id: string, storeOwnerId: string): ModelVersion[] {
    const newestFirst = this.versions
      .filter((version) => version.id === id)
      .sort((a, b) => b.updatedAt - a.updatedAt || (a.deviceId < b.deviceId ? 1 : -1))
    const ownerIndex = newestFirst.findIndex(({ ownerId }) => ownerId === storeOwnerId)
    if (ownerIndex === -1) return newestFirst.slice(0, 1)
    return newestFirst
      .slice(0, ownerIndex + 1)
      .map((version) => ({ ...version, ownerId: storeOwnerId }))
  }

  private listStandingSales(): ModelSale[] {
    return this.sales.filter(({ id }) => !this.voidedIds.has(id))
  }
}
