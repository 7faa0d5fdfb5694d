import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { APP_GROUP } from '@twofold/mobile/adapters/appGroup';
import { WIDGET_CATALOG } from '@twofold/mobile/src/services/widgets/catalog';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { application, getAndroidName, info, project } from './project';
import { findSyntaxErrors } from './syntax';

describe('iOS', () => {
  const APP_GROUPS = { 'com.apple.security.application-groups': [APP_GROUP] };
  const { objects } = parseXcodeProject(project.text('ios/Twofold.xcodeproj/project.pbxproj'));
  const listObjects = (isa) => Object.values(objects).filter((object) => object.isa === isa);
  const getTarget = (name) => listObjects('PBXNativeTarget').find((target) => target.name === name);

  function getReleaseSettings(targetName) {
    const { buildConfigurations } = objects[getTarget(targetName).buildConfigurationList];
    return buildConfigurations.map((id) => objects[id]).find(({ name }) => name === 'Release').buildSettings;
  }

  const readPlist = (targetName, setting) => project.plist(join('ios', getReleaseSettings(targetName)[setting]));

  test('has exactly these targets', () => {
    const bundleIds = listObjects('PBXNativeTarget').map(
      ({ name }) => getReleaseSettings(name).PRODUCT_BUNDLE_IDENTIFIER,
    );

    expect(bundleIds.sort()).toEqual([
      'app.twofold',
      'app.twofold.budget-widget',
      'app.twofold.share-extension',
      'app.twofold.widgets',
    ]);
  });

  test('the app embeds each extension once', () => {
    const copyPhases = getTarget('Twofold')
      .buildPhases.map((id) => objects[id])
      .filter(({ isa }) => isa === 'PBXCopyFilesBuildPhase');
    const products = copyPhases.flatMap(({ files }) => files.map((id) => objects[objects[id].fileRef].path));

    expect(products.sort()).toEqual(['SavetoTwofold.appex', 'TwofoldBudgetWidget.appex', 'TwofoldWidgets.appex']);
  });

  test("the widgets' only entitlement is the app group, which is also the shared keychain group", () => {
    expect(readPlist('TwofoldWidgets', 'CODE_SIGN_ENTITLEMENTS')).toEqual(APP_GROUPS);
  });

  test("the app's default keychain group is its private application id", () => {
    expect(readPlist('Twofold', 'CODE_SIGN_ENTITLEMENTS')).not.toHaveProperty('keychain-access-groups');
  });

  test('the budget widget is protected while the phone is locked', () => {
    expect(readPlist('TwofoldBudgetWidget', 'CODE_SIGN_ENTITLEMENTS')).toEqual({
      ...APP_GROUPS,
      'com.apple.developer.default-data-protection': 'NSFileProtectionComplete',
    });
  });

  test("the opening controls' intent is also compiled into the app", () => {
    const appExceptions = listObjects('PBXFileSystemSynchronizedBuildFileExceptionSet')
      .filter(({ target }) => objects[target].name === 'Twofold')
      .flatMap(({ membershipExceptions }) => membershipExceptions);

    expect(appExceptions).toEqual(['_shared/OpenAppLinkIntent.swift']);
  });

  describe.each([
    ['TwofoldWidgets', 'widgets'],
    ['TwofoldBudgetWidget', 'budget-widget'],
  ])('%s', (targetName, directory) => {
    const generatedDirectory = `targets/${directory}/Generated`;

    test('is a WidgetKit extension', () => {
      expect(readPlist(targetName, 'INFOPLIST_FILE').NSExtension).toEqual({
        NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
      });
    });

    test('compiles only its own directory', () => {
      expect(getTarget(targetName).fileSystemSynchronizedGroups.map((id) => objects[id].path)).toEqual([directory]);
    });

    test("has the app's version", () => {
      expect(getReleaseSettings(targetName).MARKETING_VERSION).toBe(info.CFBundleShortVersionString);
    });

    test("has the app's rules for plain http", () => {
      expect(readPlist(targetName, 'INFOPLIST_FILE').NSAppTransportSecurity).toEqual(info.NSAppTransportSecurity);
    });

    test('contains the common sources and the fonts that it registers', () => {
      const names = ['Snapshot.swift', ...readPlist(targetName, 'INFOPLIST_FILE').UIAppFonts];

      expect(project.paths).toEqual(expect.arrayContaining(names.map((name) => `${generatedDirectory}/${name}`)));
    });

    test('has a palette that parses', () => {
      expect(findSyntaxErrors('swift', project.text(`${generatedDirectory}/Palette.swift`))).toEqual([]);
    });

    test('uses only colours of the palette', () => {
      const sources = project.paths.filter(
        (path) => path.startsWith(`targets/${directory}/`) && path.endsWith('.swift'),
      );
      const usedNames = sources.flatMap((path) => project.text(path).match(/(?<=Palette\.)\w+/g) ?? []);
      const declaredNames = project.text(`${generatedDirectory}/Palette.swift`).match(/(?<=static let )\w+/g);

      expect(declaredNames).toEqual(expect.arrayContaining(usedNames));
    });
  });
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const findComponent = (type, name) => application[type].find((component) => getAndroidName(component) === name);
  const listActions = (component) => component['intent-filter'].flatMap(({ action }) => action.map(getAndroidName));

  describe.each(Object.values(WIDGET_CATALOG))('$androidClassName', ({ androidClassName }) => {
    test('receives widget updates', () => {
      const receiver = findComponent('receiver', `.widget.${androidClassName}`);

      expect(listActions(receiver)).toContain('android.appwidget.action.APPWIDGET_UPDATE');
      expect(project.paths).toContain(`${MAIN}/java/app/twofold/widget/${androidClassName}.java`);
    });

    test('is redrawn every 30 minutes', () => {
      const providerXml = project.text(`${MAIN}/res/xml/widgetprovider_${androidClassName.toLowerCase()}.xml`);

      expect(providerXml).toContain('android:updatePeriodMillis="1800000"');
    });
  });

  test('the budget widget cannot be placed on the lock screen', () => {
    expect(project.text(`${MAIN}/res/xml/widgetprovider_budgetwidget.xml`)).toContain(
      'android:widgetCategory="home_screen|not_keyguard"',
    );
  });

  test.each(['Feather', 'NunitoSans_500Medium', 'NunitoSans_800ExtraBold'])('the font %s is an asset', (name) => {
    expect(project.paths).toContain(`${MAIN}/assets/fonts/${name}.ttf`);
  });

  test('the light is a quick-settings tile that only the system can bind', () => {
    const tile = findComponent('service', 'app.twofold.system.LightTileService');

    expect(listActions(tile)).toEqual(['android.service.quicksettings.action.QS_TILE']);
    expect(tile.$['android:permission']).toBe('android.permission.BIND_QUICK_SETTINGS_TILE');
  });

  test('other apps cannot send the click that switches a light', () => {
    expect(findComponent('receiver', '.widget.SmartHomeWidget').$['android:exported']).toBe('false');
  });

  test("the restricted image provider replaces the library's", () => {
    expect(findComponent('provider', 'com.reactnativeandroidwidget.RNWidgetImageProvider').$['tools:node']).toBe(
      'remove',
    );
    expect(findComponent('provider', 'app.twofold.system.WidgetImageProvider').$['android:authorities']).toBe(
      '${applicationId}.rnwidget.imageprovider',
    );
  });

  test('the main activity has one shortcuts resource', () => {
    expect(findComponent('activity', '.MainActivity')['meta-data'].map(({ $ }) => $)).toEqual([
      { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' },
    ]);
  });

  test('the launcher shortcuts open these links in this app', async () => {
    const { shortcuts } = await project.xml(`${MAIN}/res/xml/shortcuts.xml`);
    const intents = shortcuts.shortcut.flatMap(({ intent = [] }) => intent.map(({ $ }) => $));

    expect(intents).toMatchObject(
      ['add-item', 'tasks', 'add-expense', 'loyalty-cards'].map((name) => ({
        'android:data': `twofold://open/${name}`,
        'android:targetPackage': 'app.twofold',
      })),
    );
  });

  test('every class of the Kotlin package that the manifest names has a source file', () => {
    const classNames = project.text(`${MAIN}/AndroidManifest.xml`).match(/app\.twofold\.system\.\w+/g);

    expect(project.paths).toEqual(
      expect.arrayContaining(classNames.map((name) => `${MAIN}/java/${name.replaceAll('.', '/')}.kt`)),
    );
  });

  test('every string, colour and drawable that the shortcuts, tile and widgets refer to exists', () => {
    const readFiles = (pattern) =>
      project.paths
        .filter((path) => pattern.test(path))
        .map(project.text)
        .join('\n');
    const values = readFiles(/\/res\/values\//);
    const references = readFiles(/main\/AndroidManifest|\/res\/xml\/|\/drawable\/(shortcut|tile)_/).matchAll(
      /@(string|color|drawable)\/(\w+)/g,
    );
    const isDefined = ([, type, name]) =>
      values.includes(`<${type} name="${name}"`) || project.paths.some((path) => path.includes(`/${name}.`));

    expect([...references].filter((reference) => !isDefined(reference)).map(([text]) => text)).toEqual([]);
  });
});
