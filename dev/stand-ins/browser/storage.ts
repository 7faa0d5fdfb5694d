import type { KeyValueStorage } from '@twofold/mobile/src/services/ports/storage';
import { delMany, get, keys, promisifyRequest, set, setMany } from 'idb-keyval';
import type { Device } from '../../device/device';
import { partitionOf } from '../../device/disk';

/** Like AsyncStorage's `multiGet`, it has one callback for all keys. `getMany` has four listeners for each. */
async function readValues(objectStore: IDBObjectStore, storageKeys: readonly string[]): Promise<(string | null)[]> {
  const requests = storageKeys.map((key) => objectStore.get(key) as IDBRequest<string | undefined>);
  await promisifyRequest(objectStore.transaction);
  return requests.map(({ result }) => result ?? null);
}

export function browserStorage(device: Device): KeyValueStorage {
  const store = partitionOf(device, 'storage');
  return {
    keys: () => keys<string>(store),
    read: async (key) => (await get<string>(key, store)) ?? null,
    readMany: (many) => store('readonly', (objectStore) => readValues(objectStore, many)),
    write: (key, value) => set(key, value, store),
    writeMany: (pairs) => setMany([...pairs], store),
    remove: (many) => delMany([...many], store),
  };
}
