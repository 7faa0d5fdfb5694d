import { describe, expect, it } from 'vitest';
import { createRecoveryLink, findRecoveryDetails, generateRecoveryCode, parseRecoveryCode } from './recoveryCode';

let nextByte = 0;
const CODE = generateRecoveryCode({ randomBytes: (count) => Uint8Array.from({ length: count }, () => nextByte++) });
const GROUPS = CODE.split('-');
const CHARACTERS = [...GROUPS.join('')];
const getChecksumError = (index) => ({ type: 'checksum', groupNumbers: [Math.floor(index / 5) + 1] });

it('keeps the printed format stable', () => {
  expect(CODE).toMatchInlineSnapshot(`"01233-4567V-89AB2-CDEFE-GHJK1-MNPQS-RSTV0"`);
});

describe('parseRecoveryCode', () => {
  it.each([
    ['lower case', CODE.toLowerCase()],
    ['no separators', GROUPS.join('')],
    ['spaces and line breaks', ` ${GROUPS.join(' \r\n')} `],
    ['typographic dashes and quotes', `“${GROUPS.join('–')}”.`],
    ['other grouping', CHARACTERS.join(' ')],
    ['invisible characters', CHARACTERS.join('\u200b')],
    ['O for 0 and l for 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
    ['full-width digits', CODE.replaceAll('2', '２')],
  ])('accepts %s', (_variant, input) => {
    expect(parseRecoveryCode(input)).toBe(CODE);
  });

  it('names the group of every single wrong character', () => {
    CHARACTERS.forEach((original, index) => {
      for (const character of '0123456789ABCDEFGHJKMNPQRSTVWXYZ'.replace(original, '')) {
        expect(parseRecoveryCode(CHARACTERS.with(index, character).join(''))).toEqual(getChecksumError(index));
      }
    });
  });

  it('names the group of every adjacent transposition', () => {
    CHARACTERS.forEach((character, index) => {
      const next = CHARACTERS[index + 1];
      if (index % 5 === 4 || next === character) return;
      const input = CHARACTERS.with(index, next).with(index + 1, character);
      expect(parseRecoveryCode(input.join(''))).toEqual(getChecksumError(index));
    });
  });

  it.each([
    [
      'swapped groups',
      [GROUPS[1], GROUPS[0], ...GROUPS.slice(2)].join('-'),
      { type: 'checksum', groupNumbers: [1, 2] },
    ],
    ['a short group', GROUPS.with(2, '89AB').join(' '), { type: 'groupLength', groupNumber: 3, length: 4 }],
    ['a missing group', GROUPS.slice(1).join('-'), { type: 'length', length: 30 }],
    ['empty input', ' ', { type: 'length', length: 0 }],
    ['oversized input', 'A'.repeat(1e6), { type: 'length', length: 1e6 }],
    ['a letter outside the alphabet', CODE.replace('V', 'u'), { type: 'invalidCharacter', character: 'U' }],
  ])('reports %s', (_variant, input, expected) => {
    expect(parseRecoveryCode(input)).toEqual(expected);
  });
});

describe('findRecoveryDetails', () => {
  const credentials = { serverUrl: 'https://home.example:8443/twofold', code: CODE };

  it.each([
    ['a link', createRecoveryLink(credentials), credentials],
    [
      'a saved note',
      `Twofold recovery code\nCode: ${CODE}\nServer: ${credentials.serverUrl}\nKeep it safe.`,
      credentials,
    ],
    ['a bare code', CODE, { code: CODE, serverUrl: null }],
    ['unrelated text', 'https://example.org/menu', null],
  ])('reads %s', (_variant, input, expected) => {
    expect(findRecoveryDetails(input)).toEqual(expected);
  });
});
