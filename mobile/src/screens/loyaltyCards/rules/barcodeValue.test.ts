import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CARD_FORMATS } from './barcodeFormats';
import { parseTypedValue, validateBarcodeValue } from './barcodeValue';

describe('parseTypedValue', () => {
  it.each([
    ['ean13', ' 4 006381 333931 ', '4006381333931'],
    ['ean13', '4006381-333931', '4006381333931'],
    ['ean13', '\u202D4\u00A0006381\u202F333931\u202C', '4006381333931'],
    ['ean13', '0 12345 67890 5', '0012345678905'],
    ['ean8', '９６３８５０７４', '96385074'],
    ['code128', '0012 3456', '00123456'],
    ['code128', ' Ab 12-3 ', 'Ab 12-3'],
    ['code39', 'ab-12', 'AB-12'],
    ['codabar', 'a 123 b', 'A123B'],
    ['gs1_128', '(01) 0952 1234543213', '(01)09521234543213'],
  ])('%s: %j becomes %j', (format, text, expected) => {
    expect(parseTypedValue(format, text)).toBe(expected);
  });

  it('is idempotent', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0159 -.()aB\u200B') });
    fc.assert(
      fc.property(fc.constantFrom(...CARD_FORMATS), text, (format, typed) => {
        const value = parseTypedValue(format, typed);
        expect(parseTypedValue(format, value)).toBe(value);
      }),
      { seed: 6, numRuns: 2000 },
    );
  });
});

describe('validateBarcodeValue', () => {
  it.each([
    ['ean13', '0012345678906', 'check digit'],
    ['ean13', '400638133393', 'has 13 digits, and this has 12'],
    ['ean13', '400638133393X', 'only digits'],
    ['ean8', '96385075', 'check digit'],
    ['upcE', '01234566', 'check digit'],
    ['upcE', '21234565', 'starts with 0 or 1'],
    ['itf', '12345', 'even number of digits, and this has 5'],
    ['codabar', 'A123', 'at both ends'],
    ['code39', 'A'.repeat(33), 'at most 32 characters'],
    ['code128', 'Käse', 'cannot hold “ä”'],
    ['code93', '12🧀', 'cannot hold “🧀”'],
    ['gs1_128', '1'.repeat(49), 'at most 48 characters'],
    ['pdf417', 'ä'.repeat(251), 'at most 500'],
    ['qr', 'x'.repeat(1001), 'at most 1000'],
  ])('rejects an invalid %s value (case %#)', (format, value, expected) => {
    expect(validateBarcodeValue(format, value)).toContain(expected);
  });
});
