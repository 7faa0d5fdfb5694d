import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing, OutgoingFile } from '../src/services/ports/fileSharing';
import { MINUTE_MS } from '../src/utils/dates';
import { sanitizeFileName } from '../src/utils/fileNames';
import { deleteTemporaryEntry, sharedCopiesDirectory } from './temporaryFiles';

/** The receiving app may still be reading the copy when the share sheet closes, and never reports completion. */
export const SHARED_COPY_TTL_MS = 10 * MINUTE_MS;

/** Stored files are named by id, so `sendCopy` gets a copy with the display name, in a directory of its own. */
async function withNamedCopy(source: OutgoingFile, sendCopy: (uri: string) => Promise<unknown>): Promise<void> {
  const directory = new Directory(sharedCopiesDirectory, randomUUID());
  try {
    directory.create({ intermediates: true });
    const copy = new File(directory, sanitizeFileName(source.name));
    await new File(source.uri).copy(copy);
    await sendCopy(copy.uri);
  } catch (error) {
    deleteTemporaryEntry(directory);
    throw error;
  }
  setTimeout(() => deleteTemporaryEntry(directory), SHARED_COPY_TTL_MS);
}

export const fileSharing: FileSharing = {
  shareFile: (file) => withNamedCopy(file, (uri) => shareAsync(uri, { mimeType: file.mime })),
  async openFile(file) {
    try {
      await withNamedCopy(file, (uri) => viewDocument({ uri, mimeType: file.mime }));
      return 'opened';
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) return 'unsupported';
      throw error;
    }
  },
};
