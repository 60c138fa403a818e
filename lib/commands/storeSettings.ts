// Changes the store's settings.

import { RuleError } from '../domain/ruleError'
import type { StoreSettings } from '../domain/store'
import type { CommandContext } from './context'
import { assertOwnerRole } from './guards'
import { buildVersionFields, runCommand, saveChange } from './runCommand'

export function updateStoreSettings(
  context: CommandContext,
  changes: Partial<StoreSettings>,
): Promise<void> {
  return runCommand(context, async (scope) => {
    assertOwnerRole(scope, 'updateStoreSettings')
    const { store } = scope
    const record = { ...store, ...changes, ...buildVersionFields(scope, store) }
    const usesHouseholdTax = Object.values(record.taxYears).some(
      ({ taxMethod }) => taxMethod === 'vietnamHousehold',
    )
    if (usesHouseholdTax && store.currency !== 'VND') {
      throw new RuleError(
        'householdTaxNeedsVnd',
        `taxMethod vietnamHousehold requires currency VND, got ${store.currency}`,
      )
    }
    await saveChange(scope, [{ entity: 'store', record }])
  })
}
