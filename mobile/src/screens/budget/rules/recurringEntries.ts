import { defineIndex, type Stored } from '../../../services/store/kind';
import { addMonths, countMonthsBetween, type PlainMonth } from '../../../utils/dates';
import { compareStrings } from '../../../utils/text';
import {
  termsChangeKind,
  type FixedCost,
  type FixedCostFields,
  type Interval,
  type RecurringEntryFields,
  type Terms,
  type TermsChange,
} from '../kinds';

type MonthRange = Pick<RecurringEntryFields, 'startMonth' | 'endMonth'>;
type FixedCostTerms = Omit<FixedCostFields, 'name' | keyof MonthRange>;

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

export function getTermsType(terms: Terms): 'amount' | 'category' | 'payer' {
  if ('amountMinor' in terms) return 'amount';
  return 'categoryId' in terms ? 'category' : 'payer';
}

/** The terms of `draft` that differ from `original`: at most one of each type. */
export function listChangedTerms(original: FixedCostTerms, draft: FixedCostTerms): Terms[] {
  const { amountMinor, interval, categoryId, paidBy, split } = draft;
  const isSplitChanged = JSON.stringify(split) !== JSON.stringify(original.split);
  const changedTerms: Terms[] = [];
  if (amountMinor !== original.amountMinor || interval !== original.interval) {
    changedTerms.push({ amountMinor, interval });
  }
  if (categoryId !== original.categoryId) changedTerms.push({ categoryId });
  if (paidBy !== original.paidBy || isSplitChanged) changedTerms.push({ paidBy, split });
  return changedTerms;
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

/** The part of `fixedCost` that falls in each of its months up to `lastMonth`, with that month's terms. */
export function listMonthlyCosts(
  fixedCost: FixedCost,
  changes: readonly TermsChange[],
  lastMonth: PlainMonth,
): FixedCost[] {
  if (lastMonth < fixedCost.startMonth) return [];
  const monthCount = countMonthsBetween(fixedCost.startMonth, clampMonth(fixedCost, lastMonth)) + 1;
  const ownChanges = changes.filter(({ entryId }) => entryId === fixedCost.id);
  return Array.from({ length: monthCount }, (_, index) =>
    resolveMonthlyCost(fixedCost, ownChanges, addMonths(fixedCost.startMonth, index)),
  );
}

/** `fixedCost` with the terms of `month`, and with `amountMinor` replaced by the part that falls in it. */
export function resolveMonthlyCost(
  fixedCost: FixedCost,
  changes: readonly TermsChange[],
  month: PlainMonth,
): FixedCost {
  const resolved = resolveTerms(fixedCost, changes, month);
  return { ...resolved, amountMinor: calculateMonthlyAmount(resolved, month) };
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
