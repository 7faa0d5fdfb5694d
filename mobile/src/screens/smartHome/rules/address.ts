import { parseServerAddress } from '../../../services/session/serverAddress';

export type ParsedAddress = { baseUrls: string[] } | { error: 'invalid' | 'insecure' };

const HOME_ASSISTANT_PORT = 8123;

/** Hosts that never resolve on the internet. `NSAppTransportSecurity` in `app.json` must allow plain http for each. */
const LOCAL_HOST_PATTERNS = [
  /^[^.:]+$/,
  /(^|\.)(local|localdomain|lan|home|internal|home\.arpa|fritz\.box)$/,
  /^((10|127)\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  // 100.64.0.0/10, which VPNs such as Tailscale assign.
  /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.\d+\.\d+$/,
  /^\[(::1\]|f[cd][\da-f]{2}:|fe80:)/,
];

/** Tailscale's names. Port 8123 is reachable only inside the VPN, but the same name can also be a public https host. */
const TAILSCALE_HOST_PATTERN = /\.ts\.net$/;

/** Returns the base URLs that `input` may mean, most likely first. The path, query and fragment are dropped. */
export function parseAddress(input: string): ParsedAddress {
  const [, typedScheme, authority = ''] = /^(?:([a-z]+):\/\/)?([^/?#]*)/.exec(input.trim().toLowerCase()) ?? [];
  const address = parseServerAddress(`${typedScheme ?? 'https'}://${authority}`);
  const isMistypedScheme = /^https?:?$/.test(authority);
  if (address === null || isMistypedScheme) return { error: 'invalid' };

  const { hostname } = new URL(address);
  const isLocal = LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(hostname));
  const isTailscale = TAILSCALE_HOST_PATTERN.test(hostname);
  if (typedScheme === 'http' && !isLocal && !isTailscale) return { error: 'insecure' };

  function createBaseUrl(port: number | null): string {
    const isPlainHttp = isLocal || (isTailscale && port === HOME_ASSISTANT_PORT);
    const origin = `${typedScheme ?? (isPlainHttp ? 'http' : 'https')}://${hostname}`;
    return port === null ? origin : `${origin}:${port}`;
  }

  // `URL.port` is empty for an explicit default port.
  const typedPort = /:\s*(\d+)[\s.,;]*$/.exec(authority)?.[1];
  if (typedPort) return { baseUrls: [createBaseUrl(Number(typedPort))] };
  const ports = isLocal && !typedScheme ? [HOME_ASSISTANT_PORT, null] : [null, HOME_ASSISTANT_PORT];
  return { baseUrls: ports.map(createBaseUrl) };
}
