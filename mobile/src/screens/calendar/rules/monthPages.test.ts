import { describe, expect, it } from 'vitest';
import { getDefaultDate, listReachableMonths, updatePageMonths } from './monthPages';

const JANUARY_PAGES = ['2027-01', '2027-02', '2026-12'];

function updateInJanuary(pageMonths, visibleMonth) {
  return updatePageMonths(pageMonths, listReachableMonths(visibleMonth, '2027-01'));
}

describe('updatePageMonths', () => {
  it('adds one page at a time, the following month first', () => {
    expect(updateInJanuary(['2027-01'], '2027-01')).toEqual(['2027-01', '2027-02']);
  });

  it('returns the same array once every reachable month has a page', () => {
    expect(updateInJanuary(JANUARY_PAGES, '2027-01')).toBe(JANUARY_PAGES);
  });

  it('reuses the page of the former neighbour for the new one', () => {
    expect(updateInJanuary(JANUARY_PAGES, '2027-02')).toEqual(['2027-01', '2027-02', '2027-03']);
  });

  it("gives a distant month a page other than the current month's", () => {
    expect(updateInJanuary(JANUARY_PAGES, '2027-08')).toEqual(['2027-01', '2027-08', '2026-12']);
  });

  it('adds a fourth page when the current month is not adjacent', () => {
    const pageMonths = ['2027-01', '2027-02', '2027-03'];
    expect(updateInJanuary(pageMonths, '2027-03')).toEqual([...pageMonths, '2027-04']);
  });

  it('unmounts the spare page after a return to the current month', () => {
    expect(updateInJanuary([...JANUARY_PAGES, '2027-04'], '2027-01')).toEqual([...JANUARY_PAGES, null]);
  });

  it('fills an unmounted page before it adds one', () => {
    expect(updateInJanuary([null, '2027-01'], '2027-01')).toEqual(['2027-02', '2027-01']);
  });
});

it.each([
  ['2027-03', '2027-03-10'],
  ['2027-04', '2027-04-01'],
])('getDefaultDate of %s is %s on 10 March', (month, expected) => {
  expect(getDefaultDate(month, '2027-03-10')).toBe(expected);
});
