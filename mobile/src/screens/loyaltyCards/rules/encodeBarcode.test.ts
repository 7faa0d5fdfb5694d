import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateBarcodeRectangles, createBarcodePath } from './barcodePath';
import { validateBarcodeValue } from './barcodeValue';
import { calculateCheckDigit } from './checkDigit';
import { encodeBarcode } from './encodeBarcode';

const encodeValue = (format, value, encoding = 'utf8') => encodeBarcode({ format, value, encoding });
const generateText = (pattern) => fc.stringMatching(pattern, { size: 'medium' });
const generateRetailNumber = (format, pattern) =>
  generateText(pattern).map((digits) => digits + calculateCheckDigit(format, digits));
const unicodeText = fc.string({ unit: 'binary', minLength: 1 });

describe('encodeBarcode', () => {
  it.each([
    ['ean13', generateRetailNumber('ean13', /^\d{12}$/)],
    ['ean8', generateRetailNumber('ean8', /^\d{7}$/)],
    ['upcE', generateRetailNumber('upcE', /^[01]\d{6}$/)],
    ['itf', generateText(/^(\d\d){1,24}$/)],
    ['codabar', generateText(/^([A-D][\d$:/.+-]{1,38}[A-D]|\d{1,40})$/)],
    ['code39', generateText(/^[ -~]{1,32}$/)],
    ['code93', generateText(/^[ -~]{1,48}$/)],
    ['code128', generateText(/^[ -~]{1,48}$/)],
    ['gs1_128', generateText(/^[ -~]{1,48}$/)],
    ['qr', unicodeText],
    ['aztec', unicodeText],
    ['pdf417', unicodeText],
    ['dataMatrix', unicodeText],
  ])('encodes every %s value that validation accepts', (format, values) => {
    fc.assert(
      fc.property(values, (value) => {
        expect(validateBarcodeValue(format, value)).toBeNull();
        expect(encodeValue(format, value).modules).toContain(true);
      }),
      { seed: 6, numRuns: 60 },
    );
  });

  it.each([
    ['qr', 1000],
    ['aztec', 1000],
    ['dataMatrix', 1000],
    ['pdf417', 500],
  ])('encodes %s at its limit of %d bytes', (format, byteCount) => {
    expect(encodeValue(format, 'ä'.repeat(byteCount / 2)).modules).toContain(true);
  });

  it('separates only variable-length GS1 fields', () => {
    expect(encodeValue('gs1_128', '(01)09521234543213(10)AB(21)7')).toEqual(
      encodeValue('gs1_128', '010952123454321310AB\u001D217'),
    );
  });

  it('falls back to UTF-8 for a value outside Latin-1', () => {
    expect(encodeValue('qr', '5 €', 'latin1')).toEqual(encodeValue('qr', '5 €'));
  });
});

describe('calculateBarcodeRectangles', () => {
  const canvas = { width: 855, height: 472 };

  it('places every edge on a whole pixel', () => {
    const rectangles = calculateBarcodeRectangles(encodeValue('pdf417', 'Twofold'), canvas);

    expect(rectangles.flatMap(Object.values).filter((value) => !Number.isInteger(value))).toEqual([]);
  });

  it('leaves 11 modules before an EAN-13', () => {
    const [guardBar] = calculateBarcodeRectangles(encodeValue('ean13', '4006381333931'), canvas);

    expect(guardBar.x / guardBar.width).toBeGreaterThanOrEqual(11);
  });

  it('leaves 4 modules above a QR code', () => {
    const [firstRun] = calculateBarcodeRectangles(encodeValue('qr', 'Twofold'), canvas);

    expect(firstRun.y / firstRun.height).toBeGreaterThanOrEqual(4);
  });
});

it('createBarcodePath rotates the top-left module to the top right, without mirroring', () => {
  const matrix = { shape: 'square', columnCount: 2, modules: [true, false, false, false] };

  expect(createBarcodePath(matrix, { width: 10, height: 10 }, true)).toBe('M5 4h1v1h-1z');
});
