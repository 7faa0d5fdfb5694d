import { addDays, daysBetween, getWeekStart, getYear, type PlainDate } from '../../../utils/dates';
import type { Formats } from '../../../utils/formats';
import { SLOTS, type SlotPosition } from '../kinds';

export const SLOT_LABELS = { lunch: 'Lunch', dinner: 'Dinner' } as const;

const WEEK_LABELS_BY_DAY_OFFSET: Partial<Record<number, string>> = {
  [-7]: 'Last week',
  0: 'This week',
  7: 'Next week',
};

export function isSamePosition(first: SlotPosition, second: SlotPosition): boolean {
  return first.date === second.date && first.slot === second.slot;
}

export function comparePositions(first: SlotPosition, second: SlotPosition): number {
  return daysBetween(second.date, first.date) || SLOTS.indexOf(first.slot) - SLOTS.indexOf(second.slot);
}

/** "Dinner, Tuesday 9 March" */
export function formatPosition({ date, slot }: SlotPosition, formats: Formats): string {
  return `${SLOT_LABELS[slot]}, ${formats.longDay(date)}`;
}

/** "This week · 8 Mar – 14 Mar". A distant week in another year ends with that year. */
export function formatWeek(weekStart: PlainDate, today: PlainDate, formats: Formats): string {
  const weekEnd = addDays(weekStart, 6);
  const label = WEEK_LABELS_BY_DAY_OFFSET[daysBetween(getWeekStart(today), weekStart)];
  const formatEnd = label || getYear(weekEnd) === getYear(today) ? formats.formatDayAndMonth : formats.date;
  const range = `${formats.formatDayAndMonth(weekStart)} – ${formatEnd(weekEnd)}`;
  return label ? `${label} · ${range}` : range;
}
