import { addEventListener, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';
import { createIncomingShares } from '../../adapters/incomingShares';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));
jest.mock('expo-share-intent', () => ({
  ...jest.requireActual('expo-share-intent'),
  ShareIntentModule: { addListener: jest.fn(), clearShareIntent: jest.fn(), getShareIntent: jest.fn() },
}));

const PAGE_URL = 'https://example.com/käse,1.html';
const EXTENSION_URL = 'twofold://dataUrl=twofoldShareKey?nonce=1#weburl';

const emitEvent = (addListener, event) => jest.mocked(addListener).mock.lastCall[1](event);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['an iOS link', JSON.stringify({ weburls: [{ url: PAGE_URL, meta: '{}' }], type: 'weburl' })],
  ['iOS text', JSON.stringify({ text: PAGE_URL, type: 'text' })],
  ['Android text', { text: PAGE_URL, type: 'text' }],
])('delivers %s whole', (_payloadType, value) => {
  const listener = jest.fn();
  createIncomingShares().onText(listener);
  emitEvent(ShareIntentModule.addListener, { value });

  expect(listener.mock.calls).toEqual([[PAGE_URL]]);
});

test('delivers a share that arrived before the first subscription exactly once', () => {
  const listener = jest.fn();
  const incomingShares = createIncomingShares();
  emitEvent(ShareIntentModule.addListener, { value: { text: PAGE_URL } });
  incomingShares.onText(listener)();
  incomingShares.onText(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('clears the native copy of a share', () => {
  createIncomingShares();
  emitEvent(ShareIntentModule.addListener, { value: { text: PAGE_URL } });

  expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith('twofoldShareKey');
});

test('requests the share that launched the app', () => {
  jest.mocked(getLinkingURL).mockReturnValueOnce(EXTENSION_URL);
  createIncomingShares();

  expect(ShareIntentModule.getShareIntent).toHaveBeenCalledWith(Platform.select({ ios: EXTENSION_URL, android: '' }));
});

if (Platform.OS === 'ios') {
  test.each([
    [EXTENSION_URL, 1],
    ['twofold://join/token#secret', 0],
  ])('opening %s requests a share %i times', (url, expectedCount) => {
    createIncomingShares();
    emitEvent(addEventListener, { url });

    expect(ShareIntentModule.getShareIntent).toHaveBeenCalledTimes(expectedCount);
  });
} else {
  test('requests the launch intent again when the app becomes active', () => {
    createIncomingShares();
    emitEvent(AppState.addEventListener, 'active');

    expect(ShareIntentModule.getShareIntent).toHaveBeenCalledTimes(2);
  });
}
