import type { householdTax as english } from '../en/householdTax'

export const householdTax: typeof english = {}
