export const dataExport = {}
