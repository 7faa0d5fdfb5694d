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

const DISABLE_HTTP_CACHE = '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)';

const withRoomForRecords: ConfigPlugin = (config) =>
  withGradleProperties(config, (properties) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      properties.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MEGABYTES),
    );
    return properties;
  });

/** Inserts `swiftSource` into the app delegate's launch method, before React Native starts. */
const withLaunchCode: ConfigPlugin<{ tag: string; swiftSource: string }> = (config, { tag, swiftSource }) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      tag,
      src: appDelegate.modResults.contents,
      newSrc: swiftSource,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegate;
  });

/** Files are stored unencrypted in Documents, which iOS backs up. expo-file-system has no option to exclude them. */
const withDocumentsOutOfBackups: ConfigPlugin = (config) =>
  withLaunchCode(config, { tag: 'twofold-no-backup', swiftSource: EXCLUDE_FROM_BACKUP });

/** The default cache writes each request's headers, including Home Assistant's bearer token, to Cache.db. */
const withoutHttpCache: ConfigPlugin = (config) =>
  withLaunchCode(config, { tag: 'twofold-no-http-cache', swiftSource: DISABLE_HTTP_CACHE });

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
  withPlugins(config, [
    withRoomForRecords,
    withDocumentsOutOfBackups,
    withoutHttpCache,
    withSharedStorageOnlyOnOldPhones,
  ]);
