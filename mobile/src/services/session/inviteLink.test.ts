import { describe, expect, it } from 'vitest';
import { findInviteLink } from './inviteLink';

const token = 'Tk_n-'.padEnd(43, 'x');
const secret = `${'Se-cr_t'.padEnd(42, 'y')}-`;
const link = `https://home.example/join/${token}#${secret}`;
const appLink = (server: string) => `twofold://join/${token}?server=${encodeURIComponent(server)}#${secret}`;

describe('findInviteLink', () => {
  it.each([
    link,
    `  ${link}\n`,
    `Join me on Twofold: ${link}. See you at home!`,
    `Look:${link}`,
    `(${link}),`,
    `<${link}>`,
    `“${link}”`,
    `_${link}_`,
    `[${link}](${link})`,
    `Get it at https://apps.example/twofold then open ${link}`,
    `${link.slice(0, 40)}\r\n ${link.slice(40, 90)}\n${link.slice(90)} Bye`,
    `\u200e${link.slice(0, 50)}\u200b${link.slice(50)}`,
    link.replace('https://home.example', 'HTTPS://Home.Example'),
    `here: ${link.replace('https://', '')}`,
    link.replace('#', '%23'),
    link.replace('#', '/?utm_source=chat#'),
    appLink('https://home.example'),
    `Open ${appLink('https://home.example/')}!`,
  ])('reads %j', (pasted) => {
    expect(findInviteLink(pasted)).toEqual({ serverUrl: 'https://home.example', token, secret });
  });

  it.each(['https://home.example/apps/Twofold', 'http://192.168.1.5:3000'])('keeps the server %s', (serverUrl) => {
    expect(findInviteLink(`${serverUrl}/join/${token}#${secret}`)).toEqual({ serverUrl, token, secret });
    expect(findInviteLink(appLink(serverUrl))).toEqual({ serverUrl, token, secret });
  });

  it('never takes half of a wrapped address for the server', () => {
    const wrapped = link.replace('home.ex', 'ho\nme.ex');
    expect(findInviteLink(wrapped)).toMatchObject({ serverUrl: 'https://home.example' });
  });

  it.each([link.split('#')[0], link.slice(0, -1), `twofold://join/${token}#${secret}`, appLink('file:///etc')])(
    'calls %j damaged',
    (pasted) => expect(findInviteLink(pasted)).toBe('damaged'),
  );

  it.each(['', 'Milk', 'https://home.example', 'twofold://lists', 'x'.repeat(1_000_000)])(
    'finds none in %#',
    (pasted) => expect(findInviteLink(pasted)).toBeNull(),
  );
});
