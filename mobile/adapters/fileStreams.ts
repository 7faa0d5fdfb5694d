import { randomUUID } from 'expo-crypto';
import { File, FileMode } from 'expo-file-system';
import type { FileReader, FileStreams, TemporaryFileWriter } from '../src/services/ports/fileStreams';
import { deleteTemporaryEntry, sharedCopiesDirectory } from './temporaryFiles';

function openReader(uri: string): FileReader {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    read: (offset, length) =>
      Promise.resolve().then(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => handle.close(),
  };
}

function createTemporaryFile(): TemporaryFileWriter {
  const file = new File(sharedCopiesDirectory, randomUUID());
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  let isOpen = true;

  function close(): string {
    if (isOpen) handle.close();
    isOpen = false;
    return file.uri;
  }

  return {
    append: (bytes) => handle.writeBytes(bytes),
    close,
    delete() {
      close();
      deleteTemporaryEntry(file);
    },
  };
}

export const fileStreams: FileStreams = {
  openReader: (uri) => Promise.resolve(uri).then(openReader),
  createTemporaryFile,
};
