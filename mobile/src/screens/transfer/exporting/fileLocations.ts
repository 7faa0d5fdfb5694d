import type { Records } from '../../../services/store/records';
import { sanitizeFileName, splitFileName } from '../../../utils/fileNames';
import { expenseKind } from '../../budget/exports';
import { documentFolderKind, documentKind, getDocumentFileName } from '../../documents/exports';
import { loyaltyCardKind } from '../../loyaltyCards/exports';
import { recipeKind } from '../../meals/exports';
import { plantKind } from '../../plants/exports';

/** A file's readable location in the zip. The names are user text, not yet sanitised. */
export interface FileLocation {
  directories: string[];
  name: string;
  /** A photo's record has no file type, so its extension comes from its content. */
  needsExtension: boolean;
}

const DOCUMENTS_DIRECTORY = 'Documents';
const BIN_DIRECTORY = 'Deleted documents';

const EXTENSIONS_BY_SIGNATURE: readonly [RegExp, string][] = [
  [/^\xff\xd8\xff/, 'jpg'],
  [/^\x89PNG/, 'png'],
  [/^GIF8/, 'gif'],
  [/^RIFF.{4}WEBP/s, 'webp'],
  [/^.{4}ftypavif/s, 'avif'],
  [/^.{4}ftyphei/s, 'heic'],
  [/^%PDF/, 'pdf'],
];
const WINDOWS_DEVICE_NAME = /^(?=(con|prn|aux|nul|com\d|lpt\d)(\.|$))/i;

/** By file id. */
export function getFileLocations(records: Records): Map<string, FileLocation> {
  const locations = new Map<string, FileLocation>();
  function addPhoto(fileId: string | null, directory: string, name: string): void {
    if (fileId) locations.set(fileId, { directories: [directory], name, needsExtension: true });
  }

  for (const { receiptFileId, date, merchant } of records.all(expenseKind)) {
    addPhoto(receiptFileId, 'Receipts', `${date} ${merchant ?? 'Receipt'}`);
  }
  for (const { imageRef, title } of records.all(recipeKind)) addPhoto(imageRef, 'Recipes', title);
  for (const { photoId, name } of records.all(plantKind)) addPhoto(photoId, 'Plants', name);
  for (const { photoId, programme } of records.all(loyaltyCardKind)) addPhoto(photoId, 'Loyalty cards', programme);
  for (const document of records.all(documentKind)) {
    const folder = document.folderId ? records.get(documentFolderKind, document.folderId) : undefined;
    const directories = [document.binnedAt ? BIN_DIRECTORY : DOCUMENTS_DIRECTORY, ...(folder ? [folder.name] : [])];
    locations.set(document.fileRef, { directories, name: getDocumentFileName(document), needsExtension: false });
  }
  return locations;
}

export function isDocumentPath(path: string): boolean {
  return [DOCUMENTS_DIRECTORY, BIN_DIRECTORY].some((directory) => path.startsWith(`${directory}/`));
}

/** For a file that only an unknown kind or field refers to. */
export function getFallbackLocation(fileId: string): FileLocation {
  return { directories: ['Other files'], name: fileId, needsExtension: true };
}

function detectExtension(bytes: Uint8Array): string {
  const head = String.fromCharCode(...bytes.subarray(0, 12));
  return EXTENSIONS_BY_SIGNATURE.find(([signature]) => signature.test(head))?.[1] ?? 'bin';
}

function sanitizeSegment(name: string): string {
  return sanitizeFileName(name).normalize('NFC').replace(WINDOWS_DEVICE_NAME, '_');
}

/** Allocates paths that stay inside their directory and are unique on a case-insensitive file system. */
export class PathAllocator {
  private readonly usedPaths = new Set<string>();
  private readonly lastCopyNumbers = new Map<string, number>();

  /** `bytes` is null for a missing file. */
  allocatePath({ directories, name, needsExtension }: FileLocation, bytes: Uint8Array | null): string {
    const fileName = needsExtension && bytes ? `${name}.${detectExtension(bytes)}` : name;
    const { stem, extension } = splitFileName(sanitizeSegment(fileName));
    const prefix = [...directories.map(sanitizeSegment), stem].join('/');
    const suffix = extension ? `.${extension}` : '';

    let path = `${prefix}${suffix}`;
    const key = path.toLowerCase();
    let copyNumber = this.lastCopyNumbers.get(key) ?? 1;
    while (this.usedPaths.has(path.toLowerCase())) path = `${prefix} (${++copyNumber})${suffix}`;
    this.lastCopyNumbers.set(key, copyNumber);
    this.usedPaths.add(path.toLowerCase());
    return path;
  }

  /** Keeps a file from taking the path of a directory. */
  reserveDirectory({ directories }: FileLocation): void {
    this.usedPaths.add(directories.map(sanitizeSegment).join('/').toLowerCase());
  }
}
