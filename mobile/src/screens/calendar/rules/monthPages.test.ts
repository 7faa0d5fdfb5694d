import { describe, expect, it } from 'vitest';
import { assignPage, EMPTY_PAGES, findMonthToPreload, getDefaultDate } from './monthPages';

const JANUARY_PAGES = ['2026-12', '2027-01', '2027-02'];

describe('assignPage', () => {
  it('gives three consecutive months three pages across a new year', () => {
    expect(JANUARY_PAGES.reduce(assignPage, EMPTY_PAGES)).toEqual(JANUARY_PAGES);
  });

  it('changes no page for a month that has one', () => {
    expect(assignPage(JANUARY_PAGES, '2026-12')).toEqual(JANUARY_PAGES);
  });

  it('changes one page for a distant month', () => {
    expect(assignPage(JANUARY_PAGES, '2027-08')).toEqual(['2026-12', '2027-01', '2027-08']);
  });
});

describe('findMonthToPreload', () => {
  it('returns the following month first', () => {
    expect(findMonthToPreload([null, '2027-01', null], '2027-01')).toBe('2027-02');
  });

  it('returns the new neighbour after a month change', () => {
    expect(findMonthToPreload(JANUARY_PAGES, '2026-12')).toBe('2026-11');
  });

  it('returns undefined when both neighbours have a page', () => {
    expect(findMonthToPreload(JANUARY_PAGES, '2027-01')).toBeUndefined();
  });
});

it.each([
  ['2027-03', '2027-03-10'],
  ['2027-04', '2027-04-01'],
])('getDefaultDate of %s is %s on 10 March', (month, expected) => {
  expect(getDefaultDate(month, '2027-03-10')).toBe(expected);
});
