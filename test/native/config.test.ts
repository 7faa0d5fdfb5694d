import { APP_SCHEME } from '@twofold/protocol';
import { describe, expect, test } from 'vitest';
import { appFolder, run } from './expo';
import { filesUnder, libraryManifests } from './prebuild';
import { application, getAndroidName, info, manifest, project } from './project';

const listRemovedNames = (elements) =>
  elements.filter((element) => element.$['tools:node'] === 'remove').map(getAndroidName);

const asked = [manifest, ...(await libraryManifests())].flatMap((each) => each['uses-permission'] ?? []);
const blocked = listRemovedNames(manifest['uses-permission']);
const androidPermissions = [...new Set(asked.map(getAndroidName))].filter((name) => !blocked.includes(name)).sort();
const iosPrompts = Object.keys(info)
  .filter((key) => key.endsWith('UsageDescription'))
  .sort();

describe('iOS', () => {
  test('asks for exactly these permissions, each in its own words', () => {
    expect(iosPrompts).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const prompt of iosPrompts) expect(info[prompt]).toMatch(/^Twofold /);
  });

  test('has one app group and the link domain, and no push entitlement', () => {
    expect(project.plist('ios/Twofold/Twofold.entitlements')).toEqual({
      'com.apple.developer.associated-domains': ['applinks:twofold.example'],
      'com.apple.security.application-groups': ['group.app.twofold'],
    });
  });

  test('has a share extension that accepts only text and links', () => {
    const { NSExtension } = project.plist('ios/SavetoTwofold/ShareExtension-Info.plist');

    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebPageWithMaxCount: 1,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
  });

  test('opens its own scheme', () => {
    expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(APP_SCHEME);
  });

  test('allows plain http on the home network only', () => {
    const { NSExceptionDomains, ...rules } = info.NSAppTransportSecurity;

    expect(rules).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
    expect(Object.keys(NSExceptionDomains)).toEqual([
      // Since iOS 17, NSAllowsLocalNetworking does not cover this range, which Tailscale assigns.
      '100.64.0.0/10',
      'fritz.box',
      'home',
      'home.arpa',
      'internal',
      'lan',
      'localdomain',
      'ts.net',
    ]);
  });

  test('may sync in the background', () => {
    expect(info.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing']);
  });

  test('keeps records and files out of backups and out of the Files app', () => {
    expect(project.text('ios/Twofold/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
    expect(info.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
    expect(info.UIFileSharingEnabled).toBeFalsy();
  });

  test('disables the HTTP cache before React Native starts', () => {
    expect(project.text('ios/Twofold/AppDelegate.swift')).toMatch(
      /URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0\).*startReactNative/s,
    );
  });

  test('leaves ML Kit out', () => {
    expect(project.text('ios/Podfile')).toMatch(/^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$/m);
  });

  test('follows the phone into dark mode', () => {
    expect(info.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('Android', () => {
  const filters = application.activity.flatMap((activity) => activity['intent-filter'] ?? []);

  test("holds exactly these permissions once its libraries' are merged in", () => {
    expect(androidPermissions).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      // expo-screen-capture registers a callback at launch, which Android 14 refuses without this.
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      // Declared by react-native-blob-util. It cannot be blocked, since WorkManager needs it for background sync.
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("blocks Maven libraries' push, install referrer and badges", () => {
    expect(blocked).toEqual(
      expect.arrayContaining([
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
        'android.permission.READ_APP_BADGE',
      ]),
    );
  });

  test('reaches shared storage only up to Android 9', () => {
    const permission = manifest['uses-permission'].find((each) =>
      getAndroidName(each).endsWith('WRITE_EXTERNAL_STORAGE'),
    );

    expect(permission.$).toMatchObject({ 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
  });

  test("opens the server's invite links, verified, and its own scheme", () => {
    const verified = filters.filter((filter) => filter.$?.['android:autoVerify'] === 'true');
    const dataOf = (filter) => (filter.data ?? []).map((data) => data.$);

    expect(verified.flatMap(dataOf)).toEqual([
      { 'android:scheme': 'https', 'android:host': 'twofold.example', 'android:pathPrefix': '/join/' },
    ]);
    expect(filters.flatMap(dataOf)).toContainEqual({ 'android:scheme': APP_SCHEME });
  });

  test("removes the services that upload ML Kit's metrics", () => {
    expect(listRemovedNames([...application.service, ...application.receiver])).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test('is a share target for plain text only', () => {
    const sendFilters = filters.filter((filter) =>
      filter.action.map(getAndroidName).includes('android.intent.action.SEND'),
    );

    expect(sendFilters.flatMap((filter) => filter.data)).toEqual([{ $: { 'android:mimeType': 'text/plain' } }]);
  });

  test('has room for years of records', () => {
    expect(project.text('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
  });

  test('allows plain http in release builds', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('keeps records and files out of backups and transfers to a new phone', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('has themed launcher and notification icons', () => {
    expect(project.text('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    expect(project.paths).toContain('android/app/src/main/res/drawable-xxxhdpi/notification_icon.png');
  });
});

test.each([
  ['expo-camera', 'NSCameraUsageDescription'],
  ['expo-camera', 'android.permission.CAMERA'],
  ['expo-calendar', 'NSCalendarsUsageDescription'],
  ['expo-local-authentication', 'NSFaceIDUsageDescription'],
  ['expo-local-authentication', 'android.permission.USE_BIOMETRIC'],
  ['expo-local-authentication', 'android.permission.USE_FINGERPRINT'],
  ['expo-notifications', 'android.permission.POST_NOTIFICATIONS'],
])('if and only if an adapter uses %s, the app has %s', async (library, permission) => {
  const adapters = await filesUnder(appFolder, 'adapters');
  const isUsed = adapters.some(([, source]) => source.includes(`from '${library}`));

  expect([...iosPrompts, ...androidPermissions].includes(permission)).toBe(isUsed);
});

const configFor = async (serverUrl) =>
  JSON.parse(await run('expo', ['config', '--type', 'public', '--json'], { serverUrl }));

test('each build gets its own id', async () => {
  const [first, second] = await Promise.all([configFor(''), configFor('')]);

  expect(first.extra.buildId).not.toBe(second.extra.buildId);
});

describe("the server's address", () => {
  test.each([
    ['', '', undefined],
    ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000', undefined],
    [' Twofold.Example/ ', 'https://twofold.example', ['applinks:twofold.example']],
  ])('%j reaches the app as %j, with the link domains %j', async (setting, serverUrl, domains) => {
    const config = await configFor(setting);

    expect(config.extra.serverUrl).toBe(serverUrl);
    expect(config.ios.associatedDomains).toEqual(domains);
  });

  test('stops the build when it is no address', async () => {
    await expect(configFor('ftp://twofold.example')).rejects.toThrow('TWOFOLD_SERVER_URL must be an address');
  });
});
