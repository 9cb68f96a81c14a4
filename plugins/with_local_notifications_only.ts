import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins'

/** Removes the remote push entitlement that expo-notifications and expo-widgets add. */
const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment']
    return modConfig
  })

export default withLocalNotificationsOnly
