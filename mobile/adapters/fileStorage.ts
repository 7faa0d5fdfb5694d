import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FileStorage } from '../src/services/ports/fileStorage';
import { deleteTemporaryFiles } from './temporaryFiles';
import { writeWhole } from './writeWhole';

// Ids also come from the partner's phone, and must never read as a path.
const FILE_ID = /^[\w-]+$/;

const kept = new Directory(Paths.document, 'files');
// Beside the kept files rather than in the cache, so that moving one in is a single rename.
const drafts = new Directory(Paths.document, 'drafts');

export function openFileStorage(): FileStorage {
  deleteTemporaryFiles();
  let draftCount = 0;

  async function keep(fileId: string, fill: (draft: File) => void | Promise<void>): Promise<void> {
    const file = fileOf(fileId);
    // Whatever is there before the first draft was left by a kill.
    if (draftCount === 0) discard(drafts);
    for (const folder of [kept, drafts]) folder.create({ idempotent: true });
    const draft = new File(drafts, String(++draftCount));
    try {
      await fill(draft);
      await draft.move(file, { overwrite: true });
    } catch (error) {
      discard(draft);
      throw error;
    }
  }

  return {
    ids: () => promised(() => (kept.exists ? kept.list().map(({ name }) => name) : [])),
    copyIn: (fileId, sourceUri) => keep(fileId, (draft) => new File(sourceUri).copy(draft)),
    write: (fileId, bytes) => keep(fileId, (draft) => writeWhole(draft, bytes)),
    read: async (fileId) => fileOf(fileId).bytes(),
    uriOf: (fileId) => promised(() => fileOf(fileId).uri),
    remove: (fileId) => promised(() => discard(fileOf(fileId))),
    async removeAll() {
      [kept, drafts].forEach(discard);
      deleteTemporaryFiles();
      await Image.clearDiskCache();
    },
  };
}

function fileOf(fileId: string): File {
  if (!FILE_ID.test(fileId)) throw new Error('That is not the id of a file.');
  return new File(kept, fileId);
}

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Much of the library is synchronous. This turns what it throws into a rejection. */
function promised<T>(call: () => T): Promise<T> {
  return Promise.resolve().then(call);
}
