import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** List this before expo-notifications, which adds the entitlement: an earlier plugin runs later. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });

export default withoutPushEntitlement;
