// The scanner of New Sale, with the result of the last scan and the running total.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button, ButtonRow } from '../../components/Button'
import { ScannerSheet } from '../../components/scanner/ScannerSheet'
import { sumQuantitiesByProduct } from '../../lib/domain/cartEdits'
import type { CartEditor } from '../../lib/hooks/cart'
import { useFormatter } from '../../lib/hooks/storeSession'
import { RunningTotal } from './RunningTotal'
import { UnknownCodeNotice } from './UnknownCodeNotice'
import type { ProductEntry } from './useProductEntry'

type SaleScannerProps = { editor: CartEditor; entry: ProductEntry; onClose: () => void }

function ScanResult({ editor, entry, onClose }: SaleScannerProps) {
  const { t } = useTranslation()
  const { formatQuantity } = useFormatter()
  const [addedBeforeScanning] = useState(entry.lastAdded)
  if (entry.unknownCode !== null) {
    return (
      <UnknownCodeNotice
        code={entry.unknownCode}
        onDismiss={entry.dismissUnknownCode}
        onNavigate={onClose}
      />
    )
  }
  if (editor.error) return <ErrorBanner error={editor.error} />
  if (!entry.lastAdded || entry.lastAdded === addedBeforeScanning) return null

  const { id, name } = entry.lastAdded.product
  const quantity = formatQuantity(sumQuantitiesByProduct(editor.cart.lines).get(id) ?? 0)
  const message = `${t('sales.code.added', { name })} · ${t('sales.catalog.inCart', { quantity })}`
  return <Banner tone="success" icon="check-circle-outline" message={message} />
}

export function SaleScanner({ editor, entry, onClose }: SaleScannerProps) {
  const { t } = useTranslation()
  const closeScanner = () => {
    entry.dismissUnknownCode()
    onClose()
  }
  const footer = (
    <>
      <View aria-live="polite" style={styles.result}>
        <ScanResult editor={editor} entry={entry} onClose={closeScanner} />
      </View>
      <ButtonRow>
        <View style={styles.total}>
          <RunningTotal cart={editor.cart} />
        </View>
        <Button label={t('common.done')} onPress={closeScanner} style={styles.done} />
      </ButtonRow>
    </>
  )
  return <ScannerSheet onCode={entry.enterCode} onClose={closeScanner} footer={footer} />
}

const styles = StyleSheet.create({
  // Reserved, so that the camera does not move when a result of one or two lines appears.
  result: { minHeight: 64, justifyContent: 'center' },
  total: { flex: 1, justifyContent: 'center' },
  done: { minWidth: 128 },
})
