// A VietQR code above the account that it pays into.

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type * as QrCodeModule from 'react-native-qrcode-svg'
import { AppText } from '../../components/AppText'
import type { TransferRequest } from '../../lib/domain/vietQr'
import { colors } from '../../lib/theme/tokens'

const CODE_SIZE = 208
const QUIET_ZONE = 18

/** The library imports a large CSS parser, which is evaluated at the first code and not at start-up. */
function loadQrCodeModule(): typeof QrCodeModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-qrcode-svg') as typeof QrCodeModule
}

export function TransferCode({ request }: { request: TransferRequest }) {
  const { t } = useTranslation()
  const { payload, bankName, accountNumber, accountName, memo } = request
  const { default: QRCode } = loadQrCodeModule()
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={t('bankTransfer.codeLabel')}>
        <QRCode
          value={payload}
          size={CODE_SIZE}
          quietZone={QUIET_ZONE}
          color={colors.primary}
          backgroundColor={colors.card}
        />
      </View>
      <AppText variant="rowStrong" align="center" isNumeric selectable>
        {bankName} · {accountNumber}
      </AppText>
      {accountName !== '' && (
        <AppText tone="secondary" align="center">
          {accountName}
        </AppText>
      )}
      {memo !== '' && (
        <AppText variant="caption" tone="secondary" align="center">
          {t('bankTransfer.memo', { memo })}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 2 },
})
