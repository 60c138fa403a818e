// Imports a catalog in steps: choose a file, assign its columns if needed, preview, import.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import type { PickedCatalog } from '../../lib/hooks/catalogImport'
import { useHasOwnerRole } from '../../lib/hooks/storeSession'
import { hasRequiredColumns, type ColumnMapping } from '../../lib/import/columns'
import { ColumnStep } from './ColumnStep'
import { FileStep } from './FileStep'
import { PreviewStep } from './PreviewStep'

export default function CatalogImportScreen() {
  const { t } = useTranslation()
  const hasOwnerRole = useHasOwnerRole()
  const [catalog, setCatalog] = useState<PickedCatalog | null>(null)
  const [isAssigningColumns, setIsAssigningColumns] = useState(false)

  if (!hasOwnerRole) {
    return (
      <Screen title={t('catalogImport.title')}>
        <EmptyState icon="lock-outline" message={t('catalogImport.ownerOnly')} />
      </Screen>
    )
  }
  if (!catalog) {
    const openCatalog = (picked: PickedCatalog) => {
      setCatalog(picked)
      setIsAssigningColumns(!hasRequiredColumns(picked.table.mapping))
    }
    return <FileStep onPicked={openCatalog} />
  }

  const closeCatalog = () => setCatalog(null)
  const applyMapping = (mapping: ColumnMapping) => {
    setCatalog({ ...catalog, table: { ...catalog.table, mapping } })
    setIsAssigningColumns(false)
  }
  return isAssigningColumns ? (
    <ColumnStep catalog={catalog} onCloseFile={closeCatalog} onAssigned={applyMapping} />
  ) : (
    <PreviewStep
      catalog={catalog}
      onCloseFile={closeCatalog}
      onChangeColumns={() => setIsAssigningColumns(true)}
    />
  )
}
