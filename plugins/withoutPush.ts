import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Removes the push entitlement that expo-notifications adds: reminders are local. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
