// The store's expenses, a month at a time.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { PeriodNavigator } from '../../components/PeriodNavigator'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { getPeriod } from '../../lib/domain/period'
import { useExpenses } from '../../lib/hooks/expenses'
import { useIsHistoryComplete } from '../../lib/hooks/useSyncStatus'
import { useToday } from '../../lib/hooks/useToday'
import { spacing } from '../../lib/theme/tokens'
import type { ScreenProps } from '../../navigation/paramList'
import { ExpenseMonth } from './ExpenseMonth'

export default function ExpensesScreen({ navigation, route }: ScreenProps<'Expenses'>) {
  const { t } = useTranslation()
  const today = useToday()
  const month = getPeriod('month', route.params?.date ?? today)
  const expensesQuery = useExpenses(month)
  const emptyMessage = t(useIsHistoryComplete() ? 'expenses.empty' : 'common.historyIncomplete')
  return (
    <Screen
      title={t('expenses.title')}
      layout="fill"
      footer={
        <Button
          icon="plus"
          label={t('expenses.add')}
          onPress={() => navigation.navigate('ExpenseEdit')}
        />
      }
    >
      <View style={styles.navigator}>
        <PeriodNavigator
          period={month}
          onChange={({ from }) => navigation.setParams({ date: from })}
        />
      </View>
      <QueryContent query={expensesQuery}>
        {(expenses) =>
          expenses.length === 0 ? (
            <EmptyState icon="cash-multiple" message={emptyMessage} />
          ) : (
            <ExpenseMonth expenses={expenses} />
          )
        }
      </QueryContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  navigator: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
