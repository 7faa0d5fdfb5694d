import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Cryptography } from '@twofold/mobile/src/services/ports/cryptography';

const NONCE_BYTES = 12;

const encoder = new TextEncoder();

// Reused, because Web Crypto copies its arguments before it returns.
const labelBuffer = new Uint8Array(1024);

function decrypt(key: CryptoKey, sealed: Uint8Array<ArrayBuffer>, label: string): Promise<ArrayBuffer> {
  const additionalData = labelBuffer.subarray(0, encoder.encodeInto(label, labelBuffer).written);
  const algorithm = { name: 'AES-GCM', iv: sealed.subarray(0, NONCE_BYTES), additionalData };
  return crypto.subtle.decrypt(algorithm, key, sealed.subarray(NONCE_BYTES));
}

const randomBytes = (count: number): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(count));

/** The same sealing as the phone's, on the Web Crypto that Node and browsers have. */
export function createWebCryptography(decodeBase64: (base64: string) => Uint8Array<ArrayBuffer>): Cryptography {
  return {
    randomBytes,
    randomId: () => crypto.randomUUID(),
    computeSha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())),
    async cipherFor(keyBytes) {
      const key = await crypto.subtle.importKey('raw', keyBytes.slice(), 'AES-GCM', false, ['encrypt', 'decrypt']);
      return {
        async seal(plain, label) {
          const iv = randomBytes(NONCE_BYTES);
          const algorithm = { name: 'AES-GCM', iv, additionalData: encoder.encode(label) };
          const ciphertext = await crypto.subtle.encrypt(algorithm, key, plain.slice());
          const sealed = new Uint8Array(NONCE_BYTES + ciphertext.byteLength);
          sealed.set(iv);
          sealed.set(new Uint8Array(ciphertext), NONCE_BYTES);
          return sealed;
        },
        open: async (sealed, label) => new Uint8Array(await decrypt(key, sealed.slice(), label)),
        openBase64: (sealed, label) => decrypt(key, decodeBase64(sealed), label),
      };
    },
  };
}

export const webCryptography = createWebCryptography(fromBase64);
