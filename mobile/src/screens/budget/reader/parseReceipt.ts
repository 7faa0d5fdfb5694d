import type { RecognizedLine } from '../../../services/ports/textRecognizer';
import type { PlainDate } from '../../../utils/dates';
import { collapseWhitespace } from '../../../utils/text';
import { MAX_TEXT_LENGTH } from '../../../utils/validation';
import { findDate, type DateOptions } from './receiptDate';
import { findMerchant } from './receiptMerchant';
import { buildRows } from './receiptRows';
import { findTotal } from './receiptTotal';

/** Several times what one photo can hold legibly. */
const MAX_LINE_COUNT = 5000;

/** A field is null where the receipt does not show it. */
export interface ParsedReceipt {
  totalMinor: number | null;
  date: PlainDate | null;
  merchant: string | null;
}

/** An amount or a date, in which the recogniser may have read a zero as the letter O. */
const NUMBER_WITH_SEPARATOR = /(?<![a-z])[\do]+(?:[.,/][\do]+)+(?![a-z])/gi;
/** Applies within one box only, because a number in the box before an amount is a count. */
const SPACE_AS_THOUSANDS_SEPARATOR = /^(\D*\d{1,2}) (\d{3},\d{2}\D*)$/;

function normalizeText(text: string): string {
  return collapseWhitespace(text.normalize('NFKC'))
    .slice(0, MAX_TEXT_LENGTH)
    .replace(NUMBER_WITH_SEPARATOR, (number) => (/\d/.test(number) ? number.replace(/o/gi, '0') : number))
    .replace(SPACE_AS_THOUSANDS_SEPARATOR, '$1$2');
}

export function parseReceipt(lines: readonly RecognizedLine[], options: DateOptions): ParsedReceipt {
  if (lines.length > MAX_LINE_COUNT) {
    throw new RangeError(`lines must have at most ${MAX_LINE_COUNT} entries, got ${lines.length}`);
  }
  const normalizedLines = lines
    .map(({ text, box }) => ({ text: normalizeText(text), box }))
    .filter(({ text }) => text !== '');
  const rows = buildRows(normalizedLines);
  const rowTexts = rows.map((row) => row.join(' '));
  return { totalMinor: findTotal(rowTexts), date: findDate(rowTexts, options), merchant: findMerchant(rows.flat()) };
}
