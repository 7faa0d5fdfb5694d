import type { CatimaRow } from './cardTable';

/** Catima writes these as plain integers, so any other spelling comes from a spreadsheet. */
const INTEGER_COLUMNS = ['id', 'validfrom', 'expiry', 'headercolor', 'starstatus', 'lastused'];
const NEGATIVE_PATTERN = /^[-−](.+)$|^(.+)-$|^\((.+)\)$/;
const GROUPED_PATTERN = /^(\d{1,3}([.,'’ ])\d{3}(?:\2\d{3})*|\d+)(?:[.,]0+)?$/;
const EXPONENT_PATTERN = /^(\d)[.,](\d+)E\+(\d+)$/i;

/** Parses an integer in any of a spreadsheet's number formats. Null if `text` is not one or has been rounded. */
export function parseInteger(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  const negativeMatch = NEGATIVE_PATTERN.exec(normalizedText);
  const magnitude = parseMagnitude(negativeMatch ? negativeMatch.slice(1).join('') : normalizedText);
  return magnitude !== null && negativeMatch ? -magnitude : magnitude;
}

/** Whether a spreadsheet has applied a number format to the file. */
export function hasNumberFormat(rows: readonly CatimaRow[]): boolean {
  return rows.some(({ cells }) => INTEGER_COLUMNS.some((name) => isFormattedInteger(cells[name] ?? '')));
}

/** Detects `4.00638E+12`, and `42.0` or `5,432` in a file that `isFileFormatted`. Each may have lost digits. */
export function hasReformattedNumber({ cells }: CatimaRow, isFileFormatted: boolean): boolean {
  return [cells.cardid ?? '', cells.barcodeid ?? ''].some(
    (text) => /^\d([.,]\d+)?E\+\d+$/i.test(text.trim()) || (isFileFormatted && isFormattedInteger(text)),
  );
}

function isFormattedInteger(text: string): boolean {
  return parseInteger(text) !== null && !/^-?\d+$/.test(text.trim());
}

function parseMagnitude(text: string): number | null {
  const groupedDigits = GROUPED_PATTERN.exec(text)?.[1];
  if (groupedDigits) return Number(groupedDigits.replace(/\D/g, ''));
  const [, firstDigit, otherDigits = '', exponent] = EXPONENT_PATTERN.exec(text) ?? [];
  return otherDigits.length === Number(exponent) ? Number(`${firstDigit}${otherDigits}`) : null;
}
