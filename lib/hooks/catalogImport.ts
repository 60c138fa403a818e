// Picks a catalog file, previews its import and runs it.

import { useMutation, useQuery } from '@tanstack/react-query'
import { useId, useState } from 'react'
import { importCatalog, planCatalogImport } from '../commands/catalogImport'
import type { ImportedProduct, ImportPlan } from '../domain/importPlan'
import { parseCatalogRows } from '../import/catalogRows'
import type { CatalogTable, readCatalogTable } from '../import/catalogTable'
import type { RejectedRow, RejectionReason } from '../import/rowRejection'
import { assertFileSize } from '../import/sheet'
import { useDevice } from '../services'
import { useStore, useStoreSession } from './storeSession'
import { useUnmountSignal } from './useUnmountSignal'

export type PickedCatalog = { fileName: string; table: CatalogTable }
export type ImportPreview = { plan: ImportPlan; rejectedRows: RejectedRow[] }

/** Loads the CSV, zip and XML libraries on first use, and not at start-up. */
function loadTableReader(): { readCatalogTable: typeof readCatalogTable } {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('../import/catalogTable')
}

/** Resolves to null when the user cancels the picker. */
export function usePickCatalog() {
  const { files } = useDevice()
  return useMutation({
    mutationFn: async (): Promise<PickedCatalog | null> => {
      const file = await files.pickSpreadsheet()
      if (!file) return null
      assertFileSize(file.byteCount)
      const catalogFile = { fileName: file.name, fileBytes: await file.readBytes() }
      return { fileName: file.name, table: await loadTableReader().readCatalogTable(catalogFile) }
    },
  })
}

function rejectProducts(products: ImportedProduct[], reason: RejectionReason): RejectedRow[] {
  return products.map(({ rowNumber, name }) => ({ rowNumber, name, reason }))
}

/** Computed once for each mount, so `table` must not change while the caller is mounted. */
export function useImportPreview(table: CatalogTable) {
  const session = useStoreSession()
  const { currency, category } = useStore()
  return useQuery({
    queryKey: ['importPreview', useId()],
    queryFn: async (): Promise<ImportPreview> => {
      const parsed = await parseCatalogRows(table, { currency, defaultTaxCategory: category })
      const plan = await planCatalogImport(session, parsed.products)
      const rejectedRows = [
        ...parsed.rejectedRows,
        ...rejectProducts(plan.ambiguous, 'ambiguousMatch'),
        ...rejectProducts(plan.overflow, 'catalogFull'),
      ]
      return { plan, rejectedRows: rejectedRows.sort((a, b) => a.rowNumber - b.rowNumber) }
    },
    gcTime: 0,
  })
}

/** The import stops when the caller unmounts. */
export function useCatalogImport() {
  const session = useStoreSession()
  const getUnmountSignal = useUnmountSignal()
  const [writtenCount, setWrittenCount] = useState(0)
  const mutation = useMutation({
    mutationFn: (plan: ImportPlan) =>
      importCatalog(session, { plan, onProgress: setWrittenCount, signal: getUnmountSignal() }),
  })
  return { ...mutation, writtenCount }
}
