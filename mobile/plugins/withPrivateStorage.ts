import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

// A ceiling, not a reservation. Android's default of 6 MB would fill within a year or two.
export const DATABASE_MEGABYTES = 1024;

const ANDROID_9 = '28';

const EXCLUDE_FROM_BACKUP = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`;

const withRoomForRecords: ConfigPlugin = (config) =>
  withGradleProperties(config, (properties) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      properties.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MEGABYTES),
    );
    return properties;
  });

/** The household's files lie unsealed in Documents, which iOS backs up. expo-file-system cannot switch that off. */
const withDocumentsOutOfBackups: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      tag: 'twofold-no-backup',
      src: appDelegate.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegate;
  });

/** expo-image-picker opens the camera on Android 9 and older only with this permission. Nothing else needs it. */
const withSharedStorageOnlyOnOldPhones: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    for (const { $: permission } of manifest.modResults.manifest['uses-permission'] ?? []) {
      if (permission['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(permission, { 'android:maxSdkVersion': ANDROID_9 });
      }
    }
    return manifest;
  });

export const withPrivateStorage: ConfigPlugin = (config) =>
  withPlugins(config, [withRoomForRecords, withDocumentsOutOfBackups, withSharedStorageOnlyOnOldPhones]);
