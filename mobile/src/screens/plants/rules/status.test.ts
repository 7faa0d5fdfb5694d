import { expect, test } from 'vitest';
import { formatPlantStatus } from './labels';
import { calculateWaterLevel, getPlantStatus, isWaterLow } from './status';

const TODAY = '2027-03-10';
const plant = { id: 'fern', name: 'Fern', intervalDays: 4 };
const people = {
  byId: new Map([
    ['ada', { displayName: 'Ada' }],
    ['ben', { displayName: 'Ben' }],
  ]),
};

test.each([
  [['2027-03-10'], 1, false, 'Watered today by Ada'],
  [['2027-03-09'], 0.75, false, 'Due in 3 days · last by Ada'],
  [['2027-03-07'], 0.25, false, 'Due tomorrow · last by Ada'],
  [['2027-03-06'], 0, true, 'Due today · last by Ada'],
  [['2027-03-05'], 0, true, '1 day overdue · last by Ada'],
  [[], 0, true, 'Not watered yet'],
  [['2027-03-11'], 1, false, 'Watered today by Ada'],
  [['2027-03-07', '2031-01-01'], 0.25, false, 'Due tomorrow · last by Ada'],
])('dates %j give level %d, isDue %s and "%s"', (dates, level, isDue, label) => {
  const status = getPlantStatus(plant, [{ memberId: 'ada', dates }], TODAY);

  expect({ ...status, label: formatPlantStatus(status, TODAY, people) }).toMatchObject({ level, isDue, label });
});

test("the latest watering in either member's log counts", () => {
  const logs = [
    { memberId: 'ada', dates: ['2027-03-01', '2027-03-06'] },
    { memberId: 'ben', dates: ['2027-03-08'] },
  ];

  expect(formatPlantStatus(getPlantStatus(plant, logs, TODAY), TODAY, people)).toBe('Due in 2 days · last by Ben');
});

test.each([
  [3, 4, false],
  [4, 5, true],
  [47, 60, false],
  [48, 60, true],
])('after %i of %i days, isWaterLow is %s', (daysSinceWatering, intervalDays, expected) => {
  expect(isWaterLow(calculateWaterLevel(daysSinceWatering, intervalDays))).toBe(expected);
});

test('returns the same status for the same logs and date', () => {
  const log = { memberId: 'ada', dates: ['2027-03-09'] };

  expect(getPlantStatus(plant, [log], TODAY)).toBe(getPlantStatus(plant, [log], TODAY));
});

test('computes the status again on the next date', () => {
  const logs = [{ memberId: 'ada', dates: ['2027-03-07'] }];

  const statuses = [TODAY, '2027-03-11'].map((today) => getPlantStatus(plant, logs, today));

  expect(statuses.map(({ isDue }) => isDue)).toEqual([false, true]);
});
