import { addEventListener, clearInitialURL, getLinkingURL, openSettings, openURL } from 'expo-linking';
import { AppState } from 'react-native';
import type { Links } from '../src/services/ports/links';

export function createLinks(): Links {
  // An Android process outlives its activity, and the next activity must not start with this one's link.
  AppState.addEventListener('change', (state) => {
    if (state === 'background') clearInitialURL();
  });

  return {
    // Unlike `getInitialURL`, this includes a link delivered while the bundle loads, as an iOS control's link is.
    initial: () => Promise.resolve(getLinkingURL()),
    onOpen(listener) {
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    async openInBrowser(url) {
      // URLs also come from imported pages, and any other scheme would start another app.
      if (!/^https?:\/\//i.test(url)) throw new Error('That is not a web address.');
      await openURL(url);
    },
    openSettings,
  };
}
