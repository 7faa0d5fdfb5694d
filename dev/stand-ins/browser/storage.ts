import type { KeyValueStorage } from '@twofold/mobile/src/services/ports/storage';
import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { Device } from '../../device/device';
import { partitionOf } from '../../device/disk';

export function browserStorage(device: Device): KeyValueStorage {
  const store = partitionOf(device, 'storage');
  return {
    keys: () => keys<string>(store),
    read: async (key) => (await get<string>(key, store)) ?? null,
    readMany: async (many) => (await getMany<string | undefined>([...many], store)).map((value) => value ?? null),
    write: (key, value) => set(key, value, store),
    writeMany: (pairs) => setMany([...pairs], store),
    remove: (many) => delMany([...many], store),
  };
}
