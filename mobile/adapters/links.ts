import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';
import type { Links } from '../src/services/ports/links';

export const links: Links = {
  initial: getInitialURL,
  onOpen(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openInBrowser(url) {
    // Addresses also come from imported pages, and any other scheme would start another app.
    if (!/^https?:\/\//i.test(url)) throw new Error('That is not a web address.');
    await openURL(url);
  },
  openSettings,
};
