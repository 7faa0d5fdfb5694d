import { addMonths, getMonth, type PlainDate, type PlainMonth } from '../../../utils/dates';

/** The month of each of the pager's pages, or null for a page that is not mounted. */
export type PageMonths = readonly (PlainMonth | null)[];

export const EMPTY_PAGES: PageMonths = [null, null, null];

/** The date that changing to `month` selects. */
export function getDefaultDate(month: PlainMonth, today: PlainDate): PlainDate {
  return month === getMonth(today) ? today : `${month}-01`;
}

/** Three consecutive months get three different indexes, also across a new year. */
function getPageIndex(month: PlainMonth): number {
  return Number(month.slice(5)) % EMPTY_PAGES.length;
}

/** A month always has the same page, so that it stays mounted until a month that is not adjacent to it replaces it. */
export function assignPage(pageMonths: PageMonths, month: PlainMonth): PageMonths {
  const pageIndex = getPageIndex(month);
  return pageMonths.map((pageMonth, index) => (index === pageIndex ? month : pageMonth));
}

/** A month adjacent to `visibleMonth` that has no page yet, the following one first. */
export function findMonthToPreload(pageMonths: PageMonths, visibleMonth: PlainMonth): PlainMonth | undefined {
  return [addMonths(visibleMonth, 1), addMonths(visibleMonth, -1)].find((month) => !pageMonths.includes(month));
}
