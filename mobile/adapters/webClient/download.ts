import { DOWNLOAD_LIMIT_MB, DOWNLOAD_TIMEOUT_SECONDS, DownloadError } from '../../src/services/ports/webClient';

const MAX_BYTE_COUNT = DOWNLOAD_LIMIT_MB * 1024 * 1024;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

interface DownloadRequest {
  url: string;
  /** The value of the Accept header. */
  accept: string;
  signal: AbortSignal;
}

export interface Download {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
  /** The URL after redirects. */
  url: string;
}

/** The timeout covers the body too, so a server that sends slowly cannot keep the download open. */
export async function downloadBytes(fetch: Fetch, { url, accept, signal }: DownloadRequest): Promise<Download> {
  // A page chooses its photo's URL, and Expo's fetch also opens file: URLs.
  if (!/^https?:\/\//i.test(url) || signal.aborted) throw new DownloadError('unreachable');

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, DOWNLOAD_TIMEOUT_SECONDS * 1000);
  signal.addEventListener('abort', abortRequest);

  try {
    const response = await fetch(url, { headers: { Accept: accept }, credentials: 'omit', signal: controller.signal });
    if (!response.ok) throw new DownloadError('httpError', { cause: `HTTP ${response.status}` });
    const bytes = await readBody(response);
    return { bytes, contentType: response.headers.get('Content-Type') ?? '', url: response.url || url };
  } catch (cause) {
    if (cause instanceof DownloadError) throw cause;
    const hasTimedOut = controller.signal.aborted && !signal.aborted;
    throw new DownloadError(hasTimedOut ? 'timeout' : 'unreachable', { cause });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
    // Stops the transfer of a body that was refused.
    abortRequest();
  }
}

async function readBody(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  if (Number(response.headers.get('Content-Length')) > MAX_BYTE_COUNT) throw new DownloadError('tooLarge');
  if (!response.body) return new Uint8Array();

  // Content-Length is absent from a chunked response, and is the compressed size of a compressed one.
  const reader = response.body.getReader();
  const chunks: { offset: number; bytes: Uint8Array }[] = [];
  let byteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push({ offset: byteCount, bytes: result.value });
    byteCount += result.value.length;
    if (byteCount > MAX_BYTE_COUNT) throw new DownloadError('tooLarge');
  }

  const body = new Uint8Array(byteCount);
  for (const { offset, bytes } of chunks) body.set(bytes, offset);
  return body;
}
