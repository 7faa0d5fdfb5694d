import type { RecognizedLine } from '../../../services/ports/textRecognizer';
import type { PlainDate } from '../../../utils/dates';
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

export function parseReceipt(lines: readonly RecognizedLine[], options: DateOptions): ParsedReceipt {
  if (lines.length > MAX_LINE_COUNT) {
    throw new RangeError(`lines must have at most ${MAX_LINE_COUNT} entries, got ${lines.length}`);
  }
  const normalizedLines = lines
    .map(({ text, box }) => ({
      text: text.normalize('NFKC').replace(/\s+/g, ' ').trim().slice(0, MAX_TEXT_LENGTH),
      box,
    }))
    .filter(({ text }) => text !== '');
  const rows = buildRows(normalizedLines);
  const rowTexts = rows.map((row) => row.join(' '));
  return { totalMinor: findTotal(rowTexts), date: findDate(rowTexts, options), merchant: findMerchant(rows.flat()) };
}
