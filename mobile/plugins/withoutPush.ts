import { AndroidConfig, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

const PUSH_PERMISSION = 'com.google.android.c2dm.permission.RECEIVE';

// ShortcutBadger's, for each maker's launcher.
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications asks for push and for icon badges as soon as it is installed. Twofold uses neither. */
export const withoutPush: ConfigPlugin = (config) => {
  const blocked = AndroidConfig.Permissions.withBlockedPermissions(config, [PUSH_PERMISSION, ...BADGE_PERMISSIONS]);
  return withEntitlementsPlist(blocked, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
