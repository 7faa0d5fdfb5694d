import { beforeEach, expect, test } from 'vitest';
import { openCouple } from '../../../../../dev/testing/couple';
import { specialDayKind, specialDayPinKind, specialDaysKinds } from '../kinds';
import { deleteSpecialDay, readSoonestPinned, restoreSpecialDay, setPinned } from './specialDays';

const TODAY = '2027-03-10';

let owner, partner, syncPhones, specialDayId;

beforeEach(async () => {
  ({ owner, partner, syncPhones } = await openCouple(specialDaysKinds));
  specialDayId = owner.create(specialDayKind, { title: 'Trip', date: '2027-06-01', type: 'countdown', yearly: false });
  syncPhones();
});

test('a pin and a concurrent edit are both kept', () => {
  owner.update(specialDayKind, specialDayId, { title: 'Lisbon' });
  setPinned(partner, specialDayId, true);
  syncPhones();

  expect(readSoonestPinned(owner, TODAY).specialDay.title).toBe('Lisbon');
});

test('deleteSpecialDay removes the pin record', () => {
  setPinned(owner, specialDayId, true);

  deleteSpecialDay(owner, specialDayId);

  expect(owner.all(specialDayPinKind)).toEqual([]);
});

test('restoreSpecialDay restores the day with its pin', () => {
  setPinned(owner, specialDayId, true);

  restoreSpecialDay(owner, deleteSpecialDay(owner, specialDayId));

  expect(readSoonestPinned(owner, TODAY).specialDay.title).toBe('Trip');
});
