import { viewDocument } from '@react-native-documents/viewer';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileSharing, SHARED_COPY_TTL_MS } from '../../adapters/fileSharing';
import { openFileStorage } from '../../adapters/fileStorage';
import { sharedCopiesDirectory } from '../../adapters/temporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const source = new File(Paths.document, 'source');
const passport = { uri: source.uri, name: 'Passport.pdf', mime: 'application/pdf' };

async function shareAndGetCopy(file = passport) {
  await fileSharing.shareFile(file);
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

beforeEach(async () => {
  await openFileStorage().removeAll();
  source.write('contents');
});

test('the copy is still readable after the share sheet closes', async () => {
  expect(await (await shareAndGetCopy()).text()).toBe('contents');
});

test.each([
  ['Passport.pdf', 'Passport.pdf'],
  ['../../x.pdf', '_.._x.pdf'],
])('the copy of %j is named %j', async (name, expected) => {
  expect((await shareAndGetCopy({ ...passport, name })).name).toBe(expected);
});

test('the copy, and not the source, is deleted after SHARED_COPY_TTL_MS', async () => {
  const copy = await shareAndGetCopy();
  jest.advanceTimersByTime(SHARED_COPY_TTL_MS);

  expect([copy.exists, source.exists]).toEqual([false, true]);
});

test('a copy left by a killed process is deleted at launch', async () => {
  const copy = await shareAndGetCopy();
  openFileStorage();

  expect(copy.exists).toBe(false);
});

test('a wipe deletes the copy', async () => {
  const fileStorage = openFileStorage();
  const copy = await shareAndGetCopy();
  await fileStorage.removeAll();

  expect(copy.exists).toBe(false);
});

test('a type that no viewer handles returns unsupported and leaves no copy', async () => {
  jest.mocked(viewDocument).mockRejectedValueOnce(Object.assign(new Error(), { code: 'UNABLE_TO_OPEN_FILE_TYPE' }));

  expect(await fileSharing.openFile(passport)).toBe('unsupported');
  expect(sharedCopiesDirectory.list()).toEqual([]);
});
