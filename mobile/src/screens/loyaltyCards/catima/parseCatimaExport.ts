import { BOTH } from '../../../services/household/people';
import { decodeText } from '../../../utils/decodeText';
import { MAX_TEXT_LENGTH } from '../../../utils/validation';
import { loyaltyCardSchema, MAX_NOTE_LENGTH, type LoyaltyCardFields } from '../kinds';
import { getCardIdentity } from '../rules/cards';
import { getDefaultColor } from '../rules/colors';
import { findProgramme } from '../rules/programmes';
import { convertToSingleLine } from '../rules/scannedCode';
import { parseBarcode } from './barcode';
import { parseCardTable, type CatimaRow } from './cardTable';
import { hasNumberFormat, hasReformattedNumber, parseInteger } from './integers';
import { CATIMA_ERRORS, CATIMA_LIMITS } from './limits';
import { createNote, type DateContext } from './note';

export interface ImportedCard {
  /** Equal for the same card in any export. See `getCardIdentity`. */
  identity: string;
  draft: Omit<LoyaltyCardFields, 'ownerMemberId'>;
  isFavourite: boolean;
  /** User-facing descriptions of how `draft` differs from the card in the file. */
  warnings: string[];
}

export interface SkippedCard {
  title: string;
  /** User-facing. */
  reason: string;
}

export interface CardImport {
  cards: ImportedCard[];
  skipped: SkippedCard[];
}

/** Parses the CSV of a Catima export. If the whole file is unusable, throws an error with a user-facing message. */
export function parseCatimaExport(csv: Uint8Array, context: DateContext): CardImport {
  const rows = parseCardTable(decodeCsv(csv));
  const isFileFormatted = hasNumberFormat(rows);
  const cardsByIdentity = new Map<string, ImportedCard>();
  const skipped: SkippedCard[] = [];

  rows.forEach((row, index) => {
    const title = convertToSingleLine(row.cells.store ?? '') || `Card ${index + 1}`;
    const result = parseCard(row, isFileFormatted, context);
    if ('reason' in result) skipped.push({ title, reason: result.reason });
    else if (cardsByIdentity.has(result.identity)) skipped.push({ title, reason: 'It is in the file twice.' });
    else cardsByIdentity.set(result.identity, result);
  });
  return { cards: [...cardsByIdentity.values()], skipped };
}

function decodeCsv(bytes: Uint8Array): string {
  if (bytes.length > CATIMA_LIMITS.csvBytes) throw new Error(CATIMA_ERRORS.oversizedCsv);
  try {
    return decodeText(bytes, { fatal: true });
  } catch (error) {
    throw new Error(CATIMA_ERRORS.unknownEncoding, { cause: error });
  }
}

function parseCard(row: CatimaRow, isFileFormatted: boolean, context: DateContext): ImportedCard | { reason: string } {
  const { store = '', cardid = '', headercolor = '', starstatus = '' } = row.cells;
  const programme = convertToSingleLine(store);
  const number = convertToSingleLine(cardid);
  const barcode = parseBarcode(row);
  if (!row.isAligned) return { reason: 'Its row has missing or extra columns.' };
  if (programme === '') return { reason: 'It has no name.' };
  if (number === '') return { reason: 'It has no card number.' };
  if (hasReformattedNumber(row, isFileFormatted)) {
    return { reason: 'A spreadsheet has changed its number. Use the file as Catima exported it.' };
  }

  const note = createNote(row, context);
  const color = parseColor(headercolor);
  const result = loyaltyCardSchema.safeParse({
    ...barcode.fields,
    programme,
    number,
    color: color ?? findProgramme(programme)?.color ?? getDefaultColor(programme),
    ownerMemberId: BOTH,
    note: note.slice(0, MAX_NOTE_LENGTH),
  });
  if (!result.success) return { reason: result.error.issues.map(({ message }) => message).join(' ') };

  const { ownerMemberId, ...draft } = result.data;
  const warnings = [];
  if (barcode.error) warnings.push(`It shows only its number. ${barcode.error}`);
  if (headercolor.trim() !== '' && color === null) warnings.push('Its colour could not be read, so it has another.');
  if (store.trim().length > MAX_TEXT_LENGTH) warnings.push('Its name is shortened.');
  if (cardid.trim().length > MAX_TEXT_LENGTH) warnings.push('Its printed number is shortened.');
  if (note.length > MAX_NOTE_LENGTH) warnings.push('Its note is shortened.');
  return { identity: getCardIdentity(draft), draft, isFavourite: parseInteger(starstatus) === 1, warnings };
}

/** Converts an Android colour, a signed ARGB integer, to `#RRGGBB`. */
function parseColor(text: string): string | null {
  const argb = parseInteger(text);
  if (argb === null || Math.abs(argb) >= 2 ** 32) return null;
  return `#${(argb & 0xffffff).toString(16).padStart(6, '0').toUpperCase()}`;
}
