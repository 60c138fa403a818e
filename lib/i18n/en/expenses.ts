export const expenses = {}
