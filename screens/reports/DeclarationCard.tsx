// The figures to copy into the quarterly declaration, form 01/CNKD, by line.

import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { AmountRow } from '../../components/AmountRow'
import { AppText } from '../../components/AppText'
import { Card, Divider, Section } from '../../components/Card'
import {
  getPitReductionKind,
  type HouseholdStatement,
  type StatementLine,
} from '../../lib/domain/householdStatement'
import { FORM_LINES } from '../../lib/domain/householdTaxRules'
import { getDueDate } from '../../lib/domain/householdYear'
import type { Period } from '../../lib/domain/period'
import { useFormatter } from '../../lib/hooks/storeSession'

type FiguresProps = { title: string; revenue: number; vat: number; pit?: number | null }

function Figures({ title, revenue, vat, pit }: FiguresProps) {
  const { t } = useTranslation()
  const { formatPlainMoney } = useFormatter()
  return (
    <>
      <AppText variant="labelStrong">{title}</AppText>
      <AmountRow label={t('householdTax.declaration.revenue')} value={formatPlainMoney(revenue)} />
      <AmountRow label={t('householdTax.declaration.vat')} value={formatPlainMoney(vat)} />
      {typeof pit === 'number' && (
        <AmountRow label={t('householdTax.declaration.pit')} value={formatPlainMoney(pit)} />
      )}
    </>
  )
}

function LineFigures({ line }: { line: StatementLine }) {
  const { t } = useTranslation()
  const { code, name } = FORM_LINES[line.taxCategory]
  return (
    <>
      <Figures title={`${code} ${name}`} revenue={line.revenue} vat={line.vat} pit={line.pit} />
      {line.earlierRevenue > 0 && (
        <Figures
          title={`${code} ${t('householdTax.declaration.earlierQuarters')}`}
          revenue={line.earlierRevenue}
          vat={line.earlierVat}
        />
      )}
    </>
  )
}

export function DeclarationCard({
  period,
  statement,
}: {
  period: Period
  statement: HouseholdStatement
}) {
  const { t } = useTranslation()
  const { formatDate, formatPlainMoney } = useFormatter()
  return (
    <Section title={t('householdTax.declaration.title')}>
      <Card variant="report">
        {statement.lines.map((line) => (
          <Fragment key={line.taxCategory}>
            <LineFigures line={line} />
            <Divider />
          </Fragment>
        ))}
        {statement.pitReduction !== 0 && (
          <AmountRow
            label={t(`householdTax.rows.${getPitReductionKind(statement)}`)}
            value={formatPlainMoney(-statement.pitReduction)}
          />
        )}
        {statement.totalPit !== null && (
          <AmountRow
            label={t('householdTax.declaration.deductionUsed')}
            value={formatPlainMoney(statement.deductionUsed)}
          />
        )}
        <AmountRow
          label={t('householdTax.declaration.dueDate')}
          value={formatDate(getDueDate(period))}
        />
      </Card>
    </Section>
  )
}
