// Parses a CSV or .xlsx catalog into products and rejected rows.

import { parseCatalogRows, type CatalogOptions, type ParsedCatalog } from './catalogRows'
import { readCatalogTable, type CatalogFile } from './catalogTable'
import { hasRequiredColumns } from './columns'
import { CatalogFileError } from './sheet'

/** Rejects with a CatalogFileError when the file as a whole cannot be used. */
export async function parseCatalogFile({
  fileName,
  fileBytes,
  ...options
}: CatalogFile & CatalogOptions): Promise<ParsedCatalog> {
  const table = await readCatalogTable({ fileName, fileBytes })
  if (!hasRequiredColumns(table.mapping)) {
    throw new CatalogFileError(
      'columnsNotRecognized',
      `${fileName} needs a name column and a price column; its headers are ${JSON.stringify(table.headers)}`,
    )
  }
  return parseCatalogRows(table, options)
}
