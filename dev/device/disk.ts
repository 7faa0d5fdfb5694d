import { clear, createStore, entries, setMany, type UseStore } from 'idb-keyval';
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

export async function readDisk(device: Device): Promise<DiskImage> {
  return {
    storage: await entries<string, string>(partitionOf(device, 'storage')),
    keychain: await entries<string, string>(partitionOf(device, 'keychain')),
    files: await entries<string, Uint8Array>(partitionOf(device, 'files')),
  };
}

export async function writeDisk(device: Device, image: DiskImage): Promise<void> {
  for (const partition of ['storage', 'keychain', 'files'] as const) {
    const store = partitionOf(device, partition);
    await clear(store);
    await setMany(image[partition], store);
  }
}
