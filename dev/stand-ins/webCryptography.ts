import type { Cryptography } from '@twofold/mobile/src/services/ports/cryptography';
import { LIMITS } from '@twofold/protocol';

const NONCE_BYTES = 12;

const encoder = new TextEncoder();

// Web Crypto copies its arguments before it returns, so these are reused. The phone allocates neither in JavaScript.
const inputBuffer = new Uint8Array(LIMITS.sealedRecordBytes);
const labelBuffer = new Uint8Array(1024);

function decodeToInputBuffer(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  for (let index = 0; index < binary.length; index++) inputBuffer[index] = binary.charCodeAt(index);
  return inputBuffer.subarray(0, binary.length);
}

function decrypt(key: CryptoKey, sealed: Uint8Array<ArrayBuffer>, label: string): Promise<ArrayBuffer> {
  const additionalData = labelBuffer.subarray(0, encoder.encodeInto(label, labelBuffer).written);
  const algorithm = { name: 'AES-GCM', iv: sealed.subarray(0, NONCE_BYTES), additionalData };
  return crypto.subtle.decrypt(algorithm, key, sealed.subarray(NONCE_BYTES));
}

const randomBytes = (count: number): Uint8Array<ArrayBuffer> => crypto.getRandomValues(new Uint8Array(count));

/** The same sealing as the phone's, on the Web Crypto that Node and browsers have. */
export const webCryptography: Cryptography = {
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
      openBase64: (sealed, label) => decrypt(key, decodeToInputBuffer(sealed), label),
    };
  },
};
