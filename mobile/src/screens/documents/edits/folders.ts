import type { Records } from '../../../services/store/records';
import { documentFolderKind } from '../kinds';
import { listFolderDocuments } from '../rules/folders';
import { moveToBin } from './documents';

/** Deletes the folder and moves its documents to the bin. */
export function deleteFolder(records: Records, folderId: string, now: number): void {
  records.batch(() => {
    for (const { id } of listFolderDocuments(records, folderId)) moveToBin(records, id, now);
    records.remove(documentFolderKind, folderId);
  });
}
