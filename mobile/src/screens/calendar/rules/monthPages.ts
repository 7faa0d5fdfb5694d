import { addMonths, getMonth, type PlainDate, type PlainMonth } from '../../../utils/dates';

/** The month of each of the pager's pages, or null for a page that is not mounted. */
export type PageMonths = readonly (PlainMonth | null)[];

/** The date that changing to `month` selects. */
export function getDefaultDate(month: PlainMonth, today: PlainDate): PlainDate {
  return month === getMonth(today) ? today : `${month}-01`;
}

/** `visibleMonth` and the months that one tap can show, in the order in which they get a page. */
export function listReachableMonths(visibleMonth: PlainMonth, currentMonth: PlainMonth): PlainMonth[] {
  return [visibleMonth, addMonths(visibleMonth, 1), addMonths(visibleMonth, -1), currentMonth];
}

/**
 * Gives the first of `requiredMonths` that has no page a spare one, or else a new one. Once all have a page, it unmounts
 * the spare pages. No month changes its index. Returns `pageMonths` itself if there is nothing to do.
 */
export function updatePageMonths(pageMonths: PageMonths, requiredMonths: readonly PlainMonth[]): PageMonths {
  const isSpare = (month: PlainMonth | null): boolean => month !== null && !requiredMonths.includes(month);
  const missingMonth = requiredMonths.find((month) => !pageMonths.includes(month));
  const spareIndex = pageMonths.findIndex(isSpare);
  if (!missingMonth) return spareIndex < 0 ? pageMonths : pageMonths.map((month) => (isSpare(month) ? null : month));

  // Updating a mounted page costs less than mounting one.
  const pageIndex = spareIndex >= 0 ? spareIndex : pageMonths.indexOf(null);
  if (pageIndex < 0) return [...pageMonths, missingMonth];
  return pageMonths.map((month, index) => (index === pageIndex ? missingMonth : month));
}
