// The amount entered in Quick Sale, with its date when that is not today, and its error.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { HeroAmount } from '../../components/HeroAmount'
import { useFormatter } from '../../lib/hooks/storeSession'

type QuickSaleAmountProps = { amount: number; earlierDate: string | null; errorMessage?: string }

export function QuickSaleAmount({ amount, earlierDate, errorMessage }: QuickSaleAmountProps) {
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormatter()
  return (
    <View style={styles.amount}>
      {errorMessage ? (
        <AppText role="alert" tone="error" align="center">
          {errorMessage}
        </AppText>
      ) : (
        <AppText tone={earlierDate ? 'warning' : 'secondary'} align="center">
          {earlierDate
            ? t('sales.quickSale.backdated', { date: formatDate(earlierDate) })
            : t('common.amount')}
        </AppText>
      )}
      <HeroAmount
        accessibilityLiveRegion="polite"
        align="center"
        tone={amount === 0 ? 'secondary' : 'primary'}
      >
        {formatMoney(amount)}
      </HeroAmount>
    </View>
  )
}

const styles = StyleSheet.create({
  amount: { flexGrow: 0.5, justifyContent: 'center' },
})
