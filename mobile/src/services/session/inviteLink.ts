import { APP_SCHEME } from '@twofold/protocol';
import { parseServerAddress } from './serverAddress';

const MAX_PASTED_LENGTH = 5000;

const FROM_JOIN = /\/join\/([\w-]{8,128})\/?(?:\?([^#\s]*))?(?:(?:#|%23)([\w-]{43}))?/gi;
const FROM_LAST_SCHEME = new RegExp(`^.*((?:https?|${APP_SCHEME}):/.*)$`, 'i');
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

export interface InviteLink {
  serverUrl: string;
  token: string;
  secret: string;
}

/** Finds an invite in what was pasted, scanned or opened. `damaged` is one with a part missing; null is none at all. */
export function findInviteLink(pasted: string): InviteLink | 'damaged' | null {
  const text = pasted.slice(0, MAX_PASTED_LENGTH).replace(INVISIBLE, '');
  const words = text.split(/\s+/);
  const found = [
    // Mail breaks long links across lines, so the words are also tried as one.
    ...[...words, words.join('')].flatMap((word) => linksIn(word, (start) => FROM_LAST_SCHEME.exec(start)?.[1] ?? '')),
    ...words.flatMap((word) => linksIn(word, (start) => start.replace(/^\W+/, ''))),
  ];
  return found.find((link) => link !== 'damaged') ?? found[0] ?? null;
}

function linksIn(text: string, addressIn: (start: string) => string): (InviteLink | 'damaged')[] {
  return Array.from(text.matchAll(FROM_JOIN), (match) => {
    const [, token, query, secret] = match;
    const address = addressIn(text.slice(0, match.index));
    const isAppLink = address.toLowerCase().startsWith(`${APP_SCHEME}:/`);
    const serverUrl = parseServerAddress(isAppLink ? (new URLSearchParams(query).get('server') ?? '') : address);
    return serverUrl && token && secret ? { serverUrl, token, secret } : 'damaged';
  });
}
