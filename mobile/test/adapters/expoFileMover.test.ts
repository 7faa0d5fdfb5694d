import { Directory, File, Paths } from 'expo-file-system';
import { expoFileMover } from '../../adapters/expoFileMover';

const sealed = Uint8Array.of(1, 2, 3);
const scratchFiles = () => new Directory(Paths.cache, 'transfers').list();
const newMove = () => ({
  url: 'https://twofold.test/media/one',
  headers: { Authorization: 'Bearer key' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
});

afterEach(() => jest.restoreAllMocks());

test('an upload is a PUT of the bytes, and hands a refusal back', async () => {
  const move = newMove();
  let sent;
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (url, options) {
    sent = { url, ...options, bytes: [...(await this.bytes())] };
    options.onProgress({ bytesSent: 2, totalBytes: 3 });
    return { status: 413, body: 'Too large', headers: {} };
  });

  expect(await expoFileMover.upload(sealed, move)).toMatchObject({ status: 413, body: 'Too large' });
  expect(sent).toMatchObject({ url: move.url, httpMethod: 'PUT', headers: move.headers, bytes: [1, 2, 3] });
  expect(move.onProgress).toHaveBeenCalledWith(2);
  expect(scratchFiles()).toEqual([]);
});

test('a file that a full disk cut short is not uploaded', async () => {
  const write = File.prototype.write;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (content) {
    write.call(this, content.slice(0, 1));
  });
  const upload = jest.spyOn(File.prototype, 'upload');

  await expect(expoFileMover.upload(sealed, newMove())).rejects.toThrow('not enough room');
  expect(upload).not.toHaveBeenCalled();
  expect(scratchFiles()).toEqual([]);
});

test('a download gives the bytes and leaves no file', async () => {
  const move = newMove();
  const bytes = await expoFileMover.download(move);

  // What the library's own mock serves.
  expect(String.fromCharCode(...bytes)).toBe(`mock:${move.url}`);
  expect(move.onProgress).toHaveBeenLastCalledWith(bytes.length);
  expect(scratchFiles()).toEqual([]);
});
