import type { Cryptography } from '@twofold/mobile/src/services/ports/cryptography';

const NONCE_BYTES = 12;

const encoder = new TextEncoder();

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
      async open(sealed, label) {
        // Views instead of copies, which a first sync would pay for on every record. No buffer here is shared.
        const bytes = sealed as Uint8Array<ArrayBuffer>;
        const algorithm = {
          name: 'AES-GCM',
          iv: bytes.subarray(0, NONCE_BYTES),
          additionalData: encoder.encode(label),
        };
        return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, bytes.subarray(NONCE_BYTES)));
      },
    };
  },
};
