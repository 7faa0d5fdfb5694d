import { File } from 'expo-file-system';
import { fileStreams } from '../../adapters/fileStreams';
import { deleteTemporaryFiles } from '../../adapters/temporaryFiles';

function writeChunks(...chunks) {
  const writer = fileStreams.createTemporaryFile();
  for (const chunk of chunks) writer.append(Uint8Array.from(chunk));
  return { writer, uri: writer.close() };
}

test('a reader returns any range of the appended chunks', async () => {
  const reader = await fileStreams.openReader(writeChunks([1, 2, 3], [4, 5]).uri);

  expect(reader.size).toBe(5);
  expect([...(await reader.read(2, 10))]).toEqual([3, 4, 5]);
  expect([...(await reader.read(0, 2))]).toEqual([1, 2]);
});

test('delete is idempotent', () => {
  const { writer, uri } = writeChunks([1]);

  writer.delete();
  writer.delete();

  expect(new File(uri).exists).toBe(false);
});

test('the clean-up at launch deletes a temporary file', () => {
  const { uri } = writeChunks([1]);

  deleteTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});
