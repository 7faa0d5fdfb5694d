import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Keychain } from '../src/services/ports/keychain';

// Background sync runs while the phone is locked. iOS keeps the setting of an item's first write.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const keychain: Keychain = {
  read: (name) => getItemAsync(name, options),
  write: (name, secret) => setItemAsync(name, secret, options),
  remove: (name) => deleteItemAsync(name, options),
};
