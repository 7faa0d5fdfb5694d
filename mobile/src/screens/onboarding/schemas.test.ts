import { expect, it } from 'vitest';
import { generateRecoveryCode } from '../../services/session/recoveryCode';
import { recoverySchema } from './schemas';

const GROUPS = generateRecoveryCode({ randomBytes: (count) => new Uint8Array(count) }).split('-');
const mistypeGroups = (...indexes) =>
  GROUPS.map((group, index) => (indexes.includes(index) ? group.replace('0', 'X') : group)).join('-');

it.each([
  ['', 'Enter your recovery code.'],
  ['ABCDE', 'A recovery code has 35 letters and digits, but this has 5.'],
  ['abcdu', 'A recovery code never has “U” in it. It may be a V.'],
  [GROUPS.with(1, 'A').join('-'), 'Group 2 has 1 character, but needs 5.'],
  [mistypeGroups(3), 'There is a typing error in group 4.'],
  [mistypeGroups(0, 2, 6), 'There are typing errors in groups 1, 3 and 7.'],
])('rejects the recovery code %j with %j', (code, expected) => {
  const { error } = recoverySchema.safeParse({ code, serverUrl: 'home.example' });
  expect(error?.issues.map(({ message }) => message)).toEqual([expected]);
});

it('accepts a whole saved note in the code field', () => {
  const code = GROUPS.join('-');
  const input = { code: `Twofold recovery code: ${code} Keep it safe.`, serverUrl: 'Home.Example/' };
  expect(recoverySchema.parse(input)).toEqual({ code, serverUrl: 'https://home.example' });
});
