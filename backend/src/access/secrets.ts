import { hash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

const DEVICE_KEY = /^[\w-]{43}$/;
const BEARER = /^Bearer +(\S+)$/i;

/** Keys and tokens are long and random, so a plain SHA-256 is enough to make a stolen dump useless. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

/** Null for anything but 32 bytes as base64url. */
export function hashDeviceKey(key: unknown): string | null {
  return typeof key === 'string' && DEVICE_KEY.test(key) ? hashSecret(key) : null;
}

export function bearerKeyHash({ headers }: IncomingMessage): string | null {
  return hashDeviceKey(headers.authorization?.match(BEARER)?.[1]);
}
