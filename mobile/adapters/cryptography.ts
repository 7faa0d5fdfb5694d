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

export const cryptography: Cryptography = {
  // Not getRandomBytes, which can fall back to Math.random in a development build.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  randomId: randomUUID,
  computeSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes.slice())),
  async cipherFor(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async seal(plain, additionalData) {
        const sealed = await aesEncryptAsync(plain, key, { additionalData });
        return sealed.combined();
      },
      async open(sealed, additionalData) {
        return aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData });
      },
    };
  },
};
