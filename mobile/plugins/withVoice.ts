import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { KOTLIN_PACKAGE } from './withAndroidSources';

/** Registers `VoiceActivity`. It is exported for the assistant, and has no intent filter that a link could match. */
export const withVoice: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    (application.activity ??= []).push({
      $: {
        'android:name': `${KOTLIN_PACKAGE}.VoiceActivity`,
        'android:excludeFromRecents': 'true',
        'android:exported': 'true',
        'android:taskAffinity': '',
        'android:theme': '@android:style/Theme.NoDisplay',
      },
    });
    return manifest;
  });
