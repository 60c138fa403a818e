// The code that a customer scans to pay by bank transfer.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { HeroAmount } from '../../components/HeroAmount'
import { getTransferRequest } from '../../lib/domain/vietQr'
import { useFormatter, useStore } from '../../lib/hooks/storeSession'
import { spacing } from '../../lib/theme/tokens'
import { TransferCode } from './TransferCode'

type TransferQrProps = {
  amount: number
  memo: string
  /** Leaves out the card and the amount, for a form that already shows the amount. */
  isInline?: boolean
}

/** Renders nothing if the store has no bank account or `amount` is 0. */
export function TransferQr({ amount, memo, isInline }: TransferQrProps) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatter()
  const request = getTransferRequest(useStore(), amount, memo)
  if (!request) return null
  const content = (
    <View style={styles.content}>
      <AppText tone="secondary" align="center">
        {t('bankTransfer.scanToPay')}
      </AppText>
      {!isInline && <HeroAmount align="center">{formatMoney(amount)}</HeroAmount>}
      <TransferCode request={request} />
      <AppText variant="caption" tone="warning" align="center" style={styles.notice}>
        {t('bankTransfer.unconfirmed')}
      </AppText>
    </View>
  )
  return isInline ? content : <Card>{content}</Card>
}

const styles = StyleSheet.create({
  content: { gap: 2 },
  notice: { marginTop: spacing.sm },
})
