import Papa from 'papaparse';
import { CATIMA_ERRORS, CATIMA_LIMITS } from './limits';

export interface CatimaRow {
  /** By normalised column name. A column that the export lacks is undefined. */
  cells: Partial<Record<string, string>>;
  /** False if the row is cut short or has surplus cells, so that its values may be in the wrong columns. */
  isAligned: boolean;
}

/** Catima writes commas. The others come from a spreadsheet that saved the file again. */
const DELIMITERS = [',', ';', '\t', '|'];
const BARCODE_COLUMNS = ['store', 'cardid', 'barcodeid', 'barcodetype'];
const LATEST_VERSION = 2;

/**
 * Returns the rows of the card table. Version 1 is that table alone. Version 2 is the version number, then tables of
 * groups, cards and card-to-group links. Throws an error with a user-facing message.
 */
export function parseCardTable(text: string): CatimaRow[] {
  const csv = normalizeLineEndings(text);
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(csv, { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
    const headerIndex = rows.findIndex((row) => hasColumns(row, 'store', 'cardid'));
    const header = rows[headerIndex];
    if (!header) continue;

    if (Number(rows[0]?.[0]) > LATEST_VERSION) throw new Error(CATIMA_ERRORS.newerVersion);
    if (errors.some(({ type }) => type === 'Quotes')) throw new Error(CATIMA_ERRORS.damagedCsv);
    return mapRowsToColumns(header.map(normalizeColumnName), rows.slice(headerIndex + 1));
  }
  throw new Error(text.trim() === '' ? CATIMA_ERRORS.empty : CATIMA_ERRORS.notCatima);
}

/** Papa Parse accepts one line ending per file. Quoted cells are kept, because a barcode value may contain CRLF. */
function normalizeLineEndings(text: string): string {
  return text.replace(/"[^"]*"|\r\n?/g, (match) => (match.startsWith('"') ? match : '\n'));
}

function mapRowsToColumns(columns: string[], rows: string[][]): CatimaRow[] {
  const linkHeaderIndex = rows.findIndex((row) => hasColumns(row, 'cardid', 'groupid'));
  const cardRows = linkHeaderIndex === -1 ? rows : rows.slice(0, linkHeaderIndex);
  if (cardRows.length > CATIMA_LIMITS.cardCount) throw new Error(CATIMA_ERRORS.tooManyCards);

  const minCellCount = Math.max(...BARCODE_COLUMNS.map((name) => columns.indexOf(name))) + 1;
  return cardRows.map((row) => ({
    cells: Object.fromEntries(columns.slice(0, row.length).map((name, index) => [name, row[index]])),
    isAligned: row.length >= minCellCount && row.slice(columns.length).every((cell) => cell.trim() === ''),
  }));
}

function hasColumns(row: string[], ...names: string[]): boolean {
  const columns = row.map(normalizeColumnName);
  return names.every((name) => columns.includes(name));
}

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}
