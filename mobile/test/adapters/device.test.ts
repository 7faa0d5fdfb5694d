import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AFTER_FIRST_UNLOCK, setItemAsync } from 'expo-secure-store';
import { AppState, Linking } from 'react-native';
import { keychain } from '../../adapters/keychain';
import { lifecycle } from '../../adapters/lifecycle';
import { createLinks } from '../../adapters/links';
import { wakeLock } from '../../adapters/wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('secrets stay readable while the phone is locked', async () => {
  await keychain.write('keys', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('keys', 'secret', { keychainAccessible: AFTER_FIRST_UNLOCK });
});

test('the Home Assistant credentials are written to the keychain group of the widget extension', async () => {
  await keychain.write('homeAssistant', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('homeAssistant', 'secret', {
    keychainAccessible: AFTER_FIRST_UNLOCK,
    accessGroup: 'group.app.twofold',
  });
});

test('releasing one wake lock leaves another held', async () => {
  const release = wakeLock.hold();
  wakeLock.hold();
  release();

  const [[first], [second]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  await waitFor(() => expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[first]]));
  expect(second).not.toBe(first);
});

test('an unknown app state counts as covered', () => {
  const heard = [];
  lifecycle.onChange((presence) => heard.push(presence));
  const [, announce] = jest.mocked(AppState.addEventListener).mock.lastCall;
  for (const state of ['unknown', 'active', 'inactive', 'background']) announce(state);

  expect(heard).toEqual(['inactive', 'active', 'inactive', 'background']);
});

test('only web addresses are opened', async () => {
  const links = createLinks();

  await expect(links.openInBrowser('tel:123')).rejects.toThrow('not a web address');
  await links.openInBrowser('https://recipes.example/soup');

  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['https://recipes.example/soup']]);
});
