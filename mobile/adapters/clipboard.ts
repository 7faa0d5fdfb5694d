import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../src/services/ports/clipboard';

export const clipboard: Clipboard = {
  async copy(text) {
    await setStringAsync(text);
  },
  paste: () => getStringAsync(),
};
