import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS } from '../../../utils/dates';
import { documentSchema } from '../kinds';
import { getBackupStatus } from './backupStatus';
import { getDaysLeftInBin, listRestorable } from './bin';
import { formatFileSize, getPreviewType } from './fileTypes';
import { getDocumentFileName, parseDocumentName, sortByName } from './names';
import { createDocumentSearch } from './search';

it('parseDocumentName returns a valid name for any file name', () => {
  const property = fc.property(
    fc.string({ unit: 'binary', maxLength: 255, size: 'max' }),
    (fileName) => documentSchema.shape.name.safeParse(parseDocumentName(fileName).name).success,
  );
  fc.assert(property, { seed: 6, examples: [[''], [' '], [' .pdf']] });
});

it.each([
  ['Lease', 'pdf', 'Lease.pdf'],
  ['Lease.PDF', 'pdf', 'Lease.PDF'],
  ['Lease.exe', 'pdf', 'Lease.exe.pdf'],
  ['Lease', null, 'Lease'],
])('the name %j with the extension %j has the file name %j', (name, extension, expected) => {
  expect(getDocumentFileName({ name, extension })).toBe(expected);
});

it('sortByName ignores case and accents, and compares numbers by value', () => {
  const items = ['Zoo', 'payslip 10', 'Payslip 2', 'Ärztin', 'Payslip'].map((name) => ({ id: name, name }));
  expect(sortByName(items).map(({ name }) => name)).toEqual(['Ärztin', 'Payslip', 'Payslip 2', 'payslip 10', 'Zoo']);
});

it.each([
  [' FUHRERSCHEIN ', ['Führerschein']],
  ['lease flat', ['Lease']],
  ['pdf', ['Lease']],
  ['old', []],
])('the query %j matches %j', (query, expected) => {
  const documents = [
    { id: '1', name: 'Führerschein', extension: 'jpg', folderId: null },
    { id: '2', name: 'Lease', extension: 'pdf', folderId: 'flat' },
    { id: '3', name: 'Old lease', extension: 'pdf', folderId: 'flat', binnedAt: '2027-03-10T09:00:00Z' },
  ];
  const searchDocuments = createDocumentSearch(documents, [{ id: 'flat', name: 'The flat' }]);
  expect(searchDocuments(query).map(({ name }) => name)).toEqual(expected);
});

it.each([
  ['application/pdf', null, 'pdf'],
  ['application/octet-stream', 'pdf', 'pdf'],
  ['image/jpeg', null, 'image'],
  ['application/octet-stream', 'heic', 'image'],
  ['image/svg+xml', 'svg', 'external'],
  ['text/html', 'html', 'external'],
])('%s with the extension %j has the preview type %j', (mime, extension, expected) => {
  expect(getPreviewType({ mime, extension })).toBe(expected);
});

it.each([
  [1, 'en-GB', '1 KB'],
  [1_572_864, 'de-DE', '1,5 MB'],
  [26_214_400, 'en-GB', '25 MB'],
])('%i bytes in %s are formatted as %j', (byteCount, locale, expected) => {
  expect(formatFileSize(byteCount, locale)).toBe(expected);
});

it.each([
  [{ isHere: true, problem: 'offline' }, 'Not backed up yet · on this phone'],
  [{ isHere: true, progress: 1 }, 'Not backed up yet · 100%'],
  [{ isHere: true, isBackedUp: true }, 'Backed up · on this phone'],
  [{ isHere: true, problem: 'storageFull' }, 'Not backed up: storage is full'],
  [{ isHere: false }, 'Not on this phone yet'],
  [{ isHere: false, problem: 'notUploadedYet' }, 'Not backed up yet · not on this phone'],
  [{ isHere: false, progress: 0.426 }, 'Not on this phone yet · 42%'],
  [{ isHere: false, problem: 'damaged' }, 'Not on this phone yet. It arrived damaged'],
])('the file state %j is labelled %j', (state, expected) => {
  expect(getBackupStatus({ isBackedUp: false, progress: null, problem: null, ...state }).label).toBe(expected);
});

const binned = { binnedAt: '2027-03-10T09:00:00.000Z' };
const binnedTime = Date.parse(binned.binnedAt);

it.each([
  [-5 * DAY_MS, 30],
  [0, 30],
  [DAY_MS, 29],
  [30 * DAY_MS - 1, 1],
])('%i ms after binning, %i days are left', (elapsedMs, expected) => {
  expect(getDaysLeftInBin(binned, binnedTime + elapsedMs)).toBe(expected);
});

it('a document leaves the bin after 30 days', () => {
  expect(listRestorable([binned], binnedTime + 30 * DAY_MS - 1)).toEqual([binned]);
  expect(listRestorable([binned], binnedTime + 30 * DAY_MS)).toEqual([]);
});
