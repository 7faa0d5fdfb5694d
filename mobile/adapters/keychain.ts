import {
  AFTER_FIRST_UNLOCK,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  type SecureStoreOptions,
} from 'expo-secure-store';
import type { Keychain } from '../src/services/ports/keychain';
import { CREDENTIALS_ITEM_NAME } from '../src/services/smartHome/exports';
import { APP_GROUP } from './appGroup';

// Background sync runs while the phone is locked. iOS keeps the setting of an item's first write.
const APP_OPTIONS: SecureStoreOptions = { keychainAccessible: AFTER_FIRST_UNLOCK };
const SHARED_OPTIONS: SecureStoreOptions = { ...APP_OPTIONS, accessGroup: APP_GROUP };

/** Only the Home Assistant credentials are shared with iOS extensions. Android ignores `accessGroup`. */
function getOptions(name: string): SecureStoreOptions {
  return name === CREDENTIALS_ITEM_NAME ? SHARED_OPTIONS : APP_OPTIONS;
}

export const keychain: Keychain = {
  read: (name) => getItemAsync(name, getOptions(name)),
  write: (name, secret) => setItemAsync(name, secret, getOptions(name)),
  remove: (name) => deleteItemAsync(name, getOptions(name)),
};
