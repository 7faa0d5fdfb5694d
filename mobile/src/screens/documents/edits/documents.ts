import type { PickedFile } from '../../../services/ports/fileStorage';
import type { Home } from '../../../services/session/home';
import type { Records } from '../../../services/store/records';
import { BIN_KEY, documentKind, documentsByLocation, type DocumentRecord } from '../kinds';
import { isDueForPurge } from '../rules/bin';
import { getDocumentFileName, parseDocumentName } from '../rules/names';

type DocumentStore = Pick<Home, 'files' | 'records'>;
type NewDocument = Pick<DocumentRecord, 'name' | 'extension' | 'mime' | 'folderId'>;
type StoredFile = Pick<DocumentRecord, 'fileRef' | 'size'>;

/** Copies `file` into storage and returns the new document's id. Rejects with a user-facing message that names it. */
export async function addDocumentFromFile(
  { files, records }: DocumentStore,
  file: PickedFile,
  folderId: string | null,
  now: number,
): Promise<string> {
  if (file.size === 0) throw new Error(`“${file.name}” is empty. Check that it has finished downloading.`);
  const fileRef = await files.add(file);
  const { mime, size } = file;
  return createDocumentRecord(records, { ...parseDocumentName(file.name), folderId, mime, size, fileRef }, now);
}

/** Like `addDocumentFromFile`, for a file that the app generated. */
export async function addDocumentFromBytes(
  { files, records }: DocumentStore,
  document: NewDocument,
  bytes: Uint8Array,
  now: number,
): Promise<string> {
  const fileRef = await files.addBytes(getDocumentFileName(document), bytes);
  return createDocumentRecord(records, { ...document, size: bytes.length, fileRef }, now);
}

function createDocumentRecord(records: Records, fields: NewDocument & StoredFile, now: number): string {
  return records.create(documentKind, { ...fields, addedAt: new Date(now).toISOString(), addedBy: records.memberId });
}

export function moveToBin(records: Records, documentId: string, now: number): void {
  records.update(documentKind, documentId, { binnedAt: new Date(now).toISOString() });
}

export function restoreFromBin(records: Records, documentId: string): void {
  records.update(documentKind, documentId, { binnedAt: null });
}

/** Deletes the records and their local files. Skips any that the partner has restored since the user was asked. */
export async function deletePermanently(
  { files, records }: DocumentStore,
  documentIds: readonly string[],
): Promise<void> {
  const documents = documentIds.flatMap((id) => records.get(documentKind, id) ?? []).filter(({ binnedAt }) => binnedAt);
  records.batch(() => documents.forEach(({ id }) => records.remove(documentKind, id)));
  await files.deleteUnreferenced(documents.map(({ fileRef }) => fileRef));
}

/**
 * Erases the documents that are due by both this phone's clock (`syncedAt`) and the server's (`serverTime`).
 * Call only after a successful sync: a stale replica may still hold a restored document as binned.
 */
export function purgeExpiredDocuments(records: Records, syncedAt: number, serverTime: number): void {
  const now = Math.min(syncedAt, serverTime);
  const expiredDocuments = records.where(documentsByLocation, BIN_KEY).filter((each) => isDueForPurge(each, now));
  for (const { id } of expiredDocuments) records.remove(documentKind, id);
}
