import { isLocalHostname, parseServerAddress } from '../../../services/session/serverAddress';

export type ParsedAddress = { baseUrls: string[] } | { error: 'invalid' | 'insecure' };

const HOME_ASSISTANT_PORT = 8123;

/** Tailscale's names. Port 8123 is reachable only inside the VPN, but the same name can also be a public https host. */
const TAILSCALE_HOST_PATTERN = /\.ts\.net$/;

/** Returns the base URLs that `input` may mean, most likely first. The path, query and fragment are dropped. */
export function parseAddress(input: string): ParsedAddress {
  const [, typedScheme, authority = ''] = /^(?:([a-z]+):\/\/)?([^/?#]*)/.exec(input.trim().toLowerCase()) ?? [];
  const address = parseServerAddress(`${typedScheme ?? 'https'}://${authority}`);
  const isMistypedScheme = /^https?:?$/.test(authority);
  if (address === null || isMistypedScheme) return { error: 'invalid' };

  const { hostname } = new URL(address);
  const isLocal = isLocalHostname(hostname);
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
