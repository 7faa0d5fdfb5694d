import { addEventListener, getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { APP_SCHEME } from '@twofold/protocol';
import { AppState, Platform } from 'react-native';
import type { IncomingShares } from '../src/services/ports/incomingShares';
import { createShareQueue } from './shareQueue';

const OPTIONS = { scheme: APP_SCHEME };

/** Starts listening at once, because Android emits a share to a running app only once. */
export function createIncomingShares(): IncomingShares {
  const queue = createShareQueue();

  ShareIntentModule?.addListener('onChange', ({ value }) => {
    const { text } = parseShareIntent(value, OPTIONS);
    // iOS keeps the share in the app group until it is cleared.
    void ShareIntentModule?.clearShareIntent(getShareExtensionKey(OPTIONS));
    if (text) queue.pushText(text);
  });

  if (Platform.OS === 'ios') {
    requestExtensionShare(getLinkingURL());
    addEventListener('url', ({ url }) => requestExtensionShare(url));
  } else {
    requestLaunchIntent();
    // A background task or a widget can start JavaScript long before a share creates the activity.
    AppState.addEventListener('change', (state) => state === 'active' && requestLaunchIntent());
  }
  return queue;
}

/** The iOS share extension stores the share and opens the app with a URL that holds its key. */
function requestExtensionShare(url: string | null): void {
  if (url?.startsWith(`${APP_SCHEME}://dataUrl=`)) ShareIntentModule?.getShareIntent(url);
}

/** Makes Android emit the intent that created the activity, if it has not been read yet. */
function requestLaunchIntent(): void {
  ShareIntentModule?.getShareIntent('');
}
