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

test('computes the same SHA-256 as Web Crypto', async () => {
  expect([...(await cryptography.computeSha256(plain))]).toEqual([...(await webCryptography.computeSha256(plain))]);
});
