// The saved printer, with the actions that replace and forget it.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { RowCard } from '../../components/Card'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { ListRow } from '../../components/ListRow'

type SavedPrinterCardProps = { name: string; onScan: () => void; onForget: () => void }

export function SavedPrinterCard({ name, onScan, onForget }: SavedPrinterCardProps) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const forgetPrinter = () => {
    setIsConfirming(false)
    onForget()
  }
  return (
    <>
      <RowCard>
        <ListRow
          icon="printer-pos-outline"
          title={name}
          subtitle={t('printing.settings.savedOnDevice')}
          trailing={
            <Button
              variant="text"
              label={t('printing.settings.forget')}
              onPress={() => setIsConfirming(true)}
            />
          }
        />
        <ListRow icon="bluetooth" title={t('printing.scan.change')} hasChevron onPress={onScan} />
      </RowCard>
      {isConfirming && (
        <ConfirmSheet
          title={t('printing.settings.forgetTitle', { name })}
          message={t('printing.settings.forgetMessage')}
          confirmLabel={t('printing.settings.forget')}
          isDestructive
          onConfirm={forgetPrinter}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
