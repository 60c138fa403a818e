import type { catalogImport as english } from '../en/catalogImport'

export const catalogImport: typeof english = {}
