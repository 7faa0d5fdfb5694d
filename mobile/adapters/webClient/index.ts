import type { Photo } from '../../src/services/ports/photos';
import type { WebClient } from '../../src/services/ports/webClient';
import { decodeHtml } from './decodeHtml';
import { downloadBytes, type Fetch } from './download';

interface WebClientDependencies {
  /** Must stream response bodies. */
  fetch: Fetch;
  convertToJpeg: (bytes: Uint8Array<ArrayBuffer>, longestSide: number) => Promise<Photo>;
}

export function createWebClient({ fetch, convertToJpeg }: WebClientDependencies): WebClient {
  return {
    async fetchPage(url, signal) {
      const page = await downloadBytes(fetch, { url, signal, accept: 'text/html,application/xhtml+xml,*/*;q=0.8' });
      return { html: decodeHtml(page.bytes, page.contentType), url: page.url };
    },
    async fetchPhoto(url, longestSide, signal) {
      const { bytes } = await downloadBytes(fetch, { url, signal, accept: 'image/jpeg,image/png,image/*;q=0.8' });
      return convertToJpeg(bytes, longestSide);
    },
  };
}
