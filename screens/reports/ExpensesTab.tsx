// The Expenses tab: the period's expenses by category.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Section } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import type { Period } from '../../lib/domain/period'
import type { Report } from '../../lib/domain/report'
import { BarTable } from './BarTable'
import { HeroCard } from './HeroCard'
import { NetCard } from './NetCard'
import { ReportContent } from './ReportContent'

function NoExpensesState() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const action = {
    label: t('reports.addExpense'),
    onPress: () => navigation.navigate('ExpenseEdit'),
  }
  return <EmptyState icon="wallet-outline" message={t('reports.noExpenses')} action={action} />
}

function ExpenseFigures({ report }: { report: Report }) {
  const { t } = useTranslation()
  const rows = report.expensesByCategory.map(({ key, amount }) => ({
    label: t(`common.expenseCategory.${key}`),
    amount,
  }))
  return (
    <>
      <HeroCard label={t('reports.expenses')} amount={report.expenses} />
      <Section title={t('reports.byCategory')}>
        <BarTable rows={rows} />
      </Section>
      <NetCard report={report} />
    </>
  )
}

export function ExpensesTab({ period }: { period: Period }) {
  return (
    <ReportContent period={period}>
      {(report) =>
        report.expenses === 0 ? <NoExpensesState /> : <ExpenseFigures report={report} />
      }
    </ReportContent>
  )
}
