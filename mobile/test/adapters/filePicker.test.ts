import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { filePicker } from '../../adapters/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const copy = new File(Paths.cache, 'picked');

beforeEach(() => copy.write('12345'));

test('a file whose provider reports no size or type is measured on disk', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: copy.uri, name: 'Lease', mimeType: null }] });

  expect(await filePicker.pickFiles({ allowsMultiple: false })).toEqual([
    { uri: copy.uri, name: 'Lease', mime: 'application/octet-stream', size: 5 },
  ]);
});

test('a cancelled picker returns no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFiles({ allowsMultiple: true })).toEqual([]);
});

test('deletePickedFile is idempotent', async () => {
  await filePicker.deletePickedFile(copy.uri);
  await filePicker.deletePickedFile(copy.uri);

  expect(copy.exists).toBe(false);
});
