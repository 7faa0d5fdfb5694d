import type { Files } from '../../../services/files/files';
import { References } from '../../../services/files/references';
import type { FileStorage } from '../../../services/ports/fileStorage';
import type { Edit } from '../../../services/store/entry';
import type { ZipWriter } from '../../../utils/zip/zipWriter';
import type { Manifest } from '../archive/format';
import type { ExportSource } from './exportSource';
import { getFallbackLocation, getFileLocations, PathAllocator, type FileLocation } from './fileLocations';

export interface PlannedFile {
  id: string;
  location: FileLocation;
  isLocal: boolean;
}

function collectFileIds(value: unknown, localIds: ReadonlySet<string>, fileIds: Set<string>): void {
  if (typeof value === 'string' && localIds.has(value)) fileIds.add(value);
  if (typeof value !== 'object' || value === null) return;
  for (const child of Object.values(value)) collectFileIds(child, localIds, fileIds);
}

/** The files of known kinds, and any local file whose id occurs in a kind or field that this version does not know. */
export function planFiles(source: ExportSource, edits: readonly Edit[], localIds: ReadonlySet<string>): PlannedFile[] {
  const fileIds = new Set(new References(source.replica).all().keys());
  for (const { content } of edits) collectFileIds(content.fields, localIds, fileIds);
  const locations = getFileLocations(source.records);
  return [...fileIds].map((id) => ({
    id,
    location: locations.get(id) ?? getFallbackLocation(id),
    isLocal: localIds.has(id),
  }));
}

/** Adds one file at a time, downloading those that are not local. One that cannot be read is listed as missing. */
export async function writeFiles(
  zip: ZipWriter,
  { files, fileStorage }: { files?: Files; fileStorage: FileStorage },
  plannedFiles: readonly PlannedFile[],
  onFileWritten: () => Promise<void>,
): Promise<Pick<Manifest, 'files' | 'missingFiles'>> {
  const result: Pick<Manifest, 'files' | 'missingFiles'> = { files: [], missingFiles: [] };
  const paths = new PathAllocator();
  for (const { location } of plannedFiles) paths.reserveDirectory(location);
  let isOffline = false;

  for (const { id, location, isLocal } of plannedFiles) {
    const bytes: Uint8Array | null =
      isLocal || !isOffline ? await (files ?? fileStorage).read(id).catch(() => null) : null;
    // Otherwise every remaining download would wait for its own timeout.
    if (!bytes && files?.stateOf(id).problem === 'offline') isOffline = true;
    const path = paths.allocatePath(location, bytes);
    if (bytes) result.files.push({ id, path, size: bytes.length, crc32: await zip.addBytes(path, bytes) });
    else result.missingFiles.push({ id, path });
    await onFileWritten();
  }
  return result;
}
