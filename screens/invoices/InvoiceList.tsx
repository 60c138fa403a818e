// PLACEHOLDER
import type { ReactElement } from 'react'
import type { SalesLogFilter } from '../../lib/database/queries/salesLog'

/** A paged, virtualised list with one card per day. It fills its parent and has the page margin. */
export function InvoiceList(_props: {
  filter: SalesLogFilter
  header?: ReactElement
  emptyState: ReactElement
}) {
  return null
}
