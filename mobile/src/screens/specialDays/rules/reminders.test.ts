import { expect, test } from 'vitest';
import { openCouple } from '../../../../../dev/testing/couple';
import { specialDayKind, specialDaysKinds } from '../kinds';
import { getSpecialDayReminders } from './reminders';

const BIRTHDAY = { title: 'Mum', date: '1964-01-02', type: 'birthday', yearly: true, remindDaysBefore: 7 };

async function getReminders(fields, now = '2027-03-10T09:00:00Z', zone = 'Europe/Berlin') {
  const { owner, clock, getAreaContext } = await openCouple(specialDaysKinds);
  clock.set(now);
  clock.zone = zone;
  owner.create(specialDayKind, { ...BIRTHDAY, ...fields });
  return getSpecialDayReminders(getAreaContext(owner));
}

test.each([
  ['Europe/Berlin', '2027-12-26T09:00+01:00'],
  ['America/Los_Angeles', '2027-12-26T09:00-08:00'],
  ['Pacific/Auckland', '2027-12-26T09:00+13:00'],
])('a birthday on 2 January with remindDaysBefore 7 triggers in %s at %s', async (zone, expected) => {
  expect(await getReminders({}, '2027-03-10T09:00:00Z', zone)).toMatchObject([{ triggerAt: Date.parse(expected) }]);
});

test.each([
  ['2027-12-26T08:59+01:00', '2027-12-26T09:00+01:00'],
  ['2027-12-26T09:00+01:00', '2028-12-26T09:00+01:00'],
])('at %s, the next reminder triggers at %s', async (now, expected) => {
  expect(await getReminders({}, now)).toMatchObject([{ triggerAt: Date.parse(expected) }]);
});

test.each([
  [0, /^Today, Sunday,? 2 January · Turns 64$/],
  [1, /^Tomorrow, /],
  [7, /^In 7 days, /],
])('with remindDaysBefore %i, the body matches %s', async (remindDaysBefore, expected) => {
  const [{ body }] = await getReminders({ remindDaysBefore });

  expect(body).toMatch(expected);
});

test.each([{ remindDaysBefore: null }, { yearly: false }])('a day with %j has no reminder', async (fields) => {
  expect(await getReminders(fields)).toEqual([]);
});
