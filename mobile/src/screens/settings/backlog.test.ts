import { expect, it } from 'vitest';
import { backlogLines } from './backlog';

const linesFor = (records, files = {}) =>
  backlogLines(
    { unsent: 0, refused: 0, unreadable: 0, ...records },
    { toUpload: 0, toDownload: 0, tooLarge: 0, isStorageFull: false, ...files },
  ).map(({ title, value }) => `${title}: ${value}`);

it('says so when nothing is waiting', () => {
  expect(linesFor({})).toEqual(['Waiting to send: Nothing']);
});

it('counts what was refused only as refused', () => {
  expect(linesFor({ unsent: 3, refused: 1, unreadable: 4 }, { toUpload: 3, tooLarge: 2, toDownload: 5 })).toEqual([
    'Waiting to send: 2 changes, 1 file',
    'Waiting to download: 5 files',
    'Refused by the server: 1 change, 2 files',
    'Could not be read: 4 changes',
  ]);
});
