import { describe, expect, test } from 'vitest';
import { formatsFor } from '../../../utils/formats';
import { findSoonestPinned, listCountdowns, selectTodayCountdowns } from './countdowns';
import { formatCountdown, formatYearCount } from './labels';
import { listSpecialDayOccurrences } from './occurrences';
import { groupCountdownsByMonth } from './sections';

const TODAY = '2027-03-10';

function createDay(date, fields = {}) {
  return { id: date, title: date, date, type: 'birthday', yearly: true, isYearKnown: true, ...fields };
}

const createPin = (specialDayId, pinned = true) => ({ specialDayId, pinned });
const getDates = (occurrences) => occurrences.map(({ date }) => date);

test.each([
  ['1990-03-12', {}, '2027-03-10', '2 days'],
  ['1990-03-10', {}, '2027-03-10', 'Today'],
  ['1990-03-09', {}, '2027-03-10', '365 days'],
  ['1990-01-01', {}, '2027-12-31', '1 day'],
  ['1996-02-29', {}, '2027-02-27', '1 day'],
  ['1996-02-29', {}, '2027-02-28', 'Today'],
  ['1996-02-29', {}, '2028-02-28', '1 day'],
  ['2028-03-12', {}, '2027-03-10', '368 days'],
  ['2028-02-29', { isYearKnown: false }, '2027-02-27', '1 day'],
  ['2027-03-10', { yearly: false }, '2027-03-10', 'Today'],
  ['2027-03-09', { yearly: false }, '2027-03-10', 'past'],
])('date %s with %j, seen on %s, shows "%s"', (date, fields, today, expected) => {
  const [countdown] = listCountdowns([createDay(date, fields)], [], today);

  expect(formatCountdown(countdown.daysRemaining)).toBe(expected);
});

test.each([
  ['1990-03-12', {}, 'Turns 37'],
  ['2026-03-12', { type: 'anniversary' }, '1 year'],
  ['1990-03-12', { isYearKnown: false }, null],
  ['2027-03-12', {}, null],
])('the year count of date %s with %j in 2027 is %j', (date, fields, expected) => {
  expect(formatYearCount(createDay(date, fields), '2027-03-12')).toBe(expected);
});

test.each([
  [{}, '2027-02-28', '2028-02-29', ['2027-02-28', '2028-02-29']],
  [{}, '2023-01-01', '2024-12-31', ['2024-02-29']],
  [{ isYearKnown: false }, '2023-01-01', '2023-12-31', ['2023-02-28']],
  [{ yearly: false }, '2024-01-01', '2026-01-01', ['2024-02-29']],
  [{}, '2027-03-01', '2027-03-31', []],
])('date 2024-02-29 with %j occurs from %s to %s on %j', (fields, from, to, expected) => {
  expect(getDates(listSpecialDayOccurrences([createDay('2024-02-29', fields)], from, to))).toEqual(expected);
});

describe('a list of upcoming and past days', () => {
  const specialDays = [
    createDay('2026-01-01', { yearly: false }),
    createDay('1990-01-02'),
    createDay('2027-03-01', { yearly: false }),
    createDay('2027-03-20', { yearly: false }),
    createDay('2000-03-12'),
  ];

  test('is sorted by next occurrence, with the past days last', () => {
    const expected = ['2027-03-12', '2027-03-20', '2028-01-02', '2027-03-01', '2026-01-01'];

    expect(getDates(listCountdowns(specialDays, [], TODAY))).toEqual(expected);
  });

  test('has one section for each upcoming month and one for the past', () => {
    const sections = groupCountdownsByMonth(listCountdowns(specialDays, [], TODAY), formatsFor('en-GB'));

    expect(sections.map(({ title, items }) => `${title}: ${items.length}`)).toEqual([
      'March 2027: 2',
      'January 2028: 1',
      'Past: 2',
    ]);
  });

  test('findSoonestPinned skips past and unpinned days', () => {
    const pins = [createPin('2027-03-01'), createPin('2000-03-12', false), createPin('1990-01-02')];

    expect(findSoonestPinned(listCountdowns(specialDays, pins, TODAY)).date).toBe('2028-01-02');
  });

  test('Today shows all days on the nearest date and the soonest pinned day', () => {
    const countdowns = listCountdowns([...specialDays, createDay('1985-03-12')], [createPin('1990-01-02')], TODAY);

    expect(getDates(selectTodayCountdowns(countdowns))).toEqual(['2027-03-12', '2027-03-12', '2028-01-02']);
  });
});
