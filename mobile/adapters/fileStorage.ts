import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FileStorage } from '../src/services/ports/fileStorage';
import { deleteIfExists, runAsync } from './fileOperations';
import { deleteTemporaryFiles } from './temporaryFiles';
import { writeWhole } from './writeWhole';

// Ids also come from the partner's phone, and must never read as a path.
const FILE_ID = /^[\w-]+$/;

/** Call once at launch. Paths are resolved here and never stored, because an iOS update moves the app container. */
export function openFileStorage(): FileStorage {
  const filesDirectory = new Directory(Paths.document, 'files');
  // Not in the cache, so that moving a finished draft to `filesDirectory` is an atomic rename.
  const draftsDirectory = new Directory(Paths.document, 'drafts');
  let draftCount = 0;
  deleteTemporaryFiles();

  function getFile(fileId: string): File {
    if (!FILE_ID.test(fileId)) throw new Error(`fileId must match ${FILE_ID}, got "${fileId}"`);
    return new File(filesDirectory, fileId);
  }

  async function writeAtomically(fileId: string, writeDraft: (draft: File) => void | Promise<void>): Promise<void> {
    const file = getFile(fileId);
    // Drafts that exist before the first write were left by a killed process.
    if (draftCount === 0) deleteIfExists(draftsDirectory);
    for (const directory of [filesDirectory, draftsDirectory]) directory.create({ idempotent: true });
    const draft = new File(draftsDirectory, String(++draftCount));
    try {
      await writeDraft(draft);
      await draft.move(file, { overwrite: true });
    } catch (error) {
      deleteIfExists(draft);
      throw error;
    }
  }

  return {
    ids: () => runAsync(() => (filesDirectory.exists ? filesDirectory.list().map(({ name }) => name) : [])),
    copyIn: (fileId, sourceUri) => writeAtomically(fileId, (draft) => new File(sourceUri).copy(draft)),
    write: (fileId, bytes) => writeAtomically(fileId, (draft) => writeWhole(draft, bytes)),
    read: async (fileId) => getFile(fileId).bytes(),
    uriOf: (fileId) => runAsync(() => getFile(fileId).uri),
    remove: (fileId) => runAsync(() => deleteIfExists(getFile(fileId))),
    async removeAll() {
      [filesDirectory, draftsDirectory].forEach(deleteIfExists);
      deleteTemporaryFiles();
      await Image.clearDiskCache();
    },
  };
}
