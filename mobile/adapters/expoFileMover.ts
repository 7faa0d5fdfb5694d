import { Directory, File, Paths } from 'expo-file-system';
import type { FileMover } from './httpBackend';
import { writeWhole } from './writeWhole';

let transferCount = 0;

async function withScratchFile<Result>(work: (file: File) => Promise<Result>): Promise<Result> {
  const folder = new Directory(Paths.cache, 'transfers');
  // A launch's first transfer clears what a kill left behind.
  if (transferCount === 0 && folder.exists) folder.delete();
  folder.create({ idempotent: true });

  const file = new File(folder, String(++transferCount));
  try {
    return await work(file);
  } finally {
    if (file.exists) file.delete();
  }
}

/** Moves bytes natively from and to a file. React Native's own networking would copy them through base64. */
export const expoFileMover: FileMover = {
  upload: (sealed, { url, headers, signal, onProgress }) =>
    withScratchFile((file) => {
      writeWhole(file, sealed);
      return file.upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
    }),

  download: ({ url, headers, signal, onProgress }) =>
    withScratchFile(async (file) => {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return file.bytes();
    }),
};
