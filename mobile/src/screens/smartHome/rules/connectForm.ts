import { z } from 'zod';
import { parseAddress } from './address';

const MAX_ADDRESS_LENGTH = 2000;
// Real tokens have about 180 characters, and a keychain item holds 2 kB.
const MAX_TOKEN_LENGTH = 1000;

const ADDRESS_MESSAGES = {
  invalid: 'Enter an address such as homeassistant.local:8123.',
  insecure: 'Plain http is only safe at home. Use https, or your server’s IP address on your home network.',
};

const addressSchema = z
  .string()
  .max(MAX_ADDRESS_LENGTH, 'That is too long for an address.')
  .transform((input, context) => {
    const address = parseAddress(input);
    if ('baseUrls' in address) return address;
    context.addIssue({ code: 'custom', message: ADDRESS_MESSAGES[address.error] });
    return z.NEVER;
  });

const tokenSchema = z
  .string()
  .max(MAX_TOKEN_LENGTH, 'That is too long for a token. Copy it again.')
  .transform(normalizeToken)
  .pipe(
    z
      .string()
      .min(1, 'Paste your access token.')
      .regex(/^[\w.~+/=-]*$/, 'That has characters that a token never has. Copy it again.'),
  );

export const connectFormSchema = z.object({ address: addressSchema, token: tokenSchema });

/** Removes what copying adds: quotes, a `Bearer` prefix, and line breaks. */
function normalizeToken(input: string): string {
  return input
    .replace(/["'“”‘’]/g, '')
    .trim()
    .replace(/^bearer\s/i, '')
    .replace(/\s/g, '');
}
