import { ID_PATTERN } from '@twofold/protocol';
import { requireOptionalNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener } from 'expo-linking';
import { speak } from 'expo-speech';
import type { Voice } from '../src/services/ports/voice';
import { deleteIfExists, runAsync } from './fileOperations';
import { writeWhole } from './writeWhole';

/** Implemented by `app-intents/VoiceShortcuts.swift`. */
interface VoiceShortcutsModule {
  updateShortcutParameters(): Promise<void>;
  addListener(eventName: 'onInboxChange', listener: () => void): { remove(): void };
}

const EXTENSION = '.json';

/** The file names must match `app-intents/VoiceStore.swift` and `VoiceActivity.kt`. */
export function createVoice(): Voice {
  // Null on Android, where no native code reads the config or the item names.
  const shortcuts = requireOptionalNativeModule<VoiceShortcutsModule>('VoiceShortcuts');
  const directory = new Directory(Paths.document, 'voice');
  const inboxDirectory = new Directory(directory, 'inbox');
  const getInboxFile = (id: string): File => new File(inboxDirectory, id + EXTENSION);

  // The intent runs on another thread and must never read a partial file.
  async function publishJson(fileName: string, value: unknown): Promise<void> {
    if (!shortcuts) return;
    directory.create({ idempotent: true });
    const draft = new File(directory, `${fileName}.tmp`);
    writeWhole(draft, new TextEncoder().encode(JSON.stringify(value)));
    await draft.move(new File(directory, fileName), { overwrite: true });
  }

  return {
    publishConfig: (config) => publishJson('config.json', config),
    async publishItemNames(names) {
      await publishJson('item-names.json', names);
      await shortcuts?.updateShortcutParameters();
    },
    async readInbox() {
      // Any other name is the temporary file of a write in progress.
      const ids = (inboxDirectory.exists ? inboxDirectory.list() : [])
        .filter(({ name }) => name.endsWith(EXTENSION))
        .map(({ name }) => name.slice(0, -EXTENSION.length))
        .filter((id) => ID_PATTERN.test(id));
      return Promise.all(ids.map(async (id) => ({ id, json: await getInboxFile(id).text() })));
    },
    removeInboxFile: (id) => runAsync(() => deleteIfExists(getInboxFile(id))),
    onInboxChange(listener) {
      // On Android, `VoiceActivity` opens a link after each write.
      const subscription = shortcuts?.addListener('onInboxChange', listener) ?? addEventListener('url', listener);
      return () => subscription.remove();
    },
    async clear() {
      deleteIfExists(directory);
      await shortcuts?.updateShortcutParameters();
    },
    // The replies are English whatever the phone's language is.
    speak: (text) => speak(text, { language: 'en' }),
  };
}
