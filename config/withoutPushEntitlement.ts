// Removes the push entitlement that expo-notifications adds. Tillbook's notifications are local.

import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins'

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment']
    return modConfig
  })

export default withoutPushEntitlement
