// Reads and exports reports.

import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { readBestSellers, readHouseholdOutlook, readReport } from '../database/queries/reports'
import type { Period } from '../domain/period'
import { exportDocument, type ExportRequest } from '../export/exportDocument'
import { useDevice } from '../services'
import { useFormatter, useStoreSession } from './storeSession'
import { useDatabaseQuery } from './useDatabaseQuery'
import { useToday } from './useToday'

export function useReport(period: Period) {
  return useDatabaseQuery(['report', period], (reader) => readReport(reader, period))
}

export function useReportBestSellers(period: Period) {
  return useDatabaseQuery(['reportBestSellers', period], (reader) =>
    readBestSellers(reader, period),
  )
}

export function useHouseholdOutlook({ enabled = true } = {}) {
  const today = useToday()
  return useDatabaseQuery(
    ['householdOutlook', today],
    (reader) => readHouseholdOutlook(reader, today),
    { enabled },
  )
}

/** Returns the export's mutation, and its progress from 0 to 1. */
export function useDocumentExport() {
  const session = useStoreSession()
  const formatter = useFormatter()
  const { t } = useTranslation()
  const { files } = useDevice()
  const [progress, setProgress] = useState(0)
  const mutation = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: (request: ExportRequest) =>
      exportDocument({ ...session, t, formatter, files, onProgress: setProgress }, request),
  })
  return { mutation, progress }
}
