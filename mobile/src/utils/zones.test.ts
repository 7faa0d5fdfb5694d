import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { instantOf, wallClockAt } from './zones';

describe('wallClockAt', () => {
  it.each([
    ['America/Los_Angeles', '2027-07-09', '15:00'],
    ['Europe/Berlin', '2027-07-10', '00:00'],
    ['Asia/Kathmandu', '2027-07-10', '03:45'],
    ['Pacific/Auckland', '2027-07-10', '10:00'],
  ])('reads the clocks of %s', (zone, date, time) => {
    expect(wallClockAt(Date.parse('2027-07-09T22:00:59Z'), zone)).toEqual({ date, time });
  });

  it.each([
    ['2027-03-27T23:59:00Z', '00:59'],
    ['2027-03-28T00:59:00Z', '01:59'],
    ['2027-03-28T01:00:00Z', '03:00'],
    ['2027-03-29T00:00:00Z', '02:00'],
  ])('converts %s, near a transition in Berlin, to %s', (instant, expected) => {
    expect(wallClockAt(Date.parse(instant), 'Europe/Berlin').time).toBe(expected);
  });
});

describe('instantOf', () => {
  it.each([
    ['a winter morning', '2027-03-27', '07:00', '2027-03-27T06:00:00Z'],
    ['the morning after the clocks go forward', '2027-03-28', '07:00', '2027-03-28T05:00:00Z'],
    ['a skipped time, an hour later', '2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
    ['the first of a time that comes twice', '2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
  ])('finds %s in Berlin', (_, date, time, instant) => {
    expect(instantOf({ date, time }, 'Europe/Berlin')).toBe(Date.parse(instant));
  });

  it('finds an instant for every time that a clock really shows', () => {
    const zones = fc.constantFrom('America/Santiago', 'Europe/Berlin', 'Australia/Lord_Howe', 'Pacific/Kiritimati');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 2e12 }), zones, (instant, zone) => {
        const shown = wallClockAt(instant, zone);
        expect(wallClockAt(instantOf(shown, zone), zone)).toEqual(shown);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
