import { fold } from '../../../utils/text';
import type { DocumentFolder, DocumentRecord } from '../kinds';
import { getDocumentFileName, sortByName } from './names';

/** Returns a search over the unbinned `documents`. Every word of a query must occur in the file or folder name. */
export function createDocumentSearch(
  documents: readonly DocumentRecord[],
  folders: readonly DocumentFolder[],
): (query: string) => DocumentRecord[] {
  const folderNames = new Map<string | null, string>(folders.map(({ id, name }) => [id, name]));
  const entries = sortByName(documents.filter(({ binnedAt }) => !binnedAt)).map((document) => ({
    document,
    text: fold(`${getDocumentFileName(document)} ${folderNames.get(document.folderId) ?? ''}`),
  }));

  return (query) => {
    const words = fold(query).split(' ');
    return entries.filter(({ text }) => words.every((word) => text.includes(word))).map(({ document }) => document);
  };
}
