// The card that a customer scans to pay by bank transfer.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { getTransferRequest } from '../../lib/domain/vietQr'
import { useFormatter, useStore } from '../../lib/hooks/storeSession'
import { TransferCode } from './TransferCode'

/** Renders nothing if the store has no bank account or `amount` is 0. */
export function TransferQr({ amount, memo }: { amount: number; memo: string }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatter()
  const request = getTransferRequest(useStore(), amount, memo)
  if (!request) return null
  return (
    <Card>
      <View style={styles.content}>
        <AppText tone="secondary" align="center">
          {t('bankTransfer.scanToPay')}
        </AppText>
        <AppText variant="total" align="center" isNumeric>
          {formatMoney(amount)}
        </AppText>
        <TransferCode request={request} />
      </View>
      <Banner message={t('bankTransfer.unconfirmed')} />
    </Card>
  )
}

const styles = StyleSheet.create({
  content: { gap: 2 },
})
