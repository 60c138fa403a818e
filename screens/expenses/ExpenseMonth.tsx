// One month's expenses: their totals, then one card per day.

import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AmountRow } from '../../components/AmountRow'
import { AppText } from '../../components/AppText'
import { IncompleteHistoryBanner } from '../../components/Banner'
import { Card, Divider, RowCard, Section } from '../../components/Card'
import { HeroAmount } from '../../components/HeroAmount'
import { ListRow } from '../../components/ListRow'
import { sumBy } from '../../lib/domain/arithmetic'
import { EXPENSE_CATEGORIES, type Expense } from '../../lib/domain/expense'
import { useFormatter } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'
import { useFormatDay } from '../invoices/useFormatDay'
import { EXPENSE_ICONS } from './expenseIcons'

function sumAmounts(expenses: Expense[]): number {
  return sumBy(expenses, ({ amount }) => amount)
}

function TotalsCard({ expenses }: { expenses: Expense[] }) {
  const { t } = useTranslation()
  const { formatMoney, formatPlainMoney } = useFormatter()
  return (
    <Card variant="report">
      <View>
        <AppText tone="secondary">{t('expenses.spent')}</AppText>
        <HeroAmount>{formatMoney(sumAmounts(expenses))}</HeroAmount>
      </View>
      <Divider />
      {EXPENSE_CATEGORIES.map((category) => {
        const total = sumAmounts(expenses.filter((expense) => expense.category === category))
        return (
          total > 0 && (
            <AmountRow
              key={category}
              label={t(`common.expenseCategory.${category}`)}
              value={formatPlainMoney(total)}
            />
          )
        )
      })}
    </Card>
  )
}

function DaySection({ date, expenses }: { date: string; expenses: Expense[] }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { formatMoney, formatPlainMoney } = useFormatter()
  const formatDay = useFormatDay('weekdayDate')
  return (
    <View style={styles.day}>
      <Section title={formatDay(date)} trailingText={formatMoney(sumAmounts(expenses))}>
        <RowCard>
          {expenses.map(({ id, category, method, note, amount }) => (
            <ListRow
              key={id}
              icon={EXPENSE_ICONS[category]}
              title={t(`common.expenseCategory.${category}`)}
              subtitle={[t(`common.paymentMethod.${method}`), note].filter(Boolean).join(' · ')}
              value={formatPlainMoney(amount)}
              onPress={() => navigate('ExpenseEdit', { expenseId: id })}
            />
          ))}
        </RowCard>
      </Section>
    </View>
  )
}

/** `expenses` is ordered newest first. */
export function ExpenseMonth({ expenses }: { expenses: Expense[] }) {
  const dates = [...new Set(expenses.map(({ date }) => date))]
  return (
    <FlashList
      data={dates}
      keyExtractor={(date) => date}
      renderItem={({ item: date }) => (
        <DaySection date={date} expenses={expenses.filter((expense) => expense.date === date)} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <IncompleteHistoryBanner />
          <TotalsCard expenses={expenses} />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
  day: { paddingTop: spacing.md },
})
