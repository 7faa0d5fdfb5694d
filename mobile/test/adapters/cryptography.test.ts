import { webCryptography } from '@twofold/dev/stand-ins/webCryptography';
import { cryptography } from '../../adapters/cryptography';

const plain = Uint8Array.of(1, 2, 3);
const label = 'file|1';

test('what the phone seals opens with Web Crypto, and the other way round', async () => {
  const key = cryptography.randomBytes(32);
  const [phone, web] = [await cryptography.cipherFor(key), await webCryptography.cipherFor(key)];

  expect([...(await web.open(await phone.seal(plain, label), label))]).toEqual([1, 2, 3]);
  expect([...(await phone.open(await web.seal(plain, label), label))]).toEqual([1, 2, 3]);
});

test('sealed bytes do not open under other additional data', async () => {
  const cipher = await cryptography.cipherFor(cryptography.randomBytes(32));

  await expect(cipher.open(await cipher.seal(plain, label), 'file|2')).rejects.toThrow();
});

describe.each([
  ['the phone', cryptography],
  ['Web Crypto', webCryptography],
])('openBase64 of %s', (_, implementation) => {
  async function sealAsBase64(plainTexts) {
    const key = cryptography.randomBytes(32);
    const sender = await webCryptography.cipherFor(key);
    const sealed = await Promise.all(plainTexts.map((bytes) => sender.seal(bytes, label)));
    const texts = sealed.map((bytes) => Buffer.from(bytes).toString('base64'));
    return { cipher: await implementation.cipherFor(key), texts };
  }

  test('decrypts concurrent inputs of each padding length', async () => {
    const plainTexts = [Uint8Array.of(1), Uint8Array.of(2, 3), Uint8Array.of(4, 5, 6)];
    const { cipher, texts } = await sealAsBase64(plainTexts);

    const results = await Promise.all(texts.map((text) => cipher.openBase64(text, label)));

    expect(results.map((result) => [...new Uint8Array(result)])).toEqual([[1], [2, 3], [4, 5, 6]]);
  });

  test('rejects other additional data', async () => {
    const { cipher, texts } = await sealAsBase64([plain]);

    await expect(cipher.openBase64(texts[0], 'file|2')).rejects.toThrow();
  });
});

test('computes the same SHA-256 as Web Crypto', async () => {
  expect([...(await cryptography.computeSha256(plain))]).toEqual([...(await webCryptography.computeSha256(plain))]);
});
