// The words of the Tax Summary, shared by the screen and the exports.

import type { TFunction } from 'i18next'
import { getYear } from '../domain/businessDate'
import type { HouseholdStatement } from '../domain/householdStatement'
import { getHouseholdTaxRules } from '../domain/householdTaxRules'
import { getTaxPeriod } from '../domain/householdYear'
import type { Report } from '../domain/report'
import type { TaxRow } from '../domain/taxSummary'
import type { Formatter } from './formatter'

export function describeTaxRow(t: TFunction, row: TaxRow): string {
  if (!('taxCategory' in row)) return t(`householdTax.rows.${row.kind}`)
  const category = t(`common.taxCategory.${row.taxCategory}`)
  return row.kind === 'category' ? category : `${category} · ${t(`householdTax.rows.${row.kind}`)}`
}

function listStatementNotes(
  t: TFunction,
  { formatMoney }: Formatter,
  { rules, isLiable, lines, totalPit }: HouseholdStatement,
): string[] {
  if (!isLiable)
    return [t('householdTax.notes.exempt', { threshold: formatMoney(rules.threshold) })]
  const notes: string[] = [
    totalPit === null
      ? t('householdTax.notes.pitOnProfit', { limit: formatMoney(rules.maxRevenueForPitOnRevenue) })
      : t('householdTax.notes.pitBase', { deduction: formatMoney(rules.pitDeduction) }),
  ]
  if (lines.some(({ earlierRevenue }) => earlierRevenue > 0))
    notes.push(t('householdTax.notes.earlierVat'))
  return [...notes, t('householdTax.notes.notCovered'), t('householdTax.notes.eInvoices')]
}

/** Explains a household business's figures and what they omit. Other stores have no notes. */
export function listTaxNotes(
  t: TFunction,
  formatter: Formatter,
  { period, tax }: Report,
): string[] {
  if (tax.taxMethod === 'includedInPrice') return []
  const year = getYear(period.from)
  const notes: string[] = []
  if (tax.priorRevenue > 0) {
    const amount = formatter.formatMoney(tax.priorRevenue)
    notes.push(t('householdTax.notes.priorRevenue', { amount }))
  }
  if (tax.statement) return [...notes, ...listStatementNotes(t, formatter, tax.statement)]
  if (!getHouseholdTaxRules(year)) return [...notes, t('householdTax.notes.noRules', { year })]
  const quarter = formatter.formatPeriod(getTaxPeriod(period))
  return [...notes, t('householdTax.notes.perQuarter', { period: quarter })]
}
