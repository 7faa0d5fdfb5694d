import { expect, it } from 'vitest';
import { authenticateForDocuments, AUTHENTICATION_MESSAGES } from './authentication';

const authenticateWith = (result) => authenticateForDocuments({ authenticate: async () => result }, 'Export');

it.each([
  ['authenticated', true],
  ['cancelled', false],
])('the result %j returns %j', async (result, expected) => {
  expect(await authenticateWith(result)).toBe(expected);
});

it.each(['failed', 'noPasscode'])('the result %j rejects with its message', async (result) => {
  await expect(authenticateWith(result)).rejects.toThrow(AUTHENTICATION_MESSAGES[result]);
});
