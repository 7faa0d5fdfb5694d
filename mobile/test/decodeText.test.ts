import { decodeText } from '../src/utils/decodeText';

const TEXT = 'Café 🎉';

describe("with Expo's TextDecoder as the global one", () => {
  test.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ])('decodeText reads %s', (_encoding, bytes) => {
    expect(decodeText(Uint8Array.from(bytes), { fatal: true })).toBe(TEXT);
  });

  test('decodeText rejects Windows-1252', () => {
    const bytes = Uint8Array.from(Buffer.from('Café', 'latin1'));

    expect(() => decodeText(bytes, { fatal: true })).toThrow(TypeError);
  });
});
