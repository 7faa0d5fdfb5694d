import { expect, it } from 'vitest';
import { createRule } from '../../../utils/recurrence';
import { eventsByMonth } from './queries';
import { createAllDayTiming } from './timing';

const EVENTS = {
  oneDay: {},
  endsAtMidnight: { timing: createAllDayTiming('2027-01-31') },
  lastsTwoYears: { timing: createAllDayTiming('2027-01-20', '2029-01-20') },
  endless: { rule: createRule({ frequency: 'daily' }) },
  untilMarch: { rule: createRule({ frequency: 'weekly', until: '2027-03-01T00:00:00' }) },
  threeWeeks: { rule: createRule({ frequency: 'weekly', count: 3 }) },
  threeMonths: { rule: createRule({ frequency: 'monthly', count: 3 }) },
  hasAddedDate: { addedKeys: ['2027-01-25'] },
};

const EXPECTED_KEYS = {
  oneDay: ['2027-01'],
  endsAtMidnight: ['2027-01', '2027-02'],
  lastsTwoYears: ['longRunning'],
  endless: ['longRunning'],
  untilMarch: ['2027-01', '2027-02', '2027-03'],
  threeWeeks: ['2027-01', '2027-02'],
  threeMonths: ['2027-01', '2027-02', '2027-03'],
  hasAddedDate: ['longRunning'],
};

it.each(Object.entries(EVENTS))('eventsByMonth lists the months of %s', (name, overrides) => {
  const event = { timing: createAllDayTiming('2027-01-20'), rule: null, addedKeys: [], ...overrides };

  expect(eventsByMonth.keysOf(event)).toEqual(EXPECTED_KEYS[name]);
});
