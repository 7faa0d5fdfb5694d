import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const TRANSPORT = 'com.google.android.datatransport.runtime';
const SCHEDULING = `${TRANSPORT}.scheduling.jobscheduling`;

interface Removal {
  $: { 'android:name': string; 'tools:node': 'remove' };
}

const removal = (name: string): Removal => ({ $: { 'android:name': name, 'tools:node': 'remove' } });

/** ML Kit sends Google usage metrics through the datatransport library, which drops them when it finds no backend. */
export const withoutMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifest.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    (application.service ??= []).push(
      removal(`${TRANSPORT}.backends.TransportBackendDiscovery`),
      removal(`${SCHEDULING}.JobInfoSchedulerService`),
    );
    (application.receiver ??= []).push(removal(`${SCHEDULING}.AlarmManagerSchedulerBroadcastReceiver`));
    // This would have Play services download Google's own scanner. The app scans with the bundled model.
    (application['meta-data'] ??= []).push(removal('com.google.mlkit.vision.DEPENDENCIES'));
    return manifest;
  });
