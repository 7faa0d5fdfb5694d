import type { AreaContext } from '../../../services/household/areaContext';
import { wallClockAt } from '../../../utils/zones';
import type { CatimaRow } from './cardTable';
import { parseInteger } from './integers';

export type DateContext = Pick<AreaContext, 'zone' | 'formats'>;

/** As milliseconds this is in 1973, so a smaller timestamp is in seconds. */
const MIN_TIMESTAMP_MS = 1e11;
const MAX_TIMESTAMP_MS = 1e13;

/** Returns the row's note, followed by the values that a card has no field for. */
export function createNote({ cells }: CatimaRow, context: DateContext): string {
  const readCell = (name: string): string => cells[name]?.trim() ?? '';
  const balance = readCell('balance');
  const lines = [
    readCell('note').replace(/\r\n?/g, '\n'),
    /^[^e]*[1-9]/i.test(balance) && `Balance: ${balance} ${readCell('balancetype').toUpperCase() || 'points'}`,
    readCell('validfrom') && `Valid from ${formatTimestamp(readCell('validfrom'), context)}`,
    readCell('expiry') && `Expires ${formatTimestamp(readCell('expiry'), context)}`,
  ];
  return lines.filter(Boolean).join('\n');
}

/** Returns `text` unchanged if it is not a Unix timestamp. */
function formatTimestamp(text: string, { zone, formats }: DateContext): string {
  const timestamp = parseInteger(text);
  if (timestamp === null || timestamp < 0 || timestamp >= MAX_TIMESTAMP_MS) return text;
  const timestampMs = timestamp < MIN_TIMESTAMP_MS ? timestamp * 1000 : timestamp;
  return formats.date(wallClockAt(timestampMs, zone).date);
}
