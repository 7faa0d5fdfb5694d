import { parseServerAddress } from '../../../services/session/serverAddress';

export type ParsedAddress = { baseUrls: string[] } | { error: 'invalid' | 'insecure' };

const HOME_ASSISTANT_PORT = 8123;

/** The hosts for which iOS allows plain http, as configured in `app.json`, without the public IP addresses. */
const LOCAL_HOST_PATTERNS = [
  /^[^.:]+$/,
  /(^|\.)(local|lan|internal|home\.arpa|fritz\.box)$/,
  /^((10|127)\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  // 100.64.0.0/10, which VPNs such as Tailscale assign.
  /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.\d+\.\d+$/,
  /^\[(::1\]|f[cd][\da-f]{2}:|fe80:)/,
];

/** Returns the base URLs that `input` may mean, most likely first. The path, query and fragment are dropped. */
export function parseAddress(input: string): ParsedAddress {
  const [, typedScheme, authority = ''] = /^(?:([a-z]+):\/\/)?([^/?#]*)/.exec(input.trim().toLowerCase()) ?? [];
  const address = parseServerAddress(`${typedScheme ?? 'https'}://${authority}`);
  const isMistypedScheme = /^https?:?$/.test(authority);
  if (address === null || isMistypedScheme) return { error: 'invalid' };

  const { hostname } = new URL(address);
  const isLocal = LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(hostname));
  const scheme = typedScheme ?? (isLocal ? 'http' : 'https');
  if (scheme === 'http' && !isLocal) return { error: 'insecure' };

  const origin = `${scheme}://${hostname}`;
  // `URL.port` is empty for an explicit default port.
  const typedPort = /:\s*(\d+)[\s.,;]*$/.exec(authority)?.[1];
  if (typedPort) return { baseUrls: [`${origin}:${typedPort}`] };
  const originWithPort = `${origin}:${HOME_ASSISTANT_PORT}`;
  return { baseUrls: isLocal && !typedScheme ? [originWithPort, origin] : [origin, originWithPort] };
}
