import { beforeEach, expect, test } from 'vitest';
import { openCouple } from '../../../../../dev/testing/couple';
import { listDates } from '../../../utils/dates';
import { plantKind, plantsKinds, wateringLogKind } from '../kinds';
import { listPlantStatuses } from '../rules/status';
import { addWatering, deletePlant, MAX_LOG_LENGTH, removeWatering } from './plants';

const TODAY = '2027-03-10';

let owner, partner, syncPhones, plantId;

beforeEach(async () => {
  ({ owner, partner, syncPhones } = await openCouple(plantsKinds));
  plantId = owner.create(plantKind, { name: 'Fern', intervalDays: 4 });
  syncPhones();
});

const readStatus = (records) => listPlantStatuses(records.all(plantKind), records.all(wateringLogKind), TODAY)[0];
const waterPlant = (records, today = TODAY) => addWatering(records, plantId, today, today);

test('a watering and a concurrent edit are both kept', () => {
  waterPlant(owner);
  partner.update(plantKind, plantId, { name: 'Boston fern' });
  syncPhones();

  expect(readStatus(partner)).toMatchObject({ plant: { name: 'Boston fern' }, level: 1 });
});

test('watering twice on one date adds one entry', () => {
  waterPlant(owner);
  waterPlant(owner);

  expect(readStatus(owner).waterings).toHaveLength(1);
});

test('removeWatering restores the previous level', () => {
  waterPlant(owner, '2027-03-07');
  waterPlant(owner);

  removeWatering(owner, plantId, TODAY);

  expect(readStatus(owner).level).toBe(0.25);
});

test("removeWatering keeps the partner's concurrent watering", () => {
  waterPlant(partner);
  waterPlant(owner);
  removeWatering(owner, plantId, TODAY);
  syncPhones();

  expect(readStatus(owner).waterings).toEqual([{ date: TODAY, memberId: partner.memberId }]);
});

test('a log keeps the latest MAX_LOG_LENGTH dates', () => {
  const dates = listDates('2027-01-01', 30);

  for (const date of dates) waterPlant(owner, date);

  expect(owner.all(wateringLogKind)).toMatchObject([{ dates: dates.slice(-MAX_LOG_LENGTH) }]);
});

test('a watering discards future dates that were logged with a wrong clock', () => {
  waterPlant(owner, '2031-01-01');

  waterPlant(owner);

  expect(owner.all(wateringLogKind)).toMatchObject([{ dates: [TODAY] }]);
});

test("deletePlant removes both members' logs", () => {
  waterPlant(owner);
  waterPlant(partner);
  syncPhones();

  deletePlant(owner, plantId);

  expect(owner.all(wateringLogKind)).toEqual([]);
});

test.each([0, 61, 1.5])('intervalDays %d is rejected', (intervalDays) => {
  expect(() => owner.update(plantKind, plantId, { intervalDays })).toThrow('Choose between 1 and 60 days.');
});
