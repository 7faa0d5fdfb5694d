import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** expo-share-intent adds the app group to the entitlements even though app.json already lists it. */
export const withUniqueAppGroups: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    const appGroups = entitlements.modResults[APP_GROUPS_KEY];
    if (Array.isArray(appGroups)) entitlements.modResults[APP_GROUPS_KEY] = [...new Set(appGroups)];
    return entitlements;
  });
