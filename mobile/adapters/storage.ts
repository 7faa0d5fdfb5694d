import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../src/services/ports/storage';

const IOS_INLINE_LENGTH = 1024;
// A control character, which JSON always escapes.
const FILLER = '\u001f';

// `multiGet` removes duplicate keys with `indexOf`, so one call is quadratic in its key count.
const MAX_KEYS_PER_READ = 200;

const asyncStorage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),
  async readMany(keys) {
    const values: (string | null)[] = [];
    // Sequential, because `multiGet` merges concurrent calls into one.
    for (let start = 0; start < keys.length; start += MAX_KEYS_PER_READ) {
      const pairs = await AsyncStorage.multiGet(keys.slice(start, start + MAX_KEYS_PER_READ));
      values.push(...pairs.map(([, value]) => value ?? null));
    }
    return values;
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  // Android commits one transaction for each call, and iOS rewrites its whole index for each call that adds a key.
  writeMany: (pairs) => AsyncStorage.multiSet(pairs),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};

export function openStorage(): KeyValueStorage {
  return Platform.OS === 'ios' ? haltingAfterFailedRead(withFilePerValue(asyncStorage)) : asyncStorage;
}

/**
 * iOS keeps short values in its index and long ones in files. When a value turns short, its file is deleted before
 * the index is written, so a kill or a full disk in between loses it. Padded, every write replaces one file whole.
 */
function withFilePerValue(storage: KeyValueStorage): KeyValueStorage {
  const addPadding = (text: string): string => text.padEnd(IOS_INLINE_LENGTH + 1, FILLER);
  const removePadding = (text: string | null): string | null =>
    text?.endsWith(FILLER) ? text.slice(0, text.indexOf(FILLER)) : text;
  return {
    ...storage,
    read: async (key) => removePadding(await storage.read(key)),
    readMany: async (keys) => (await storage.readMany(keys)).map(removePadding),
    write: (key, value) => storage.write(key, addPadding(value)),
    writeMany: (pairs) => storage.writeMany(pairs.map(([key, value]) => [key, addPadding(value)])),
  };
}

/**
 * iOS reports a failed read once and drops the key from its index in memory. A second try would find nothing
 * stored, and the next write would make that true. Only a new launch reads the index from disk again.
 */
function haltingAfterFailedRead(storage: KeyValueStorage): KeyValueStorage {
  let failure: Error | undefined;
  const unlessHalted = <T>(call: () => Promise<T>): Promise<T> => (failure ? Promise.reject(failure) : call());
  const halt = (cause: unknown): never => {
    failure = new Error('Twofold could not read what it saved. Close it fully, then open it again.', { cause });
    throw failure;
  };
  return {
    keys: () => unlessHalted(() => storage.keys()),
    read: (key) => unlessHalted(() => storage.read(key).catch(halt)),
    readMany: (keys) => unlessHalted(() => storage.readMany(keys).catch(halt)),
    write: (key, value) => unlessHalted(() => storage.write(key, value)),
    writeMany: (pairs) => unlessHalted(() => storage.writeMany(pairs)),
    remove: (keys) => unlessHalted(() => storage.remove(keys)),
  };
}
