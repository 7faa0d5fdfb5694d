import { createCipheriv, createDecipheriv, createHash, randomBytes, randomFillSync } from 'node:crypto';

// What the app uses of expo-crypto, on Node's AES, with the library's default nonce and tag lengths.
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export { randomUUID } from 'node:crypto';

export const getRandomValues = (array) => randomFillSync(array);

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const digest = async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;

export const AESEncryptionKey = { import: async (bytes) => ({ bytes }) };

export const AESSealedData = {
  fromCombined: (bytes) => ({ combined: async () => bytes }),
  fromParts: (...base64Parts) =>
    AESSealedData.fromCombined(Buffer.concat(base64Parts.map((part) => Buffer.from(part, 'base64')))),
};

export async function aesEncryptAsync(plain, key, { additionalData }) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce).setAAD(Buffer.from(additionalData, 'base64'));
  const parts = [nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()];
  return AESSealedData.fromCombined(new Uint8Array(Buffer.concat(parts)));
}

export async function aesDecryptAsync(sealed, key, { additionalData }) {
  const bytes = await sealed.combined();
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, NONCE_BYTES))
    .setAAD(Buffer.from(additionalData, 'base64'))
    .setAuthTag(bytes.subarray(-TAG_BYTES));
  return new Uint8Array(Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]));
}
