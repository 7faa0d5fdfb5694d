const MAX_ADDRESS_LENGTH = 200;
const HOST = /^([a-z\d_-]+(\.[a-z\d_-]+)*|\[[a-f\d:]+\])$/;

/** Hosts that never resolve on the internet. `NSAppTransportSecurity` in `app.json` must allow plain http for each. */
const LOCAL_HOST_PATTERNS = [
  /^[^.:]+$/,
  /(^|\.)(local|localdomain|lan|home|internal|home\.arpa|fritz\.box)$/,
  /^((10|127)\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  // 100.64.0.0/10, which VPNs such as Tailscale assign.
  /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.\d+\.\d+$/,
  /^\[(::1\]|f[cd][\da-f]{2}:|fe80:)/,
];

/** `hostname` is as in `URL.hostname`: lower case, with brackets around an IPv6 address. */
export function isLocalHostname(hostname: string): boolean {
  return LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(hostname));
}

/**
 * Returns the base URL in `input`, without a trailing slash, or null if it is invalid.
 * The scheme defaults to https, or to http for a local hostname, which cannot have a public certificate.
 */
export function parseServerAddress(input: string): string | null {
  if (input.length > MAX_ADDRESS_LENGTH) return null;
  const text = input
    .trim()
    .replace(/\s*([.:/])\s*/g, '$1')
    .replace(/[.,;]+$/, '');
  const hasScheme = text.includes('://');
  const url = toUrl(hasScheme ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password || !HOST.test(url.hostname)) return null;
  if (!hasScheme && isLocalHostname(url.hostname)) return parseServerAddress(`http://${text}`);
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
