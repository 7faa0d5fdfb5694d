import { splitFileName } from '../../../utils/fileNames';
import { compareStrings, fold } from '../../../utils/text';
import { MAX_TEXT_LENGTH } from '../../../utils/validation';
import type { DocumentRecord } from '../kinds';

type DocumentName = Pick<DocumentRecord, 'name' | 'extension'>;

const SORTED_DIGIT_COUNT = 12;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns fields that pass the document schema for any `fileName`. */
export function parseDocumentName(fileName: string): DocumentName {
  const { stem, extension } = splitFileName(fileName.normalize('NFC'));
  const name = stem.slice(0, MAX_TEXT_LENGTH).replace(TRAILING_HIGH_SURROGATE, '').trim();
  return { name: name || 'Document', extension };
}

/** The name with its extension, which is not repeated if the user typed it. Not sanitised for use as a path. */
export function getDocumentFileName({ name, extension }: DocumentName): string {
  return !extension || name.toLowerCase().endsWith(`.${extension}`) ? name : `${name}.${extension}`;
}

/** Ignores case and accents, and compares numbers by value. `Intl.Collator` costs a native call per pair on Hermes. */
export function sortByName<Item extends { id: string; name: string }>(items: readonly Item[]): Item[] {
  const getSortKey = ({ id, name }: Item): string =>
    `${fold(name).replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, '0'))}\0${id}`;
  return items
    .map((item) => ({ item, sortKey: getSortKey(item) }))
    .sort((a, b) => compareStrings(a.sortKey, b.sortKey))
    .map(({ item }) => item);
}
