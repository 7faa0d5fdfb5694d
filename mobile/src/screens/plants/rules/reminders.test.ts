import { beforeEach, expect, test } from 'vitest';
import { openCouple } from '../../../../../dev/testing/couple';
import { addWatering } from '../edits/plants';
import { plantKind, plantsKinds } from '../kinds';
import { getPlantReminders } from './reminders';

const TODAY = '2027-03-10';

let owner, clock, getAreaContext;

beforeEach(async () => {
  ({ owner, clock, getAreaContext } = await openCouple(plantsKinds));
});

function createWateredPlant(name, intervalDays) {
  const plantId = owner.create(plantKind, { name, intervalDays, location: 'Kitchen' });
  addWatering(owner, plantId, TODAY, TODAY);
  return plantId;
}

const getReminders = () => getPlantReminders(getAreaContext(owner));

test('a plant has one reminder at 09:00 on its due date, also after a DST change', () => {
  const plantId = createWateredPlant('Basil', 20);

  expect(getReminders()).toEqual([
    {
      key: 'plants/2027-03-30',
      triggerAt: Date.parse('2027-03-30T09:00+02:00'),
      title: 'Water Basil',
      body: 'Kitchen · Due today',
      destination: { name: 'Plant', params: { plantId } },
    },
  ]);
});

test.each([
  [['Fern', 'Basil'], 'Water 2 plants', 'Basil, Fern'],
  [[...'ABCDEFG'], 'Water 7 plants', 'A, B, C, D, E and 2 more'],
])('plants %j with one due date share a reminder', (names, title, body) => {
  for (const name of names) createWateredPlant(name, 2);

  expect(getReminders()).toMatchObject([{ title, body, destination: { name: 'Plants' } }]);
});

test.each([
  ['2027-03-12T08:59+01:00', '2027-03-12T09:00+01:00', 'Kitchen · Due today'],
  ['2027-03-12T09:00+01:00', '2027-03-13T09:00+01:00', 'Kitchen · 1 day overdue'],
])('at %s, a plant due on 12 March is next reminded at %s', (now, expected, body) => {
  createWateredPlant('Basil', 2);
  clock.set(now);

  expect(getReminders()).toMatchObject([{ triggerAt: Date.parse(expected), body }]);
});
