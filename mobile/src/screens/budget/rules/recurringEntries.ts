import { defineIndex, type Stored } from '../../../services/store/kind';
import type { PlainMonth } from '../../../utils/dates';
import { compareStrings } from '../../../utils/text';
import { termsChangeKind, type Interval, type RecurringEntryFields, type TermsChange } from '../kinds';

type MonthRange = Pick<RecurringEntryFields, 'startMonth' | 'endMonth'>;

const MONTHS_PER_INTERVAL: Record<Interval, number> = { monthly: 1, quarterly: 3, yearly: 12 };

export const INTERVAL_SUFFIXES: Record<Interval, string> = {
  monthly: 'a month',
  quarterly: 'a quarter',
  yearly: 'a year',
};

export const changesByEntry = defineIndex(termsChangeKind, ({ entryId }) => [entryId]);

export function isActiveInMonth(range: MonthRange, month: PlainMonth): boolean {
  return clampMonth(range, month) === month;
}

export function isOneOff({ startMonth, endMonth }: MonthRange): boolean {
  return startMonth === endMonth;
}

export function clampMonth({ startMonth, endMonth }: MonthRange, month: PlainMonth): PlainMonth {
  if (month < startMonth) return startMonth;
  return endMonth !== null && month > endMonth ? endMonth : month;
}

/** In the order of application. Of concurrent changes from the same month, the later one is applied last. */
export function sortChanges(changes: readonly TermsChange[]): TermsChange[] {
  const getSortKey = ({ fromMonth, createdAt, id }: TermsChange): string => `${fromMonth}/${createdAt}/${id}`;
  return [...changes].sort((a, b) => compareStrings(getSortKey(a), getSortKey(b)));
}

/** `entry` with the terms that apply in `month`, or in its nearest active month. */
export function resolveTerms<Entry extends Stored<RecurringEntryFields>>(
  entry: Entry,
  changes: readonly TermsChange[],
  month: PlainMonth,
): Entry {
  const activeMonth = clampMonth(entry, month);
  const applicable = changes.filter(({ entryId, fromMonth }) => entryId === entry.id && fromMonth <= activeMonth);
  return sortChanges(applicable).reduce((resolved, { terms }) => ({ ...resolved, ...terms }), entry);
}

export function resolveActiveEntries<Entry extends Stored<RecurringEntryFields>>(
  entries: readonly Entry[],
  changes: readonly TermsChange[],
  month: PlainMonth,
): Entry[] {
  return entries.filter((entry) => isActiveInMonth(entry, month)).map((entry) => resolveTerms(entry, changes, month));
}

/**
 * The part of `amountMinor` that falls in `month`. The remainder of the division goes to the first months of the
 * calendar quarter or year, so any 3 or 12 consecutive months add up to `amountMinor`.
 */
export function calculateMonthlyAmount(
  { amountMinor, interval }: { amountMinor: number; interval: Interval },
  month: PlainMonth,
): number {
  const monthCount = MONTHS_PER_INTERVAL[interval];
  const monthIndex = (Number(month.slice(5)) - 1) % monthCount;
  return Math.floor(amountMinor / monthCount) + (monthIndex < amountMinor % monthCount ? 1 : 0);
}

/** List sections relative to `month`, each sorted by name. */
export function groupEntriesByStatus<Entry extends RecurringEntryFields>(
  entries: readonly Entry[],
  month: PlainMonth,
): { key: string; title?: string; items: Entry[] }[] {
  const sorted = [...entries].sort((a, b) => a.name.localeCompare(b.name));
  return [
    { key: 'active', items: sorted.filter((entry) => isActiveInMonth(entry, month)) },
    { key: 'future', title: 'Starting later', items: sorted.filter((entry) => clampMonth(entry, month) > month) },
    { key: 'ended', title: 'Ended', items: sorted.filter((entry) => clampMonth(entry, month) < month) },
  ];
}
