import { formatQuantity, splitQuantity } from '../../../utils/quantity';
import { MAX_TEXT_LENGTH } from '../../../utils/validation';
import { listItemSchema } from '../kinds';
import { QUANTITY_MARK } from './shareText';

export const MAX_LINES = 200;

/** One thing to put on a list. */
export interface Entry {
  text: string;
  quantity: string | null;
  checked: boolean;
}

export type Reading = { entries: Entry[]; problem?: undefined } | { problem: string };

const BULLET = /^(?:[-–—*+](?:\s+|$|(?=[^\d\s]))|[•◦▪‣·●○]\s*|\d{1,3}[.)](?:\s+|$))/;
const EMPTY_BOX = /^(?:\[ ?\]|[☐□▢◻⬜]\uFE0F?)\s*/;
const TICKED_BOX = /^(?:\[x\]|[☑☒✓✔✅]\uFE0F?)\s*/i;
const RULED_LINE = /^[-–—_=*\s]*$/;

const entrySchema = listItemSchema.pick({ text: true, quantity: true, checked: true });

/** Reads what was typed or pasted, one item a line. With any problem, nothing is taken. */
export function readEntries(input: string): Reading {
  const lines = input
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.trim())
    .filter((line) => !RULED_LINE.test(line));
  const itemLines = lines.length > 1 ? lines.filter((line) => !isHeading(line)) : lines;
  if (itemLines.length > MAX_LINES) return { problem: `Add at most ${MAX_LINES} lines at a time.` };

  const entries = itemLines.map(readLine).filter(({ text }) => text);
  const tooLong = entries.find((entry) => !entrySchema.safeParse(entry).success);
  if (!tooLong) return { entries };
  const which = entries.length > 1 ? ` for “${tooLong.text.slice(0, 20)}…”` : '';
  return { problem: `Use at most ${MAX_TEXT_LENGTH} characters${which}.` };
}

/** Whether the only change to a field is one new line break, which is how some keyboards send Return. */
export function isReturn(before: string, after: string): boolean {
  return after.length === before.length + 1 && after.replace(/\n/g, '') === before.replace(/\n/g, '');
}

function isHeading(line: string): boolean {
  return /^#+ /.test(line) || (line.endsWith(':') && ![BULLET, EMPTY_BOX, TICKED_BOX].some((mark) => mark.test(line)));
}

function readLine(line: string): Entry {
  const boxed = line.replace(BULLET, '');
  const checked = TICKED_BOX.test(boxed);
  const bare = boxed.replace(checked ? TICKED_BOX : EMPTY_BOX, '');

  const mark = bare.lastIndexOf(QUANTITY_MARK);
  if (mark > 0) return { text: bare.slice(0, mark), quantity: bare.slice(mark + QUANTITY_MARK.length), checked };
  const { name, quantity } = splitQuantity(bare);
  return { text: name, quantity: quantity && formatQuantity(quantity), checked };
}
