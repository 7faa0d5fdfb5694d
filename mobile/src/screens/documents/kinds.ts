import { z } from 'zod';
import { defineIndex, defineKind, type RecordOf } from '../../services/store/kind';
import { requiredText } from '../../utils/validation';

export const folderSchema = z.object({ name: requiredText('Give the folder a name.') });

export const documentSchema = z.object({
  /** Null for the top level. */
  folderId: z.uuid().nullable().default(null),
  /** Excludes the extension, so that renaming cannot change the file type. */
  name: requiredText('Give the document a name.'),
  extension: z.string().nullable().default(null),
  mime: z.string(),
  fileRef: z.uuid(),
  /** In bytes. */
  size: z.int().min(0),
  addedAt: z.iso.datetime(),
  addedBy: z.uuid(),
  /** Set while the document is in the bin. A tombstone is final, so it is used only for permanent deletion. */
  binnedAt: z.iso.datetime().nullable().default(null),
});

export const documentFolderKind = defineKind({ name: 'documentFolder', version: 1, schema: folderSchema });

export const documentKind = defineKind({
  name: 'document',
  version: 1,
  schema: documentSchema,
  files: ({ fileRef }) => [fileRef],
  isDeletionFinal: true,
});

export const documentsKinds = [documentFolderKind, documentKind];

export const BIN_KEY = 'bin';
const TOP_LEVEL_KEY = 'top';

/** Keyed by `BIN_KEY`, `TOP_LEVEL_KEY` or a folder id. */
export const documentsByLocation = defineIndex(documentKind, ({ binnedAt, folderId }) => [
  binnedAt ? BIN_KEY : (folderId ?? TOP_LEVEL_KEY),
]);

export type DocumentFolder = RecordOf<typeof documentFolderKind>;
export type DocumentRecord = RecordOf<typeof documentKind>;
