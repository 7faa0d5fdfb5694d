// Lets Expo load the TypeScript files that this one and app.json name.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { randomUUID } from 'node:crypto';
import { parseServerAddress } from './src/services/session/serverAddress';

type Config = Partial<ExpoConfig>;

/** Adds this build's id, and what depends on its server, to app.json. */
export default function configure({ config }: ConfigContext): Config {
  const serverUrl = readServerUrl();
  const named = { ...config, extra: { ...config.extra, buildId: randomUUID(), serverUrl } };
  // Phones verify a link's domain only over https. Other links reach the app through the server's join page.
  return serverUrl.startsWith('https:') ? withInviteLinks(named, new URL(`${serverUrl}/join/`)) : named;
}

function readServerUrl(): string {
  const setting = String(process.env.TWOFOLD_SERVER_URL ?? '').trim();
  const serverUrl = setting && parseServerAddress(setting);
  if (serverUrl === null) throw new Error('TWOFOLD_SERVER_URL must be an address such as https://twofold.example.');
  return serverUrl;
}

function withInviteLinks(config: Config, { host, hostname, pathname }: URL): Config {
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        ...(config.android?.intentFilters ?? []),
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: hostname, pathPrefix: pathname },
        },
      ],
    },
  };
}
