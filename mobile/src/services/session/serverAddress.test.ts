import { describe, expect, it } from 'vitest';
import { parseServerAddress } from './serverAddress';

describe('parseServerAddress', () => {
  it.each([
    ['home.example', 'https://home.example'],
    ['  Home. Example. ', 'https://home.example'],
    ['HTTPS://home.example:443/', 'https://home.example'],
    ['home.example:8443/Twofold//', 'https://home.example:8443/Twofold'],
    ['https://home.example/health?x=1#y', 'https://home.example'],
    ['http://home.example', 'http://home.example'],
    ['localhost:3000', 'http://localhost:3000'],
    ['192.168.1.5:3000', 'http://192.168.1.5:3000'],
    ['nas.local', 'http://nas.local'],
    ['nas.lan:3000', 'http://nas.lan:3000'],
    ['nas:3000', 'http://nas:3000'],
    ['nas.home.arpa', 'http://nas.home.arpa'],
    ['100.64.0.1:3000', 'http://100.64.0.1:3000'],
    ['100.128.0.1', 'https://100.128.0.1'],
    ['nas.lan.example', 'https://nas.lan.example'],
    ['nas.tail1234.ts.net', 'https://nas.tail1234.ts.net'],
    ['[2001:db8::1]', 'https://[2001:db8::1]'],
    ['https://nas.local', 'https://nas.local'],
    ['172.32.0.1', 'https://172.32.0.1'],
    ['10.0.0.1.example', 'https://10.0.0.1.example'],
  ])('reads %j', (typed, address) => expect(parseServerAddress(typed)).toBe(address));

  it.each(['', 'https://', 'our server', 'ftp://home.example', 'ada@home.example', 'a,b', 'x'.repeat(201)])(
    'refuses %j',
    (typed) => expect(parseServerAddress(typed)).toBeNull(),
  );
});
