import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { repositoryRoot } from '../../dev/environment';
import { readSettings, Settings } from '../src/settings/settings';

const required = { DATABASE_URL: 'postgresql://localhost/twofold', PUBLIC_URL: 'https://twofold.test' };

it('defaults to production, trusting no proxy and no web page', () => {
  expect(readSettings({ ...required, NODE_ENV: ' ' })).toMatchObject({
    NODE_ENV: 'production',
    PORT: 3000,
    TRUSTED_PROXIES: 0,
    CORS_ORIGINS: [],
  });
});

it('reads values as people type them', () => {
  const typed = {
    PUBLIC_URL: ' http://localhost:3000/ ',
    PORT: '80 ',
    LOG_LEVEL: 'WARN',
    CORS_ORIGINS: 'http://a.test/, http://B.test:81,',
  };
  expect(readSettings({ ...required, ...typed })).toMatchObject({
    PUBLIC_URL: 'http://localhost:3000',
    PORT: 80,
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: ['http://a.test', 'http://b.test:81'],
  });
});

it.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://localhost/twofold'],
  ['PUBLIC_URL', ''],
  ['PUBLIC_URL', 'twofold.test'],
  ['PUBLIC_URL', 'https://twofold.test/#top'],
  ['PORT', '70000'],
  ['HOST', 'my server'],
  ['NODE_ENV', 'prod'],
  ['CORS_ORIGINS', '*'],
  ['TRUSTED_PROXIES', 'true'],
  ['FILE_QUOTA_BYTES', '5 GB'],
  ['CALLS_PER_KEY_PER_MINUTE', '0'],
  ['APPLE_TEAM_ID', 'ABC'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('refuses %s=%s in one line', (name, value) => {
  expect(() => readSettings({ ...required, [name]: value })).toThrow(new RegExp(`^${name} must be [^\n;]+$`));
});

it.each(['.env.example', 'docs/api.md'])('lists every setting in %s', (file) => {
  const text = readFileSync(join(repositoryRoot, file), 'utf8');
  expect(Object.keys(new Settings()).filter((name) => !text.includes(name))).toEqual([]);
});
