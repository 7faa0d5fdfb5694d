import type { Keychain } from '@twofold/mobile/src/services/ports/keychain';
import { del, get, set } from 'idb-keyval';
import type { Device } from '../../device/device';
import { partitionOf } from '../../device/disk';

export function browserKeychain(device: Device): Keychain {
  const store = partitionOf(device, 'keychain');
  return {
    read: async (name) => (await get<string>(name, store)) ?? null,
    write: (name, secret) => set(name, secret, store),
    remove: (name) => del(name, store),
  };
}
