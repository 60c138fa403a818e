export const catalogImport = {}
