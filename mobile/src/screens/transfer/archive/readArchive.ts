import { LIMITS } from '@twofold/protocol';
import type { z } from 'zod';
import type { RestoreTarget } from '../../../services/session/restoration';
import { isSealable } from '../../../services/store/entry';
import type { ZipEntry } from '../../../utils/zip/centralDirectory';
import { ZIP_ERRORS } from '../../../utils/zip/errors';
import type { ZipReader } from '../../../utils/zip/zipReader';
import { trackProgress, type ProgressOptions } from '../../../utils/progress';
import {
  ARCHIVE_LIMITS,
  FORMAT_VERSION,
  formatHeaderSchema,
  MANIFEST_PATH,
  manifestSchema,
  recordFileSchema,
  type ArchivedFile,
  type Manifest,
} from './format';

export const ARCHIVE_ERRORS = {
  newerVersion: 'A newer version of Twofold made this export. Update the app to restore it.',
  tooLarge: `This export is too large: the limit is ${ARCHIVE_LIMITS.recordBytes / 2 ** 20} MB of entries and ${ARCHIVE_LIMITS.fileCount.toLocaleString('en-GB')} files.`,
  incomplete: (path: string) => `This export is incomplete: “${path}” is missing. Use the zip as it was exported.`,
} as const;

export interface Archive {
  manifest: Manifest;
  /** Files that `manifest` lists but the zip does not hold. */
  removedFiles: ArchivedFile[];
  /** Validates each record file and file, and passes it to `target` before reading the next. */
  copyContents: (target: Omit<RestoreTarget, 'onProgress'> & ProgressOptions) => Promise<void>;
}

/** The manifest nearest the root. An export that was unpacked and zipped again has it inside a directory. */
export function findManifestEntry({ entries }: ZipReader): ZipEntry | undefined {
  return entries
    .filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`))
    .sort((a, b) => a.path.length - b.path.length)[0];
}

async function readJson(zip: ZipReader, entry: ZipEntry): Promise<unknown> {
  const bytes = await zip.readEntry(entry, ARCHIVE_LIMITS.jsonFileBytes);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new Error(ZIP_ERRORS.damagedEntry(entry.path), { cause });
  }
}

function parseContent<Output>(schema: z.ZodType<Output>, json: unknown, { path }: ZipEntry): Output {
  const result = schema.safeParse(json);
  if (!result.success) throw new Error(ZIP_ERRORS.damagedEntry(path), { cause: result.error });
  return result.data;
}

async function readManifest(zip: ZipReader, entry: ZipEntry): Promise<Manifest> {
  const json = await readJson(zip, entry);
  const { version } = parseContent(formatHeaderSchema, json, entry);
  if (version > FORMAT_VERSION) throw new Error(ARCHIVE_ERRORS.newerVersion);
  return parseContent(manifestSchema, json, entry);
}

function sumSizes(entries: readonly ZipEntry[]): number {
  return entries.reduce((sum, { size }) => sum + size, 0);
}

/** Reads only the manifest. Every rejection, also of `copyContents`, has a user-facing message. */
export async function openArchive(zip: ZipReader, manifestEntry: ZipEntry): Promise<Archive> {
  const manifest = await readManifest(zip, manifestEntry);
  const root = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map(zip.entries.map((entry) => [entry.path, entry]));
  // Finds a file that was renamed, or whose name another zip tool encoded differently.
  const entriesByContent = new Map(zip.entries.map((entry) => [`${entry.size}/${entry.crc32}`, entry]));

  const recordEntries = manifest.recordFiles.map((path) => {
    const entry = entriesByPath.get(root + path);
    if (!entry) throw new Error(ARCHIVE_ERRORS.incomplete(path));
    return entry;
  });
  if (sumSizes(recordEntries) > ARCHIVE_LIMITS.recordBytes || manifest.files.length > ARCHIVE_LIMITS.fileCount) {
    throw new Error(ARCHIVE_ERRORS.tooLarge);
  }

  const entriesByFileId = new Map<string, ZipEntry>();
  for (const { id, path, size, crc32 } of manifest.files) {
    const entry = entriesByPath.get(root + path) ?? entriesByContent.get(`${size}/${crc32}`);
    if (entry) entriesByFileId.set(id, entry);
  }

  return {
    manifest,
    removedFiles: manifest.files.filter(({ id }) => !entriesByFileId.has(id)),
    async copyContents(target) {
      const advance = trackProgress(sumSizes([...recordEntries, ...entriesByFileId.values()]), target);
      for (const entry of recordEntries) {
        const edits = parseContent(recordFileSchema, await readJson(zip, entry), entry);
        if (!edits.every(({ content }) => isSealable(content))) throw new Error(ZIP_ERRORS.damagedEntry(entry.path));
        await target.writeEdits(edits);
        await advance(entry.size);
      }
      for (const [fileId, entry] of entriesByFileId) {
        await target.writeFile(fileId, await zip.readEntry(entry, LIMITS.fileBytes));
        await advance(entry.size);
      }
    },
  };
}
