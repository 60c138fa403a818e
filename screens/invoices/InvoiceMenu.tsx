// The Owner's menu in the app bar of an invoice.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../components/Button'
import { ListRow } from '../../components/ListRow'
import { Sheet } from '../../components/Sheet'
import type { InvoiceView } from '../../lib/domain/receivables'
import { VoidSheet } from './VoidSheet'

export function InvoiceMenu({ view }: { view: InvoiceView }) {
  const { t } = useTranslation()
  const [openSheet, setOpenSheet] = useState<'menu' | 'void' | null>(null)
  const closeSheet = () => setOpenSheet(null)
  return (
    <>
      {view.status !== 'void' && (
        <IconButton
          icon="dots-vertical"
          label={t('common.more')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      {openSheet === 'menu' && (
        <Sheet title={view.invoice.number} layout="rows" onClose={closeSheet}>
          <ListRow
            icon="cancel"
            tone="error"
            title={t('invoices.void.action')}
            subtitle={t('invoices.void.actionHint')}
            onPress={() => setOpenSheet('void')}
          />
        </Sheet>
      )}
      {openSheet === 'void' && <VoidSheet view={view} onClose={closeSheet} />}
    </>
  )
}
