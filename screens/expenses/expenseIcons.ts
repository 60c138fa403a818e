// The icon of each expense category.

import type { IconName } from '../../components/Icon'
import type { ExpenseCategory } from '../../lib/domain/expense'

export const EXPENSE_ICONS: Record<ExpenseCategory, IconName> = {
  rent: 'home-outline',
  stock: 'package-variant-closed',
  wages: 'account-cash-outline',
  utilities: 'lightning-bolt-outline',
  other: 'dots-horizontal',
}
