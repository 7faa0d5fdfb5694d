import type { Photo } from './photos';

export const DOWNLOAD_TIMEOUT_SECONDS = 15;
export const DOWNLOAD_LIMIT_MB = 10;

export type DownloadFailure = 'unreachable' | 'timeout' | 'tooLarge' | 'httpError';

export class DownloadError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    options?: ErrorOptions,
  ) {
    super(`Download failed: ${failure}`, options);
  }
}

export interface WebPage {
  html: string;
  /** The URL after redirects, against which relative URLs resolve. */
  url: string;
}

/** Downloads from the web without cookies, within the limits above. A failed download rejects with `DownloadError`. */
export interface WebClient {
  fetchPage(url: string, signal: AbortSignal): Promise<WebPage>;
  /** Returns a new JPEG of at most `longestSide` pixels. */
  fetchPhoto(url: string, longestSide: number, signal: AbortSignal): Promise<Photo>;
}
