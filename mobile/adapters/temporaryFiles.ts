import { Directory, Paths, type File } from 'expo-file-system';

export const sharedCopiesDirectory = new Directory(Paths.cache, 'SharedCopies');

// The output directories of expo-document-picker, expo-image-picker and expo-image-manipulator.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Never throws: whatever remains in the cache is deleted at the next launch. */
export function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The system can purge the cache between the two calls.
  }
}

/** Deletes every unencrypted copy that picking or sharing left in the cache. Runs at launch and on a wipe. */
export function deleteTemporaryFiles(): void {
  deleteTemporaryEntry(sharedCopiesDirectory);
  for (const name of PICKER_DIRECTORY_NAMES) deleteTemporaryEntry(new Directory(Paths.cache, name));
}
