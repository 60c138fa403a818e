// Works out the change of a cash sale. The amount received is not stored.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Chip, ChipBar } from '../../components/Chip'
import { listCashSuggestions } from '../../lib/domain/cashSuggestions'
import { useFormatter } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'
import { CashReceivedSheet } from './CashReceivedSheet'

export function CashReceived({ total }: { total: number }) {
  const { t } = useTranslation()
  const { currency, formatMoney, formatPlainMoney } = useFormatter()
  const [receivedAmount, setReceivedAmount] = useState(total)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const amounts = [total, ...listCashSuggestions(total, currency)]
  const isOtherAmount = !amounts.includes(receivedAmount)
  return (
    <View>
      <View style={styles.heading}>
        <AppText tone="secondary">{t('invoices.cash.received')}</AppText>
        <AppText variant="title" isNumeric accessibilityLiveRegion="polite">
          {t('invoices.cash.change', { amount: formatMoney(receivedAmount - total) })}
        </AppText>
      </View>
      <ChipBar>
        {amounts.map((amount) => (
          <Chip
            key={amount}
            label={amount === total ? t('invoices.cash.exact') : formatPlainMoney(amount)}
            isSelected={amount === receivedAmount}
            onPress={() => setReceivedAmount(amount)}
          />
        ))}
        <Chip
          label={isOtherAmount ? formatPlainMoney(receivedAmount) : t('invoices.cash.other')}
          isSelected={isOtherAmount}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipBar>
      {isSheetOpen && (
        <CashReceivedSheet
          total={total}
          onSubmit={setReceivedAmount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingBottom: spacing.xs,
  },
})
