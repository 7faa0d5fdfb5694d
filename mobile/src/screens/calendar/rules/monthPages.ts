import { addMonths, getMonth, type PlainDate, type PlainMonth } from '../../../utils/dates';

const PAGE_OFFSETS = [-1, 0, 1];

/** The date that changing to `month` selects. */
export function getDefaultDate(month: PlainMonth, today: PlainDate): PlainDate {
  return month === getMonth(today) ? today : `${month}-01`;
}

/** Three consecutive months get three different indexes, also across a new year. */
function getPageIndex(month: PlainMonth): number {
  return Number(month.slice(5)) % PAGE_OFFSETS.length;
}

/**
 * The month of each of the pager's three pages: `preloadedMonth` and its neighbours, with `visibleMonth` replacing the
 * one that has its index. A month always has the same index, so its page stays mounted while it is listed.
 */
export function listPageMonths(visibleMonth: PlainMonth, preloadedMonth: PlainMonth | null): (PlainMonth | null)[] {
  const preloadedMonths = preloadedMonth ? PAGE_OFFSETS.map((offset) => addMonths(preloadedMonth, offset)) : [];
  const months = [visibleMonth, ...preloadedMonths];
  return PAGE_OFFSETS.map((_, pageIndex) => months.find((month) => getPageIndex(month) === pageIndex) ?? null);
}
