import { afterEach, describe, expect, it, vi } from 'vitest';
import { formatsFor } from './formats';

afterEach(() => vi.unstubAllEnvs());

describe('formats', () => {
  it.each(['America/Los_Angeles', 'Pacific/Auckland'])('keeps plain values as they are in %s', (zone) => {
    vi.stubEnv('TZ', zone);
    const formats = formatsFor('en-GB');
    expect(formats.date('2027-07-10')).toBe('10 Jul 2027');
    expect(formats.month('2027-03')).toBe('March 2027');
    expect(formats.time('09:30')).toBe('09:30');
  });

  it('follows the region', () => {
    expect(formatsFor('en-US').date('2027-07-10')).toBe('Jul 10, 2027');
    expect(formatsFor('en-US').time('19:00')).toMatch(/^7:00\sPM$/);
  });

  it('names nearby days, and gives the year only if it is another', () => {
    const days = ['2027-12-30', '2027-12-31', '2028-01-01', '2027-03-10', '2028-01-02'];
    expect(days.map((day) => formatsFor('en-US').day(day, '2027-12-31'))).toEqual([
      'Yesterday',
      'Today',
      'Tomorrow',
      'Wed, Mar 10',
      'Jan 2, 2028',
    ]);
  });
});
