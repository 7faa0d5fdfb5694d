import type { Records } from '../../../services/store/records';
import { BIN_KEY, documentFolderKind, documentsByLocation, type DocumentRecord } from '../kinds';

/** The documents in `folderId`, unsorted. The top level (null) also holds those whose folder no longer exists. */
export function listFolderDocuments(records: Records, folderId: string | null): readonly DocumentRecord[] {
  if (folderId) return records.where(documentsByLocation, folderId);
  return records
    .listKeys(documentsByLocation)
    .filter((key) => key !== BIN_KEY && !records.get(documentFolderKind, key))
    .flatMap((key) => records.where(documentsByLocation, key));
}
