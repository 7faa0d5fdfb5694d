import { APP_GROUP } from '@twofold/mobile/adapters/appGroup';
import { SWITCH_LIGHT_ACTION } from '@twofold/mobile/adapters/widgets/clickActions';
import { createAppLink, parseAppLink } from '@twofold/mobile/src/services/links/appLinks';
import { CREDENTIALS_ITEM_NAME, getSmartHomeStore } from '@twofold/mobile/src/services/smartHome/exports';
import { WIDGET_CATALOG } from '@twofold/mobile/src/services/widgets/catalog';
import { STALE_MESSAGE } from '@twofold/mobile/src/services/widgets/content';
import * as schemas from '@twofold/mobile/src/services/widgets/snapshot';
import { MemoryKeychain } from '@twofold/dev/stand-ins/memoryKeychain';
import { MemoryStorage } from '@twofold/dev/stand-ins/memoryStorage';
import { describe, expect, test } from 'vitest';
import { findSyntaxErrors, listSources, readSource, readSwiftStructs } from './syntax';

const KOTLIN_DIRECTORY = 'targets/android/java/app/twofold/system';

const readSources = (pattern) => listSources(pattern).map(readSource).join('\n');
const findMatches = (source, pattern) =>
  [...new Set(Array.from(source.matchAll(pattern), ([, group]) => group))].sort();

describe('syntax', () => {
  test.each(listSources(/\.(swift|kt)$/))('%s parses', (path) => {
    expect(findSyntaxErrors(path.endsWith('.kt') ? 'kotlin' : 'swift', readSource(path))).toEqual([]);
  });

  test.each([
    ['swift', 'struct Row {\n  let text: String\n'],
    ['swift', 'let = 1 +\n'],
    ['kotlin', 'class Tile {\n  fun render() {\n}\n'],
    ['kotlin', 'fun render( {}\n'],
  ])('the %s parser rejects %j', (language, source) => {
    expect(findSyntaxErrors(language, source)).not.toEqual([]);
  });
});

describe('the snapshot', () => {
  const structSchemas = {
    LightReport: schemas.lightReportSchema,
    WidgetAction: schemas.widgetActionSchema,
    WidgetContent: schemas.widgetContentSchema,
    WidgetDevice: schemas.widgetDeviceSchema,
    WidgetEntry: schemas.widgetEntrySchema,
    WidgetFigure: schemas.widgetFigureSchema,
    WidgetRow: schemas.widgetRowSchema,
    WidgetSnapshot: schemas.widgetSnapshotSchema,
  };

  function getSwiftType(schema) {
    switch (schema.type) {
      case 'array':
        return `[${getSwiftType(schema.element)}]`;
      case 'boolean':
        return 'Bool';
      case 'enum':
      case 'string':
        return 'String';
      case 'nullable':
        return `${getSwiftType(schema.unwrap())}?`;
      case 'number':
        return schema.isInt ? 'Int' : 'Double';
      case 'object':
        return Object.keys(structSchemas).find((name) => structSchemas[name] === schema);
      case 'record':
        return `[String: ${getSwiftType(schema.valueType)}]`;
      default:
        throw new Error(`schema.type has no Swift equivalent, got ${schema.type}`);
    }
  }

  test.each(Object.entries(structSchemas))('%s has the same fields and types in Swift', (name, { shape }) => {
    const expected = Object.fromEntries(Object.entries(shape).map(([field, schema]) => [field, getSwiftType(schema)]));

    expect(readSwiftStructs('targets/widget-common/Snapshot.swift')[name]).toStrictEqual(expected);
  });

  test.each([
    ['getString', 'string'],
    ['getBoolean', 'boolean'],
  ])('the tile calls %s only for %s fields of a device', (method, expectedType) => {
    const source = readSource(`${KOTLIN_DIRECTORY}/LightTileService.kt`);
    const fields = findMatches(source, new RegExp(`light\\.${method}\\("(\\w+)"\\)`, 'g'));

    expect(new Set(fields.map((field) => schemas.widgetDeviceSchema.shape[field]?.type))).toEqual(
      new Set([expectedType]),
    );
  });

  test('Swift reports exactly the light statuses that have a label', () => {
    const source = readSource('targets/widgets/HomeAssistant.swift');

    expect(findMatches(source, /(?:status:|40\d:|\?| :) "(\w+)"/g)).toEqual(
      [...schemas.lightStatusSchema.options].sort(),
    );
  });
});

