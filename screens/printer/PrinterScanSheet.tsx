// Scans for printers and lets the user pick one.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { ListRow } from '../../components/ListRow'
import { Sheet } from '../../components/Sheet'
import type { DiscoveredPrinter } from '../../lib/device/printerTypes'
import { usePrinterScan, type ScanStatus } from '../../lib/hooks/usePrinterScan'
import { useDevice } from '../../lib/services'
import { colors, spacing } from '../../lib/theme/tokens'

type PrinterScanSheetProps = { onPick: (printer: DiscoveredPrinter) => void; onClose: () => void }

function ScanProgress() {
  const { t } = useTranslation()
  return (
    <View style={styles.progress}>
      <ActivityIndicator color={colors.secondary} aria-hidden />
      <AppText tone="secondary">{t('printing.scan.scanning')}</AppText>
    </View>
  )
}

function EmptyScanResult({ status }: { status: Exclude<ScanStatus, 'scanning'> }) {
  const { t } = useTranslation()
  const { openAppSettings } = useDevice()
  if (status === 'finished') {
    return (
      <EmptyState icon="printer-search" message={t('printing.scan.empty')}>
        <AppText tone="secondary" align="center">
          {t('printing.scan.bluetoothLeOnly')}
        </AppText>
      </EmptyState>
    )
  }
  const openSettings = { label: t('printing.openSettings'), onPress: openAppSettings }
  return (
    <EmptyState
      icon="bluetooth-off"
      message={t(`printing.scan.${status}`)}
      action={status === 'permissionDenied' ? openSettings : undefined}
    />
  )
}

function ScanResults({
  onPick,
  onRescan,
}: Pick<PrinterScanSheetProps, 'onPick'> & { onRescan: () => void }) {
  const { t } = useTranslation()
  const { status, foundPrinters } = usePrinterScan()
  return (
    <View style={styles.results}>
      {foundPrinters.map((printer) => (
        <ListRow
          key={printer.deviceId}
          icon="bluetooth"
          title={printer.name}
          subtitle={printer.deviceId}
          hasChevron
          onPress={() => onPick(printer)}
        />
      ))}
      {status === 'scanning' ? (
        <ScanProgress />
      ) : (
        <>
          {foundPrinters.length === 0 ? (
            <EmptyScanResult status={status} />
          ) : (
            <AppText variant="caption" tone="secondary" style={styles.hint}>
              {t('printing.scan.bluetoothLeOnly')}
            </AppText>
          )}
          <Button label={t('printing.scan.again')} onPress={onRescan} style={styles.rescan} />
        </>
      )}
    </View>
  )
}

export function PrinterScanSheet({ onPick, onClose }: PrinterScanSheetProps) {
  const { t } = useTranslation()
  const [scanIndex, setScanIndex] = useState(0)
  return (
    <Sheet title={t('printing.scan.title')} layout="rows" onClose={onClose}>
      <ScanResults key={scanIndex} onPick={onPick} onRescan={() => setScanIndex(scanIndex + 1)} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // The sheet grows upwards. The minimum height keeps the first rows still while others are found.
  results: { minHeight: 320 },
  progress: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  hint: { flexGrow: 1, padding: spacing.lg },
  rescan: { marginHorizontal: spacing.lg },
})
