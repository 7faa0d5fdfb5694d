import { voiceMembershipSchema } from '@twofold/dev/stand-ins/voice/addShoppingItem';
import { MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { createVoiceCouple } from '@twofold/dev/testing/voicePhone';
import { parseAppLink } from '@twofold/mobile/src/services/links/appLinks';
import { MAX_ITEM_NAMES } from '@twofold/mobile/src/services/voice/catalogue';
import { inboxEntrySchema } from '@twofold/mobile/src/services/voice/inbox';
import { VOICE_REPLIES } from '@twofold/mobile/src/services/voice/replies';
import { describe, expect, test } from 'vitest';
import { application, getAndroidName, project } from './project';
import { readSource, readSwiftStructs } from './syntax';

const MAX_PHRASE_COUNT = 1000;
const VOICE_ACTIVITY = 'app.twofold.system.VoiceActivity';

const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(([, capture]) => capture);
const readSwiftFieldNames = (fileName, structName) =>
  Object.keys(readSwiftStructs(`app-intents/${fileName}`)[structName]);

describe('iOS', () => {
  const phrases = findCaptures(readSource('app-intents/TwofoldShortcuts.swift'), /^ +"(.+)",?$/gm);

  test('only the app target compiles app-intents', () => {
    const targets = project.text('ios/Twofold.xcodeproj/project.pbxproj').match(/isa = PBXNativeTarget;[^}]+/g);
    const compilingTargets = targets.filter((target) => target.includes('app-intents'));

    expect(findCaptures(compilingTargets.join(), /productType = "(.+)"/g)).toEqual([
      'com.apple.product-type.application',
    ]);
  });

  test('autolinking scans app-intents for the native module', () => {
    const properties = JSON.parse(project.text('ios/Podfile.properties.json'));

    expect(JSON.parse(properties['expo.inlineModules.watchedDirectories'])).toContain('app-intents');
  });

  test('one phrase holds the item and the list', () => {
    expect(phrases).toContain('Add \\(\\.$item) to shopping list in \\(.applicationName)');
  });

  test("every phrase has the app's name", () => {
    expect(phrases.filter((phrase) => !phrase.includes('\\(.applicationName)'))).toEqual([]);
  });

  test('the phrases of a full catalogue are within the system limit', () => {
    const phraseCount = phrases.reduce((count, phrase) => count + (phrase.includes('$item') ? MAX_ITEM_NAMES : 1), 0);

    expect(phraseCount).toBeLessThanOrEqual(MAX_PHRASE_COUNT);
  });

  test("Siri's dialogs equal VOICE_REPLIES", () => {
    const cases = readSource('app-intents/AddItemIntents.swift').matchAll(/case \.(\w+).*: return "(.+)"/g);

    expect([...cases].map(([, outcome, dialog]) => [outcome, dialog])).toEqual(
      Object.entries(VOICE_REPLIES).map(([outcome, formatReply]) => [outcome, formatReply('\\(text)')]),
    );
  });

  test('IntentConfig has the fields that the app publishes', async () => {
    const { speaker } = await createVoiceCouple(new MemoryServer());
    const { config } = speaker.ports.voice.state.getState();

    expect(readSwiftFieldNames('VoiceRecord.swift', 'IntentConfig')).toEqual(Object.keys(config));
  });

  test.each([
    ['InboxEntry', 'VoiceRecord.swift', inboxEntrySchema.omit({ needsReply: true })],
    ['VoiceMembership', 'VoiceStore.swift', voiceMembershipSchema],
  ])('%s has the fields of its schema', (structName, fileName, schema) => {
    expect(readSwiftFieldNames(fileName, structName)).toEqual(Object.keys(schema.shape));
  });

  test.each([
    ['voice', 'VoiceStore.swift'],
    ['inbox', 'VoiceStore.swift'],
    ['config.json', 'VoiceStore.swift'],
    ['item-names.json', 'VoiceStore.swift'],
    ['VoiceShortcuts', 'VoiceShortcuts.swift'],
    ['onInboxChange', 'VoiceShortcuts.swift'],
  ])('the adapter shares the name "%s" with %s', (name, fileName) => {
    expect(readSource('adapters/voice.ts')).toContain(`'${name}'`);
    expect(readSource(`app-intents/${fileName}`)).toContain(`"${name}"`);
  });
});

describe('Android', () => {
  const source = project.text('android/app/src/main/java/app/twofold/system/VoiceActivity.kt');

  test('the capability passes the item in the extra that VoiceActivity reads', async () => {
    const { shortcuts } = await project.xml('android/app/src/main/res/xml/shortcuts.xml');
    const [extraName] = findCaptures(source, /getStringExtra\("(\w+)"\)/g);

    expect(shortcuts.capability).toMatchObject([
      {
        $: { 'android:name': 'actions.intent.UPDATE_ITEM_LIST' },
        intent: [
          {
            $: { 'android:targetClass': VOICE_ACTIVITY, 'android:targetPackage': 'app.twofold' },
            parameter: [{ $: { 'android:name': 'itemList.itemListElement.name', 'android:key': extraName } }],
          },
        ],
      },
    ]);
  });

  test('VoiceActivity is exported without an intent filter, so no link matches it', () => {
    const activity = application.activity.find((element) => getAndroidName(element) === VOICE_ACTIVITY);

    expect(activity).toEqual({ $: expect.objectContaining({ 'android:exported': 'true' }) });
  });

  test('VoiceActivity writes the fields of the inbox schema', () => {
    const { shape } = inboxEntrySchema.omit({ listId: true });

    expect(findCaptures(source, /\.put\("(\w+)"/g)).toEqual(Object.keys(shape));
  });

  test('VoiceActivity opens links that the app routes', () => {
    const links = findCaptures(source, /"(twofold:[^"]+)"/g);

    expect(links.map((link) => parseAppLink(link)?.name)).toEqual(['shopping', 'add-item']);
  });
});
