// Printer Settings: the printer of this device, its paper, and when it prints.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, ErrorBanner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { SegmentedField, SwitchField } from '../../components/form/ChoiceFields'
import { QueryContent } from '../../components/QueryContent'
import { Screen } from '../../components/Screen'
import { updatePrinterSettings } from '../../lib/commands/printerSettings'
import { PAPER_WIDTHS, type PrinterSettings } from '../../lib/domain/printerSettings'
import { usePrinterSettings, usePrintTestPage } from '../../lib/hooks/printer'
import { useCommand } from '../../lib/hooks/useCommand'
import { PrinterScanSheet } from './PrinterScanSheet'
import { PrintFailureSheet } from './PrintFailureSheet'
import { SavedPrinterCard } from './SavedPrinterCard'

type ReceiptOptionsProps = {
  settings: PrinterSettings
  onChange: (changes: Partial<PrinterSettings>) => void
}

function ReceiptOptions({ settings, onChange }: ReceiptOptionsProps) {
  const { t } = useTranslation()
  const paperOptions = PAPER_WIDTHS.map((paperMm) => ({
    value: paperMm,
    label: t('printing.settings.paperOption', { paperMm }),
  }))
  return (
    <Card>
      <SegmentedField
        label={t('printing.settings.paperWidth')}
        options={paperOptions}
        value={settings.paperMm}
        onChange={(paperMm) => onChange({ paperMm })}
      />
      <SwitchField
        label={t('printing.settings.printAfterSale')}
        hint={t('printing.settings.printAfterSaleHint')}
        value={settings.printsAfterSale}
        onChange={(printsAfterSale) => onChange({ printsAfterSale })}
      />
    </Card>
  )
}

export default function PrinterSettingsScreen() {
  const { t } = useTranslation()
  const settingsQuery = usePrinterSettings()
  const update = useCommand(updatePrinterSettings)
  const testPage = usePrintTestPage()
  const [isScanOpen, setIsScanOpen] = useState(false)
  const openScan = () => setIsScanOpen(true)
  const savePrinter = (printer: PrinterSettings['printer']) => {
    setIsScanOpen(false)
    testPage.reset()
    update.mutate({ printer })
  }

  const footer = settingsQuery.data?.printer ? (
    <Button
      icon="printer-outline"
      label={t(testPage.isPending ? 'printing.printing' : 'printing.settings.printTestPage')}
      isLoading={testPage.isPending}
      onPress={testPage.mutate}
    />
  ) : (
    <Button icon="bluetooth" label={t('printing.scan.start')} onPress={openScan} />
  )
  return (
    <Screen title={t('printing.settings.title')} footer={settingsQuery.isSuccess && footer}>
      <ErrorBanner error={update.error} />
      <QueryContent query={settingsQuery}>
        {(settings) =>
          settings.printer ? (
            <>
              <SavedPrinterCard
                name={settings.printer.name}
                onScan={openScan}
                onForget={() => savePrinter(null)}
              />
              <ReceiptOptions settings={settings} onChange={update.mutate} />
              {testPage.isSuccess && (
                <Banner tone="success" icon="check" message={t('printing.sent')} />
              )}
            </>
          ) : (
            <EmptyState icon="printer-pos-outline" message={t('printing.settings.noPrinter')} />
          )
        }
      </QueryContent>
      {isScanOpen && <PrinterScanSheet onPick={savePrinter} onClose={() => setIsScanOpen(false)} />}
      {testPage.isError && (
        <PrintFailureSheet
          error={testPage.error}
          onRetry={testPage.mutate}
          onClose={testPage.reset}
        />
      )}
    </Screen>
  )
}
