import { APP_SCHEME } from '@twofold/protocol';
import type { Cryptography } from '../ports/cryptography';
import { parseServerAddress } from './serverAddress';

// Crockford's base32, which omits I, L, O and U.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 7;
const RANDOM_CHARACTERS_PER_GROUP = 4;
// x^5 + x^2 + 1, primitive over GF(2).
const CHECKSUM_POLYNOMIAL = 0b100101;
const MAX_INPUT_LENGTH = 2000;

export const GROUP_LENGTH = RANDOM_CHARACTERS_PER_GROUP + 1;
export const CODE_LENGTH = GROUP_COUNT * GROUP_LENGTH;

const SEPARATORS = /[\s\-_.,;:"'“”‘’\u2010-\u2015\u2212]+/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const FORMATTED_CODE = new RegExp(`\\b\\w{${GROUP_LENGTH}}(?:-\\w{${GROUP_LENGTH}}){${GROUP_COUNT - 1}}\\b`);
const RECOVERY_LINK = new RegExp(`${APP_SCHEME}://recover/?\\?([^#\\s]*)#([\\w-]+)`, 'i');

export interface RecoveryCredentials {
  serverUrl: string;
  /** In canonical form: upper case, with dashes between the groups. */
  code: string;
}

/** `groupNumber` and `groupNumbers` start at 1. */
export type RecoveryCodeError =
  | { type: 'invalidCharacter'; character: string }
  | { type: 'groupLength'; groupNumber: number; length: number }
  | { type: 'length'; length: number }
  | { type: 'checksum'; groupNumbers: number[] };

export function generateRecoveryCode(cryptography: Pick<Cryptography, 'randomBytes'>): string {
  return Array.from({ length: GROUP_COUNT }, (_, groupIndex) => {
    const bytes = cryptography.randomBytes(RANDOM_CHARACTERS_PER_GROUP);
    const payload = Array.from(bytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
    return payload + calculateCheckCharacter(payload, groupIndex);
  }).join('-');
}

/** Returns the canonical code, or the most specific error. Ignores case and separators, and reads O as 0 and I or L as 1. */
export function parseRecoveryCode(input: string): string | RecoveryCodeError {
  if (input.length > MAX_INPUT_LENGTH) return { type: 'length', length: input.length };
  const typedGroups = input
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .split(SEPARATORS)
    .filter(Boolean);
  const characters = typedGroups.join('');

  const character = [...characters].find((candidate) => !ALPHABET.includes(candidate));
  if (character) return { type: 'invalidCharacter', character };
  if (characters.length !== CODE_LENGTH) return getLengthError(typedGroups);

  const groups = Array.from({ length: GROUP_COUNT }, (_, index) =>
    characters.slice(index * GROUP_LENGTH, (index + 1) * GROUP_LENGTH),
  );
  const groupNumbers = groups.flatMap((group, index) =>
    group.endsWith(calculateCheckCharacter(group.slice(0, -1), index)) ? [] : [index + 1],
  );
  return groupNumbers.length > 0 ? { type: 'checksum', groupNumbers } : groups.join('-');
}

export function createRecoveryLink({ serverUrl, code }: RecoveryCredentials): string {
  return `${APP_SCHEME}://recover?server=${encodeURIComponent(serverUrl)}#${code}`;
}

/** Extracts the unvalidated code and any server address from a recovery link or a saved note. Null without a code. */
export function findRecoveryDetails(input: string): { code: string; serverUrl: string | null } | null {
  const text = input.slice(0, MAX_INPUT_LENGTH);
  const [, query, linkCode] = RECOVERY_LINK.exec(text) ?? [];
  const code = linkCode ?? FORMATTED_CODE.exec(text)?.[0];
  const address = linkCode ? new URLSearchParams(query).get('server') : /https?:\/\/\S+/i.exec(text)?.[0];
  return code ? { code, serverUrl: parseServerAddress(address ?? '') } : null;
}

function getLengthError(typedGroups: string[]): RecoveryCodeError {
  const index = typedGroups.findIndex(({ length }) => length !== GROUP_LENGTH);
  const group = typedGroups[index];
  if (group && typedGroups.length === GROUP_COUNT) {
    return { type: 'groupLength', groupNumber: index + 1, length: group.length };
  }
  return { type: 'length', length: typedGroups.join('').length };
}

/**
 * A weighted sum in GF(32) of `groupIndex` and the characters of `payload`. The weights are distinct and non-zero, so
 * it detects any one wrong character, any two swapped within a group, and a group in the wrong position.
 */
function calculateCheckCharacter(payload: string, groupIndex: number): string {
  let sum = 0;
  for (const value of [groupIndex + 1, ...Array.from(payload, (character) => ALPHABET.indexOf(character))]) {
    sum = (sum ^ value) << 1;
    if (sum >= ALPHABET.length) sum ^= CHECKSUM_POLYNOMIAL;
  }
  return ALPHABET.charAt(sum);
}
