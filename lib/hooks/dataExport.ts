// Exports the store's data.

import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { readRecordMonths } from '../database/queries/dataExport'
import { getYear } from '../domain/businessDate'
import type * as ExporterModule from '../export/data/exportStoreData'
import { useDevice } from '../services'
import { useFormatter, useStoreSession } from './storeSession'
import { useDatabaseQuery } from './useDatabaseQuery'
import { useUnmountSignal } from './useUnmountSignal'

/** Loads the zip library on first use, and not at start-up. */
function loadExporter(): typeof ExporterModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('../export/data/exportStoreData')
}

/** Returns `currentYear` and the years that have records, newest first. */
export function useRecordYears(currentYear: number) {
  return useDatabaseQuery(['recordYears', currentYear], async (reader) => {
    const years = (await readRecordMonths(reader)).map(getYear)
    return [...new Set([currentYear, ...years])].sort((a, b) => b - a)
  })
}

/** The mutation takes a year. The export stops when the caller unmounts. */
export function useDataExport() {
  const { t } = useTranslation()
  const session = useStoreSession()
  const formatter = useFormatter()
  const { files } = useDevice()
  const getUnmountSignal = useUnmountSignal()
  const [progress, setProgress] = useState(0)
  const mutation = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: (year: number) =>
      loadExporter().exportStoreData(session, {
        year,
        t,
        formatter,
        files,
        onProgress: setProgress,
        signal: getUnmountSignal(),
      }),
  })
  return { ...mutation, progress }
}
