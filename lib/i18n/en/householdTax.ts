export const householdTax = {}
