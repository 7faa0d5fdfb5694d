import { createWebClient } from '@twofold/mobile/adapters/webClient';
import type { WebClient } from '@twofold/mobile/src/services/ports/webClient';
import type { Device } from '../../device/device';
import { fetchFromRecipeSite, RECIPE_SITE_ORIGIN } from '../recipeSite';
import { overTheAir } from './network';
import { convertToJpeg } from './photos';

/** There is no proxy, so a real site is readable only if its CORS headers allow it. */
export function createBrowserWebClient(device: Device): WebClient {
  return createWebClient({
    fetch(url, init) {
      const sendRequest = url.startsWith(`${RECIPE_SITE_ORIGIN}/`) ? fetchFromRecipeSite : fetch;
      return overTheAir(device, () => sendRequest(url, init), new TypeError('Airplane mode is on.'));
    },
    convertToJpeg: (bytes, longestSide) => convertToJpeg(new File([bytes], 'Photo'), longestSide),
  });
}
