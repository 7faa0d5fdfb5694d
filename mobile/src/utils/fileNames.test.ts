import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sanitizeFileName, splitFileName } from './fileNames';

it.each([
  ['Lease.pdf', 'Lease', 'pdf'],
  [' SCAN.2.PDF ', 'SCAN.2', 'pdf'],
  ['Archive.7z', 'Archive', '7z'],
  ['Bill 03.2027', 'Bill 03.2027', null],
  ['Dr. Smith', 'Dr. Smith', null],
  ['.profile', '.profile', null],
])('splitFileName(%j) returns stem %j and extension %j', (fileName, stem, extension) => {
  expect(splitFileName(fileName)).toEqual({ stem, extension });
});

it.each([
  ['Müller & Söhne #2 (100%).pdf', 'Müller & Söhne #2 (100%).pdf'],
  ['../x.pdf', '_x.pdf'],
  ['Tax 2026/27: final?.pdf', 'Tax 2026_27_ final_.pdf'],
  ['line\nbreak.txt', 'line_break.txt'],
  ['..', 'File'],
  ['', 'File'],
  [`a${'🛂'.repeat(100)}.pdf`, `a${'🛂'.repeat(49)}.pdf`],
])('sanitizeFileName(%j) returns %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

it('sanitizeFileName returns one visible path segment of at most 255 bytes for any text', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
    const fileName = sanitizeFileName(text);
    return /^[^./\\][^/\\]*$/.test(fileName) && Buffer.byteLength(fileName) <= 255;
  });
  fc.assert(property, { seed: 6 });
});
