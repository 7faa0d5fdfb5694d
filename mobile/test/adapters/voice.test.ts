import { requireOptionalNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener } from 'expo-linking';
import { createVoice } from '../../adapters/voice';
import vector from '../voice/vector.json';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove() {} })) }));

const shortcuts = { updateShortcutParameters: jest.fn(), addListener: jest.fn(() => ({ remove() {} })) };
const getDirectory = (...names) => new Directory(Paths.document, 'voice', ...names);
const readJson = async (fileName) => JSON.parse(await new File(getDirectory(), fileName).text());

function createVoiceWithModule(nativeModule) {
  jest.mocked(requireOptionalNativeModule).mockReturnValueOnce(nativeModule);
  return createVoice();
}

function writeInboxFile(fileName) {
  getDirectory('inbox').create({ intermediates: true, idempotent: true });
  new File(getDirectory('inbox'), fileName).write('{}');
}

afterEach(async () => {
  await createVoiceWithModule(null).clear();
  jest.clearAllMocks();
});

test('readInbox is empty before the directory exists', async () => {
  expect(await createVoiceWithModule(null).readInbox()).toEqual([]);
});

test('readInbox ignores temporary files', async () => {
  [`${vector.id}.json`, `${vector.rev}.tmp`, `${vector.rev}.json.sb-1`, 'notes.json'].forEach(writeInboxFile);

  expect(await createVoiceWithModule(null).readInbox()).toEqual([{ id: vector.id, json: '{}' }]);
});

test('removeInboxFile deletes only the file of that id', async () => {
  [`${vector.id}.json`, `${vector.rev}.json`].forEach(writeInboxFile);
  const voice = createVoiceWithModule(null);

  await voice.removeInboxFile(vector.id);

  expect(await voice.readInbox()).toEqual([{ id: vector.rev, json: '{}' }]);
});

describe('with the iOS module', () => {
  test('publishConfig replaces config.json', async () => {
    const voice = createVoiceWithModule(shortcuts);

    await voice.publishConfig({ ...vector.config, order: 1 });
    await voice.publishConfig(vector.config);

    expect(await readJson('config.json')).toEqual(vector.config);
  });

  test('publishItemNames writes the file before Siri queries it', async () => {
    let namesAtUpdate;
    shortcuts.updateShortcutParameters.mockImplementationOnce(async () => {
      namesAtUpdate = await readJson('item-names.json');
    });

    await createVoiceWithModule(shortcuts).publishItemNames(['crème']);

    expect(namesAtUpdate).toEqual(['crème']);
  });

  test("clear deletes the directory and updates Siri's phrases", async () => {
    writeInboxFile(`${vector.id}.json`);

    await createVoiceWithModule(shortcuts).clear();

    expect(getDirectory().exists).toBe(false);
    expect(shortcuts.updateShortcutParameters).toHaveBeenCalledTimes(1);
  });

  test("onInboxChange subscribes to the module's event", () => {
    const listener = jest.fn();

    createVoiceWithModule(shortcuts).onInboxChange(listener);

    expect(shortcuts.addListener).toHaveBeenCalledWith('onInboxChange', listener);
  });
});

describe('without the iOS module', () => {
  test('nothing is published', async () => {
    await createVoiceWithModule(null).publishItemNames(['eggs']);

    expect(getDirectory().exists).toBe(false);
  });

  test('onInboxChange subscribes to links', () => {
    const listener = jest.fn();

    createVoiceWithModule(null).onInboxChange(listener);

    expect(addEventListener).toHaveBeenCalledWith('url', listener);
  });
});
