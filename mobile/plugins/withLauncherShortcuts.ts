import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { KOTLIN_PACKAGE } from './withAndroidSources';

/** Registers `targets/android/res/xml/shortcuts.xml`. An activity can have only one such resource. */
export const withLauncherShortcuts: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    Object.assign(getMainActivityOrThrow(manifest.modResults), {
      'meta-data': [{ $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } }],
    });
    (getMainApplicationOrThrow(manifest.modResults).activity ??= []).push({
      $: {
        'android:name': `${KOTLIN_PACKAGE}.ShortcutActivity`,
        'android:excludeFromRecents': 'true',
        'android:exported': 'false',
        'android:taskAffinity': '',
        'android:theme': '@android:style/Theme.NoDisplay',
      },
    });
    return manifest;
  });
