import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { Cryptography } from '../src/services/ports/cryptography';

/** The 12-byte nonce ends on a character boundary, so the rest is valid base64 too. */
const NONCE_BASE64_LENGTH = 16;

export const cryptography: Cryptography = {
  // Not getRandomBytes, which can fall back to Math.random in a development build.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  randomId: randomUUID,
  computeSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes.slice())),
  async cipherFor(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    // The native module takes `additionalData` as base64. Given bytes, the library converts them one by one.
    return {
      async seal(plain, label) {
        const sealed = await aesEncryptAsync(plain, key, { additionalData: btoa(label) });
        return sealed.combined();
      },
      async open(sealed, label) {
        return aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData: btoa(label) });
      },
      // Not `async`, which would add a promise for each record. On Android, `fromCombined` does not accept base64.
      openBase64(sealed, label) {
        const sealedData = AESSealedData.fromParts(
          sealed.slice(0, NONCE_BASE64_LENGTH),
          sealed.slice(NONCE_BASE64_LENGTH),
        );
        return aesDecryptAsync(sealedData, key, { additionalData: btoa(label) });
      },
    };
  },
};
