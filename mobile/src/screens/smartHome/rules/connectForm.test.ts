import { expect, it } from 'vitest';
import { connectFormSchema } from './connectForm';

const tokenSchema = connectFormSchema.shape.token;

it.each([' aB.c-d_e ', 'Bearer aB.c-d_e', '"aB.c-d_e"', 'aB.c\r\n-d_e\n'])('normalises the token %j', (input) => {
  expect(tokenSchema.parse(input)).toBe('aB.c-d_e');
});

it.each([
  ['blank', ' '],
  ['truncated', 'aB.c…'],
  ['too long', 'a'.repeat(1001)],
])('rejects a token that is %s', (_description, input) => {
  expect(tokenSchema.safeParse(input).success).toBe(false);
});
