import { clear, createStore, setMany, type UseStore } from 'idb-keyval';
import type { Device } from './device';

/** All that the app keeps on one phone. */
export interface DiskImage {
  storage: [key: string, value: string][];
  keychain: [name: string, secret: string][];
  files: [fileId: string, bytes: Uint8Array][];
}

export const BLANK_DISK: DiskImage = { storage: [], keychain: [], files: [] };

export function partitionOf(device: Device, partition: keyof DiskImage): UseStore {
  return createStore(`${device.name}/${partition}`, partition);
}

export async function writeDisk(device: Device, image: DiskImage): Promise<void> {
  for (const partition of ['storage', 'keychain', 'files'] as const) {
    const store = partitionOf(device, partition);
    await clear(store);
    await setMany(image[partition], store);
  }
}
