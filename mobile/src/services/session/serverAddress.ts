const MAX_ADDRESS_LENGTH = 200;
const HOST = /^([a-z\d_-]+(\.[a-z\d_-]+)*|\[[a-f\d:]+\])$/;
const HOME_NETWORK = /^(localhost|.+\.local|\[::1\]|((127|10)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/**
 * A server's address as people type it, without a closing slash; null if it is none.
 * With no scheme it is https, except on a home network, where nobody has a certificate.
 */
export function parseServerAddress(typed: string): string | null {
  if (typed.length > MAX_ADDRESS_LENGTH) return null;
  const text = typed
    .trim()
    .replace(/\s*([.:/])\s*/g, '$1')
    .replace(/[.,;]+$/, '');
  const hasScheme = text.includes('://');
  const url = toUrl(hasScheme ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password || !HOST.test(url.hostname)) return null;
  if (!hasScheme && HOME_NETWORK.test(url.hostname)) return parseServerAddress(`http://${text}`);
  return url.origin + url.pathname.replace(/\/+$/, '').replace(/\/(health|join\/[\w-]+)$/, '');
}

/** An address as it is shown. Plain http stays visible. */
export function serverLabel(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

function toUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}
