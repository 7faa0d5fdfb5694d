import { expect, it } from 'vitest';
import appConfig from '../../../../app.json';
import { parseAddress } from './address';

it.each([
  ['192.168.1.20:8123', ['http://192.168.1.20:8123']],
  [' HTTP://HomeAssistant.local:8123/ ', ['http://homeassistant.local:8123']],
  ['http://homeassistant.local:8123/lovelace/0?edit=1#top', ['http://homeassistant.local:8123']],
  [`http://10.0.0.2:8123/auth/authorize?state=${'a'.repeat(500)}`, ['http://10.0.0.2:8123']],
  ['homeassistant.local', ['http://homeassistant.local:8123', 'http://homeassistant.local']],
  ['homeassistant', ['http://homeassistant:8123', 'http://homeassistant']],
  ['http://192.168.1.20/api/', ['http://192.168.1.20', 'http://192.168.1.20:8123']],
  ['192.168.1.20:80', ['http://192.168.1.20:80']],
  ['100.100.1.2:8123', ['http://100.100.1.2:8123']],
  ['http://ha.tail1234.ts.net:8123/lovelace/0', ['http://ha.tail1234.ts.net:8123']],
  ['ha.tail1234.ts.net', ['https://ha.tail1234.ts.net', 'http://ha.tail1234.ts.net:8123']],
  ['ha.tail1234.ts.net:8443', ['https://ha.tail1234.ts.net:8443']],
  ['[fd00::5]:8123', ['http://[fd00::5]:8123']],
  ['https://ha.local:8123', ['https://ha.local:8123']],
  ['ha.example.org', ['https://ha.example.org', 'https://ha.example.org:8123']],
])('parses %j', (input, baseUrls) => {
  expect(parseAddress(input)).toEqual({ baseUrls });
});

it.each(['', 'my home', 'ftp://ha.local', 'http:/ha.local', 'http//ha.local', 'ha.local:99999', 'a:b@ha.local'])(
  'rejects %j as invalid',
  (input) => {
    expect(parseAddress(input)).toEqual({ error: 'invalid' });
  },
);

it.each([
  'http://ha.example.org',
  'http://203.0.113.5:8123',
  'http://192.168.1.2.example.org',
  'http://lights.net:8123',
])('rejects plain http to the public host in %j', (input) => {
  expect(parseAddress(input)).toEqual({ error: 'insecure' });
});

it.each([
  ['100.64.0.1', '100.64.0.0/10'],
  ['ha.fritz.box', 'fritz.box'],
  ['ha.home', 'home'],
  ['ha.home.arpa', 'home.arpa'],
  ['ha.internal', 'internal'],
  ['ha.lan', 'lan'],
  ['ha.localdomain', 'localdomain'],
  ['ha.tail1234.ts.net', 'ts.net'],
])('uses plain http for %s, which iOS allows through the exception %s', (hostname, exception) => {
  const { NSExceptionDomains } = appConfig.expo.ios.infoPlist.NSAppTransportSecurity;

  expect(parseAddress(`${hostname}:8123`)).toEqual({ baseUrls: [`http://${hostname}:8123`] });
  expect(NSExceptionDomains[exception]).toMatchObject({ NSExceptionAllowsInsecureHTTPLoads: true });
});