test('Swift declares the fields of the stored Home Assistant credentials', async () => {
  const ports = { keychain: new MemoryKeychain(), storage: new MemoryStorage() };
  await getSmartHomeStore(ports).saveConnection({ baseUrl: 'http://home.example', token: 'token' }, []);
  const storedFields = Object.keys(JSON.parse(await ports.keychain.read(CREDENTIALS_ITEM_NAME)));

  expect(Object.keys(readSwiftStructs('targets/widgets/CredentialsStore.swift').Credentials)).toEqual(storedFields);
});

test('the app routes every link in the native sources', () => {
  const links = findMatches(readSources(/\.(swift|kt|xml)$/), /"(twofold:\/\/open\/[^"{]*)/g);

  expect(links).toContain(createAppLink('add-expense'));
  expect(links.filter((link) => parseAppLink(link) === null)).toEqual([]);
});

test.each(Object.entries(WIDGET_CATALOG))('the Swift widget %s matches the catalog', (kind, definition) => {
  const source = readSources(/\.swift$/);

  expect(source).toContain(
    `kind: "${kind}", title: "${definition.title}", link: "${createAppLink(definition.linkName)}"`,
  );
  expect(source).toContain(`.description("${definition.description}")`);
});

test('the widget bundle lists every widget and control of its target', () => {
  const declared = findMatches(readSources(/^targets\/widgets\/.*\.swift$/), /struct (\w+): (?:Control)?Widget \{/g);

  expect(findMatches(readSource('targets/widgets/TwofoldWidgetBundle.swift'), /^ +(\w+)\(\)$/gm)).toEqual(declared);
  expect(declared).toHaveLength(9);
});

test.each(['ControlValueProvider', 'ControlWidget', 'SetValueIntent'])(
  'each Swift type that conforms to %s requires iOS 18, as that protocol does',
  (protocol) => {
    const precedingLines = findMatches(
      readSources(/\.swift$/),
      new RegExp(`^(.*)\\nstruct \\w+: ${protocol}\\b`, 'gm'),
    );

    expect(precedingLines).toEqual(['@available(iOS 18.0, *)']);
  },
);

test.each([
  [APP_GROUP, 'targets/widget-common/SharedFiles.swift'],
  [APP_GROUP, 'targets/widgets/CredentialsStore.swift'],
  [CREDENTIALS_ITEM_NAME, 'targets/widgets/CredentialsStore.swift'],
  [SWITCH_LIGHT_ACTION, `${KOTLIN_DIRECTORY}/LightTileService.kt`],
  [STALE_MESSAGE, 'targets/widget-common/SnapshotProvider.swift'],
])('the constant %j has the same value in %s', (value, path) => {
  expect(readSource(path)).toContain(`"${value}"`);
});

test.each([
  ['Library/Caches/widgets', 'adapters/widgets/sharedFiles.ts', 'targets/widget-common/SharedFiles.swift'],
  ['light-reports.json', 'adapters/widgets/sharedFiles.ts', 'targets/widget-common/SharedFiles.swift'],
  ['widget-snapshot.json', 'adapters/widgets/sharedFiles.ts', 'targets/widget-common/SharedFiles.swift'],
  ['widget-snapshot.json', 'adapters/widgets/sharedFiles.ts', `${KOTLIN_DIRECTORY}/LightTileService.kt`],
])('the name %j is used by both %s and %s', (name, typeScriptPath, nativePath) => {
  expect(readSource(typeScriptPath)).toContain(`'${name}'`);
  expect(readSource(nativePath)).toContain(`${name}"`);
});

test.each(['clickAction', 'clickActionData'])("the widget library reads the tile's extra %s", (name) => {
  const receiverPath =
    '../node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidgetProvider.java';

  expect(readSource(`${KOTLIN_DIRECTORY}/LightTileService.kt`)).toContain(`putExtra("${name}"`);
  expect(readSource(receiverPath)).toContain(`Extra("${name}")`);
});
