import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { addDays, addMonths, clampDayToMonth, daysBetween, listDates, getWeekStart, countMonthsBetween } from './dates';

describe.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'])('plain dates in %s', (zone) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());

  it('counts whole days across a change of the clocks', () => {
    expect(daysBetween('2027-03-01', '2027-04-10')).toBe(40);
    expect(addDays('2027-11-10', -40)).toBe('2027-10-01');
    expect(listDates('2028-02-28', 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });

  it('starts the week on Monday', () => {
    expect(['2027-01-03', '2027-01-04'].map(getWeekStart)).toEqual(['2026-12-28', '2027-01-04']);
  });

  it('starts the week on Monday before 1970', () => {
    expect(getWeekStart('1969-07-20')).toBe('1969-07-14');
  });

  it('counts months across years', () => {
    expect(addMonths('2027-01', -2)).toBe('2026-11');
    expect(countMonthsBetween('2026-11', '2028-01')).toBe(14);
  });

  it('takes the last day of a shorter month', () => {
    expect(['2027-02', '2028-02', '2027-03'].map((month) => clampDayToMonth(month, 31))).toEqual([
      '2027-02-28',
      '2028-02-29',
      '2027-03-31',
    ]);
    expect(clampDayToMonth('2027-02', 5)).toBe('2027-02-05');
  });
});
