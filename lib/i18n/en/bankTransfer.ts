export const bankTransfer = {}
