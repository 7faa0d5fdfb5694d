import type { FileStorage } from '@twofold/mobile/src/services/ports/fileStorage';
import { clear, del, get, keys, set } from 'idb-keyval';
import type { Device } from '../../device/device';
import { partitionOf } from '../../device/disk';

export function browserFileStorage(device: Device): FileStorage {
  const store = partitionOf(device, 'files');
  const uris = new Map<string, string>();

  async function read(fileId: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await get<Uint8Array<ArrayBuffer>>(fileId, store);
    if (!bytes) throw new Error(`There is no file ${fileId}.`);
    return bytes;
  }

  function revokeUri(fileId: string): void {
    URL.revokeObjectURL(uris.get(fileId) ?? '');
    uris.delete(fileId);
  }

  return {
    ids: () => keys<string>(store),
    read,
    write: (fileId, bytes) => set(fileId, bytes, store),
    async copyIn(fileId, sourceUri) {
      const source = await fetch(sourceUri);
      await set(fileId, new Uint8Array(await source.arrayBuffer()), store);
    },
    async uriOf(fileId) {
      const bytes = await read(fileId);
      // The cache is checked after the read, so that concurrent calls share one object URL.
      const uri = uris.get(fileId) ?? URL.createObjectURL(new Blob([bytes]));
      uris.set(fileId, uri);
      return uri;
    },
    remove(fileId) {
      revokeUri(fileId);
      return del(fileId, store);
    },
    removeAll() {
      [...uris.keys()].forEach(revokeUri);
      return clear(store);
    },
  };
}
