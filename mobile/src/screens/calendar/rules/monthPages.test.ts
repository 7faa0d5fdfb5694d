import { describe, expect, it } from 'vitest';
import { getDefaultDate, listPageMonths } from './monthPages';

describe('listPageMonths', () => {
  it('lists only the visible month before any is preloaded', () => {
    expect(listPageMonths('2027-01', null)).toEqual([null, '2027-01', null]);
  });

  it('lists both neighbours across a new year', () => {
    expect(listPageMonths('2027-01', '2027-01')).toEqual(['2026-12', '2027-01', '2027-02']);
  });

  it('changes no page when a neighbour becomes visible', () => {
    expect(listPageMonths('2026-12', '2027-01')).toEqual(listPageMonths('2027-01', '2027-01'));
  });

  it('changes one page when a distant month becomes visible', () => {
    expect(listPageMonths('2027-08', '2027-01')).toEqual(['2026-12', '2027-01', '2027-08']);
  });
});

it.each([
  ['2027-03', '2027-03-10'],
  ['2027-04', '2027-04-01'],
])('getDefaultDate of %s is %s on 10 March', (month, expected) => {
  expect(getDefaultDate(month, '2027-03-10')).toBe(expected);
});
