import {
  AndroidConfig,
  withAndroidManifest,
  withFinalizedMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Widget } from 'react-native-android-widget';
import { WIDGET_CATALOG } from '../src/services/widgets/catalog';
import { ICON_FONT_PATH, TEXT_FONT_PATHS } from './widgetFonts';
import { KOTLIN_PACKAGE } from './withAndroidSources';

// Android's minimum. Each update draws the snapshot's current entry.
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const widgets = Object.entries(WIDGET_CATALOG).map(([kind, { androidClassName, title, description }]): Widget => ({
  name: androidClassName,
  label: title,
  description,
  previewImage: `./assets/widgets/${kind}.png`,
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: UPDATE_PERIOD_MS,
}));

/** Android 16 offers every widget for the lock screen unless it opts out. The library has no option for that. */
const withoutBudgetOnLockScreen: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (project) => {
      const path = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml/widgetprovider_budgetwidget.xml');
      const providerXml = await readFile(path, 'utf8');
      await writeFile(path, providerXml.replace('"home_screen"', '"home_screen|not_keyguard"'));
      return project;
    },
  ]);

const withLightTile: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const tileAttributes = {
      'android:name': `${KOTLIN_PACKAGE}.LightTileService`,
      'android:exported': 'true',
      'android:icon': '@drawable/tile_light',
      'android:label': 'Favourite light',
      'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
    } as const;
    const tileFilter = { action: [{ $: { 'android:name': 'android.service.quicksettings.action.QS_TILE' } }] };
    (AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).service ??= []).push({
      $: tileAttributes,
      'intent-filter': [tileFilter],
    });
    return manifest;
  });

/** Replaces the library's image provider with WidgetImageProvider.kt, under the same authority. */
const withRestrictedImageProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application: AndroidConfig.Manifest.ManifestApplication & { provider?: object[] } =
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    AndroidConfig.Manifest.ensureToolsAvailable(manifest.modResults);
    (application.provider ??= []).push(
      { $: { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' } },
      {
        $: {
          'android:name': `${KOTLIN_PACKAGE}.WidgetImageProvider`,
          'android:authorities': '${applicationId}.rnwidget.imageprovider',
          'android:exported': 'true',
        },
      },
    );
    // Since Android 11, resolving the default launcher requires this declaration.
    const homeIntent = {
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
    };
    manifest.modResults.manifest.queries.push({ intent: [homeIntent] });
    return manifest;
  });

export const withAndroidWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['react-native-android-widget', { widgets, fonts: [...TEXT_FONT_PATHS, ICON_FONT_PATH] }],
    withoutBudgetOnLockScreen,
    withLightTile,
    withRestrictedImageProvider,
  ]);
